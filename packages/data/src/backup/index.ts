export { backupStatusQuery, dismissBackupReminder, readBackupStatus } from "./backup-status";
export * from "./transfer";
