import type { Season } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { useFormats } from "~/hooks/use-formats";

/** A season's dates. Where the diary did not see it begin or end, they say "logged from" or "logged until". */
export function useSeasonDates() {
  const { t } = useTranslation("season");
  const formats = useFormats();
  return ({ from, to, startSeen, endSeen, ongoing }: Season) => {
    const days = { from: formats.day(from, ongoing ? "medium" : "short"), to: formats.day(to) };
    if (ongoing) return t(startSeen ? "dates.since" : "dates.loggedSince", days);
    if (!startSeen) return t("dates.loggedFrom", days);
    return endSeen ? formats.span({ from, to }) : t("dates.loggedUntil", days);
  };
}
