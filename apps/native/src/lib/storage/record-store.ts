import type { RecordStore } from "../collection/engine/record-store";
import { openDatabaseStore } from "./database";
import type { RecordStoreName } from "./stores";

export { onOtherTabWrite } from "./database";

export function openRecordStore(accountId: string, name: RecordStoreName): RecordStore {
  return openDatabaseStore(accountId, name);
}
