import { expect, test } from "vitest";
import { leaksIn } from "../src/leaks";

const request = (path, body = null) => ({ method: "GET", url: `http://backend.test${path}`, body });

test.each([
  ["a marker", request("/places/search?q=%5Aebrafinch")],
  ["a marker", request("/briefs", '{"tags":["zebrafinch-Cat"]}')],
  ["an unrounded coordinate", request("/cells?bbox=1%2C2%2C3.25%2C4")],
  ["a single past day", request("/conditions?lat=1&lon=2&start=2026-05-14")],
  ["a place, id, date or note in a brief", request("/briefs", '{"lat":49.6}')],
  ["a treatment, cold, impact or answer", request("/briefs", '{"tags":["nasalSteroid"]}')],
  ["a treatment, cold, impact or answer", request("/briefs", '{"impact":[]}')],
  ["a treatment, cold, impact or answer", request("/briefs", '{"days":[{"ill":true}]}')],
  ["a treatment, cold, impact or answer", request("/briefs", '{"courses":[]}')],
  ["a treatment, cold, impact or answer", request("/cells?date=2026-04-17")],
  ["a cookie, credential or referrer", request("/font.ttf"), { Referer: "http://backend.test/log" }],
])("the leak test's detector finds %s", (leak, sent, headers) => {
  expect(leaksIn(sent, headers)).toEqual([`${leak}: ${sent.url}`]);
});
