import { readProfile } from "@allergy-diary/data";
import { sampleEntry, sampleProfile, simulateDiary } from "@allergy-diary/tools/simulation";
import { waitFor } from "@testing-library/react-native";
import { database, find, launch, openApp, phone, quit, screen, setClock, tap } from "./support/app";

const onDays = (days) => days.map((day) => sampleEntry(`2026-06-${day}T20:00:00+02:00`, day % 4));
const announcements = () => phone.notifications.shown.filter(({ title }) => title === "Your insights are ready");

test("the tenth entry unlocks Insights and notifies once, also after a restart", async () => {
  await openApp("/insights", { diary: { entries: onDays([11, 13, 15, 18, 20, 23, 25, 28, 30]) } });
  await screen.findByText("1 more entry");
  await tap("Log now");
  await tap(/Severity 3/, "radio");
  await tap("Save");
  await find("heading", "Your outlook");
  await waitFor(() => expect(announcements()).toMatchObject([{ data: { href: "/insights" } }]));

  await quit();
  launch("/insights");
  await screen.findByText(/Nothing stands out yet/);
  expect(announcements()).toHaveLength(1);
});

test("the notice for the 14th day is left with the system, and not sent again", async () => {
  await openApp("/insights", { diary: { entries: onDays([20, 21, 22, 23, 24, 25, 26, 27, 28, 29]) } });
  await screen.findByText("3 more days");
  await waitFor(() =>
    expect(phone.notifications.scheduled.get("insights").trigger.date).toEqual(new Date("2026-07-04T07:00")),
  );

  await quit();
  setClock("2026-07-05T12:00:00+02:00");
  launch("/insights");
  await find("heading", "Your outlook");
  expect(announcements()).toEqual([]);
});

test("a finding opens its sheet", async () => {
  await openApp("/insights", { diary: simulateDiary({ days: 150 }) });
  await tap(/^Raised grass pollen, Strong/);
  await find("heading", "The days behind it");
  expect(screen.getByText("Your diary backs this well. A doctor can test whether it is an allergy.")).toBeTruthy();
});

test("a few entries over many days get no tick for enough days", async () => {
  await openApp("/insights", { diary: { entries: onDays([10, 14, 18, 22, 26]) } });
  await screen.findByText("5 more entries");
  expect(screen.queryByText(/Enough|more days?$/)).toBeNull();
});

test("one tap tests a tag that stands out, and the test can be stopped and brought back", async () => {
  const tagTest = async () => (await readProfile(await database())).tagTest;
  await openApp("/insights", { diary: simulateDiary({ days: 150 }) });
  await find("button", /^Cat, Worth a test/);
  await tap(/^Test “Cat”/);
  await screen.findByText(/Never seek out/);
  expect(await tagTest()).toEqual({ tagId: "tag-0", since: "2026-07-01" });

  await tap(/^Cat, Not clear yet\. Being tested/);
  await screen.findByText("Days answered: 0 yes, 0 no. About 20 more days with an answer.");
  await tap("Stop the test");
  await find("button", "Start the test");
  expect(await tagTest()).toBeNull();
  await tap("Undo");
  await find("progressbar", "Progress of the test");
});

test("after a few logs, Home offers a daily question that suits the profile", async () => {
  const profile = sampleProfile({ sensitivities: ["dustMite"] });
  await openApp("/", { diary: { profile, entries: onDays([28, 29, 30]) } });
  await tap(/^Does “Cleaning” matter\?/);
  await tap("Start the test");
  await waitFor(() => expect(screen.queryByText(/^Does “Cleaning”/)).not.toBeOnTheScreen());
  expect((await readProfile(await database())).tagTest.tagId).toBe("cleaning");
});

test("an ended season is summed up once and offers a rest, and its notice waits with the system", async () => {
  await openApp("/", {
    diary: simulateDiary({ days: 200, today: "2026-09-15" }),
    now: "2026-09-15T12:00:00+02:00",
  });
  await tap("Your insights are ready");
  await screen.findByText(/^Your last season ran from/);
  await tap("Back");
  await tap(/^Your season has ended/);
  await tap(/^Rest daily notifications/, "switch");
  await waitFor(async () => expect((await readProfile(await database())).restUntil).toMatch(/^2027-04/));
  const { restUntil } = await readProfile(await database());
  const { content, trigger } = phone.notifications.scheduled.get("season-0");
  expect(trigger.date).toEqual(new Date(`${restUntil}T07:00`));
  expect(content.title + content.body).not.toMatch(/season|pollen|allerg|\d/i);
  await tap("Close");
  expect(screen.queryByText("Your season has ended")).toBeNull();

  await quit();
  setClock(`${restUntil}T12:00:00+02:00`);
  launch("/");
  await tap(/^Last time, your season began on/);
  await screen.findByText("Export for doctor");
});
