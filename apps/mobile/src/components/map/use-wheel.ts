import type { RefObject } from "react";
import type { View } from "react-native";
import type { Offset } from "./camera";

export type UseWheel = (
  target: RefObject<View | null>,
  onZoom: (factor: number, focus: Offset) => void,
  onEnd: () => void,
) => void;

/** A phone has no wheel. */
export const useWheel: UseWheel = () => undefined;
