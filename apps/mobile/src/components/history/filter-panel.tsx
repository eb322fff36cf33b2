import { ANY_MEDICINE, type EntryFilter } from "@allergy-diary/data";
import { LIMITS } from "@allergy-diary/domain";
import type { LucideIcon } from "lucide-react-native";
import Pill from "lucide-react-native/icons/pill";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Chip } from "~/components/ui/chip";
import { Field } from "~/components/ui/field";
import { useIsOpening } from "~/hooks/use-is-opening";
import { useMedicines } from "~/hooks/use-medicines";
import { useTags } from "~/hooks/use-tags";

interface ChoiceLineProps {
  label: string;
  options: { id: string; name: string }[];
  icon?: LucideIcon;
  chosen: string | null;
  onChange: (id: string | null) => void;
}

/** As many as a phone's width can hold. The rest are drawn a frame later. */
const FIRST_CHIPS = 7;

/** At most one of a line of chips. */
function ChoiceLine({ label, options, icon, chosen, onChange }: ChoiceLineProps) {
  const drawn = useIsOpening() ? options.slice(0, FIRST_CHIPS) : options;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" className="-mx-5">
      <View role="group" aria-label={label} className="flex-row gap-1.5 px-5">
        {drawn.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon={icon}
            selected={id === chosen}
            onPress={() => onChange(id === chosen ? null : id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

type OnChange = (change: Partial<EntryFilter>) => void;

/** Removed ones too, since past entries keep them. */
const lastIfRemoved = <Item extends { removed: boolean }>(items: Item[]) => [
  ...items.filter(({ removed }) => !removed),
  ...items.filter(({ removed }) => removed),
];

const Choices = memo(function Choices({
  tagId,
  medicineId,
  onChange,
}: Omit<EntryFilter, "words"> & { onChange: OnChange }) {
  const { t } = useTranslation("history");
  const tags = [...useTags().byId.values()].sort((a, b) => Number(a.isDefault) - Number(b.isDefault));
  const medicines = [...useMedicines().byId.values()];
  return (
    <View>
      <ChoiceLine
        label={t("filter.tags")}
        options={lastIfRemoved(tags)}
        chosen={tagId}
        onChange={(id) => onChange({ tagId: id })}
      />
      <ChoiceLine
        label={t("filter.medicines")}
        icon={Pill}
        options={[{ id: ANY_MEDICINE, name: t("filter.anyMedicine") }, ...lastIfRemoved(medicines)]}
        chosen={medicineId}
        onChange={(id) => onChange({ medicineId: id })}
      />
    </View>
  );
});

export function FilterPanel({ filter: { words, ...chosen }, onChange }: { filter: EntryFilter; onChange: OnChange }) {
  const { t } = useTranslation("history");
  return (
    <View className="gap-1">
      <Field
        hideLabel
        label={t("filter.words")}
        placeholder={t("filter.words")}
        value={words}
        maxLength={LIMITS.noteLength}
        inputMode="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(text) => onChange({ words: text })}
      />
      <Choices {...chosen} onChange={onChange} />
    </View>
  );
}
