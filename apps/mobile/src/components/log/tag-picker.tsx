import { labelProblem, LIMITS } from "@allergy-diary/domain";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/button";
import { ChipRow } from "~/components/ui/chip";
import { Field } from "~/components/ui/field";
import { Section } from "~/components/ui/section";
import { haptics } from "~/lib/haptics";
import { type Choice, ChoiceChips, ChoiceRows } from "./choice-rows";
import { OverForm } from "./over-form";

export function TagPicker({ choice, rows, onMore }: { choice: Choice; rows: number; onMore: () => void }) {
  const { t } = useTranslation("log");
  return (
    <Section dense label={t("tags.label")} aside={t("tags.hint")}>
      <ChoiceRows
        label={t("tags.label")}
        choice={choice}
        rows={rows}
        more={{ label: t("tags.moreLabel"), onPress: onMore }}
      />
    </Section>
  );
}

interface AllTagsProps {
  choice: Choice;
  onAdd: (label: string) => void;
  onClose: () => void;
}

/** Every tag, and the field for a new one. Closing adds what was typed there. */
export function AllTags({ choice, onAdd, onClose }: AllTagsProps) {
  const { t } = useTranslation("log");
  const [typed, setTyped] = useState("");
  const [ids, setIds] = useState(choice.offered);
  const unlisted = choice.selected.filter((id) => !ids.includes(id));
  if (unlisted.length > 0) setIds([...unlisted, ...ids]);
  const isTooLong = labelProblem(typed) === "tooLong";

  function add(then?: () => void) {
    if (isTooLong) return haptics.refused();
    onAdd(typed);
    setTyped("");
    then?.();
  }

  return (
    <OverForm
      full
      title={t("tags.label")}
      onClose={() => add(onClose)}
      pinned={
        <View className="flex-row items-start gap-1">
          <View className="flex-1">
            <Field
              hideLabel
              label={t("tags.addLabel")}
              placeholder={t("tags.addLabel")}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={() => add()}
              returnKeyType="done"
              error={isTooLong && t("tags.tooLong", { limit: LIMITS.tagLength })}
            />
          </View>
          <IconButton icon={Plus} label={t("tags.confirm")} onPress={() => add()} />
        </View>
      }
    >
      <ChipRow label={t("tags.label")}>
        <ChoiceChips ids={ids.filter((id) => choice.nameOf(id))} choice={choice} />
      </ChipRow>
    </OverForm>
  );
}
