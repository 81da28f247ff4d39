export interface TagSummary {
  id: string;
  name: string;
  /** Deleted entries are not counted. */
  entryCount: number;
}
