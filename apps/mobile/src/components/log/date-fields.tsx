import { type Course, type Day, dateProblems } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "~/components/ui/field";
import { MomentPicker } from "~/components/ui/moment-picker";
import { Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";

interface DateFieldsProps {
  dates: Course;
  onChange: (change: { from: Day } | { until: Day }) => void;
  /** Dates that are already stored are not judged again. */
  isStored?: boolean;
}

/** The first and the last day of a course, a remedy or a cold, as far as it has them. */
export function DateFields({ dates, onChange, isStored }: DateFieldsProps) {
  const { t } = useTranslation("log");
  const problems = dateProblems(dates, useToday());
  const problem = !isStored && (problems.from ?? problems.until);
  const field = (label: string, value: Day | null, onPick: (day: Day) => void) =>
    value !== null && (
      <View className="max-w-full gap-1">
        <Text variant="caption" tone="soft">
          {label}
        </Text>
        <MomentPicker mode="date" label={label} value={value} onChange={onPick} />
      </View>
    );
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-end gap-2">
        {field(t("dates.from"), dates.from, (from) => onChange({ from }))}
        {field(t("dates.until"), dates.until, (until) => onChange({ until }))}
      </View>
      <FieldError message={problem && t(`dates.${problem}`)} />
    </View>
  );
}
