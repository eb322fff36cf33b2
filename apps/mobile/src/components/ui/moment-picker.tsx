import { clockTimeOf, dayOf, type Language } from "@allergy-diary/domain";
import { formatsFor } from "@allergy-diary/locales/formats";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { localeOf } from "~/lib/i18n";
import { palette } from "~/styles/tokens";
import { Chip } from "./chip";
import type { MomentPickerProps } from "./moment-picker-props";

// The pickers run in UTC, so that they show a value as it is written whatever zone the phone is in.
const MODES = {
  date: { toDate: (value: string) => new Date(value), toValue: dayOf },
  time: { toDate: (value: string) => new Date(`2000-01-01T${value}Z`), toValue: clockTimeOf },
  datetime: { toDate: (value: string) => new Date(`${value}Z`), toValue: (iso: string) => iso.slice(0, 16) },
};

function openAndroidDialog(mode: "date" | "time", value: Date, is24Hour: boolean, onPick: (picked: Date) => void) {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour,
    timeZoneName: "UTC",
    onValueChange: (_, picked) => onPick(picked),
  });
}

export function MomentPicker({ label, mode, value, onChange }: MomentPickerProps) {
  const locale = localeOf(useTranslation().i18n.language as Language);
  const formats = formatsFor(locale);
  const date = MODES[mode].toDate(value);
  const report = (picked: Date) => onChange(MODES[mode].toValue(picked.toISOString()));

  if (Platform.OS === "ios") {
    return (
      <View className="min-h-11 items-start justify-center">
        <DateTimePicker
          accessibilityLabel={label}
          mode={mode}
          value={date}
          display="compact"
          locale={locale}
          timeZoneName="UTC"
          themeVariant="dark"
          accentColor={palette.low}
          onValueChange={(_, picked) => report(picked)}
        />
      </View>
    );
  }

  const iso = date.toISOString();
  const shown = [mode !== "time" && formats.day(dayOf(iso)), mode !== "date" && formats.time(clockTimeOf(iso))]
    .filter(Boolean)
    .join(", ");
  const is24Hour = formats.time("13:00").includes("13");
  // Android has no dialog for both, so the time's follows the date's.
  const askForTime = (from: Date) => openAndroidDialog("time", from, is24Hour, report);
  const open = () =>
    mode === "time"
      ? askForTime(date)
      : openAndroidDialog("date", date, is24Hour, mode === "date" ? report : askForTime);
  return (
    <View className="items-start">
      <Chip
        role="button"
        selected
        icon={CalendarClock}
        label={shown}
        aria-label={`${label}, ${shown}`}
        onPress={open}
      />
    </View>
  );
}
