import type { ImportOptions, ImportPreview } from "@remontada/api-client";
import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  apiMock,
  buildPage,
  getCurrentUrl,
  MARCO,
  pressButton,
  renderApp,
} from "../../testing";
import {
  buildImportPreview,
  buildImportRow,
  buildImportSummary,
} from "../../testing/import-fixtures";
import { buildLeague, buildOthersLeague } from "../../testing/league-fixtures";
import { setAnswer, setNameChoice } from "./import-options";

const IMPORT_URL = "/leagues/crew/import";

async function pickFile() {
  const gateways = await renderApp(IMPORT_URL);
  jest.mocked(gateways.spreadsheetPicker.pickSpreadsheet).mockResolvedValue({
    name: "results.csv",
    uri: "file:///results.csv",
    byteCount: 4,
    uploadPart: new Blob(["rows"]),
  });
  await pressButton("Choose a file");
  return gateways;
}

function openPreview(overrides: Partial<ImportPreview> = {}) {
  apiMock.respond("previewImport", buildImportPreview(overrides));
  return pickFile();
}

async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("radio", { name }));
  await advanceTime(500);
}

function getSentOptions(operationId: "previewImport" | "createImport"): ImportOptions {
  const body = apiMock.getRequests(operationId).at(-1)?.body as FormData;
  return JSON.parse(String(body.getAll("options")[0]));
}

beforeEach(() => {
  apiMock.respond("getLeague", buildLeague());
  apiMock.respond("listImports", buildPage([]));
});

describe("picking a file", () => {
  test("progress is shown until the preview arrives", async () => {
    await pickFile();

    expect(screen.getByRole("progressbar", { name: "Sending the file…" })).toBeOnTheScreen();
  });

  test("a refused file shows the server's reason", async () => {
    apiMock.fail("previewImport", {
      status: 413,
      code: "too_large",
      message: "The limit is 2 MB.",
    });

    await pickFile();

    expect(screen.getByText("The limit is 2 MB.")).toBeOnTheScreen();
  });

  test("a member is sent to the admin", async () => {
    apiMock.respond("getLeague", buildOthersLeague());

    await renderApp(IMPORT_URL);

    expect(await screen.findByText("Send your spreadsheet to Marco Peña.")).toBeOnTheScreen();
  });
});

describe("the preview", () => {
  test("it shows the resulting standings and stores nothing", async () => {
    await openPreview();

    expect(screen.getByLabelText(/^Number 1, Toni, rating 1236/)).toBeOnTheScreen();
    expect(apiMock.getRequests("createImport")).toEqual([]);
  });

  test("a blocker disables the import", async () => {
    await openPreview({ blocker: "Answer the questions first." });

    expect(screen.getByText("Answer the questions first.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import 2 matches" })).toBeDisabled();
  });

  test("10,000 refused rows are listed with line and reason, one window at a time", async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) =>
      buildImportRow({ lineNumber: index + 2, status: "refused", error: "3-2 is unfinished." }),
    );
    await openPreview({ rows });

    await pressButton(/^Refused rows/);

    expect(screen.getByText(/^Line 2 ·/)).toBeOnTheScreen();
    expect(screen.getAllByText("3-2 is unfinished.").length).toBeLessThan(50);
  });

  test("a column takes its new role from the column that had it", async () => {
    await openPreview();

    await pressButton(/^Columns/);
    await pressButton(/^Outcome/);
    await pressRadio("Score");

    expect(getSentOptions("previewImport").columnRoles).toEqual([
      "both_teams",
      "ignored",
      "ignored",
      "score",
    ]);
  });

  test("a name that resembles a member is pointed out", async () => {
    await openPreview();

    await pressButton(/1 name may already be in the league/);

    expect(screen.getByText("Is it Marco Peña?")).toBeOnTheScreen();
  });

  test("a name can be matched to a member", async () => {
    await openPreview();

    await pressButton(/^Players/);
    await pressButton(/Marquitos/);
    await pressRadio(/Marco Peña/);

    expect(getSentOptions("previewImport").nameChoices).toEqual([
      { name: "Marquitos", playerId: MARCO.id },
    ]);
  });

  test("a nickname can be merged with another new guest", async () => {
    await openPreview();

    await pressButton(/^Players/);
    await pressButton(/Toni/);
    await pressRadio(/Antonio/);

    expect(getSentOptions("previewImport").nameChoices).toEqual([
      { name: "Toni", guestName: "Antonio" },
    ]);
  });

  test("an answer to a question is sent with the file", async () => {
    const choices = [{ value: "day_first", label: "Day first" }];
    await openPreview({ questions: [{ kind: "date_order", message: "?", choices, answer: null }] });

    await pressRadio("Day first");

    expect(getSentOptions("previewImport").answers).toEqual([
      { kind: "date_order", value: "day_first" },
    ]);
  });

  test.each([0, 23])("a date picked at hour %i is sent as that local day", async (hour) => {
    const { dateTimePicker } = await openPreview({
      questions: [{ kind: "default_date", message: "?", choices: [], answer: null }],
    });
    await pressButton("Choose a date");

    const [dialogProps] = (dateTimePicker.Dialog as jest.Mock).mock.lastCall;
    act(() => dialogProps.onConfirm(new Date(2025, 2, 13, hour, 30)));
    await advanceTime(1);

    expect(getSentOptions("previewImport").answers).toEqual([
      { kind: "default_date", value: "2025-03-13" },
    ]);
  });

  test("an edit whose preview failed cannot be imported", async () => {
    await openPreview();
    apiMock.disconnect("previewImport");

    await pressRadio(/A new past season/);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Import 2 matches" })).toBeNull();
  });

  test("a late response to an earlier edit is ignored", async () => {
    await openPreview();
    apiMock.respondWith("previewImport", async () => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return buildImportPreview({ newMatchCount: 7 });
    });
    await pressRadio(/A new past season/);
    apiMock.respond("previewImport", buildImportPreview());

    await pressRadio(/Winter 2027/);
    await advanceTime(5000);

    expect(screen.getByRole("button", { name: "Import 2 matches" })).toBeOnTheScreen();
  });
});

describe("accepting", () => {
  test("a past season is named after the file's years", async () => {
    await openPreview();

    await pressRadio(/A new past season/);
    await pressButton("Import 2 matches");

    expect(getSentOptions("createImport").pastSeasonName).toBe("2025–2026");
  });

  test("a stored import leads to its season's standings", async () => {
    apiMock.respond("createImport", buildImportSummary({ seasonId: "season-0" }));
    await openPreview();

    await pressButton("Import 2 matches");
    await pressButton("See the standings");

    expect(getCurrentUrl()).toContain("seasonId=season-0");
  });

  test("a failed import returns to the preview with its edits", async () => {
    apiMock.disconnect("createImport");
    await openPreview();
    await pressRadio(/A new past season/);

    await pressButton("Import 2 matches");

    expect(screen.getByRole("radio", { name: /A new past season/ })).toBeChecked();
  });
});

describe("past imports", () => {
  test("undo asks first", async () => {
    apiMock.respond("listImports", buildPage([buildImportSummary()]));
    await renderApp(IMPORT_URL);

    await pressButton("Undo: results.csv");
    expect(apiMock.getRequests("undoImport")).toEqual([]);
    await pressButton("Undo import");

    expect(apiMock.getRequests("undoImport")).toMatchObject([
      { path: "/leagues/crew/imports/import-1" },
    ]);
  });

  test("an import whose season has ended has no undo", async () => {
    apiMock.respond("listImports", buildPage([buildImportSummary({ canUndo: false })]));

    await renderApp(IMPORT_URL);

    expect(await screen.findByText(/The season has ended/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Undo/ })).toBeNull();
  });
});

describe("options", () => {
  test("choosing another sheet resets the columns and the other answers", () => {
    const sheetAnswer = { kind: "sheet", value: "2026" } as const;

    const options = setAnswer(
      { columnRoles: ["date"], answers: [{ kind: "year", value: "2025" }] },
      sheetAnswer,
    );

    expect(options).toEqual({ columnRoles: null, answers: [sheetAnswer] });
  });

  test("a merged nickname follows its name to a member", () => {
    const options = setNameChoice(
      { nameChoices: [{ name: "Marquitos", guestName: "Marco" }] },
      { name: "Marco", playerId: MARCO.id },
    );

    expect(options.nameChoices).toEqual([
      { name: "Marquitos", playerId: MARCO.id },
      { name: "Marco", playerId: MARCO.id },
    ]);
  });
});
