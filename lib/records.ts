export function getId(record: { id: string }): string {
  return record.id;
}
