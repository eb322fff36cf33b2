import { entryQuery, lastEntryQuery, tagOrderQuery } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import SearchX from "lucide-react-native/icons/search-x";
import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "~/components/ui/sheet";
import { EmptyView, PendingView } from "~/components/ui/states";
import { useDatabase } from "~/hooks/use-database";
import { useTags } from "~/hooks/use-tags";
import { useRecordKey } from "~/lib/navigation";
import { EntryForm } from "./entry-form";

function EntryLoader({ id }: { id?: string }) {
  const { t } = useTranslation("log");
  const db = useDatabase();
  // The form keeps what it opened with, whatever its own writes change.
  const [opened, setOpened] = useState<ComponentProps<typeof EntryForm>>();
  const entry = useQuery({ ...(id ? entryQuery(db, id) : lastEntryQuery(db)), subscribed: !opened });
  const order = useQuery({ ...tagOrderQuery(db), subscribed: !opened });
  const tags = useTags().query;
  if (opened) return <EntryForm {...opened} />;

  if (id && entry.data === null) {
    return (
      <Sheet title={t("editTitle")}>
        <EmptyView icon={SearchX} title={t("gone")} />
      </Sheet>
    );
  }
  if (entry.isSuccess && order.isSuccess && tags.isSuccess) {
    setOpened({ original: (id && entry.data) || undefined, lastEntry: entry.data, tagOrder: order.data });
  }
  const reads = [entry, order, tags];
  // These reads take a few milliseconds, so a spinner would only flash.
  return reads.some(({ isError }) => isError) ? (
    <Sheet title={t("title")}>
      <PendingView reads={reads} />
    </Sheet>
  ) : null;
}

/** A new entry, or an edit of the one named. */
export function LogSheet() {
  const id = useRecordKey();
  return <EntryLoader key={id} id={id} />;
}
