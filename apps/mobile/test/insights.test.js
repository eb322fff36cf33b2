import { readProfile, readRemedies } from "@allergy-diary/data";
import { sampleEntry, simulateDiary } from "@allergy-diary/tools/simulation";
import { waitFor } from "@testing-library/react-native";
import { database, find, launch, openApp, phone, quit, screen, setClock, tap, type } from "./support/app";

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
  await find("heading", "Nothing stands out yet");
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

test("a suspect's test is started from its card, shows its progress, and can be stopped and brought back", async () => {
  const tagTest = async () => (await readProfile(await database())).tagTest;
  await openApp("/insights", { diary: simulateDiary({ days: 150 }) });
  await tap("Test this suspect: Cat");
  await screen.findByText(/Never seek out/);
  await tap("Start the test");
  await screen.findByText("Days answered: 0 yes, 0 no. About 20 more days with an answer.");
  expect(await tagTest()).toEqual({ tagId: "tag-0", since: "2026-07-01" });

  await tap("Stop the test: Cat");
  await find("button", "Test this suspect: Cat");
  expect(await tagTest()).toBeNull();
  await tap("Undo");
  await find("progressbar", "Progress of the test: Cat");
});

test("a remedy needs a name, and can be deleted and brought back", async () => {
  await openApp("/remedies");
  await tap(/^Add a remedy/);
  await tap("Save");
  await screen.findByText("Give it a name.");
  await type("What did you start?", "  Mattress  covers ");
  await tap("Save");
  await screen.findByText("Too early to say");
  expect(await readRemedies(await database())).toMatchObject([{ label: "Mattress covers", from: "2026-07-01" }]);

  await tap("Edit remedy: Mattress covers");
  await tap("Delete");
  await waitFor(() => expect(screen.queryByText("Too early to say")).toBeNull());
  await tap("Undo");
  await screen.findByText("Too early to say");
});
