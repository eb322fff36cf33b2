import { describe, expect, test } from "vitest";
import { usAqi } from "../../src/import/aqi";
import { lines, useScratch } from "./scratch";

const { loadText, day } = useScratch();
const AT = ["--lat", "42.4", "--lon", "-71.1"];
const may = (date = 13) => day(42.4, -71.1, `2026-05-${date}`);

test("the plain layout needs no options, and loading it twice changes nothing", async () => {
  const file = `LON,Date,lat,tree,GRASS,weed,mould,aqi,tempmaxc,tempMinC,humidityPct,precipMm,windKph
-71.1,2026-05-13,42.4,90,0,,6500,120,24,-3.5,72%,0,12`;
  expect(await loadText(file)).toMatchObject({ cells: 1, days: 1, changed: 1 });
  expect(await may()).toEqual({
    pollen: { tree: 6, grass: 0, weed: null, mould: 3 },
    counts: { tree: 90, grass: 0, weed: null, mould: 6500 },
    ...{ aqi: 120, tempMaxC: 24, tempMinC: -3.5, humidityPct: 72, precipMm: 0, windKph: 12 },
    source: { pollen: "forecast", weather: "forecast", air: "forecast" },
  });
  expect((await loadText(file)).changed).toBe(0);
});

test.each(
  Object.entries({
    "semicolons and decimal commas": "date;tree;grass\n13.05.2026;1.234,5;20",
    "a mark, a title, blank rows and CRLF":
      "\ufeffPollen, 2026\r\n\r\nDate ,Tree,Grass\r\n,,\r\n5/13/2026, 1234.5 ,20\r\n",
    "a date among the details above": 'Date,1 June\n\ndate,tree,grass\n13 May 2026,"1,234.5",20',
    "tabs, units and a compact date": "time\tTree pollen (grains/m³)\tgrass_pollen\n20260513\t1234.5\t2e1",
    "taxa in Latin and English": "date,BETULA,Oak,CUPRESS/TAXA.,Olea europaea,Gramineae\n2026-05-13,1000,200,30,4.5,20",
    "a total beside its own taxa": "date,Birch,Tree,Tree_Level,Poaceae\n2026-05-13,7,1234.5,High,20",
    "a long layout with a factor": `date,swe_name,lat_name,count,factor
2026-05-13,Al,Alnus,800,1.5\n2026-05-13,Gräs,Poaceae,10,2\n2026-05-13,Ek,Quercus,23,1.5`,
    "a row that is there twice": "date,tree,grass\n2026-05-13,1234.5,20\n2026-05-13,1234.5,20",
    "a day's value stamped at midnight UTC": "date,tree,grass\n2026-05-13T00:00:00Z,1234.5,20",
  }),
)("%s give the same counts", async (_, file) => {
  await loadText(file, ...AT);
  expect((await may()).counts).toEqual({ tree: 1234.5, grass: 20, weed: null, mould: null });
});

test("options name unknown columns and settle what is ambiguous", async () => {
  const columns = ["when=date", "a=grass", "b=grass"].flatMap((pair) => ["--column", pair]);
  const file = "when;a;b;other;tmax (°F)\n05/12/2026;1.200;3;x;50";
  const { notes } = await loadText(file, ...AT, ...columns, "--date-order=mdy", "--decimal=comma");
  expect(await may(12)).toMatchObject({ counts: { grass: 1203 }, tempMaxC: 10 });
  expect(notes).toContain('Columns left out: "other".');
});

describe("stations", () => {
  test("serve the cells within 25 km, or the radius given", async () => {
    await loadText("date,grass\n2026-05-13,5", ...AT);
    expect([await day(42.6, -71.1, "2026-05-13"), await day(42.7, -71.1, "2026-05-13")].map(Boolean)).toEqual([
      true,
      false,
    ]);
    expect((await loadText("date,grass\n2026-05-14,5", ...AT, "--radius", "0")).cells).toBe(1);
  });

  test("reach across the date line", async () => {
    await loadText("date,lat,lon,grass,source\n2026-05-13,-16.8,179.95,5,Measured");
    expect((await day(-16.8, -179.9, "2026-05-13")).source.pollen).toBe("measured");
  });

  test("give way to a nearer one from an earlier file, but not to a forecast", async () => {
    await loadText("date,grass\n2026-05-13,5", ...AT, "--source=measured");
    await loadText("date,grass\n2026-05-13,50", "--lat=42.5", "--lon=-71.1", "--source=measured");
    await loadText("date,grass,tree\n2026-05-13,500,1", ...AT);
    expect((await may()).counts).toMatchObject({ grass: 5, tree: 1 });
  });

  test("are chosen by name", async () => {
    await loadText("date,station,grass\n2026-05-13,Umeå,5\n2026-05-13,Malmö,9", ...AT, "--station", "malmo");
    expect((await may()).counts.grass).toBe(9);
  });
});

describe("hourly rows", () => {
  const stamp = (hour) => new Date(Date.UTC(2026, 4, 13, hour)).toISOString();

  test("become the place's own days, without the few hours at either end", async () => {
    // Boston's 13 May runs from 04:00 UTC.
    const row = (hour) =>
      `${stamp(hour)},${hour >= 4 && hour < 28 ? 10 : 900},${hour},0.5,${hour >= 14 && hour < 22 ? 70 : 20}`;
    await loadText(`time,grass,temperature,rain,ozone (ppb)\n${lines(32, row)}`, ...AT);
    expect(await may()).toMatchObject({ counts: { grass: 10 }, tempMinC: 4, tempMaxC: 27, precipMm: 12, aqi: 100 });
    expect([await may(12), await may(14)]).toEqual([undefined, undefined]);
  });

  test("without an offset follow the place's clock, unless --utc is given", async () => {
    const file = `date,hour,temp\n${lines(24, (hour) => `2026-05-13,${hour},${hour}`)}`;
    await loadText(file, ...AT);
    expect((await may()).tempMinC).toBe(0);
    await loadText(file, ...AT, "--utc");
    expect((await may()).tempMinC).toBe(4);
  });

  test("of a few hours fill an empty day, and leave a whole one alone", async () => {
    await loadText("date,grass\n2026-05-13,40", ...AT);
    await loadText("time,grass,tree\n2026-05-13 01:00,0,2\n2026-05-13 02:00,0,4", ...AT);
    expect((await may()).counts).toMatchObject({ grass: 40, tree: 3 });
  });

  test.each([
    ["2026-05-13T00:00,1", 40],
    ["2026-05-13T23:00,1", 40],
    ["2026-05-13T00:00,1\n2026-05-13T23:00,1", 40],
    ["2026-05-12T23:00,1\n2026-05-13T23:00,1", 40],
    ["2026-05-13T08:00,1", 1, "--daily"],
    ["2026-05-11T08:00,1\n2026-05-12T08:00,1\n2026-05-13T08:00,1", 1],
    ["2026-05-12T00:00,1\n2026-05-13T00:00,1", 1],
  ])("%j after a whole day leave %i", async (rows, count, ...args) => {
    await loadText("date,grass\n2026-05-13,40", ...AT, "--source=measured");
    await loadText(`time,grass\n${rows}`, ...AT, "--source=measured", ...args);
    expect((await may()).counts.grass).toBe(count);
  });
});

describe("an impossible row", () => {
  const date = (at) => new Date(Date.UTC(2000, 0, 1 + at)).toISOString().slice(0, 10);
  const file = (count, bad, every) =>
    `date,tmax,tmin\n${lines(count, (at) => (at % every === 7 ? bad : `${date(at)},9,2`))}\n`;

  test.each(["2000-01-08,0,4", "2000-01-08,400,4", "2000-01-08,x,4", "2000-02-31,9,2", "2000-01-08,9", "Total,90,20"])(
    "such as %s is named and left out",
    async (bad) => {
      const { days, notes } = await loadText(file(100, bad, 100), ...AT, "--radius=0");
      expect([days, notes[0]]).toEqual([99, expect.stringMatching(/^Left out: Line 9: /)]);
    },
  );

  test("in every ten refuses the file", async () => {
    await expect(loadText(file(100, "2000-01-08,0,4", 10), ...AT)).rejects.toThrow(/^Line 9: .* 10 of 100/);
  });
});

test("a long file's day whose lowest is above its highest is named and left out", async () => {
  const file = "date,parameter,value_c\n2026-05-13,tmax,1\n2026-05-13,tmin,4\n2026-05-14,tmax,5";
  expect((await loadText(file, ...AT)).notes).toContainEqual(expect.stringMatching(/^Left out: .* 2026-05-13/));
  expect([await may(), (await may(14)).tempMaxC]).toEqual([undefined, 5]);
});

test.each(["Lon (°W)", "Lon (positive west)", "Longitude [degrees West]"])("%s is west", async (name) => {
  await loadText(`West Roxbury\ndate,lat,${name},tree\n2026-05-13,42.4,71.1,9`);
  expect((await may()).counts.tree).toBe(9);
});

test.each([
  "Longitudes are degrees west\ndate,lat,lon,tree\n2026-05-13,42.4,71.1,9",
  "date,lat,lon,lon_dir,tree\n2026-05-13,42.4,71.1,W,9",
])("%j is not taken for east", (file) => expect(loadText(file)).rejects.toThrow(/"Lon \(W\)"/));

test("the size of a gauge is no unit", async () => {
  await loadText("An eight inch gauge\ndate,RR 5 inch\n2026-05-13,12", ...AT, "--column=RR 5 inch=rain");
  expect((await may()).precipMm).toBe(12);
});

test("another encoding is asked for, and then read", async () => {
  const file = Buffer.from("Datum;Gräser;Birke\n13.05.2026;20;5\n", "latin1");
  await expect(loadText(file, ...AT)).rejects.toThrow(/--encoding windows-1252/);
  await loadText(file, ...AT, "--encoding=windows-1252");
  expect((await may()).counts).toMatchObject({ grass: 20, tree: 5 });
});

test.each([
  ["date,taxon,name,count\n2026-05-13,tree,a,50\n2026-05-13,tree,b,50", /^Line 3: line 2 gives "tree" another/],
  ["date,taxon,count,grains per m3\n2026-05-13,oak,1,9", /could each be the value/],
  ["date,timestamp,tree\n2026-05-13,2026-05-14,1", /"date", "timestamp" could each be the date/],
  ["date,tree\n2026-05-13,1\n\ndate,grass\n2026-05-14,1", /^Line 4: a second table/],
  ["date,tree,grass\n2026-05-11,1,2\n2026-05-12,1,2\n2026-05-13,1,2\n2026-05-14,1", /cut off/],
  ["date,tree\n2026-05-13,1\n2026-05-14,lots", /^Line 3: "lots" in column "tree" is not a number/],
  ['date,note,tree\n2026-05-13,"a\nb",1\n\n2026-02-30,,1', /^Line 5: "2026-02-30" is not a date/],
  ["date,tree\n2026-05-13,1\n2026-05-14,-4", /^Line 3: .*outside the possible range/],
  ["date,tree\n2026-05-13,1\n2026-05-14,1e999", /^Line 3: .*outside the possible range/],
  ["date,tree\n2026-05-13,1\n2026-05-13,2", /^Line 3: line 2 gives "tree" another value/],
  ["date,tree,grass\n2026-05-13,1,2\n2026-05-14,1", /^Line 3: the header has 3 columns, and this line has 2/],
  ["date,tree\n2026-05-13,1,5", /^Line 2: the header has 2 columns, and this line has 3/],
  ['date,tree\n2026-05-13,"1', /^Line 2: a quotation mark/],
  ["date,tmax,tmin\n2026-05-13,5,20", /^Line 2: the lowest temperature/],
  ["date,tree\n03/04/2026,1", /^Line 2: .*--date-order/],
  ["date,tree\n13/04/2026,1\n04/14/2026,1", /day first, and others the month/],
  ["date;tree\n2026-05-13;1.234", /^Line 2: .*--decimal/],
  ["date,taxon,count\n2026-05-13,Betula,1\n2026-05-13,Betulla,1", /^Line 3: "Betulla" is no known taxon/],
  ["date,tree,source\n2026-05-13,1,estimate", /^Line 2: the source "estimate"/],
  ["date,tree (index)\n2026-05-13,1", /no unit of tree/],
  ["date,Betula,birch\n2026-05-13,1,1", /hold the same thing/],
  ["date,site,tree\n2026-05-13,A,1\n2026-05-14,B,1", /several stations/],
  ["date,xyz\n2026-05-13,1", /unknown columns: "xyz"/],
  ["date,tree\n2026-05-13,", /no readings/],
  ["date,tree\n", /no rows/],
  ["tree,grass\n1,2", /No header/],
  ["PK\x03\x04", /ZIP/],
  ['[{"date": "2026-05-13"}]', /JSON/],
  ["<!doctype html><title>Not found</title>", /HTML/],
  ["d\0a\0t\0e\0,\0", /encoding/],
  ["", /empty/],
])("%j is refused whole", async (file, cause) => {
  await expect(loadText(file, ...AT)).rejects.toThrow(cause);
  expect(await may()).toBeUndefined();
});

test.each([
  ["pm25", [0, 9, 9.1, 35.4, 35.5, 55.4, 125.4, 325.4, 999], [0, 50, 51, 100, 101, 150, 200, 500, 500]],
  ["pm10", [54.9, 55, 154, 604], [50, 51, 100, 500]],
  ["o3", [106.1, 137.5, 900], [50, 100, 300]],
])("%s meets the US AQI at its breakpoints", (pollutant, concentrations, indexes) => {
  expect(concentrations.map((value) => usAqi(pollutant, Math.fround(value)))).toEqual(indexes);
});
