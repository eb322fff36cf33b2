import { reminderDaysQuery } from "@allergy-diary/data/reminders";
import type { Profile } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { JobFailure } from "~/components/shell/job-failure";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Divider, SwitchRow } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";
import { openNotificationSettings } from "~/lib/notifications";
import { ReminderRows } from "./reminder-rows";
import { RestNotice } from "./rest-notice";
import { TimeRow } from "./time-row";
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

export function NotificationSettings() {
  const { t } = useTranslation("briefs");
  const profile = useProfile();
  const setProfile = useProfileSetter();
  const { access, ask } = useNotificationAccess();
  const reminderDays = useQuery(reminderDaysQuery(useDatabase(), profile, useToday())).data;

  function change(fields: Partial<Profile>, switchesOn: boolean) {
    setProfile(fields);
    if (switchesOn && access === "unasked") ask();
  }

  return (
    <Section label={t("settings.title")}>
      <Card flush>
        <RestNotice />
        <TimeRow
          label={t("settings.time")}
          value={profile.briefTime}
          onChange={(briefTime) => setProfile({ briefTime })}
        />
        {TOGGLES.map((toggle) => (
          <View key={toggle}>
            <Divider />
            <SwitchRow
              title={t(`settings.${toggle}`)}
              detail={t(`settings.${toggle}Detail`)}
              value={profile[toggle]}
              onChange={(isOn) => change({ [toggle]: isOn }, isOn)}
            />
          </View>
        ))}
        <Divider />
        <ReminderRows
          value={profile}
          isPaused={reminderDays?.length === 0}
          onChange={(choice) => change(choice, choice.notifyReminder && !profile.notifyReminder)}
        />
        <AccessNotice isWanted={profile.notifyBrief || profile.notifyInsights || profile.notifyReminder} />
      </Card>
      <JobFailure job="notifications" />
    </Section>
  );
}
