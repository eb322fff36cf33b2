import { toggled } from "@allergy-diary/domain";
import clsx from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow, selectableBox } from "~/components/ui/chip";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { type Offer, useShownChips } from "./use-chip-layout";

export interface Choice extends Offer {
  onChange: (selected: string[]) => void;
}

export function ChoiceChips({ ids, choice: { selected, nameOf, onChange } }: { ids: string[]; choice: Choice }) {
  return ids.map((id) => (
    <Chip
      key={id}
      label={nameOf(id) ?? ""}
      selected={selected.includes(id)}
      onPress={() => onChange(toggled(selected, id))}
    />
  ));
}

interface ChoiceRowsProps {
  label: string;
  choice: Choice;
  rows: number;
  /** What opens the whole list. */
  more: { label: string; onPress: () => void };
  /** The labels of the `children`, which stand after the choices. */
  fixed?: string[];
  children?: ReactNode;
}

/** Tags or medicines in the form. Where too many are chosen for chips, their names take the chips' place. */
export function ChoiceRows({ label, choice, rows, more, fixed = [], children }: ChoiceRowsProps) {
  const { t } = useTranslation("log");
  const shown = useShownChips(choice, [...fixed, t("more")], rows);
  if (shown) {
    return (
      <ChipRow label={label}>
        <ChoiceChips ids={shown} choice={choice} />
        {children}
        <Chip role="button" label={t("more")} aria-label={more.label} onPress={more.onPress} />
      </ChipRow>
    );
  }
  const names = choice.selected.flatMap((id) => choice.nameOf(id) ?? []).join(" · ");
  return (
    <Touchable
      aria-label={`${names}. ${more.label}`}
      onPress={more.onPress}
      className={clsx(
        "flex-row items-center gap-2 rounded-sheet border px-3 py-1",
        rows > 1 && "my-1",
        selectableBox(true),
      )}
    >
      <Text variant={rows > 1 ? "control" : "caption"} className="flex-1">
        {names}
      </Text>
      <Text variant="control" tone="soft">
        {t("more")}
      </Text>
    </Touchable>
  );
}
