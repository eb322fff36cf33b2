export { backupStatusQuery, dismissBackupReminder, readBackupStatus } from "./backup-status";
export { entryCountQuery, readHoldings } from "./holdings";
export * from "./locked-copy";
export * from "./make";
export * from "./restore";
