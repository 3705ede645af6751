import type { components, operations } from './schema';

/** The request and response bodies of server/openapi.json. */
export type Schemas = components['schemas'];

/** The query parameters of a list operation, apart from paging. */
export type ListParams<Operation extends keyof operations> = Omit<
  NonNullable<operations[Operation]['parameters']['query']>,
  'cursor' | 'limit'
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
