import { entryQuery, lastDetailedEntryQuery, usesQuery } from "@allergy-diary/data";
import {
  type Day,
  draftOf,
  EARLIEST_DAY,
  EMPTY_DRAFT,
  type Entry,
  eveningOf,
  isTimestamp,
  likelyTimeOf,
  localDay,
  needsNewDate,
  orderTags,
} from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ClockNotice } from "~/components/shell/clock-notice";
import { Sheet } from "~/components/ui/sheet";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useClockDoubt } from "~/hooks/use-clock-doubt";
import { useDatabase } from "~/hooks/use-database";
import { useMedicines } from "~/hooks/use-medicines";
import { useProfile } from "~/hooks/use-profile";
import { useTags } from "~/hooks/use-tags";
import { dayInFormKey, useRecordKey } from "~/lib/navigation";
import { EntryForm, type EntryFormProps } from "./entry-form";

function openingDraft(original: Entry | undefined, day: Day | undefined) {
  const now = new Date();
  if (original)
    return { ...draftOf(original), ...(needsNewDate(original, now) && { loggedAt: likelyTimeOf(original, now) }) };
  const isPastDay = day && day < localDay(now) && day >= EARLIEST_DAY && isTimestamp(`${day}T00:00:00Z`);
  return isPastDay ? { ...EMPTY_DRAFT, loggedAt: eveningOf(day) } : EMPTY_DRAFT;
}

/** While the clock is in doubt, so is the date that would be suggested. */
function MendingForm(form: EntryFormProps) {
  const { t } = useTranslation("log");
  const doubt = useClockDoubt();
  const [isTrusted, setIsTrusted] = useState(false);
  if (doubt === null && !isTrusted) setIsTrusted(true);
  if (isTrusted) return <EntryForm {...form} />;
  return doubt ? (
    <Sheet title={t("editTitle")}>
      <ClockNotice {...doubt} />
    </Sheet>
  ) : null;
}

function EntryLoader({ id, day }: { id?: string; day?: Day }) {
  const { t } = useTranslation("log");
  const db = useDatabase();
  const { sensitivities } = useProfile();
  // The form keeps what it opened with, whatever its own writes change.
  const [opened, setOpened] = useState<EntryFormProps>();
  const entry = useQuery({ ...(id ? entryQuery(db, id) : lastDetailedEntryQuery(db)), subscribed: !opened });
  const uses = useQuery({ ...usesQuery(db), subscribed: !opened });
  const tags = useTags().query;
  const medicines = useMedicines().query;
  if (opened?.original && opened.original.loggedAt !== opened.initial.loggedAt) return <MendingForm {...opened} />;
  if (opened) return <EntryForm {...opened} />;

  if (id && entry.data === null) {
    return (
      <Sheet title={t("editTitle")}>
        <EmptyView icon={SearchX} title={t("gone")} />
      </Sheet>
    );
  }
  if (entry.isSuccess && !entry.isFetching && uses.isSuccess && tags.isSuccess && medicines.isSuccess) {
    const found = entry.data ?? undefined;
    const original = id ? found : undefined;
    const current = tags.data.filter(({ removed }) => !removed);
    const offeredTags = orderTags(current, uses.data.tags, sensitivities).map((tag) => tag.id);
    setOpened({
      initial: openingDraft(original, day),
      original,
      lastEntry: found,
      offeredTags,
      medicineUses: uses.data.medicines,
    });
  }
  const reads = [entry, uses, tags, medicines];
  // These reads take a few milliseconds, so a spinner would only flash.
  return reads.some(({ isError }) => isError) ? (
    <Sheet title={t("title")}>
      <PendingView reads={reads} />
    </Sheet>
  ) : null;
}

/** A new entry, for now or for a day, or an edit of the one named. */
export function LogSheet() {
  const key = useRecordKey();
  const day = dayInFormKey(key);
  return <EntryLoader key={key} id={day ? undefined : key} day={day} />;
}
