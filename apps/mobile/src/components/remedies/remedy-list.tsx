import type { RemedyResult } from "@allergy-diary/domain/analysis";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Row } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { RemedyCard } from "./remedy-card";

export function RemedyList({ remedies }: { remedies: RemedyResult[] }) {
  const { t } = useTranslation("remedies");
  const latestFirst = [...remedies].sort((a, b) => b.from.localeCompare(a.from));
  return (
    <Section label={t("title")}>
      {latestFirst.map((remedy) => (
        <RemedyCard key={remedy.id} remedy={remedy} />
      ))}
      {remedies.length > 0 && (
        <Text variant="caption" tone="faint">
          {t("caveat")}
        </Text>
      )}
      <Card flush>
        <Row
          icon={Plus}
          title={t("add")}
          detail={remedies.length === 0 ? t("pitch") : undefined}
          onPress={() => router.navigate("/remedy")}
        />
      </Card>
    </Section>
  );
}
