import { clockTimeOf, type Entry, IMPACTS, SYMPTOMS } from "@allergy-diary/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "~/hooks/use-formats";
import { useMedicines } from "~/hooks/use-medicines";
import { useTags } from "~/hooks/use-tags";

export type EntryWords = ReturnType<typeof useEntryWords>;

/** Words what an entry recorded, and nothing that it did not. */
export function useEntryWords() {
  const { t } = useTranslation(["common", "history", "log"]);
  const tags = useTags().byId;
  const medicines = useMedicines().byId;
  const formats = useFormats();
  return useCallback(
    (entry: Entry) => {
      const rated = SYMPTOMS.filter((symptom) => entry.symptoms[symptom]);
      const taken = entry.medicines.flatMap((id) => medicines.get(id)?.name ?? []);
      const affected = IMPACTS.filter((impact) => entry.impact?.includes(impact)).map((impact) =>
        t(`impact.${impact}`),
      );
      const unnamed = entry.medication !== null && t(entry.medication ? "log:medication" : "history:entry.noMedicine");
      const word = t(`severity.${entry.severity}`);
      return {
        word,
        severity: t("log:severity.option", { severity: entry.severity, word }),
        time: formats.time(clockTimeOf(entry.loggedAt)),
        symptomsAndTags: [
          ...rated.map((symptom) => `${t(`symptom.${symptom}`)}\u00a0${entry.symptoms[symptom]}`),
          ...entry.triggerTags.flatMap((id) => tags.get(id)?.name ?? []),
        ],
        medicines: taken.join(", ") || unnamed,
        impact:
          entry.impact &&
          (affected.length > 0
            ? t("history:entry.affected", { what: affected.join(", ") })
            : t("history:entry.unaffected")),
      };
    },
    [t, formats, tags, medicines],
  );
}
