import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { IconButton } from "./button";
import { Card } from "./card";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface NoticeProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onPress: () => void;
  dismiss?: { label: string; onPress: () => void };
}

/** A line of news that leads somewhere. It is lower than a row, since it stands above what the person came for. */
export function Notice({ icon, title, detail, onPress, dismiss }: NoticeProps) {
  return (
    <Card flush className="flex-row items-center">
      <Touchable
        fill
        aria-label={detail ? `${title}, ${detail}` : title}
        onPress={onPress}
        className="flex-row items-center gap-3 py-1.5 pl-4"
      >
        <Icon of={icon} colour="chalk" />
        <View className="flex-1">
          <Text variant="control">{title}</Text>
          {detail ? (
            <Text variant="caption" tone="soft">
              {detail}
            </Text>
          ) : null}
        </View>
        {!dismiss && (
          <View className="pr-3">
            <Icon of={ChevronRight} colour="faint" />
          </View>
        )}
      </Touchable>
      {dismiss && <IconButton icon={X} tone="soft" {...dismiss} />}
    </Card>
  );
}
