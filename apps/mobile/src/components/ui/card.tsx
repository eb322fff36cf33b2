import clsx from "clsx";
import { View, type ViewProps } from "react-native";

/** `flush` leaves the padding to the rows inside. */
export function Card({ flush, className, ...props }: ViewProps & { flush?: boolean }) {
  return (
    <View
      className={clsx("rounded-lg border border-line bg-card", flush ? "overflow-hidden" : "gap-3 p-4", className)}
      {...props}
    />
  );
}
