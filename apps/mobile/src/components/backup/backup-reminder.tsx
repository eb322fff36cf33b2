export const BackupReminder: (props: object) => null = () => null;
