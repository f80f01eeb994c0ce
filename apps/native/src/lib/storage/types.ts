/** One of an account's stores on this device: MMKV on phones, IndexedDB in the browser. */
export interface RecordStore {
  /** Every record, by key. The caller validates the values. */
  readAll(): Promise<Map<string, unknown>>;
  /** Sets JSON values, and deletes where the value is undefined. A full device rejects, and keeps none of them. */
  write(records: ReadonlyMap<string, unknown>): Promise<void>;
}
