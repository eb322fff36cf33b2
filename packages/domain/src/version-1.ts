import { hasOnlySeverity, NO_DETAILS } from "./entry-details";
import { type Entry, isTimestamp } from "./records";

/** Before `EARLIEST_DAY`, so that the entry counts nowhere and is pointed out to be mended. */
const UNKNOWN_MOMENT = "0001-01-01T00:00:00+00:00";

/** A year mistyped in a browser was stored with the local mean time of its day, as in `-04:56.0333`. */
function readableMoment(loggedAt: string) {
  const whole = loggedAt.replace(
    /([+-]\d\d:)(\d\d?)\.\d+$/,
    (_, hours: string, minutes: string) => hours + minutes.padStart(2, "0"),
  );
  return isTimestamp(whole) ? whole : UNKNOWN_MOMENT;
}

/**
 * An entry of a version 1 database or backup, as version 2 holds it. Its medication switch started at "no", which was
 * the person's word only if they filled in something else.
 */
export function upgradeEntry<Old extends Partial<Entry> & Pick<Entry, "loggedAt">>(old: Old): Old {
  const wasUntouched = !old.medication && hasOnlySeverity({ ...NO_DETAILS, ...old, medication: null });
  return { ...old, loggedAt: readableMoment(old.loggedAt), ...(wasUntouched && { medication: null }) };
}
