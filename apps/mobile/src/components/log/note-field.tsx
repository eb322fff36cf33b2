import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Field } from "~/components/ui/field";
import { useTextScale } from "~/lib/text-scale";
import { palette, textSizes } from "~/styles/tokens";

const PADDING = 16;
const LINES_AT_REST = 2;

interface NoteFieldProps {
  note: string;
  /** The reason stands below its line, where there is room. */
  isRefused: boolean;
  onChange: (note: string) => void;
}

/** It shows a long note whole only while that is being written, so that the form stays one screen. */
export function NoteField({ note, isRefused, onChange }: NoteFieldProps) {
  const { t } = useTranslation("log");
  const [isWriting, setIsWriting] = useState(false);
  const textScale = useTextScale();
  return (
    <View className="flex-1" style={{ minWidth: 110 * textScale }}>
      <Field
        hideLabel
        multiline
        label={t("note.label")}
        placeholder={t("note.short")}
        value={note}
        onChangeText={onChange}
        onFocus={() => setIsWriting(true)}
        onBlur={() => setIsWriting(false)}
        aria-invalid={isRefused}
        style={{
          ...(!isWriting && { maxHeight: PADDING + LINES_AT_REST * textSizes.body[1] * textScale }),
          ...(isRefused && { borderColor: palette.danger }),
        }}
      />
    </View>
  );
}
