import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useOpenSubject } from "./opened-subject";
import { VerdictMark, type VerdictMarkProps } from "./verdict-mark";

interface VerdictRowProps extends VerdictMarkProps {
  subject: string;
  title: string;
  figures: string;
}

/** What was judged, its verdict and the figures behind that. It opens the subject's sheet. */
export function VerdictRow({ subject, title, figures, ...mark }: VerdictRowProps) {
  const open = useOpenSubject();
  return (
    <Touchable
      aria-label={`${title}, ${mark.word}. ${figures}`}
      onPress={() => open("/finding", subject)}
      className="flex-row items-center gap-2 py-2.5 pl-4 pr-3"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          <VerdictMark {...mark} />
        </View>
        <Text variant="caption" tone="soft">
          {figures}
        </Text>
      </View>
      <Icon of={ChevronRight} colour="faint" />
    </Touchable>
  );
}
