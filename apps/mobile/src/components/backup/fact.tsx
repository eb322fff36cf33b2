import { View } from "react-native";
import { Text } from "~/components/ui/text";

export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text tone="soft" className="shrink">
        {label}
      </Text>
      <Text variant="strong" className="shrink">
        {value}
      </Text>
    </View>
  );
}
