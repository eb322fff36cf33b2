export { BackupError, type BackupFailure, type DamagedRecord, DamagedRecordsError } from "./backup-error";
export * from "./document";
export * from "./file";
export {
  type Locking,
  MIN_PASSPHRASE_LENGTH,
  type OnProgress,
  type PassphraseProblem,
  passphraseProblem,
} from "./lock";
export * from "./merge";
