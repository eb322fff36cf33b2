import { expect, test } from "vitest";
import { lines, useScratch } from "./scratch";

const { loadText, day } = useScratch();
const AT = ["--lat=48.2", "--lon=16.4"];
const may = () => day(48.2, 16.4, "2026-05-13");
const VALUES = "2026-05-13,68,10,1,0.095";
const given = (...pairs) => pairs.flatMap((pair) => ["--column", pair]);

test.each([
  ["in brackets", `date,Max temp [°F],Wind (mp/h),Precipitation (inch),O3 (ppm)\n${VALUES}`],
  ["after the name", `date,tmax_f,wind_mph,precip_in,o3_ppm\n${VALUES}`],
  ["inside the name", `date,Temp °F High,Wind mph avg,Rain in inches,"Ozone, ppm"\n${VALUES}`],
  ["joined to the name", `date,TempMaxF,windspeedmph,PrecipIn,ozonePpm\n${VALUES}`],
  [
    "in names that the operator explains",
    `date,TX_F,FF mph,RR (in) day,X-ppm\n${VALUES}`,
    ...given("TX_F=tmax", "FF mph=wind", "RR (in) day=rain", "X-ppm=o3"),
    "--unit=X-ppm=ppm",
  ],
  ["in a row", `date,tmax,wind,rain,o3\n,°F,mph,in,ppm\n${VALUES}`],
  ["in a row with brackets", `date,tmax,wind,rain,o3\nyyyy-mm-dd,[deg F],[mph],(in),[ppm]\n${VALUES}`],
  [
    "in a long file's column",
    "date,parameter,value,units\n2026-05-13,tmax,68,F\n2026-05-13,wind,10,mph\n2026-05-13,rain,1,in\n2026-05-13,o3,0.095,Parts per million",
  ],
  [
    "that the operator gives",
    `Units: imperial\n\ndate,tmax,wind,rain,o3\n${VALUES}`,
    ...["tmax=F", "wind=mph", "rain=in", "o3=ppm"].flatMap((pair) => ["--unit", pair]),
  ],
])("units %s are converted", async (_, file, ...args) => {
  await loadText(file, ...AT, ...args);
  expect(await may()).toMatchObject({ tempMaxC: 20, windKph: 16.1, precipMm: 25.4, aqi: 174 });
});

test.each([
  ["date,tmax\n2026-05-13,75", /"tmax": 75 is outside .*--unit/],
  ["date,tmax\n2026-05-13,293", /--unit/],
  ["date,tmax\n2026-05-13,50", /"tmax" seems to be in F/],
  [`date,tmin\n${lines(20, (at) => `2026-01-${at + 10},21`)}`, /"tmin" seems to be in F/],
  ["date,tmax (°F),rain\n2026-05-13,68,0.3", /"rain" seems to be in inches/],
  [
    "date,tempMaxC,humidityPct\n2026-05-13,58,0.7",
    /"tempMaxC" seems to be in F; "humidityPct" seems to be in fraction/,
  ],
  ["date,humidity\n2026-05-13,0.7", /"humidity" seems to be in fraction/],
  ["date,ozone\n2026-05-13,0.07", /"ozone" seems to be in ppm/],
  ["date,parameter,value\n2026-05-13,co,0.4", /"co" seems to be in ppm/],
  ["date,parameter,value,unit\n2026-05-13,pm25,4,ppm", /no unit of pm25/],
  ["date,grass,unit\n2026-05-13,4,index", /no unit of grass/],
  ["date,grass\n,level 0-5\n2026-05-13,4", /no unit of grass/],
  ["date,taxon,value (index)\n2026-05-13,birch,4", /no unit of tree/],
  ["Unit: risk level\ndate,grass\n2026-05-13,4", /above the table.*--unit "grass=UNIT"/],
  ["Ozone in ppb, CO in ppm\ndate,o3\n2026-05-13,4", /above the table.*--unit "o3=UNIT"/],
  ["Rainfall in inches\ndate,rain\n2026-05-13,4", /above the table.*--unit "rain=UNIT"/],
  ["date,tmax,rain,temp_unit,rain_unit\n2026-05-13,48,1,F,in", /columns of units.*--unit "tmax=UNIT"/],
  ["date,tmax_f,tmax_c\n2026-05-13,68,20", /"tmax_f" and "tmax_c" hold the same thing/],
  ["date,RR (tenths of mm)\n2026-05-13,4", /no unit of precipMm/, "--column=RR=rain"],
])("%j is refused for its unit", async (file, cause, ...args) => {
  await expect(loadText(file, ...AT, ...args)).rejects.toThrow(cause);
});

test("a heat wave is no other unit", async () => {
  await loadText("date,tmax,tmin\n2026-05-13,35,22", ...AT);
  expect((await may()).tempMaxC).toBe(35);
});

test("a short UTF-8 file is read as such", async () => {
  await loadText("date,station,grass\n2026-05-13,Umeå,5", ...AT, "--station=Umeå");
  expect((await may()).counts.grass).toBe(5);
});
