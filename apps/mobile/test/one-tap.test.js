import { readEntries } from "@allergy-diary/data";
import { sampleProfile } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { database, find, openApp, phone, screen, setClock, tap } from "./support/app";

const stored = async () => readEntries(await database());
const expectStored = (entries) => waitFor(async () => expect(await stored()).toMatchObject(entries));

const profile = sampleProfile({ tagTest: { tagId: "pets", since: "2026-06-01" } });
const medicines = [
  { id: "m1", name: "Cetirizine", kind: "antihistamine", courses: [{ from: null, until: null }] },
  { id: "m2", name: "Salbutamol", kind: "reliever", courses: [] },
];

test.each([0, 5])("after severity %i Home asks the same two questions, once", async (severity) => {
  await openApp("/", { diary: { profile, medicines } });
  await screen.findByText("Nothing logged today");
  expect(screen.queryByText("“Pets” today?")).toBeNull();
  await tap(new RegExp(`Log severity ${severity}`));
  await screen.findByText("“Pets” today?");
  await tap("Yes");
  await screen.findByText("Usual medicines?");
  await tap("Yes");
  await expectStored([{ triggerTags: ["pets"], tagAnswers: { pets: true }, medication: true, medicines: ["m1"] }]);

  setClock("2026-07-01T18:00:00+02:00");
  await tap(/Log severity 3/);
  await screen.findByText(/Worst of 2 entries/);
  expect(screen.queryByRole("button", { name: "Yes" })).toBeNull();
});

test("a correction keeps the answer, a skipped question records nothing, and Undo removes the entry", async () => {
  await openApp("/", { diary: { profile, medicines } });
  await tap(/Log severity 5/);
  await tap("No");
  await screen.findByText("Usual medicines?");
  await tap("Skip this question");
  await tap(/Log severity 2/);
  await screen.findByText("Logged 2 instead of 5");
  await expectStored([{ severity: 2, triggerTags: [], tagAnswers: { pets: false }, medication: null }]);
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Undo" })[0]));
  await expectStored([]);
});

test("a save from the form is followed by the question too, about that entry's day", async () => {
  await openApp("/log", { diary: { profile } });
  await tap(/Severity 2/, "radio");
  await tap("Yesterday", "radio");
  await tap("Save");
  await screen.findByText("“Pets” that day?");
  await tap("No");
  await expectStored([{ loggedAt: expect.stringMatching(/^2026-06-30/), tagAnswers: { pets: false } }]);
});

test("a tap at 00:20 can be counted for the day before, and that can be undone", async () => {
  await openApp("/", { now: "2026-07-02T00:20:00+02:00" });
  await tap(/Log severity 3/);
  await tap("Count for yesterday");
  await screen.findByText("Counted for yesterday");
  await expectStored([{ loggedAt: "2026-07-01T23:59:00.000+02:00" }]);
  await tap("Undo");
  await expectStored([{ loggedAt: expect.stringMatching(/^2026-07-02T00:20/) }]);
});

test("a failed tap says so, and the next one is no correction", async () => {
  await openApp();
  phone.sqlFault = (statement) => {
    if (statement.includes("INTO entries")) throw new Error("database or disk is full");
  };
  await tap(/Log severity 5/);
  await find("alert", /Not saved/);
  phone.sqlFault = () => undefined;
  await tap(/Log severity 2/);
  await screen.findByText("Logged 2");
  await expectStored([{ severity: 2 }]);
});

test("a second touch at the same spot is dropped before the shield is drawn, and one elsewhere is not", async () => {
  await openApp();
  const buttons = [await find("button", /Log severity 5/), await find("button", /Log severity 4/)];
  const touch = (button, pageX) => fireEvent.press(button, { nativeEvent: { pageX, pageY: 780 } });
  await act(async () => {
    touch(buttons[0], 315);
    touch(buttons[1], 305);
  });
  await screen.findByText("Logged 5");
  await act(async () => touch(buttons[1], 280));
  await screen.findByText("Logged 4 instead of 5");
});
