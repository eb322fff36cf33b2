import { View } from "react-native";
import { MomentPicker } from "~/components/ui/moment-picker";
import { Text } from "~/components/ui/text";

interface TimeRowProps {
  label: string;
  value: string;
  onChange: (time: string) => void;
}

export function TimeRow({ label, value, onChange }: TimeRowProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-2">
      <Text variant="strong" className="shrink">
        {label}
      </Text>
      <MomentPicker label={label} mode="time" value={value} onChange={onChange} />
    </View>
  );
}
