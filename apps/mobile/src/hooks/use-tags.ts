import { tagsQuery } from "@allergy-diary/data";
import { defaultCodeOf, labelKey, LANGUAGES, type Tag, tagNames } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDatabase } from "./use-database";

export type NamedTag = Tag & { name: string };

/** Every tag by id, removed ones too, with its name in the app's language. */
export function useTags() {
  const { t } = useTranslation();
  const query = useQuery(tagsQuery(useDatabase()));
  const byId = useMemo(() => {
    const names = tagNames(query.data ?? [], (code) => t(`defaultTag.${code}`));
    return new Map<string, NamedTag>(query.data?.map((tag) => [tag.id, { ...tag, name: names.get(tag.id) ?? "" }]));
  }, [query.data, t]);

  /** A default tag answers to its name in any language, so that no own tag becomes its twin after a switch. */
  function findByName(name: string) {
    const matches = (other: string) => labelKey(other) === labelKey(name);
    const tags = [...byId.values()];
    return (
      tags.find((tag) => matches(tag.name)) ??
      tags.find((tag) => {
        const code = defaultCodeOf(tag);
        return code && LANGUAGES.some((lng) => matches(t(`defaultTag.${code}`, { lng })));
      })
    );
  }
  return { query, byId, findByName };
}
