import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { MomentPicker } from "~/components/ui/moment-picker";
import { Divider, SwitchRow } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";
import { openNotificationSettings } from "~/lib/notifications";
import { useNotificationAccess } from "./use-notification-access";

const TOGGLES = ["notifyBrief", "notifyInsights"] as const;

/** Says what stands between a toggle and a notification. */
function AccessNotice({ isWanted }: { isWanted: boolean }) {
  const { t } = useTranslation("briefs");
  const { access, ask } = useNotificationAccess();

  function notice() {
    if (access === "refused") {
      if (!openNotificationSettings) return { text: t("access.refusedInBrowser") };
      return {
        text: t("access.refused"),
        action: { label: t("access.openSettings"), onPress: openNotificationSettings },
      };
    }
    if (!isWanted || !access) return null;
    if (access === "unasked") return { text: t("access.unasked"), action: { label: t("access.allow"), onPress: ask } };
    if (access === "unsupported") return { text: t("access.unsupported") };
    return openNotificationSettings ? null : { text: t("access.whileOpen") };
  }

  const shown = notice();
  if (!shown) return null;
  return (
    <View className="gap-3 border-t border-line p-4">
      <Text variant="detail" tone={isWanted && access !== "granted" ? "danger" : "soft"}>
        {shown.text}
      </Text>
      {shown.action && <Button look="secondary" {...shown.action} />}
    </View>
  );
}

export function BriefSettings() {
  const { t } = useTranslation("briefs");
  const profile = useProfile();
  const setProfile = useProfileSetter();
  const { access, ask } = useNotificationAccess();

  return (
    <Section label={t("settings.title")}>
      <Card flush>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-2">
          <Text variant="strong" className="shrink">
            {t("settings.time")}
          </Text>
          <MomentPicker
            label={t("settings.time")}
            mode="time"
            value={profile.briefTime}
            onChange={(briefTime) => setProfile({ briefTime })}
          />
        </View>
        {TOGGLES.map((toggle) => (
          <View key={toggle}>
            <Divider />
            <SwitchRow
              title={t(`settings.${toggle}`)}
              detail={t(`settings.${toggle}Detail`)}
              value={profile[toggle]}
              onChange={(isOn) => {
                setProfile({ [toggle]: isOn });
                if (isOn && access === "unasked") ask();
              }}
            />
          </View>
        ))}
        <AccessNotice isWanted={profile.notifyBrief || profile.notifyInsights} />
      </Card>
    </Section>
  );
}
