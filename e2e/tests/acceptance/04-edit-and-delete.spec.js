import { sampleEntry } from "@allergy-diary/tools/simulation";
import { expect, test } from "../../support/fixtures.js";

test("check 4: History and its chart follow an edit and a deletion", async ({ app }) => {
  const entries = [sampleEntry("2026-06-28T09:00:00+02:00", 1), sampleEntry("2026-06-30T09:00:00+02:00", 2)];
  await app.open("/history", { diary: { entries } });
  const chart = app.control("img", /Severity by day/);
  const barHeights = () =>
    chart
      .getByTestId("bar")
      .evaluateAll((bars) => bars.map((bar) => Math.round(bar.getBBox().height / bars[0].getBBox().height)));
  await expect.poll(barHeights).toEqual([1, 2]);

  await app.tap(/Yesterday, Severity 2/);
  await app.tap(/Severity 4/, "radio");
  await app.tap("Save");
  await expect(chart).toHaveAccessibleName(/worst 4/);
  await expect.poll(barHeights).toEqual([1, 4]);

  await app.tap(/Yesterday, Severity 4/);
  await app.tap("Delete");
  await expect(chart).toHaveAccessibleName(/1 day logged.*worst 1/);
  await expect(app.control("button", /Yesterday/)).toHaveCount(0);
  await expect.poll(barHeights).toEqual([1]);
});
