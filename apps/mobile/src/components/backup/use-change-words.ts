import { clockTimeOf, type Course, dayOf, defaultCodeOf, type ListName, type RecordOf } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { useFormats } from "~/hooks/use-formats";

interface Words<Item> {
  name: (item: Item) => string;
  /** What else there is to say of a record, where that is what changes. */
  details?: (item: Item) => string[];
}

/** How the preview names each kind of record. Null for those that are only counted. */
export function useChangeWords(): { [Name in ListName]: Words<RecordOf<Name>> | null } {
  const { t } = useTranslation(["backup", "common"]);
  const { day, time } = useFormats();
  function stretch({ from, until }: Course) {
    if (from && until) return `${day(from)} – ${day(until)}`;
    return from ? t("changes.from", { day: day(from) }) : until ? t("changes.until", { day: day(until) }) : "";
  }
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
      details: ({ kind, courses }) => [
        t(`common:medicineKind.${kind}`),
        courses.length > 0 ? t("changes.daily", { days: courses.map(stretch).join(", ") }) : t("changes.asNeeded"),
      ],
    },
    remedies: { name: ({ label }) => label, details: (remedy) => [stretch(remedy)] },
    places: { name: ({ name }) => name },
    conditions: null,
    briefs: null,
  };
}

export function describeUpdate<Item>({ name, details }: Words<Item>, { before, after }: { before: Item; after: Item }) {
  const names = name(before) === name(after) ? name(after) : `${name(before)} → ${name(after)}`;
  const news = details?.(after).filter((detail) => !details(before).includes(detail)) ?? [];
  return news.length > 0 ? `${names}: ${news.join(", ")}` : names;
}
