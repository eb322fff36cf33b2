import clsx from "clsx";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Colour } from "~/styles/tokens";

const VARIANTS = {
  hero: "text-hero font-semibold",
  title: "text-title font-semibold",
  heading: "text-heading font-semibold",
  lead: "text-lead font-semibold",
  body: "text-body font-regular",
  strong: "text-body font-medium",
  detail: "text-detail font-regular",
  control: "text-detail font-medium",
  caption: "text-caption font-medium",
  label: "text-caption font-semibold uppercase tracking-[1px]",
};

const TONES = {
  chalk: "text-chalk",
  soft: "text-soft",
  faint: "text-faint",
  page: "text-page",
  danger: "text-danger",
  low: "text-low",
  moderate: "text-moderate",
  high: "text-high",
  veryHigh: "text-veryHigh",
} satisfies Partial<Record<Colour, string>>;

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = "body", tone = "chalk", className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={clsx("min-w-0", VARIANTS[variant], TONES[tone], className)}
      {...props}
    />
  );
}

/** Level 1 is the screen's title, and level 2 a section's. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} {...props} />;
}
