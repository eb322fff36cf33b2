import type { TagTest } from "@allergy-diary/domain/analysis";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useTranslation } from "react-i18next";
import { useOpenSubject } from "~/components/insights/opened-subject";
import { Card } from "~/components/ui/card";
import { Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { TestCard } from "./test-card";
import { useTagTest } from "./use-tag-test";

export function TestSection({ tests }: { tests: TagTest[] }) {
  const { t } = useTranslation("insights");
  const open = useOpenSubject();
  const { running } = useTagTest();
  return (
    <Section label={t("test.title")}>
      {tests.map((test) => (
        <TestCard key={test.tagId} test={test} />
      ))}
      {!running && (
        <Card flush>
          <Row icon={FlaskConical} title={t("test.new")} detail={t("test.pitch")} onPress={() => open("/suspect")} />
        </Card>
      )}
    </Section>
  );
}
