import { labelProblem, LIMITS } from "@allergy-diary/domain";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/button";
import { Field } from "~/components/ui/field";

export function NewTagField({
  label,
  onChange,
  onDone,
}: {
  label: string;
  onChange: (label: string) => void;
  onDone: () => void;
}) {
  const { t } = useTranslation("log");
  return (
    <View className="flex-row items-start gap-1">
      <View className="flex-1">
        <Field
          autoFocus
          hideLabel
          label={t("tags.newName")}
          placeholder={t("tags.newName")}
          value={label}
          onChangeText={onChange}
          onSubmitEditing={onDone}
          returnKeyType="done"
          error={labelProblem(label) === "tooLong" && t("tags.tooLong", { limit: LIMITS.tagLength })}
        />
      </View>
      <IconButton icon={Check} label={t("tags.confirm")} onPress={onDone} />
    </View>
  );
}
