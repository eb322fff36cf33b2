import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { fireEvent, waitFor } from "@testing-library/react-native";
import { basename } from "node:path";
import { Platform } from "react-native";
import { find, launch, openApp, phone, quit, screen, tap } from "./support/app";

const entries = [
  sampleEntry("2026-04-10T09:00:00+02:00", 5),
  sampleEntry("2026-06-29T09:00:00+02:00", 3, { note: "zebrafinch" }),
];

async function share(button) {
  const before = phone.shared.length;
  await tap(button);
  await waitFor(() => expect(phone.shared).toHaveLength(before + 1));
  const { uri, bytes, ...type } = phone.shared.at(-1);
  return { name: basename(uri), text: bytes.toString(), ...type };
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
  expect(file.text).not.toContain("zebrafinch");
  expect(phone.printed).toMatchObject([{ width: 595, height: 842, textZoom: 100 }]);

  await tap("See all");
  const { props } = screen.UNSAFE_getByProps({ incognito: true });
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
  // The phone's region writes decimal points, whatever the report's language.
  expect(text).toMatch(/^\ufeffDatum,Uhrzeit,.*\r\n2026-04-10,.*\r\n2026-06-29,.*zebrafinch.*\r\n$/);
});

test("the text that is shown is the text that is copied and shared, with Russian plurals", async () => {
  const diary = { ...simulateDiary({ days: 22, entries: 22 }), profile: sampleProfile({ language: "ru" }) };
  await openApp("/export?period=all", { diary });
  await tap("Текст", "radio");
  await tap("Копировать");
  const { text } = await share("Отправить текст");
  expect(text).toMatch(/Весь дневник, .*, 22 дня/);
  expect(phone.clipboard).toBe(text);
  await screen.findByText(text.trim());
});

test("two dates set the period, and dates the wrong way round are named", async () => {
  await openApp("/export", { diary: { entries } });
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
