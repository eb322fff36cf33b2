import type { Finding, Subject } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useIsOpening } from "~/hooks/use-is-opening";
import { FindingDetails } from "./finding-details";
import { MeanBars } from "./mean-bars";
import { Note } from "./note";
import { ProfileOffer } from "./profile-offer";
import { TestAction, TestResult } from "./test-panel";
import { useFindingWords } from "./use-finding-words";
import { useSubjectWords } from "./use-subject-words";
import { VerdictMark } from "./verdict-mark";

function FindingFigures({ finding }: { finding: Finding }) {
  const { t } = useTranslation("insights");
  const words = useFindingWords();
  const { evidence, detail } = finding;
  const notes = [
    evidence !== "hint" && t(`meaning.${evidence}`),
    ...words.cautions(finding),
    words.definition(finding),
    detail.medicineDays.with + detail.medicineDays.without > 0 && t("sheet.medicine", detail.medicineDays),
  ];
  return (
    <>
      <Text>{words.sentence(finding)}</Text>
      <MeanBars groups={words.groups(finding)} />
      <Note>{notes.filter(Boolean).join(" ")}</Note>
    </>
  );
}

/** An allergen, a kind of weather or a tag. A tested tag's verdict rests on its answers, so they come first. */
export function SubjectDetails({ subject }: { subject: Subject }) {
  const words = useFindingWords();
  const { title } = useSubjectWords();
  const isOpening = useIsOpening();
  const { verdict, finding, test, line } = subject;
  const tagId = test?.tagId ?? (verdict === "worthATest" ? finding?.tagId : null);
  return (
    <Sheet full={finding !== undefined} title={title(subject)}>
      <View className="gap-6 pb-3">
        <View className="gap-3">
          <View className="flex-row">
            <VerdictMark verdict={verdict} word={words.verdict(verdict)} />
          </View>
          {test && <TestResult test={test} />}
          {finding && !test && <FindingFigures finding={finding} />}
          {line && !finding && <Text>{words.sensitivityReason(line)}</Text>}
          {line?.estimated && !finding && <Note>{words.estimated}</Note>}
          {tagId ? <TestAction tagId={tagId} test={test} /> : finding && <ProfileOffer finding={finding} />}
        </View>
        {finding && !isOpening && <FindingDetails finding={finding} hasTest={test !== undefined} />}
      </View>
    </Sheet>
  );
}
