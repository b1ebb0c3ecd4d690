const CODE_PATTERN = /^[A-Z0-9]{8}$/;
/** The code in an invite link, which may be pasted with the rest of its message. */
const LINK_PATTERN = /\/join\/([A-Z0-9-]+)/i;

/** Returns the code in a typed code or a pasted link, or null when `text` holds none. */
export function parseInviteCode(text: string): string | null {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text).replace(/[\s-]/g, "").toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** "K7QM 4XPD" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Replaces a complete code or a link with the formatted code, and keeps any other text as typed. */
export function normalizeInviteText(text: string): string {
  const code = parseInviteCode(text);
  return code === null ? text : formatInviteCode(code);
}
