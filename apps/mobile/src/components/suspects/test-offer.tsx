import type { Finding } from "@allergy-diary/domain/analysis";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenSubject } from "~/components/insights/opened-subject";
import { useFindingWords } from "~/components/insights/use-finding-words";
import { Button } from "~/components/ui/button";
import { useTagTest } from "./use-tag-test";

/** At the foot of a tag's card, while a test could still settle it. */
export function TestOffer({ finding }: { finding: Finding }) {
  const { t } = useTranslation("insights");
  const open = useOpenSubject();
  const { name } = useFindingWords();
  const { running, isOffered } = useTagTest();
  const { tagId, detail } = finding;
  if (!tagId || detail.nextStep !== "test" || !isOffered(tagId) || running?.id === tagId) return null;
  return (
    <View className="px-4 pb-4">
      <Button
        look="secondary"
        icon={FlaskConical}
        label={t("test.thisOne")}
        aria-label={`${t("test.thisOne")}: ${name(finding)}`}
        onPress={() => open("/suspect", tagId)}
      />
    </View>
  );
}
