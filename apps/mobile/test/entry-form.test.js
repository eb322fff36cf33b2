import { readEntries, readMedicines, readRemedies, readTags } from "@allergy-diary/data";
import { copyFixture } from "@allergy-diary/tools/fixture-copy";
import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { waitFor } from "@testing-library/react-native";
import { loadKeys } from "~/lib/device-keys";
import { database, find, launch, openApp, phone, screen, setClock, tap, type } from "./support/app";

const stored = async () => readEntries(await database());
const ownTags = async () => (await readTags(await database())).filter(({ isDefault }) => !isDefault);
const check = async (...names) => {
  for (const name of names) await tap(name, "checkbox");
};
async function save() {
  await tap("Save");
  await waitFor(() => expect(screen.queryByRole("radio", { name: /^Severity 0/ })).not.toBeOnTheScreen());
}
async function addTag(name) {
  await tap("More tags");
  await type("New tag", name);
  await tap("Done");
}

const cetirizine = { id: "m1", name: "Cetirizine", kind: "antihistamine", courses: [] };
const yesterday = (details) => sampleEntry("2026-06-30T09:00:00+02:00", 4, { id: "old", ...details });

test.each([
  [[], { medication: null, impact: null }],
  [["No", "Nothing"], { medication: false, impact: [] }],
  [["No", "Yes", "Nothing", "Activities", "Sleep"], { medication: true, impact: ["sleep", "activities"] }],
  [["Yes", "Yes", "Sleep", "Sleep"], { medication: null, impact: null }],
])("tapping %j records %j", async (taps, recorded) => {
  await openApp("/log");
  await tap(/Severity 2/, "radio");
  await check(...taps);
  await save();
  expect(await stored()).toMatchObject([recorded]);
});

test("a medicine added from the form needs a name and a kind, and is ticked there", async () => {
  await openApp("/log");
  await tap(/Severity 2/, "radio");
  await tap("Add a medicine");
  await type("Name of the medicine", " Cetirizine ");
  await tap("Save");
  await find("alert", /Choose a kind/);
  await tap(/^Antihistamine.*loratadine/, "radio");
  await tap(/^Every day/, "switch");
  await tap("Save");
  await waitFor(() => expect(screen.getByRole("checkbox", { name: "Cetirizine" })).toBeChecked());
  expect(await find("checkbox", "None")).not.toBeChecked();
  await save();
  const [medicine] = await readMedicines(await database());
  expect(medicine).toMatchObject({
    name: "Cetirizine",
    kind: "antihistamine",
    courses: [{ from: "2026-07-01", until: null }],
  });
  expect(await stored()).toMatchObject([{ severity: 2, medication: true, medicines: [medicine.id] }]);
});

test("renaming, removing and adding a medicine again keep past entries whole", async () => {
  const entry = yesterday({ medication: true, medicines: ["m1"] });
  await openApp("/treatments", { diary: { medicines: [cetirizine], entries: [entry] } });
  await tap(/^Cetirizine/);
  await type("Name of the medicine", "Hay fever pill");
  await tap("Save");
  await tap(/^Yes, correct the name/);
  await tap(/^Hay fever pill/);
  await tap("Remove");
  await find("heading", "No treatments yet");
  await tap("Add a medicine");
  await type("Name of the medicine", "hay fever pill");
  await tap(/^Antihistamine/, "radio");
  await tap("Save");
  await find("button", /^hay fever pill/);
  expect(await readMedicines(await database())).toMatchObject([{ id: "m1", removed: false }]);
  expect(await stored()).toEqual([entry]);

  await tap("Add a medicine");
  await type("Name of the medicine", "HAY FEVER PILL");
  expect(await find("alert", "Another medicine has this name.")).toBeOnTheScreen();
});

test("a new dose leaves past days their old medicine, and takes over its course", async () => {
  const tablets = { ...cetirizine, name: "Tablets 10 mg", courses: [{ from: null, until: null }] };
  const entry = yesterday({ medication: true, medicines: ["m1"] });
  await openApp("/treatments", { diary: { medicines: [tablets], entries: [entry] } });
  await tap(/^Tablets 10 mg, Daily · add its first day/);
  await tap("Since 30 Jun 2026, when first logged");
  await type("Name of the medicine", "Tablets 20 mg");
  await tap("Save");
  await tap(/^No, a new medicine or dose/);
  await find("button", /^Tablets 20 mg, Daily since 1 Jul 2026/);
  expect(await readMedicines(await database())).toMatchObject([
    { id: "m1", name: "Tablets 10 mg", removed: true, courses: [{ from: "2026-06-30", until: "2026-06-30" }] },
    { name: "Tablets 20 mg", kind: "antihistamine" },
  ]);
  expect(await stored()).toEqual([entry]);
});

test("a summer's spray is started again beside last year's course, and stopped", async () => {
  const lastYear = { from: "2025-05-01", until: "2025-08-31" };
  await openApp("/treatments", { diary: { medicines: [{ ...cetirizine, courses: [lastYear] }] } });
  for (const state of [/Daily until 31 Aug 2025/, /Daily since 1 Jul 2026/]) {
    await tap(state);
    await tap(/^Every day/, "switch");
    await tap("Save");
  }
  await find("button", /Daily until 1 Jul 2026/);
  const [{ courses }] = await readMedicines(await database());
  expect(courses).toEqual([lastYear, { from: "2026-07-01", until: "2026-07-01" }]);
});

test("a remedy needs a name that is no medicine's, and can be removed and brought back", async () => {
  await openApp("/treatments", { diary: { medicines: [cetirizine] } });
  await tap("Add a remedy");
  await tap("Save");
  await screen.findByText("Give it a name.");
  await type("What did you start?", "cetirizine");
  await screen.findByText(/one of your medicines/);
  await type("What did you start?", "  Mattress  covers ");
  await tap("Save");
  await tap(/^Mattress covers, Since 1 Jul 2026 · Too early/);
  expect(await readRemedies(await database())).toMatchObject([{ label: "Mattress covers", from: "2026-07-01" }]);
  await tap("Remove");
  await waitFor(() => expect(screen.queryByRole("button", { name: /^Mattress covers/ })).not.toBeOnTheScreen());
  await tap("Undo");
  await find("button", /^Mattress covers/);
});

test("an upgraded version 2 diary logs a treatment and a cold", async () => {
  const keys = await loadKeys({ diaryExists: false });
  const fixture = `${__dirname}/../../../packages/data/test/fixtures/diary-v2.db`;
  copyFixture(fixture, `${phone.folder}/documents/SQLite/diary.db`, keys.database);
  setClock("2026-07-01T12:00:00+02:00");
  launch("/log");
  for (const name of ["More medicines", "Treatments", "Cetirizine, As needed"]) await tap(name);
  await tap(/^Every day/, "switch");
  await tap("Save");
  await find("button", /^Cetirizine, Daily since 1 Jul 2026/);
  for (const name of ["Close", "Done"]) await tap(name);
  await tap(/Severity 4/, "radio");
  await check("Cold or flu", "Cetirizine");
  await save();
  expect((await readMedicines(await database())).map(({ courses }) => courses)).toEqual([
    [{ from: "2026-07-01", until: null }],
    [{ from: null, until: null }],
  ]);
  const before = { ill: null };
  expect(await stored()).toMatchObject([before, before, before, before, { ill: true, medicines: ["medicine-0"] }]);
});

test("an edit keeps a removed medicine and a symptom that is switched off", async () => {
  const details = { medication: true, medicines: ["m1"], symptoms: { wateryEyes: 2 } };
  await openApp("/log#old", {
    diary: { medicines: [{ ...cetirizine, removed: true }], entries: [yesterday(details)] },
  });
  expect(await find("checkbox", "Cetirizine")).toBeChecked();
  await check(/^Cough/);
  await save();
  expect(await stored()).toMatchObject([{ ...details, symptoms: { wateryEyes: 2, cough: 1 } }]);
});

test("Settings switches on itchy nose and watery eyes", async () => {
  await openApp("/settings");
  await tap(/^Itchy nose and watery eyes/, "switch");
  await tap("Back");
  await tap("Log now");
  await tap(/Severity 1/, "radio");
  await check(/^Itchy nose, not rated/, "Nothing else");
  await save();
  expect(await stored()).toMatchObject([{ symptoms: { itchyNose: 1, wateryEyes: 0, cough: 0 } }]);
});

test("wheeze at 3 gets a line about care after the save, and not before", async () => {
  await openApp("/log");
  await tap(/Severity 1/, "radio");
  await check(/^Wheeze/, /^Wheeze/, /^Wheeze/);
  expect(screen.queryByText(/needs a doctor/)).toBeNull();
  await save();
  expect(await screen.findByText(/Strong wheezing needs a doctor/)).toBeOnTheScreen();
  expect(await stored()).toMatchObject([{ symptoms: { wheeze: 3 } }]);
});

test("'Same as last time' keeps what was filled in, and can be undone", async () => {
  const entries = [yesterday({ symptoms: { cough: 3, sneezing: 2 } }), sampleEntry("2026-07-01T08:00:00+02:00", 1)];
  await openApp("/log", { diary: { entries } });
  await tap(/Severity 2/, "radio");
  await check(/^Sneezing/);
  await tap("Same as last time");
  await find("checkbox", /^Cough, 3/);
  await tap("Undo");
  await find("checkbox", "Cough, not rated");
  await tap("Same as last time");
  await save();
  expect((await stored()).at(-1)).toMatchObject({ severity: 2, symptoms: { cough: 3, sneezing: 1 } });
});

test("a discarded form leaves no tag behind, and Undo brings the tag back with it", async () => {
  await openApp("/log");
  await addTag("Hay");
  await tap("Close");
  await screen.findByText("Changes discarded");
  expect(await ownTags()).toEqual([]);
  await tap("Undo");
  expect(await find("checkbox", "Hay")).toBeChecked();
  await tap(/Severity 1/, "radio");
  await save();
  expect(await stored()).toMatchObject([{ triggerTags: (await ownTags()).map(({ id }) => id) }]);
  expect(await ownTags()).toMatchObject([{ label: "Hay" }]);
});

test("a default's name in any language is that default, and an invisible name is no tag", async () => {
  await openApp("/log");
  for (const name of ["staub", "Pe\u200bts", "\u200b\u2060"]) await addTag(name);
  await tap(/Severity 1/, "radio");
  await save();
  expect(await stored()).toMatchObject([{ triggerTags: ["dust", "pets"] }]);
  expect(await ownTags()).toEqual([]);
});

test("a dust mite profile is offered its own tags first", async () => {
  await openApp("/log", { diary: { profile: sampleProfile({ sensitivities: ["dustMite"] }) } });
  for (const name of ["Bedding", "Damp room", "Slept away"]) expect(await find("checkbox", name)).toBeOnTheScreen();
});

test("unticking a tag in an edit takes its yes back", async () => {
  await openApp("/log#old", { diary: { entries: [yesterday({ triggerTags: ["pets"], tagAnswers: { pets: true } })] } });
  await check("Pets");
  await save();
  const [{ triggerTags, tagAnswers }] = await stored();
  expect([triggerTags, tagAnswers]).toEqual([[], {}]);
});
