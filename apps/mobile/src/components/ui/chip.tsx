import clsx from "clsx";
import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode, useLayoutEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useTextScale } from "~/lib/text-scale";
import { textSizes } from "~/styles/tokens";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

export interface ChipProps extends Pick<
  TouchableProps,
  | "onPress"
  | "onLongPress"
  | "disabled"
  | "writes"
  | "repeatable"
  | "aria-checked"
  | "aria-label"
  | "aria-expanded"
  | "accessibilityHint"
> {
  /** Empty for a chip that is only its icon, and is named by `aria-label`. */
  label: string;
  role?: "checkbox" | "radio" | "button";
  selected?: boolean;
  icon?: LucideIcon;
  /** A number on its corner, which leaves its width alone. */
  badge?: number;
  /** With less padding, for a row that must stay one line. */
  tight?: boolean;
}

export const selectableBox = (selected: boolean) => (selected ? "border-soft bg-chalk/15" : "border-line bg-raised");

/** It grows less than other text, so that it stays clear of the chip's label. */
function CornerNumber({ number }: { number: number }) {
  const scale = Math.min(1.25, useTextScale());
  const [fontSize, lineHeight] = textSizes.caption.map((size) => size * scale);
  return (
    <View
      className={clsx(
        "absolute -right-0.5 top-0 min-w-4.5 items-center rounded-full px-1 py-[1px]",
        number > 0 ? "bg-chalk" : "bg-edge",
      )}
    >
      <Text
        variant="caption"
        tone={number > 0 ? "page" : "chalk"}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {number}
      </Text>
    </View>
  );
}

/** The pill is 36 px high, inside a 44 px target. */
const Pill = memo(function Pill({
  label,
  role = "checkbox",
  selected = false,
  icon,
  badge,
  tight,
  ...props
}: ChipProps) {
  const tone = selected ? "chalk" : "soft";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : selected}
      className="py-1"
      {...props}
    >
      <View
        className={clsx(
          "min-h-9 grow flex-row items-center justify-center gap-1.5 rounded-full border",
          tight ? "px-2" : "px-3 py-1",
          selectableBox(selected),
        )}
      >
        {icon && <Icon of={icon} size={15} colour={tone} />}
        {label ? (
          <Text variant="control" tone={tone} className={clsx("shrink", tight && "text-center")}>
            {label}
          </Text>
        ) : null}
      </View>
      {badge !== undefined && <CornerNumber number={badge} />}
    </Touchable>
  );
});

/** A tap on one of a form's thirty chips draws that one again, and not all that were handed a new function. */
export function Chip({ onPress, onLongPress, ...props }: ChipProps) {
  const latest = useRef({ onPress, onLongPress });
  useLayoutEffect(() => {
    latest.current = { onPress, onLongPress };
  });
  const [handlers] = useState<Pick<ChipProps, "onPress" | "onLongPress">>(() => ({
    onPress: () => latest.current.onPress(),
    onLongPress: (event) => latest.current.onLongPress?.(event),
  }));
  return <Pill {...props} onPress={handlers.onPress} onLongPress={onLongPress && handlers.onLongPress} />;
}

export function ChipRow({
  label,
  role = "group",
  children,
}: {
  label: string;
  role?: "group" | "radiogroup";
  children: ReactNode;
}) {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-1.5">
      {children}
    </View>
  );
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  nameOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** One of several. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: ChipChoiceProps<Value>) {
  return (
    <ChipRow role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={nameOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
