import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "./button";
import { Card } from "./card";
import { Row } from "./row";

export interface NoticeProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress: () => void;
  dismiss?: { label: string; onPress: () => void };
}

/** A line of news that leads somewhere. */
export function Notice({ dismiss, ...row }: NoticeProps) {
  return (
    <Card flush className="flex-row items-center">
      <View className="flex-1">
        <Row {...row} />
      </View>
      {dismiss && <IconButton icon={X} tone="soft" {...dismiss} />}
    </Card>
  );
}
