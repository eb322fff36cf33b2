const SPANS_TO_EVICT = 40;
const SPAN_MS = 60 * 86_400_000;
const FIRST = Date.UTC(2000, 0, 1);

/**
 * Makes `Date` follow a change of zone. Hermes keeps the UTC offsets of the last 32 spans of time that it was asked
 * about, and nothing resets them, so it is asked about more than that.
 */
export function rereadTimeZone() {
  for (let span = 0; span < SPANS_TO_EVICT; span++) new Date(FIRST + span * SPAN_MS).getTimezoneOffset();
}
