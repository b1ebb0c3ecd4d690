import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "../../dev/scripts/python";
import { createImport, type ImportOptions } from "../../packages/api-client/src/generated";
import { pressButton } from "./league-steps";
import type { TestLeague } from "./leagues";

/** Eight valid matches and one unfinished set. Toni also appears as Antonio. */
export const SEASON_FILE = path.join(REPOSITORY_DIRECTORY, "e2e/files/liga-2025.csv");

type ChosenFile = string | { name: string; mimeType: string; buffer: Buffer };

export function buildCsvFile(name: string, lines: string[]): ChosenFile {
  return { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
}

export async function chooseFile(page: Page, buttonName: string, file: ChosenFile): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await chooser).setFiles(file);
}

export async function importSeasonFile(
  { league, members: [admin] }: TestLeague,
  options: ImportOptions = {},
): Promise<void> {
  await createImport({
    client: admin.client,
    path: { leagueId: league.id },
    body: { file: new File([await readFile(SEASON_FILE)], path.basename(SEASON_FILE)), options },
  });
}
