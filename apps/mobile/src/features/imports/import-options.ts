import type {
  ColumnRole,
  ImportAnswer,
  ImportColumn,
  ImportNameChoice,
  ImportOptions,
  ImportQuestion,
} from "@remontada/api-client";

/** The preview lists this many valid rows. Refused rows always come in full. */
export const PREVIEW_ROW_LIMIT = 50;

export function setAnswer(options: ImportOptions, answer: ImportAnswer): ImportOptions {
  if (answer.kind === "sheet") {
    // Another sheet has other columns and dates, so the edits for this one no longer apply.
    return { ...options, columnRoles: null, answers: [answer] };
  }
  const otherAnswers = (options.answers ?? []).filter(({ kind }) => kind !== answer.kind);
  return { ...options, answers: [...otherAnswers, answer] };
}

/** Prefers `options`, which change before the preview that reflects them arrives. */
export function getAnswer(options: ImportOptions, question: ImportQuestion): string | null {
  return options.answers?.find(({ kind }) => kind === question.kind)?.value ?? question.answer;
}

export function getColumnRole(options: ImportOptions, column: ImportColumn): ColumnRole {
  return options.columnRoles?.[column.index] ?? column.role;
}

/** Assigns `role` to the column at `columnIndex`. A column that had that role becomes ignored. */
export function setColumnRole(
  options: ImportOptions,
  columns: readonly ImportColumn[],
  columnIndex: number,
  role: ColumnRole,
): ImportOptions {
  // `columns` omits empty columns, so its positions are not column indexes.
  const columnCount = Math.max(...columns.map(({ index }) => index)) + 1;
  const columnRoles = new Array<ColumnRole>(columnCount).fill("ignored");
  for (const column of columns) {
    const currentRole = getColumnRole(options, column);
    columnRoles[column.index] = currentRole === role ? "ignored" : currentRole;
  }
  columnRoles[columnIndex] = role;
  return { ...options, columnRoles };
}

/** Records who a name stands for. Nicknames that were merged into that name follow it. */
export function setNameChoice(options: ImportOptions, choice: ImportNameChoice): ImportOptions {
  const otherChoices = (options.nameChoices ?? [])
    .filter(({ name }) => name !== choice.name)
    .map((other) => (other.guestName === choice.name ? { ...choice, name: other.name } : other));
  return { ...options, nameChoices: [...otherChoices, choice] };
}
