import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";
import { PassphraseField } from "./passphrase-field";
import { WorkProgress } from "./work-progress";

interface PassphrasePromptProps {
  title: string;
  body: string;
  action: string;
  /** Null unless the passphrase is being tried. */
  share: number | null;
  error?: string | false;
  onSubmit: (passphrase: string) => void;
  onBack: () => void;
  children?: ReactNode;
}

export function PassphrasePrompt({
  title,
  body,
  action,
  share,
  error,
  onSubmit,
  onBack,
  children,
}: PassphrasePromptProps) {
  const { t } = useTranslation("backup");
  const [passphrase, setPassphrase] = useState("");
  const submit = () => onSubmit(passphrase);
  const footer = (
    <>
      {share !== null && <WorkProgress label={t("restore.unlocking")} share={share} />}
      <Button label={action} disabled={!passphrase} busy={share !== null} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      <Text tone="soft">{body}</Text>
      <PassphraseField
        label={t("passphrase.label")}
        autoComplete="current-password"
        editable={share === null}
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submit}
        error={error}
      />
      {children}
    </Screen>
  );
}
