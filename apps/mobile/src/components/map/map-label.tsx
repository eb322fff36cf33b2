import House from "lucide-react-native/icons/house";
import Navigation from "lucide-react-native/icons/navigation";
import Star from "lucide-react-native/icons/star";
import { View } from "react-native";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { type Label, LABEL_WIDTH } from "./labels";

const ICONS = { home: House, saved: Star, location: Navigation };
const DOT_SIZE = 5;

/** A dot on the spot, with its name below. A mark's hangs clear of its cell. Its parent's corner is the view's centre. */
export function MapLabel({ x, y, kind, name }: Label) {
  return (
    <View
      className="absolute items-center"
      style={{ left: x - LABEL_WIDTH / 2, top: y - DOT_SIZE / 2, width: LABEL_WIDTH }}
    >
      <View testID={`mark-${kind}`} className="rounded-full bg-chalk" style={{ width: DOT_SIZE, height: DOT_SIZE }} />
      {kind === "town" ? (
        <Text variant="caption" numberOfLines={1} className="mt-0.5 max-w-full rounded-sm bg-page/50 px-1">
          {name}
        </Text>
      ) : (
        <>
          <View className="h-3 w-[1px] bg-chalk" />
          <View className="min-h-5 max-w-full flex-row items-center gap-1 rounded-full bg-chalk px-1.5">
            <Icon of={ICONS[kind]} size={12} colour="page" />
            {name ? (
              <Text variant="caption" tone="page" numberOfLines={1} className="shrink">
                {name}
              </Text>
            ) : null}
          </View>
        </>
      )}
    </View>
  );
}
