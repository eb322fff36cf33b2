import { fullDiary } from "../support/tour-diary.js";

const FILE = `full_date,weekday,time,mood,activities,note
6/3/2025,Tuesday,9:40 pm,awful,mowing | red wine,Eyes very sore after the neighbour cut his lawn
6/2/2025,Monday,7:05 am,meh,,
6/1/2025,Sunday,,,gym,
Average,,,meh,,`;

const choose = (text, shows) =>
  async function ({ app, page, words }) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), app.tap(words["backup.restore.choose"])]);
    await chooser.setFiles({ name: "diary.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
    await page.getByText(words[shows], { exact: true }).waitFor();
  };

const openSeverity = ({ app, words }) => app.tap(new RegExp(`^${words["importing.role.severity"]}`));

async function answer({ page, words }) {
  await page.getByRole("radio", { name: words["importing.order.mdy"] }).click();
  for (const [name, severity] of Object.entries({ awful: "5", meh: "2" }))
    await page.getByRole("radiogroup", { name, exact: true }).getByRole("radio", { name: severity }).click();
}

const shown =
  (key) =>
  ({ page, words }) =>
    page.getByText(words[key], { exact: true }).waitFor();
const CONTINUE = "common.actions.continue";

export const tours = {
  importing: {
    diary: fullDiary,
    stops: {
      choose: ["/import"],
      refused: [null, choose("PK\x03\x04", "importing.refused.workbook")],
      columns: ["/import", choose(FILE, "importing.columns.question")],
      column: [null, openSeverity],
      meanings: [null, "common.actions.close", CONTINUE, shown("importing.values.question"), CONTINUE],
      preview: [null, answer, CONTINUE, shown("backup.mode.add")],
    },
  },
};
