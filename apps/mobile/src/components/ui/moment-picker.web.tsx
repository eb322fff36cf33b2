import { useEffect, useRef } from "react";
import type { MomentPickerProps } from "./moment-picker-props";

const INPUT_TYPES = { date: "date", time: "time", datetime: "datetime-local" };

export function MomentPicker({ label, mode, value, onChange }: MomentPickerProps) {
  const input = useRef<HTMLInputElement>(null);
  // Left uncontrolled, because a half-typed date is empty and React would put the old one back.
  useEffect(() => {
    if (input.current && input.current.value !== value) input.current.value = value;
  }, [value]);
  return (
    <input
      ref={input}
      type={INPUT_TYPES[mode]}
      aria-label={label}
      max={mode === "datetime" ? "9999-12-31T23:59" : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = value)}
      className="min-h-11 max-w-full self-start rounded-md border border-line bg-raised px-3 font-medium text-detail text-chalk"
    />
  );
}
