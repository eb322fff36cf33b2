import { type Point, roundPoint } from "@allergy-diary/domain";
import * as Location from "expo-location";

const RECENT_FIX_MS = 15 * 60_000;
const FIX_TIMEOUT_MS = 15_000;
// Without `maximumAge`, a browser would answer with a position of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false, maximumAge: 0 };

export async function requestLocationPermission() {
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** A browser that cannot say counts as a no. */
export const mayLocate = () =>
  Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

async function takeFix() {
  if (!(await mayLocate())) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
    (await Location.getCurrentPositionAsync(FIX_OPTIONS));
  return roundPoint({ lat: coords.latitude, lon: coords.longitude });
}

/** Where the phone is, to 0.1°. It never prompts, and is null without permission or a timely fix. */
export function currentLocation() {
  return new Promise<Point | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void takeFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
