import { tagsQuery } from "@allergy-diary/data";
import { labelKey, type Tag, tagName } from "@allergy-diary/domain";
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
    const named = query.data?.map((tag) => ({ ...tag, name: tagName(tag, (code) => t(`defaultTag.${code}`)) }));
    return new Map<string, NamedTag>(named?.map((tag) => [tag.id, tag]));
  }, [query.data, t]);
  const findByName = (name: string) => [...byId.values()].find((tag) => labelKey(tag.name) === labelKey(name));
  return { query, byId, findByName };
}
