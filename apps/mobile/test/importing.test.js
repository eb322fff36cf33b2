import { readHoldings } from "@allergy-diary/data/backup";
import { sampleProfile } from "@allergy-diary/tools/simulation";
import { act, fireEvent, within } from "@testing-library/react-native";
import { database, find, openApp, phone, screen, tap } from "./support/app";

const entries = async () => (await readHoldings(await database())).entries;

async function answer(value, severity) {
  const group = await screen.findByLabelText(value);
  await act(async () => fireEvent.press(within(group).getByRole("radio", { name: severity })));
}

test("a table is mapped, previewed, added and taken back, and the profile stays as it was", async () => {
  await openApp("/import");
  phone.fileToPick = "When;How;Mood;Notiz\n1/2/2023;x;awful;Rasen gemäht\n6/7/2023;y;rad;\n6/8/2023;z;;";
  await tap("Choose file");
  await find("button", "Severity, Mood: awful · rad");
  await tap("Continue");
  await answer("awful", "5");
  await tap("Continue");
  await screen.findByText("Choose how the dates are read.");
  await tap(/Month first$/, "radio");
  await tap("Continue");
  await screen.findByText("Choose a severity for “rad”, or leave it out.");
  await answer("rad", "0");
  await tap("Continue");
  for (const text of ["Row 4 (6/8/2023): no severity", "5 Extreme", "How"]) await screen.findByText(text);

  await tap("Add to my diary");
  await find("button", "Undo");
  expect(await entries()).toMatchObject([
    { loggedAt: "2023-01-02T12:00:00.000+01:00", severity: 5, note: "Rasen gemäht", medication: null },
    { loggedAt: "2023-06-07T12:00:00.000+02:00", severity: 0 },
  ]);
  // The past's conditions are asked for from the profile alone.
  expect((await readHoldings(await database())).profile).toEqual(sampleProfile());
  await tap("Undo");
  await find("button", "Done");
  expect(await entries()).toEqual([]);
});
