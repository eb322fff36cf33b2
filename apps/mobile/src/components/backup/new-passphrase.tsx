import { MIN_PASSPHRASE_LENGTH, passphraseProblem } from "@allergy-diary/domain/backup";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Text } from "~/components/ui/text";
import { PassphraseField } from "./passphrase-field";

export function useNewPassphrase() {
  const [passphrase, setPassphrase] = useState("");
  const [repeated, setRepeated] = useState("");
  const [wasSubmitted, setSubmitted] = useState(false);
  const problem = passphraseProblem(passphrase, repeated);

  function submit(onValid: (passphrase: string) => void) {
    setSubmitted(true);
    if (problem) return;
    Keyboard.dismiss();
    onValid(passphrase);
  }
  return { passphrase, setPassphrase, repeated, setRepeated, problem: wasSubmitted ? problem : null, submit };
}

interface NewPassphraseFieldsProps {
  form: ReturnType<typeof useNewPassphrase>;
  editable: boolean;
  onSubmit: () => void;
}

/** Marked as a new password, so that a password manager offers to make one and to save it. */
export function NewPassphraseFields({ form, editable, onSubmit }: NewPassphraseFieldsProps) {
  const { t } = useTranslation("backup");
  const shared = { autoComplete: "new-password", passwordRules: "minlength: 20;", editable } as const;
  return (
    <>
      <PassphraseField
        {...shared}
        label={t("passphrase.label")}
        value={form.passphrase}
        onChangeText={form.setPassphrase}
        error={form.problem === "tooShort" && t("passphrase.tooShort", { length: MIN_PASSPHRASE_LENGTH })}
      />
      <PassphraseField
        {...shared}
        label={t("passphrase.repeat")}
        value={form.repeated}
        onChangeText={form.setRepeated}
        onSubmitEditing={onSubmit}
        error={form.problem === "mismatch" && t("passphrase.mismatch")}
      />
      <Text variant="detail" tone="faint">
        {t("passphrase.hint")}
      </Text>
    </>
  );
}
