import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator } from "react-native";
import { palette } from "~/styles/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const LOOKS = {
  primary: { box: "min-h-12 bg-chalk", tone: "page" },
  secondary: { box: "min-h-12 border border-line bg-raised", tone: "chalk" },
  danger: { box: "min-h-12 border border-line bg-raised", tone: "danger" },
  quiet: { box: "", tone: "chalk" },
} as const;

interface ButtonProps extends Pick<
  TouchableProps,
  "onPress" | "disabled" | "fill" | "writes" | "role" | "aria-label" | "aria-expanded"
> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
}

/** It counts as writing unless it says `writes={false}`, as one that only opens or closes something should. */
export function Button({ label, look = "primary", icon, busy = false, disabled, ...props }: ButtonProps) {
  const { box, tone } = LOOKS[look];
  return (
    <Touchable
      writes
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-md py-2",
        box,
        look === "quiet" || props.fill ? "px-2" : "px-4",
      )}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon of={icon} colour={tone} />}
      <Text variant={look === "quiet" ? "control" : "strong"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<TouchableProps, "onPress" | "disabled" | "repeatable" | "writes"> {
  icon: LucideIcon;
  label: string;
  tone?: "chalk" | "soft" | "danger";
}

export function IconButton({ icon, label, tone = "chalk", ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} className="items-center justify-center rounded-full" {...props}>
      <Icon of={icon} size={22} colour={tone} />
    </Touchable>
  );
}
