import { EXACT_FIX, leaksIn, markedDiary, MARKER, screenPaths } from "@allergy-diary/tools/leaks";
import { act, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { runInBackground } from "~/jobs/background";
import { backend as address } from "~/lib/backend-address";
import { openRecord } from "~/lib/navigation";
import { useRequestLogStore } from "~/stores/request-log-store";
import { find, launch, openApp, phone, quit, screen, tap } from "./support/app";

/** The sheets that open on one of the diary's records, with its key and a field that must then hold its marked text. */
const RECORDS = {
  "/cold": ["2026-06-28"],
  "/log": [`${MARKER}-entry-1`, `${MARKER}-note`],
  "/tag": [`${MARKER}-tag-0`, `${MARKER}-Cat`],
  "/medicine": [`${MARKER}-medicine-0`, `${MARKER}-Cetirizine`],
  "/remedy": [`${MARKER}-remedy-0`, `${MARKER}-Mattress covers`],
};

async function visit(path) {
  const [key, text] = RECORDS[path] ?? [];
  await act(async () => (key ? openRecord(path, key) : router.navigate(path)));
  if (text) await screen.findByDisplayValue(text);
  if (path === "/places") await tap(/^Paris/);
  await act(() => new Promise((resolve) => setTimeout(resolve, 300)));
  await act(async () => router.dismissTo("/"));
  await find("button", "Log now");
}

/** What the phone's `fetch` is handed, whatever the host. */
function recordTraffic() {
  const bodies = new Map();
  const send = globalThis.fetch;
  jest.spyOn(globalThis, "fetch").mockImplementation((request) => {
    bodies.set(request, request.method === "GET" ? null : request.clone().text());
    return send(request);
  });
  return () =>
    Promise.all(
      [...bodies].map(async ([request, body]) => ({
        request,
        sent: { method: request.method, url: request.url, body: await body },
      })),
    );
}

afterEach(() => jest.restoreAllMocks());

test("no screen, job, notification or log gives the diary away", async () => {
  const traffic = recordTraffic();
  const logs = ["log", "info", "debug", "warn", "error"].map((level) => jest.spyOn(console, level));
  phone.location = { granted: true, coords: EXACT_FIX };
  const diary = markedDiary();
  await openApp("/", { diary: { ...diary, profile: { ...diary.profile, notifyReminder: true } } });
  await tap(/^Log severity 4/);
  await waitFor(async () => expect((await traffic()).filter(({ sent }) => sent.body)).toHaveLength(2));

  const paths = screenPaths(`${__dirname}/../app`).filter((path) => !["/", "/welcome"].includes(path));
  expect(paths).toEqual(expect.arrayContaining(["/history", "/map", "/restore", ...Object.keys(RECORDS)]));
  for (const path of paths) await visit(path);
  await act(runInBackground);

  const requests = await traffic();
  expect(requests.flatMap(({ request, sent }) => leaksIn(sent, Object.fromEntries(request.headers)))).toEqual([]);
  for (const { request } of requests) {
    expect(new URL(request.url).origin).toBe(address.baseUrl);
    expect(request).toMatchObject({ credentials: "omit", redirect: "error" });
    expect(request.headers.get("cache-control")).toBe("no-store");
  }
  expect(requests.map(({ sent }) => sent.url).join()).toMatch(/lat=52.5&lon=13.4.*paris\/season/);

  const notices = JSON.stringify([phone.notifications.shown, [...phone.notifications.scheduled.values()]]);
  expect(notices).toContain("How was today?");
  const logged = logs.flatMap(({ mock }) =>
    mock.calls.flat().map((part) => (part instanceof Error ? part.message : JSON.stringify(part))),
  );
  expect(notices + logged).not.toMatch(new RegExp(`${MARKER}|severity|sneez|grass|dust`, "i"));
  expect(phone.files().filter(({ bytes }) => bytes.includes(MARKER))).toEqual([]);
}, 180_000);

test("the Privacy screen lists the requests as they left, also after a restart", async () => {
  const traffic = recordTraffic();
  await openApp("/privacy");
  await tap(/^Brief, Today/);
  const { sent } = (await traffic()).find((each) => each.sent.body);
  await screen.findByText(`POST ${sent.url}`);
  await screen.findByText(sent.body);
  await screen.findByText("Encrypted on this phone");

  await quit();
  expect(useRequestLogStore.getState().requests).toEqual([]);
  launch("/privacy");
  await tap(/^Brief, Today/);
  await screen.findByText(sent.body);
});

test("a release build sends nothing over plain HTTP", async () => {
  const traffic = recordTraffic();
  jest.replaceProperty(globalThis, "__DEV__", false);
  jest.replaceProperty(process, "env", { ...process.env, EXPO_PUBLIC_API_URL: "http://localhost:8787" });
  let releaseApi;
  jest.isolateModules(() => (releaseApi = require("~/session/api").api));
  await expect(releaseApi.season("paris")).rejects.toThrow("must use HTTPS");
  expect(await traffic()).toEqual([]);
});
