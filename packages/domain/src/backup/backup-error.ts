import type { Day } from "../calendar";
import type { ListName } from "../record-kinds";
import type { Restorable } from "./document";

const MESSAGES = {
  tooLarge: "The file is over 50 MB, the limit for a backup",
  encoding: "The file is not text as the app saves it. If another program saved it again, use the original",
  foreign: "The file is not an Allergy Diary backup",
  newer: "The backup is from a newer app: its format is version %s, and this app reads versions 1 to 3",
  cutOff: "The backup is cut off before its end",
  damaged: "The backup is damaged: %s",
  wrongPassphrase: "The passphrase is wrong",
};

export type BackupFailure = keyof typeof MESSAGES;

/** `detail` names a version or a part of the file, never a value from the diary. */
export class BackupError extends Error {
  override readonly name = "BackupError";

  constructor(
    readonly reason: BackupFailure,
    readonly detail = "",
  ) {
    super(MESSAGES[reason].replace("%s", detail));
  }
}

const RECORD_NAMES: Record<ListName, string> = {
  tags: "tag",
  medicines: "medicine",
  remedies: "remedy",
  entries: "entry",
  conditions: "day of conditions",
  places: "place",
  briefs: "brief",
};

export interface DamagedRecord {
  kind: "profile" | ListName;
  /** Its place in its list, from 1. */
  position: number;
  /** The first field at fault, or null if it is no record at all. */
  field: string | null;
  /** What a person would know it by, where that can be read. */
  day?: Day;
  label?: string;
}

export function describeDamage([first, ...others]: readonly [DamagedRecord, ...DamagedRecord[]]) {
  const { kind, position, field } = first;
  const record = kind === "profile" ? "the profile" : `${RECORD_NAMES[kind]} ${position}`;
  const fault = field ? `has no valid "${field}"` : "cannot be read";
  return `${record} ${fault}${others.length > 0 ? ", and other records are damaged too" : ""}`;
}

/** Some records are damaged, and `rest` can be restored without them. */
export class DamagedRecordsError extends BackupError {
  constructor(
    readonly records: [DamagedRecord, ...DamagedRecord[]],
    readonly rest: Restorable,
  ) {
    super("damaged", describeDamage(records));
  }
}
