import { act } from "@testing-library/react-native";
import {
  closeWindow,
  find,
  goThrough,
  launch,
  onboard,
  openApp,
  passTime,
  phone,
  quit,
  screen,
  tap,
} from "./support/app";

const LINK = "allergy-diary://log";
const chooseShortcut = () => act(async () => phone.chooseQuickAction(phone.quickActions[0]));
const atForm = () => find("button", "Save");

async function expectHomeAlone() {
  await find("button", "Log now");
  await passTime(300);
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
}

async function startByShortcut(leave) {
  await openApp();
  await find("button", "Log now");
  await goThrough("background");
  await leave();
  await chooseShortcut();
  await goThrough("active");
  launch(null);
  await atForm();
  await tap("Close");
}

test("the shortcut opens the form in the running app, each time", async () => {
  await openApp("/history");
  await find("heading", "History");
  for (let time = 0; time < 2; time++) {
    await chooseShortcut();
    await atForm();
    await tap("Close");
  }
});

test.each([
  ["from a cold start", quit],
  ["when JavaScript has outlived the window", closeWindow],
])("it opens the form %s, and not again in the next window", async (_, leave) => {
  await startByShortcut(leave);
  await expectHomeAlone();
  await goThrough("background");
  closeWindow();
  await goThrough("active");
  launch(null);
  await expectHomeAlone();
});

test("it does not open the form again after a new onboarding", async () => {
  await startByShortcut(quit);
  for (const button of ["Settings", "Delete all data", "Delete everything"]) await tap(button);
  await onboard();
  await expectHomeAlone();
});

test.each([
  ["the system is slow to hand it over", () => ((phone.linkDelayMs = 200), phone.openLink(LINK), launch(null))],
  ["it comes while the diary opens", () => (launch(null), phone.openLink(LINK))],
])("a link opens the form once when %s", async (_, start) => {
  await openApp();
  await find("button", "Log now");
  await quit();
  start();
  await atForm();
  await tap("Close");
  await expectHomeAlone();
});
