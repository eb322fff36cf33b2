import { toggleSensitivity } from "@allergy-diary/domain";
import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";
import { InsightSettingsRows } from "~/components/insights/settings-rows";
import { LoggingSettings } from "~/components/log/logging-settings";
import { FollowRow } from "~/components/places/follow-row";
import { HomePlaceRow } from "~/components/places/home-place-row";
import { DataSettings } from "~/components/privacy/data-settings";
import { NotificationSettings } from "~/components/reminder/notification-settings";
import { AboutRows } from "~/components/shell/about-rows";
import { Card } from "~/components/ui/card";
import { Divider, Row } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Section } from "~/components/ui/section";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";
import { LanguageChoice } from "./language-choice";
import { SensitivityChips } from "./sensitivity-chips";
import { UnitsChoice } from "./units-choice";

export function SettingsScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const profile = useProfile();
  const setProfile = useProfileSetter();
  return (
    <Screen title={t("common:screens.settings")}>
      <LanguageChoice onChange={(language) => setProfile({ language })} />
      <UnitsChoice />
      <Section label={t("sensitivities")}>
        <SensitivityChips
          chosen={profile.sensitivities}
          onToggle={(type) =>
            setProfile(({ sensitivities }) => ({ sensitivities: toggleSensitivity(sensitivities, type) }))
          }
        />
      </Section>
      <Section label={t("diary")}>
        <Card flush>
          <HomePlaceRow />
          <Divider />
          <FollowRow />
          <Divider />
          <LoggingSettings />
          <Divider />
          <InsightSettingsRows />
        </Card>
      </Section>
      <NotificationSettings />
      <DataSettings />
      <Section label={t("about")}>
        <Card flush>
          <Row
            role="link"
            icon={Info}
            title={t("common:disclaimer.title")}
            onPress={() => router.navigate("/disclaimer")}
          />
          <Divider />
          <Row icon={ScrollText} title={t("credits.title")} onPress={() => router.navigate("/credits")} />
          <Divider />
          <AboutRows />
        </Card>
      </Section>
    </Screen>
  );
}
