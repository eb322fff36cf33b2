import type { SensitivityLine } from "@allergy-diary/domain/analysis";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Divider } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Note } from "./note";
import { useFindingWords } from "./use-finding-words";
import { VerdictLine } from "./verdict-line";

export function SensitivityLines({ lines }: { lines: SensitivityLine[] }) {
  const { t } = useTranslation(["insights", "common"]);
  const words = useFindingWords();
  if (lines.length === 0) return null;
  return (
    <Section label={t("sections.sensitivities")}>
      <Card flush>
        {lines.map((line, index) => (
          <Fragment key={line.sensitivity}>
            {index > 0 && <Divider />}
            <View className="gap-1 px-4 py-3">
              <VerdictLine
                title={t(`common:allergen.${line.sensitivity}`)}
                verdict={words.sensitivityStatus(line)}
                backed={line.status === "backed"}
              />
              <Note>{words.sensitivityReason(line)}</Note>
            </View>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
