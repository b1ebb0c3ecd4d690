import { buildScheduledMatch } from "../../testing/schedule-fixtures";
import { getNextWeeklyStart } from "./schedule-dates";
import { buildScheduleRows } from "./schedule-sections";

// Jest runs in Europe/Madrid, whose clocks change on 28 March and 31 October 2027.

describe("the next weekly start", () => {
  test.each([
    ["spring", "2027-03-25T19:30+01:00", "2027-04-01T19:30+02:00"],
    ["autumn", "2027-10-28T19:30+02:00", "2027-11-04T19:30+01:00"],
  ])("keeps the local time across the %s daylight-saving change", (_season, start, expected) => {
    expect(getNextWeeklyStart(new Date(start), new Date(start))).toEqual(new Date(expected));
  });

  test("of an old match is the first one in the future", () => {
    const start = getNextWeeklyStart(
      new Date("2027-01-07T19:30+01:00"),
      new Date("2027-01-29T10:00+01:00"),
    );

    expect(start).toEqual(new Date("2027-02-04T19:30+01:00"));
  });
});

describe("schedule sections", () => {
  function listHeadings(now: string, startTimes: string[]) {
    const matches = startTimes.map((scheduledAt) => buildScheduledMatch({ scheduledAt }));
    return buildScheduleRows(matches, new Date(now)).map(({ heading }) => heading);
  }

  test.each([
    ["2027-03-25T11:59+01:00", "awaitingResult"],
    ["2027-03-28T23:30+02:00", "thisWeek"],
    ["2027-03-29T00:00+02:00", "nextWeek"],
    ["2027-04-04T23:59+02:00", "nextWeek"],
    ["2027-04-05T00:00+02:00", "later"],
  ])("in the week of a daylight-saving change, %s is in %s", (scheduledAt, expected) => {
    expect(listHeadings("2027-03-25T12:00+01:00", [scheduledAt])).toEqual([expected]);
  });

  test("Sunday ends the week", () => {
    expect(listHeadings("2027-01-10T12:00+01:00", ["2027-01-11T10:00+01:00"])).toEqual([
      "nextWeek",
    ]);
  });

  test("this week comes first, and each section has one heading", () => {
    const startTimes = ["2027-01-08T18:00Z", "2027-01-14T18:00Z", "2027-01-16T10:00Z"];

    expect(listHeadings("2027-01-12T12:00Z", startTimes)).toEqual([
      "thisWeek",
      null,
      "awaitingResult",
    ]);
  });
});
