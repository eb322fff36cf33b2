import type { TagTest } from "@allergy-diary/domain/analysis";
import { router } from "expo-router";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { TestCard } from "./test-card";
import { useTagTest } from "./use-tag-test";

export function TestSection({ tests }: { tests: TagTest[] }) {
  const { t } = useTranslation("insights");
  const { running } = useTagTest();
  return (
    <Section label={t("test.title")}>
      {tests.map((test) => (
        <TestCard key={test.tagId} test={test} />
      ))}
      {!running && (
        <Card flush>
          <Row
            icon={FlaskConical}
            title={t("test.new")}
            detail={t("test.pitch")}
            onPress={() => router.navigate("/suspect")}
          />
        </Card>
      )}
    </Section>
  );
}
