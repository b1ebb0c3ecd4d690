const NOTIFICATION_ID = "dev-notification";
const DISPLAY_DURATION_MS = 5000;

/** Draws a system-style notification over the app, replacing the previous one. */
export function presentBrowserNotification(
  content: { title: string; body: string },
  onTap?: () => void,
): void {
  document.getElementById(NOTIFICATION_ID)?.remove();

  const button = document.createElement("button");
  button.id = NOTIFICATION_ID;
  button.textContent = `${content.title}\n${content.body}`;
  button.style.cssText = `
    position: fixed; top: 8px; left: 64px; right: 64px; z-index: 1000000; padding: 8px 12px;
    border: 0; border-radius: 14px; background: black; color: white;
    font: 12px/1.4 system-ui; text-align: left; white-space: pre-line;`;
  button.addEventListener("click", () => {
    button.remove();
    onTap?.();
  });
  document.body.append(button);
  setTimeout(() => button.remove(), DISPLAY_DURATION_MS);
}
