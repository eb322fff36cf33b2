import { act, fireEvent } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { cameraOn, centreOf, offsetOf, pointAt, zoomed } from "~/components/map/camera";
import { cellUnder } from "~/components/map/layers";
import { nearestTown } from "~/lib/towns";
import { useClockStore } from "~/stores/clock-store";
import { backend, find, openApp, passTime, phone, screen, setClock, tap } from "./support/app";

test("the map opens on home, changes layer, and tells a screen reader about its centre cell", async () => {
  backend.setConditions({ aqi: 120 });
  await openApp("/map");
  await find("button", "Centre: 5.0 Moderate, Near Luxembourg");
  await tap("AQI", "radio");
  await tap("Centre: 120 Poor, Near Luxembourg");
  expect(await screen.findByText("Dominant allergen: Grass")).toBeTruthy();
  expect(screen.getByText("13 per m³")).toBeTruthy();
});

test("the second half of a double tap that closes a cell opens no other, and the next tap does", async () => {
  await openApp("/map");
  await tap(/^Centre: 5.0 Moderate/);
  const [close, cellTitle] = [await find("button", "Close"), "Dominant allergen: Grass"];
  const touch = { x: 200, y: 300, absoluteX: 200, absoluteY: 300 };
  const tapMap = () => fireGestureHandler(getByGestureTestId("map-tap"), [touch, touch]);
  await act(async () => {
    fireEvent.press(close, { nativeEvent: { pageX: 200, pageY: 300 } });
    tapMap();
  });
  expect(screen.queryByText(cellTitle)).toBeNull();
  await passTime(400);
  await act(async () => tapMap());
  await screen.findByText(cellTitle);
});

test("it goes to the phone's location, follows a pan, and is unavailable offline", async () => {
  phone.location = { granted: true, coords: { latitude: 52.516, longitude: 13.377 } };
  await openApp("/map");
  await find("button", /Moderate, Near Berlin/);
  // 3.4° west and 1° north, at 160 pixels a degree.
  const moves = [0, 0, 0.5, 1].map((share) => ({ translationX: 544 * share, translationY: 280 * share }));
  await act(async () => fireGestureHandler(getByGestureTestId("map-pan"), moves));
  await find("button", /Moderate, Near Hamburg/);

  act(() => phone.setOnline(false));
  expect(await screen.findByText("Offline — map unavailable")).toBeTruthy();
});

test("a backend that answers 500 is not called offline", async () => {
  backend.fail("/cells");
  await openApp("/map");
  await screen.findByText("The map could not be loaded");
  backend.recover();
  await tap("Try again");
  await find("button", /^Centre: 5.0/);
});

test("it moves to the new day at midnight", async () => {
  backend.setConditions({ pollen: { grass: 9 } }, { date: "2026-07-02" });
  await openApp("/map", { now: "2026-07-01T23:58:00+02:00" });
  await find("button", /^Centre: 5.0/);
  setClock("2026-07-02T00:00:00+02:00");
  act(() => useClockStore.setState({ now: new Date() }));
  await find("button", /^Centre: 9.0/);
});

test("a home on the corner of four cells is always in the one that the backend counts it in", () => {
  for (const size of [0.2, 0.4, 0.6, 1])
    for (let step = -60; step <= 60; step++) {
      const degrees = (steps) => Math.round(steps * size * 10) / 10;
      const around = [step, step + 1].map(degrees);
      const cells = around.flatMap((lat) => around.map((lon) => ({ lat, lon, size })));
      const home = { lat: degrees(step + 0.5), lon: degrees(step + 0.5) };
      expect(cellUnder(centreOf(cameraOn(home)), cells)).toBe(cells[3]);
    }
});

test("zooming keeps the spot under the fingers, up to the limit", () => {
  const [camera, focus] = [cameraOn({ lat: 64, lon: -179.9 }), { x: -120, y: 200 }];
  const closer = zoomed(camera, 100, focus, { least: 10, most: 640 });
  expect(closer.zoom).toBe(640);
  expect(offsetOf(closer, pointAt(camera, focus))).toEqual({ x: expect.closeTo(-120), y: expect.closeTo(200) });
});

test.each([
  [48.9, 2.4, "Paris"],
  [40.7, -74, "New York City"],
  [-16.8, -179.9, "Labasa"],
])("the town nearest to %d, %d is %s", (lat, lon, name) => expect(nearestTown({ lat, lon }).name).toBe(name));
