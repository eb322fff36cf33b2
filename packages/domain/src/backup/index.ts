export { BackupError, type BackupFailure, type DamagedRecord, DamagedRecordsError } from "./backup-error";
export {
  changedSettings,
  type Changes,
  changesNothing,
  isEmpty,
  isSame,
  type ListChanges,
  visibleChanges,
} from "./changes";
export * from "./document";
export * from "./file";
export { isBackupFile } from "./json";
export {
  keyFor,
  type Locking,
  type LockKey,
  MIN_PASSPHRASE_LENGTH,
  newKey,
  type PassphraseProblem,
  passphraseProblem,
} from "./lock";
export * from "./plan";
export { type OnProgress, partOf, RECORDS_AT_A_TIME, slicesOf } from "./progress";
