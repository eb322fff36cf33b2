import { readEntries } from "@allergy-diary/data";
import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { act, fireEvent, waitFor, within } from "@testing-library/react-native";
import { openRecord } from "~/lib/navigation";
import { database, find, launch, openApp, passTime, phone, quit, screen, setClock, tap } from "./support/app";

const stored = async () => readEntries(await database());
const expectStored = (entries) => waitFor(async () => expect(await stored()).toMatchObject(entries));

const press = (control) => act(async () => fireEvent.press(control));

async function undo(message) {
  let toast = await screen.findByText(message);
  while (!within(toast).queryByRole("button", { name: "Undo" })) toast = toast.parent;
  await press(within(toast).getByRole("button", { name: "Undo" }));
}

async function answer(question, name) {
  await press(await within(await screen.findByLabelText(question)).findByLabelText(name));
}

async function catchUp(day, severity) {
  await tap(new RegExp(`^${day}: not logged`));
  await screen.findByText("How was this day?");
  await press(screen.getAllByRole("button", { name: new RegExp(`Log severity ${severity}`) }).at(-1));
  await find("button", new RegExp(`^${day}: ${severity} of 5`));
}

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

test("a correction keeps the answer, a skipped question records nothing, and each Undo takes one number back", async () => {
  await openApp("/", { diary: { profile, medicines } });
  await tap(/Log severity 5/);
  await tap("No");
  await screen.findByText("Usual medicines?");
  await tap("Skip this question");
  await tap(/Log severity 2/);
  await screen.findByText("Logged 2 instead of 5");
  await expectStored([{ severity: 2, triggerTags: [], tagAnswers: { pets: false }, medication: null }]);
  await undo("Logged 2 instead of 5");
  await expectStored([{ severity: 5, tagAnswers: { pets: false } }]);
  await undo("Logged 5");
  await expectStored([]);
});

test("a save from the form is followed by the question too, about that entry's day", async () => {
  await openApp("/log", { diary: { profile } });
  await tap(/Severity 2/, "radio");
  await tap(/^When/);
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

test("the offer to count it for the day before outlasts Add details, closed or saved", async () => {
  await openApp("/", { now: "2026-07-02T00:20:00+02:00" });
  await tap(/Log severity 3/);
  await tap("Add details");
  await tap("Close");
  await find("button", "Count for yesterday");
  await act(async () => openRecord("/log", (await stored())[0].id));
  await tap(/^Cough/, "checkbox");
  await tap("Save");
  await screen.findByText("Entry saved");
  await tap("Count for yesterday");
  await expectStored([{ loggedAt: "2026-07-01T23:59:00.000+02:00", symptoms: { cough: 1 } }]);
});

test("a correction can be kept as a second entry", async () => {
  await openApp();
  await tap(/Log severity 5/);
  await screen.findByText("Logged 5");
  await tap(/Log severity 2/);
  await tap("Keep both");
  await screen.findByText("Logged 5 and 2");
  await expectStored([{ severity: 5 }, { severity: 2 }]);
});

test("a number on Home under a past day's toast says that it is for today, and leaves that Undo", async () => {
  await openApp();
  await catchUp("Tue", 2);
  await tap(/Log severity 4/);
  await screen.findByText("Logged 4 · Today");
  await undo("Logged 2 · Yesterday");
  await expectStored([{ severity: 4 }]);
});

test("each day that is caught up is asked about, and a skipped question stays skipped", async () => {
  await openApp("/", { diary: { profile } });
  for (const day of ["Mon", "Tue", "Wed"]) await catchUp(day, 1);
  await answer("“Pets” today?", "Skip this question");
  await within(await screen.findByLabelText("“Pets” that day?")).findByText(/29 Jun/);
  await tap("No");
  await screen.findByText("Yesterday");
  await tap("Yes");
  await expectStored([{ tagAnswers: { pets: false } }, { tagAnswers: { pets: true } }, {}]);

  await quit();
  launch();
  await tap(/^Wed: 1 of 5/);
  await screen.findByText("Cold or flu?");
  expect(screen.queryByText("For your test", { includeHiddenElements: true })).toBeNull();
  await answer("“Pets” today?", "Yes");
  await expectStored([{}, {}, { triggerTags: ["pets"] }]);
  await answer("“Pets” today?", "No");
  await expectStored([{}, {}, { triggerTags: [], tagAnswers: { pets: false } }]);
});

test("after a cold Home asks whether it goes on, and one usual medicine can be left out", async () => {
  const spray = { id: "m3", name: "Spray", kind: "nasalSteroid", courses: [{ from: "2026-07-01", until: null }] };
  const entries = [sampleEntry("2026-06-29T09:00:00+02:00", 4, { ill: true })];
  await openApp("/", { diary: { entries, medicines: [...medicines, spray] } });
  await tap(/Log severity 3/);
  await answer("Still a cold or flu?", "Yes");
  await screen.findByText("Cetirizine, Spray");
  await tap("Not all");
  await tap("Cetirizine", "checkbox");
  await tap("Save");
  await expectStored([{}, { ill: true, medicines: ["m3"] }]);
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
  // A near miss is corrected on the same spot, once that has rested.
  await passTime(400);
  await act(async () => touch(buttons[0], 290));
  await screen.findByText("Logged 5 instead of 4");
});
