import {
  clockTimeOf,
  type Course,
  dayOf,
  defaultCodeOf,
  DETAIL_FIELDS,
  type Entry,
  LIST_NAMES,
  type ListName,
  type Medicine,
  type Profile,
  type RecordOf,
} from "@allergy-diary/domain";
import { changedSettings, type Changes, isSame } from "@allergy-diary/domain/backup";
import { LANGUAGE_NAMES } from "@allergy-diary/locales";
import { useTranslation } from "react-i18next";
import { useFormats } from "~/hooks/use-formats";

/** What the app fetches by itself. The preview mentions these last, and lists none. */
export const FETCHED = ["conditions", "briefs"] as const satisfies ListName[];
export type OwnKind = Exclude<ListName, (typeof FETCHED)[number]>;

const isOwn = (name: ListName): name is OwnKind => !FETCHED.some((fetched) => fetched === name);

/** Entries first. */
export const OWN_KINDS = LIST_NAMES.filter(isOwn).sort((a, b) => Number(b === "entries") - Number(a === "entries"));

interface Words<Item> {
  name: (item: Item) => string;
  /** What has changed beyond the name. */
  news?: (before: Item, after: Item) => (string | false)[];
}

const fromTo = (before: string, after: string) => (before === after ? after : `${before} → ${after}`);

export function describeUpdate<Item>({ name, news }: Words<Item>, { before, after }: { before: Item; after: Item }) {
  const details = news?.(before, after).filter(Boolean).join(", ");
  return [fromTo(name(before), name(after)), ...(details ? [details] : [])].join(": ");
}

/** How the preview names each kind of record. */
export function useChangeWords(): { [Name in OwnKind]: Words<RecordOf<Name>> } {
  const { t } = useTranslation(["backup", "common"]);
  const { day, time } = useFormats();

  function stretch({ from, until }: Course) {
    if (from && until) return `${day(from)} – ${day(until)}`;
    return from ? t("changes.from", { day: day(from) }) : until ? t("changes.until", { day: day(until) }) : "";
  }

  const howTaken = ({ courses }: Medicine) =>
    courses.length > 0 ? t("changes.daily", { days: courses.map(stretch).join(", ") }) : t("changes.asNeeded");

  function entryNews(before: Entry, after: Entry) {
    const names: Partial<Record<keyof Entry, string>> = {
      triggerTags: t("kinds.tags"),
      medicines: t("kinds.medicines"),
      note: t("changes.note"),
    };
    const changed = DETAIL_FIELDS.filter((field) => !isSame(before[field], after[field]));
    return [...new Set(changed.map((field) => names[field] ?? t("changes.details")))];
  }

  return {
    entries: {
      name: ({ loggedAt, severity }) =>
        t("changes.entry", { day: day(dayOf(loggedAt)), time: time(clockTimeOf(loggedAt)), severity }),
      news: entryNews,
    },
    tags: {
      name(tag) {
        const code = defaultCodeOf(tag);
        return code ? t(`common:defaultTag.${code}`) : tag.label;
      },
    },
    medicines: {
      name: ({ name }) => name,
      news: (before, after) => [
        before.kind !== after.kind && t(`common:medicineKind.${after.kind}`),
        !isSame(before.courses, after.courses) && howTaken(after),
      ],
    },
    remedies: {
      name: ({ label }) => label,
      news: (before, after) => [stretch(before) !== stretch(after) && stretch(after)],
    },
    places: { name: ({ name }) => name },
  };
}

/** A line for each setting that changes, with its old and new value where those are short. */
export function useSettingLines(change: Changes["profile"]) {
  const { t } = useTranslation(["backup", "common"]);
  const values: Partial<Record<string, (profile: Profile) => string | null>> = {
    home: ({ homeName }) => homeName,
    sensitivities: ({ sensitivities }) => sensitivities.map((type) => t(`common:allergen.${type}`)).join(", "),
    language: ({ language }) => LANGUAGE_NAMES[language],
  };
  return changedSettings(change).map((setting) => {
    const valueOf = values[setting];
    const shown = (profile: Profile | null) => (profile && valueOf?.(profile)) || "–";
    const name = t(`settings.${setting}`);
    return valueOf ? `${name}: ${fromTo(shown(change.before), shown(change.after))}` : name;
  });
}
