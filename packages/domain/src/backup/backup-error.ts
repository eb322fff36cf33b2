const MESSAGES = {
  tooLarge: "The file is over 50 MB, the limit for a backup",
  notUtf8: "The file is not UTF-8 text, so it is not a backup as the app saves one",
  foreign: "The file is not an Allergy Diary backup",
  newer: "The backup is from a newer app: its format is version %s, and this app reads versions 1 and 2",
  cutOff: "The backup is cut off before its end",
  damaged: "The backup is damaged (%s)",
  wrongPassphrase: "The passphrase is wrong",
};

export type BackupFailure = keyof typeof MESSAGES;

/** `detail` names a version or a field, never a value from the diary. */
export class BackupError extends Error {
  override readonly name = "BackupError";

  constructor(
    readonly reason: BackupFailure,
    readonly detail = "",
  ) {
    super(MESSAGES[reason].replace("%s", detail));
  }
}
