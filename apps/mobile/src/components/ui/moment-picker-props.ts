export interface MomentPickerProps {
  label: string;
  mode: "date" | "time" | "datetime";
  /** What a clock or calendar shows, in no zone: `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`. */
  value: string;
  onChange: (value: string) => void;
}
