import { LANGUAGES } from "@allergy-diary/domain";
import { storeDiary } from "@allergy-diary/tools/browser";
import { sampleEntry, sampleProfile } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { doubleTextSize } from "../support/look.js";
import { texts } from "../support/texts.js";

// On the document: Playwright stops a click at the window, and aims again, if the sliding sheet has moved under it.
const countTaps = (page) =>
  page.evaluate(() => document.addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true));
const tapsSoFar = (page) => page.evaluate(() => window.taps);

test("a full entry takes seven taps from Home", async ({ app, page }) => {
  await app.open();
  await countTaps(page);
  await app.tap("Log now");
  await app.tap(/Severity 3/, "radio");
  await app.tap(/Sneezing/, "checkbox");
  await app.tap(/Itchy eyes/, "checkbox");
  await app.tap("Pets", "checkbox");
  await app.tap("Yes", "checkbox");
  await app.tap("Save");
  expect(await tapsSoFar(page)).toBe(7);
  await app.tap("History");
  await expect(app.control("button", /Severity 3.*Sneezing.1, Itchy eyes.1, Pets, Medication taken/)).toBeVisible();
});

test("'Same as last time' takes three taps, and leaves the note behind", async ({ app, page }) => {
  const last = sampleEntry("2026-06-30T09:00:00+02:00", 4, {
    symptoms: { cough: 3 },
    triggerTags: ["dust"],
    note: "Attic",
  });
  await app.open("/", { diary: { entries: [last] } });
  await countTaps(page);
  for (const name of ["Log now", "Same as last time", "Save"]) await app.tap(name);
  expect(await tapsSoFar(page)).toBe(3);
  await app.tap("History");
  await expect(app.control("button", /^Today, Severity 4.*Cough.3, Dust$/)).toBeVisible();
});

test("a symptom steps through 1, 2, 3 and off, can be held for 0, and says so to a screen reader", async ({ app }) => {
  await app.open("/log");
  const cough = app.control("checkbox", /Cough/);
  for (const name of [
    "Cough, 1 of 3, Noticeable",
    "Cough, 2 of 3, Bothersome",
    "Cough, 3 of 3, Hard to bear",
    "Cough, not rated",
  ]) {
    await cough.click();
    await expect(cough).toHaveAccessibleName(name);
    await expect(cough).toBeChecked({ checked: name.includes("of 3") });
  }
  await cough.click({ delay: 900 });
  await expect(cough).toHaveAccessibleName("Cough, 0 of 3, Absent");
  await app.tap(/Wheeze/, "checkbox");
  await app.tap("Nothing else", "checkbox");
  await expect(app.control("checkbox", /0 of 3/)).toHaveCount(6);
  await app.tap("Nothing else", "checkbox");
  await expect(app.control("checkbox", /0 of 3/)).toHaveAccessibleName("Cough, 0 of 3, Absent");
});

test("each problem is named beside its field, and nothing typed is lost", async ({ app, page }) => {
  await app.open("/log");
  const note = app.control("textbox", "Note (optional)");
  await note.fill("x".repeat(281));
  await app.tap(/Severity 1/, "radio");
  await app.tap(/^When/);
  await page.getByLabel("Date and time").fill("2026-07-01T18:00");
  for (const name of ["Done", "Save"]) await app.tap(name);
  await expect(page.getByText("This time is in the future.")).toBeVisible();
  await expect(page.getByText("The note is too long: 281 of 280 characters.")).toBeVisible();
  await app.tap(/^When/);
  await page.getByLabel("Date and time").fill("2025-06-01T18:00");
  await expect(page.getByText("This time is more than a year ago.")).toBeVisible();
  await app.tap("Done");
  await expect(note).toHaveValue("x".repeat(281));

  await note.fill("Hay barn");
  await app.tap(/^When/);
  await app.tap("Yesterday", "radio");
  await app.tap("Close");
  await app.tap("Undo");
  await expect(note).toHaveValue("Hay barn");
  await app.tap("Save");
  await app.tap("History");
  await expect(app.control("button", "Yesterday, Severity 1, Slight, 20:00, Hay barn")).toBeVisible();
});

test("own tags are added in place, once, and renaming or removing one keeps past entries whole", async ({
  app,
  page,
}) => {
  await app.open("/log");
  const newTag = app.control("textbox", "New tag");
  await app.tap("More tags");
  await newTag.fill("x".repeat(31));
  await expect(page.getByText("Use at most 30 characters.")).toBeVisible();
  await newTag.fill("cat");
  await newTag.press("Enter");
  await newTag.fill(" Cat ");
  await app.tap("Add tag");
  await expect(app.control("checkbox", /cat/i)).toHaveCount(1);
  await newTag.fill("Hay");
  await app.tap("Done");
  await app.tap(/Severity 2/, "radio");
  await app.tap("Save");

  for (const name of ["Settings", "Trigger tags", "cat"]) await app.tap(name);
  await app.control("textbox", "Name").fill("Neighbour's cat");
  for (const name of ["Save", "Hay", "Remove", "Back", "Back", "Log now"]) await app.tap(name);
  await expect(app.control("group", "Around you").getByRole("checkbox").first()).toHaveText("Neighbour's cat");
  await expect(app.control("checkbox", "Hay")).toHaveCount(0);
  for (const name of ["Close", "History"]) await app.tap(name);
  await expect(app.control("button", /Neighbour's cat, Hay$/)).toBeVisible();
});

const MEDICINES = ["Cetirizine", "Mometasone spray", "Salbutamol", "Azelastine eye drops", "Grass tablets"];
const TAGS = ["Neighbour’s cat", "Mowing the lawn", "Red wine", "Office"];
const crowded = {
  medicines: MEDICINES.map((name) => ({ id: name, name, kind: "other" })),
  tags: TAGS.map((label) => ({ id: label, label, isDefault: false })),
  entries: [
    sampleEntry("2026-05-27T09:00:00+02:00", 4, {
      id: "old",
      symptoms: { cough: 1, sneezing: 3 },
      impact: ["sleep"],
      triggerTags: [...TAGS, "sleepingAway", "dampRoom"],
      medication: true,
      medicines: MEDICINES,
      note: "A long note. ".repeat(20),
    }),
  ],
};

for (const language of LANGUAGES) {
  test(`filled in, the form stays one screen of a 390×844 phone in ${language}`, async ({ app, page, backend }) => {
    // What is left between an iPhone's 59 px inset and its home bar.
    await page.setViewportSize({ width: 390, height: 844 - 59 - 22 });
    const words = texts(language);
    const form = page.getByRole("dialog");
    const expectOneScreen = () => expect(form.getByRole("textbox")).toBeInViewport({ ratio: 1 });
    async function expectChosenInView() {
      for (const name of [...TAGS, ...MEDICINES]) await expect(form.getByText(name)).toBeInViewport({ ratio: 1 });
      await expectOneScreen();
    }

    for (const extraSymptoms of [false, true]) {
      const diary = { ...crowded, profile: sampleProfile({ language, extraSymptoms }) };
      if (extraSymptoms) await storeDiary(page, backend.url, diary).then(() => page.goto(`${backend.url}/log`));
      else await app.open("/log", { diary });
      await expectOneScreen();
      await app.tap(words["log.repeat"]);
      await expectChosenInView();
    }
    await page.evaluate(() => (location.hash = "old"));
    await app.control("dialog", words["log.editTitle"]).waitFor();
    await expectChosenInView();
  });
}

test("severity and Save stay in reach on a small phone with large text and the keyboard up", async ({ app, page }) => {
  await doubleTextSize(page);
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open("/log");
  await app.control("textbox", "Note (optional)").focus();
  await page.setViewportSize({ width: 360, height: 380 });
  await expect(app.control("radio", /Severity 5/)).toBeInViewport({ ratio: 1 });
  await expect(app.control("button", "Save")).toBeInViewport({ ratio: 1 });
});

test("a medicine added from the form is ticked there, and the form keeps what it held", async ({ app }) => {
  await app.open("/log#old", { diary: { entries: [sampleEntry("2026-06-30T09:00:00+02:00", 2, { id: "old" })] } });
  await app.tap("Sleep", "checkbox");
  await app.tap("Add a medicine");
  const sheet = app.control("dialog", "Add a medicine");
  await sheet.getByRole("textbox").fill("Cetirizine");
  await app.tap(/^Antihistamine/, "radio");
  await sheet.getByLabel("Save").dblclick();
  for (const name of ["Cetirizine", "Sleep"]) await expect(app.control("checkbox", name)).toBeChecked();
  await app.tap("Save");
  await app.tap("History");
  await expect(app.control("button", /^Yesterday, Severity 2.*Cetirizine/)).toBeVisible();
});
