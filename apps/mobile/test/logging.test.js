import { find, openApp, screen, tap } from "./support/app";

test("smoke", async () => {
  await openApp();
  await tap("Log now");
  await tap(/Severity 3/, "radio");
  await tap("Save");
  await screen.findByText("Entry saved");
  await tap("History");
  await find("button", /Today, Severity 3/);
});
