import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";

export function WorkProgress({ label, share }: { label: string; share: number }) {
  return (
    <View className="gap-2 pb-1">
      <Text aria-hidden variant="detail" tone="soft">
        {label}
      </Text>
      <ProgressLine label={label} share={share} />
    </View>
  );
}
