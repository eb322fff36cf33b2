import { type Finding, isBacked } from "@allergy-diary/domain/analysis";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TestOffer } from "~/components/suspects/test-offer";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { findingKey } from "./finding-key";
import { GradeMark } from "./grade-mark";
import { MeanBars } from "./mean-bars";
import { useOpenSubject } from "./opened-subject";
import { ProfileOffer } from "./profile-offer";
import { useFindingWords } from "./use-finding-words";

/** A backed finding is a filled card with coloured bars. A hint is an outline in grey. */
export function FindingCard({ finding }: { finding: Finding }) {
  const { t } = useTranslation("insights");
  const open = useOpenSubject();
  const words = useFindingWords();
  const backed = isBacked(finding);
  const [title, sentence, cautions] = [words.title(finding), words.sentence(finding), words.cautions(finding)];
  const figures = backed ? words.strength(finding) : `${words.strength(finding)} · ${words.sampleSizes(finding)}`;
  const groups = backed ? words.groups(finding).map(({ label, mean }) => `${label}: ${words.mean(mean)}.`) : [];
  const spoken = [`${title}, ${t(`evidence.${finding.evidence}`)}.`, sentence, ...groups, ...cautions, figures];

  const summary = (
    <Touchable
      aria-label={spoken.join(" ")}
      accessibilityHint={t("sheet.open")}
      onPress={() => open("/finding", findingKey(finding))}
      className={backed ? "gap-3 p-4" : "gap-1.5 px-4 py-3"}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant={backed ? "lead" : "control"} tone={backed ? "chalk" : "soft"} className="shrink">
          {title}
        </Text>
        <GradeMark evidence={finding.evidence} />
      </View>
      <Text variant={backed ? "body" : "detail"} tone={backed ? "chalk" : "soft"}>
        {sentence}
      </Text>
      {backed && <MeanBars groups={words.groups(finding)} />}
      {cautions.map((caution) => (
        <Text key={caution} variant="caption" tone="faint">
          {caution}
        </Text>
      ))}
      <View className="flex-row items-center justify-between gap-3">
        <Text variant={backed ? "control" : "caption"} tone={backed ? "chalk" : "faint"} className="shrink">
          {figures}
        </Text>
        <Icon of={ChevronRight} colour="faint" />
      </View>
    </Touchable>
  );

  if (!backed) {
    return (
      <View className="rounded-lg border border-dashed border-edge">
        {summary}
        <TestOffer finding={finding} />
      </View>
    );
  }
  return (
    <Card flush>
      {summary}
      <TestOffer finding={finding} />
      <ProfileOffer finding={finding} />
    </Card>
  );
}
