import { toggled } from "@allergy-diary/domain";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { ICON, useShownChips } from "./use-chip-layout";

interface TagPickerProps {
  /** Tag ids, the most used first. */
  offered: string[];
  nameOf: (id: string) => string | undefined;
  rows: number;
  selected: string[];
  onChange: (selected: string[]) => void;
  onAdd: () => void;
  /** The field for a new tag, while one is being added. */
  adding: ReactNode;
}

export function TagPicker({ offered, nameOf, rows, selected, onChange, onAdd, adding }: TagPickerProps) {
  const { t } = useTranslation("log");
  const [more, add] = [t("more"), rows > 1 ? t("tags.add") : ""];
  const { shown, showRest } = useShownChips({ ids: offered, selected, nameOf, fixed: [ICON + add], more, rows });
  return (
    <Section dense label={t("tags.label")} aside={t("tags.hint")}>
      <ChipRow label={t("tags.label")}>
        {shown.map((id) => (
          <Chip
            key={id}
            label={nameOf(id) ?? ""}
            selected={selected.includes(id)}
            onPress={() => onChange(toggled(selected, id))}
          />
        ))}
        {showRest && <Chip role="button" label={more} aria-label={t("tags.moreLabel")} onPress={showRest} />}
        {!adding && <Chip role="button" icon={Plus} label={add} aria-label={t("tags.addLabel")} onPress={onAdd} />}
      </ChipRow>
      {adding}
    </Section>
  );
}
