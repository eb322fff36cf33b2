export { backupStatusQuery, dismissBackupReminder, readBackupStatus } from "./backup-status";
export { readHoldings } from "./holdings";
export * from "./locked-copy";
export * from "./make";
export * from "./restore";
