import { eachDay } from "@allergy-diary/domain";
import { renderReport, reportOf } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { twoSeasons } from "@allergy-diary/tools/two-seasons";
import { fireEvent, waitFor } from "@testing-library/react-native";
import { basename } from "node:path";
import { Platform } from "react-native";
import { find, launch, openApp, phone, quit, screen, tap, type } from "./support/app";

const entries = [
  sampleEntry("2026-04-10T09:00:00+02:00", 5),
  sampleEntry("2026-06-29T09:00:00+02:00", 3, { note: "zebrafinch" }),
];

async function share(button) {
  const before = phone.shared.length;
  await waitFor(() => expect(screen.getByRole("button", { name: button })).toBeEnabled());
  await tap(button);
  await waitFor(() => expect(phone.shared).toHaveLength(before + 1));
  const { uri, bytes, ...kind } = phone.shared.at(-1);
  return { name: basename(uri), text: bytes.toString(), ...kind };
}

async function pickDay(label, day) {
  phone.pickedMoment = new Date(day);
  if (Platform.OS === "android") return tap(new RegExp(`^${label},`));
  const nativeEvent = { timestamp: +phone.pickedMoment, utcOffset: 0 };
  fireEvent(await screen.findByLabelText(label), "change", { nativeEvent });
}

const exported = () => phone.files().filter(({ bytes }) => bytes.includes("Allergy symptom report"));

test("two taps share History's period as a PDF, without notes, just as it was previewed", async () => {
  await openApp("/history", { diary: { entries } });
  await tap("90 days", "radio");
  await tap("Export for doctor");
  const file = await share("Share PDF");
  expect(file).toMatchObject({ name: "allergy-report_2026-04-03_2026-07-01.pdf", mimeType: "application/pdf" });
  expect(file.text).toContain("2 of 90");
  expect(file.text).not.toMatch(/zebrafinch|Entries \(/);
  expect(phone.printed).toMatchObject([{ width: 595, height: 842, textZoom: 100 }]);

  await tap("See all");
  await find("button", "Options");
  const { props } = await waitFor(() => screen.UNSAFE_getByProps({ incognito: true }));
  expect(props).toMatchObject({ source: { html: file.text }, javaScriptEnabled: false });
});

test("a CSV in another language holds notes once they are chosen", async () => {
  await openApp("/export?period=all", { diary: { entries } });
  await tap("CSV", "radio");
  await tap("Report language, English");
  await tap("Deutsch", "radio");
  await tap("Include notes", "switch");
  await screen.findByText("zebrafinch");
  const { name, text } = await share("Share CSV");
  expect(name).toBe("allergiebericht_2026-04-10_2026-07-01.csv");
  // The phone's region writes decimal points, but the reader's spreadsheet is German.
  expect(text).toMatch(/^\ufeffDatum;Uhrzeit;.*\r\n2026-04-10;.*\r\n2026-06-29;.*zebrafinch.*\r\n$/);
});

test("a CSV in English on a German phone has semicolons", async () => {
  phone.locale = { languageCode: "de", regionCode: "DE", decimalSeparator: ",", measurementSystem: "metric" };
  await openApp("/export", { diary: { entries, profile: sampleProfile({ language: "de" }) } });
  await tap("CSV", "radio");
  await tap(/, Deutsch$/);
  await tap("English", "radio");
  await screen.findByText("Date");
  expect((await share("CSV teilen")).text).toMatch(/^\ufeffDate;Time;/);
});

describe("with a private tag on September's bad days", () => {
  const diary = {
    tags: [{ id: "private", label: "Therapy", isDefault: false }],
    remedies: [{ id: "r", label: "Group therapy", from: "2025-09-10", until: "2025-09-20" }],
    entries: eachDay("2025-09-01", "2025-09-30")
      .map((day, n) => sampleEntry(`${day}T09:00:00+02:00`, n % 3 ? 1 : 5, { triggerTags: n % 3 ? [] : ["private"] }))
      .concat(eachDay("2026-06-02", "2026-07-01").map((day, n) => sampleEntry(`${day}T09:00:00+02:00`, n % 2))),
  };

  test("findings come from the period until the whole diary is chosen, and the tag can be left out for good", async () => {
    await openApp("/export?period=30", { diary });
    expect((await share("Share PDF")).text).not.toContain("Therapy");

    await tap(/^Use the whole diary/, "switch");
    expect((await share("Share PDF")).text).toMatch(/Whole diary, .*Therapy \(untested tag\)/s);

    await tap("Tags: 1 of 1");
    await tap("Therapy", "checkbox");
    await find("button", "Tags: 0 of 1");
    const { text } = await share("Share PDF");
    expect(text).not.toContain("tags were left out");
    expect(text).not.toContain("Therapy");

    await quit();
    launch("/export?period=all");
    await tap("CSV", "radio");
    await screen.findByText("“Therapy” is left out, but still named in: “Group therapy”.");
    expect((await share("Share CSV")).text).not.toContain("Therapy");
  });
});

test("a question is shared as it was typed a moment ago, on page one alone, and is still there next time", async () => {
  await openApp("/export", { diary: { entries } });
  await tap("One page", "radio");
  await screen.findByText("Preview · 1 page");
  expect(screen.queryByRole("switch", { name: "Include notes" })).toBeNull();
  await tap("Add a question");
  await type("My question", "Is it the cat?");
  expect((await share("Share PDF")).text).toMatch(/My question.*Is it the cat\?.*Page 1 of 1/s);

  await quit();
  launch("/export");
  expect(await screen.findByLabelText("My question")).toHaveDisplayValue("Is it the cat?");
});

test("it opens on the last 12 months with season against season; a season can be chosen, and dates keep to themselves", async () => {
  const lived = twoSeasons();
  const diary = {
    ...lived,
    entries: lived.entries.filter(({ loggedAt }) => loggedAt < "2026-07-01"),
    conditions: lived.conditions.filter(({ date }) => date <= "2026-07-01"),
  };
  await openApp("/export", { diary });
  await tap("Text", "radio");
  const report = reportOf(diary, { days: "year", today: "2026-07-01", wholeDiary: true }, false);
  const { name, text } = await share("Share text");
  expect(name).toBe("allergy-report_2025-07-02_2026-07-01.txt");
  expect(text).toMatch(
    /Season against season: .*2025 → .*2026.*Grass pollen tablet \(Immunotherapy, since 3 Nov 2025/s,
  );
  expect(text).toBe(renderReport(report, "text", reportWording("en"), false));

  await tap("Season 2025", "radio");
  const [{ from, to }] = report.analysis.seasons;
  expect((await share("Share text")).name).toBe(`allergy-report_${from}_${to}.txt`);

  await quit();
  launch("/export?from=2026-06-01&to=2026-06-30");
  await tap("Text", "radio");
  const june = await share("Share text");
  expect(june.name).toBe("allergy-report_2026-06-01_2026-06-30.txt");
  expect(june.text).not.toMatch(/2025|Verdicts/);
});

test("an entry made under a wrong clock leaves 7 days at seven, and the whole diary says that it is left out", async () => {
  await openApp("/export?period=7", { diary: { entries: [...entries, sampleEntry("2027-07-01T09:00:00+02:00", 4)] } });
  expect((await share("Share PDF")).text).toContain("Days logged: 1 of 7");
  await tap("All", "radio");
  await screen.findByText(/^Entries left out because their date looks wrong: 1\./);
  expect((await share("Share PDF")).name).toBe("allergy-report_2026-04-10_2026-07-01.pdf");
});

test("a phone in the United States gets its dates, clock, units and paper, and a metric CSV", async () => {
  phone.locale = { languageCode: "en", regionCode: "US", decimalSeparator: ".", measurementSystem: "us" };
  phone.uses24hourClock = false;
  const simulated = simulateDiary({ days: 30, entries: 30 });
  const conditions = simulated.conditions.map((day, n) => ({ ...day, tempMaxC: n % 2 ? 30 : 20 }));
  const hot = simulated.entries.map((entry, n) => ({ ...entry, severity: n % 2 ? 4 : 1 }));
  await openApp("/export?period=all", { diary: { ...simulated, conditions, entries: hot } });
  await tap("With entries", "radio");
  const { text } = await share("Share PDF");
  expect(text).toMatch(/Jun 1 – Jul 1, 2026.*Heat \(&gt;\s77\s°F\).*8:10\sAM/s);
  expect(phone.printed).toMatchObject([{ width: 612, height: 792 }]);
  await tap("CSV", "radio");
  expect((await share("Share CSV")).text).toMatch(/\(°C\).*\r\n2026-06-01,08:10,.*,20,/);
});

test("the text that is shown is the text that is copied and shared, with Russian plurals", async () => {
  const diary = { ...simulateDiary({ days: 22, entries: 22 }), profile: sampleProfile({ language: "ru" }) };
  await openApp("/export?period=all", { diary });
  await tap("Текст", "radio");
  // Today's forecast changes the text as it arrives.
  await screen.findByText(/прогноз \(1 день\)/);
  await tap("Копировать");
  const { text } = await share("Отправить текст");
  expect(text).toMatch(/Весь дневник, .*, 22 дня/);
  expect(phone.clipboard).toBe(text);
  await screen.findByText(text.trim());
});

test("two dates set the period, and dates the wrong way round are named", async () => {
  await openApp("/export?period=30", { diary: { entries } });
  await tap("Choose dates", "radio");
  await pickDay("To", "2026-04-30");
  await screen.findByText("The first date is after the last.");
  expect(await find("button", "Share PDF")).toBeDisabled();

  await pickDay("From", "2026-04-01");
  const { name, text } = await share("Share PDF");
  expect(name).toBe("allergy-report_2026-04-01_2026-04-30.pdf");
  expect(text).toContain("1 of 30");
});

test("an empty period says so, and offers the whole diary", async () => {
  await openApp("/export?period=7", { diary: { entries: entries.slice(0, 1) } });
  await find("heading", "No entries in this period");
  expect(await find("button", "Share PDF")).toBeDisabled();
  await tap("Export the whole diary");
  expect((await share("Share PDF")).name).toContain("2026-04-10");
});

test.each([
  ["a full disk", { diskIsFull: true }, /could not be written/],
  ["a failed print", { printer: "failing" }, /could not be written/],
  ["an empty PDF", { printer: "blank" }, /could not be written/],
  ["no share sheet", { canShare: false }, /share sheet did not open/],
])("%s gets a message, and no file is shared or left", async (_, fault, message) => {
  await openApp("/export", { diary: { entries } });
  await screen.findByText(/^Preview · /);
  Object.assign(phone, fault);
  await tap("Share PDF");
  await screen.findByText(message);
  expect(phone.shared).toEqual([]);
  expect(phone.files().filter(({ path }) => path.endsWith(".pdf"))).toEqual([]);

  Object.assign(phone, { diskIsFull: false, printer: "working", canShare: true });
  await share("Share PDF");
});

test("no export is left after a restart, even one that was stopped while printing", async () => {
  await openApp("/export", { diary: { entries } });
  await share("Share PDF");
  phone.printer = "stalled";
  await tap("Share PDF");
  await waitFor(() => expect(exported()).toHaveLength(2));

  await quit();
  launch();
  await find("button", "Log now");
  expect(exported()).toEqual([]);
});
