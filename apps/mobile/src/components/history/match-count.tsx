import { type EntryFilter, matchCountQuery } from "@allergy-diary/data";
import type { DaySpan } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Text } from "~/components/ui/text";
import { useDatabase } from "~/hooks/use-database";

/** Counting reads the whole period, so it waits until the list has its first entries. */
export function MatchCount({ span, filter, isListed }: { span: DaySpan; filter: EntryFilter; isListed: boolean }) {
  const { t } = useTranslation();
  const { data: found } = useQuery({ ...matchCountQuery(useDatabase(), span, filter), enabled: isListed });
  return (
    <Text aria-live="polite" variant="control" tone="soft">
      {found ? `${t("entries", { count: found.entries })} · ${t("days", { count: found.days })}` : "\u00a0"}
    </Text>
  );
}
