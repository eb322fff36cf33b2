import { act, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { find, goThrough, launch, openApp, phone, quit, screen, tap, type } from "./support/app";

const cancel = async () => false;
const confirm = async () => true;
const lockSwitch = (checked) => screen.findByRole("switch", { name: /^App lock/, checked });

async function openWithLockOn() {
  await openApp("/privacy");
  await tap(/^App lock/, "switch");
  await lockSwitch(true);
  phone.owner.prompts = 0;
}

async function expectLocked() {
  await screen.findByText("Your diary is locked");
  expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Unlock" })]);
}

test("the lock is off by default, and iOS's app switcher gets a cover all the same", async () => {
  await openApp();
  await find("button", "Log now");
  await goThrough("inactive");
  expect(screen.queryByTestId("cover") !== null).toBe(Platform.OS === "ios");
  await goThrough("background", "active");
  expect([screen.queryByTestId("cover"), phone.owner.prompts]).toEqual([null, 0]);
});

test("turning it on needs a passcode and a confirmation", async () => {
  await openApp("/privacy");
  phone.owner.hasPasscode = false;
  await tap(/^App lock/, "switch");
  await screen.findByText(/^Set a passcode/);
  Object.assign(phone.owner, { hasPasscode: true, answer: cancel });
  await tap(/^App lock/, "switch");
  expect(phone.owner.prompts).toBe(1);
  await lockSwitch(false);
});

test("the app starts locked, and neither Cancel nor a failed prompt unlocks it", async () => {
  await openWithLockOn();
  await quit();
  phone.owner.answer = cancel;
  launch("/history");
  await expectLocked();
  await waitFor(() => expect(phone.owner.prompts).toBe(1));

  phone.owner.answer = () => Promise.reject(new Error("No activity"));
  await tap("Unlock");
  await expectLocked();

  phone.owner.answer = confirm;
  await tap("Unlock");
  await find("heading", "History");
});

test("it locks on leaving, and what was typed is still there after unlocking", async () => {
  await openWithLockOn();
  await tap("Back");
  await tap("Settings");
  await tap(/^Back up/);
  await type("Passphrase", "half typed");
  await goThrough("inactive", "background");
  await expectLocked();
  expect(phone.owner.prompts).toBe(0);
  await goThrough("active");
  expect((await screen.findByLabelText("Passphrase")).props.value).toBe("half typed");
});

test("cancelling a prompt that itself backgrounds the app does not ask again", async () => {
  await openWithLockOn();
  let answer;
  phone.owner.answer = () => new Promise((resolve) => (answer = resolve));
  await goThrough("background", "active", "background");
  await act(async () => answer(false));
  await goThrough("active");
  await expectLocked();
  expect(phone.owner.prompts).toBe(1);
});

test("removing the phone's passcode does not shut the owner out", async () => {
  await openWithLockOn();
  await goThrough("background");
  phone.owner.hasPasscode = false;
  await goThrough("active");
  await lockSwitch(true);
});
