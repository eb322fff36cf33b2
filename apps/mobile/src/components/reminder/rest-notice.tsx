import { restingUntil } from "@allergy-diary/domain/reminders";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";

/** Heads the card of notifications while the daily ones rest between seasons. */
export function RestNotice() {
  const { t } = useTranslation("reminder");
  const profile = useProfile();
  const setProfile = useProfileSetter();
  const today = useToday();
  const formats = useFormats();
  const until = restingUntil(profile, today);
  if (!until || !(profile.notifyBrief || profile.notifyReminder)) return null;
  // A rest that ends today, unlike none, gives the reminder its two weeks.
  const wake = () => setProfile({ restUntil: today });
  return (
    <View className="gap-3 border-b border-line p-4">
      <View>
        <Text variant="strong">{t("rest.title", { day: formats.day(until) })}</Text>
        <Text variant="detail" tone="soft">
          {t("rest.detail")}
        </Text>
      </View>
      <Button look="secondary" label={t("rest.wake")} onPress={wake} />
    </View>
  );
}
