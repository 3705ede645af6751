import type { ResultColumn, ResultRow } from '@/services/assistantApi';

/** The props of each way to display an answer's rows. */
export interface ResultProps {
  columns: ResultColumn[];
  rows: ResultRow[];
}
