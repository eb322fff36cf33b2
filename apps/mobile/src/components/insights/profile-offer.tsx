import { useChangeProfile } from "@allergy-diary/data";
import { isOneOf, SENSITIVITIES } from "@allergy-diary/domain";
import { type Finding, isBacked, subjectOf } from "@allergy-diary/domain/analysis";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Text } from "~/components/ui/text";
import { showToast, showWriteFailure } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useProfile } from "~/hooks/use-profile";

/** Offers to add an allergen that a backed finding names and the profile lacks. */
export function ProfileOffer({ finding }: { finding: Finding }) {
  const { t } = useTranslation(["insights", "common"]);
  const { sensitivities } = useProfile();
  const { mutateAsync } = useChangeProfile(useDatabase());
  const type = subjectOf(finding);
  if (!isOneOf(SENSITIVITIES, type) || !isBacked(finding) || finding.effect < 0 || sensitivities.includes(type))
    return null;

  const add = () =>
    mutateAsync((profile) => ({
      sensitivities: SENSITIVITIES.filter((other) => other === type || profile.sensitivities.includes(other)),
    })).then(() => showToast(t("profile.added")), showWriteFailure);

  return (
    <View className="gap-3">
      <Text variant="detail" tone="soft">
        {t("profile.missing")}
      </Text>
      <Button
        look="secondary"
        icon={Plus}
        label={t("profile.add")}
        aria-label={`${t("profile.add")}: ${t(`common:allergen.${type}`)}`}
        onPress={() => void add()}
      />
    </View>
  );
}
