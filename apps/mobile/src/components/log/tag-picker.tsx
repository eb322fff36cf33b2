import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Section } from "~/components/ui/section";
import { useTags } from "~/hooks/use-tags";
import { useTextScale } from "~/lib/text-scale";
import { chipsThatFit } from "./chips-that-fit";

interface TagPickerProps {
  /** Tag ids, the most used first. */
  order: string[];
  selected: string[];
  onChange: (selected: string[]) => void;
  onAdd: () => void;
  /** The field for a new tag, while one is being added. */
  adding: ReactNode;
}

const GUTTERS = 40;
const WIDEST_PAGE = 560;

export function TagPicker({ order, selected, onChange, onAdd, adding }: TagPickerProps) {
  const { t } = useTranslation("log");
  const { byId } = useTags();
  const rowWidth = Math.min(useWindowDimensions().width, WIDEST_PAGE) - GUTTERS;
  const textScale = useTextScale();
  const nameOf = (id: string) => byId.get(id)?.name ?? "";
  const offered = order.filter((id) => byId.get(id)?.removed === false);

  // Chips are only ever appended, so none moves during a visit.
  const [shown, setShown] = useState(() => {
    const trailing = [t("tags.more"), `++${t("tags.add")}`];
    return offered.slice(0, chipsThatFit(offered.map(nameOf), trailing, rowWidth, textScale));
  });
  const notShown = (ids: string[]) => ids.filter((id) => byId.has(id) && !shown.includes(id));
  if (notShown(selected).length > 0) setShown([...shown, ...notShown(selected)]);

  const toggle = (id: string) =>
    onChange(selected.includes(id) ? selected.filter((other) => other !== id) : [...selected, id]);
  return (
    <Section label={t("tags.label")}>
      <ChipRow label={t("tags.label")}>
        {shown.map((id) => (
          <Chip key={id} label={nameOf(id)} selected={selected.includes(id)} onPress={() => toggle(id)} />
        ))}
        {notShown(offered).length > 0 && (
          <Chip
            role="button"
            label={t("tags.more")}
            aria-label={t("tags.moreLabel")}
            onPress={() => setShown([...shown, ...notShown(offered)])}
          />
        )}
        {!adding && (
          <Chip role="button" icon={Plus} label={t("tags.add")} aria-label={t("tags.addLabel")} onPress={onAdd} />
        )}
      </ChipRow>
      {adding}
    </Section>
  );
}
