import type { RefObject } from "react";
import type { View } from "react-native";
import type { Offset } from "./camera";

export type UseBrowserInput = (
  target: RefObject<View | null>,
  onZoom: (factor: number, focus: Offset) => void,
  onEnd: () => void,
) => void;

/** Zooms by the wheel in a browser. A phone has none. */
export const useBrowserInput: UseBrowserInput = () => undefined;
