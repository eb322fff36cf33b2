import clsx from "clsx";
import { useEffect } from "react";
import { AccessibilityInfo, TextInput, type TextInputProps, View } from "react-native";
import { palette } from "~/styles/tokens";
import { Text } from "./text";

export function FieldError({ message }: { message?: string | null | false }) {
  useEffect(() => {
    // Phones do not read out an alert that merely appears.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Text role="alert" variant="detail" tone="danger">
      {message}
    </Text>
  ) : null;
}

interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder or surroundings already name it. */
  hideLabel?: boolean;
  error?: string | null | false;
}

export function Field({ label, hideLabel, error, ...props }: FieldProps) {
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="control" tone="soft">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.faint}
        selectionColor={palette.soft}
        // Keeps notes and names out of the keyboard's dictionary, as far as the platform allows.
        autoCorrect={false}
        spellCheck={false}
        autoComplete="off"
        className={clsx(
          "min-h-11 rounded-md border bg-raised px-3 py-2.5 font-regular text-body text-chalk",
          error ? "border-danger" : "border-line",
          props.multiline && "max-h-40 web:[field-sizing:content]",
        )}
        {...props}
        // A field of several lines grows with its text. Held to a number of them, Android hides a line that wraps.
        numberOfLines={undefined}
      />
      <FieldError message={error} />
    </View>
  );
}
