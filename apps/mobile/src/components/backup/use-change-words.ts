import { clockTimeOf, dayOf, defaultCodeOf, type ListName, type RecordOf } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { useFormats } from "~/hooks/use-formats";

interface Words<Item> {
  name: (item: Item) => string;
  /** What else there is to say of a record, where that is what changes. */
  detail?: (item: Item) => string;
}

/** How the preview names each kind of record. Null for those that are only counted. */
export function useChangeWords(): { [Name in ListName]: Words<RecordOf<Name>> | null } {
  const { t } = useTranslation(["backup", "common"]);
  const { day, time } = useFormats();
  const stretch = ({ from, until }: { from: string | null; until: string | null }) =>
    `${from ? day(from) : "…"} – ${until ? day(until) : "…"}`;
  return {
    entries: {
      name: ({ loggedAt, severity }) =>
        t("changes.entry", { day: day(dayOf(loggedAt)), time: time(clockTimeOf(loggedAt)), severity }),
    },
    tags: {
      name(tag) {
        const code = defaultCodeOf(tag);
        return code ? t(`common:defaultTag.${code}`) : tag.label;
      },
    },
    medicines: {
      name: ({ name }) => name,
      detail: ({ kind, courses }) =>
        `${t(`common:medicineKind.${kind}`)}, ${
          courses.length > 0 ? t("changes.daily", { days: courses.map(stretch).join(", ") }) : t("changes.asNeeded")
        }`,
    },
    remedies: { name: ({ label }) => label, detail: stretch },
    places: { name: ({ name }) => name },
    conditions: null,
    briefs: null,
  };
}

export function describeUpdate<Item>({ name, detail }: Words<Item>, { before, after }: { before: Item; after: Item }) {
  const names = name(before) === name(after) ? name(after) : `${name(before)} → ${name(after)}`;
  return detail && detail(before) !== detail(after) ? `${names}: ${detail(after)}` : names;
}
