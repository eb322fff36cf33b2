import { View } from "react-native";
import { Badge } from "~/components/ui/badge";
import { Heading } from "~/components/ui/text";

/** What was judged, and the verdict. One that the diary backs stands out. */
export function VerdictLine({ title, verdict, backed }: { title: string; verdict: string; backed: boolean }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Heading level={3} variant="strong" className="shrink">
        {title}
      </Heading>
      <Badge label={verdict} tone={backed ? "chalk" : "soft"} />
    </View>
  );
}
