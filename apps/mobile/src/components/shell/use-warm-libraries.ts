import BottomSheet from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { useEffect } from "react";
import { BarChart } from "react-native-chart-kit/v2";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

const AFTER_START_MS = 300;
const APART_MS = 50;

const LIBRARIES = [() => BottomSheet, () => FlashList, () => Swipeable, () => BarChart];

/** A module is evaluated when it is first named. The large ones are named once Home is up, so that no tap waits. */
export function useWarmLibraries() {
  useEffect(() => {
    const timers = LIBRARIES.map((name, turn) => setTimeout(name, AFTER_START_MS + turn * APART_MS));
    return () => timers.forEach(clearTimeout);
  }, []);
}
