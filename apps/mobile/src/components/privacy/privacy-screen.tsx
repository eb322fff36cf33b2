import CloudSun from "lucide-react-native/icons/cloud-sun";
import EyeOff from "lucide-react-native/icons/eye-off";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Search from "lucide-react-native/icons/search";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "~/components/ui/card";
import { Divider } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useProfile, useProfileSetter } from "~/hooks/use-profile";
import { CAN_LOCK } from "~/lib/owner-check";
import { AppLockSwitch } from "./app-lock-switch";
import { BriefsSwitch } from "./briefs-switch";
import { PolicyRow } from "./policy-row";
import { RequestList } from "./request-list";
import { EncryptionStatement, Statement } from "./statement";

const SENT = [
  ["conditions", CloudSun],
  ["places", Search],
  ["briefs", Sparkles],
  ["never", EyeOff],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation("privacy");
  const { diaryInBriefs } = useProfile();
  const setProfile = useProfileSetter();
  return (
    <Screen title={t("title")}>
      <Text tone="soft">{t("promise")}</Text>
      <Section label={t("controls")}>
        <Card flush>
          {CAN_LOCK && (
            <>
              <AppLockSwitch />
              <Divider />
            </>
          )}
          <BriefsSwitch value={diaryInBriefs} onChange={(value) => setProfile({ diaryInBriefs: value })} />
        </Card>
      </Section>
      <Section label={t("stored.title")}>
        <Card flush>
          <Statement icon={NotebookText} title={t("stored.whatTitle")} body={t("stored.what")} />
          <Divider />
          <EncryptionStatement />
        </Card>
      </Section>
      <Section label={t("sent.title")}>
        <Card flush>
          {SENT.map(([topic, icon], position) => (
            <Fragment key={topic}>
              {position > 0 && <Divider />}
              <Statement icon={icon} title={t(`sent.${topic}.title`)} body={t(`sent.${topic}.body`)} />
            </Fragment>
          ))}
        </Card>
        <Text variant="detail" tone="faint">
          {t("sent.server")}
        </Text>
      </Section>
      <Card flush>
        <PolicyRow />
      </Card>
      <RequestList />
    </Screen>
  );
}
