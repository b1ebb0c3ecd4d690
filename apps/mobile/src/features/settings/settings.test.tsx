import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  advanceTime,
  apiMock,
  buildOwnPlayer,
  buildPage,
  getCurrentUrl,
  MARCO,
  pressButton,
  renderApp,
  setOnline,
  VIEWER_ID,
} from "../../testing";
import { buildNotification } from "../../testing/people-fixtures";

async function setSwitch(name: string, value: boolean) {
  fireEvent(screen.getByLabelText(name), "valueChange", value);
  await advanceTime(1);
}

async function signOut() {
  await pressButton("Sign out");
  // The row and the dialog's button share a name; the dialog is last in the tree.
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1) ?? screen.root);
  await advanceTime(1);
}

describe("settings", () => {
  it("sends a new language to the server", async () => {
    await renderApp("/settings");

    fireEvent.press(screen.getByRole("tab", { name: "Español" }));
    await advanceTime(1);

    expect(apiMock.getRequests("updateOwnSettings")[0]?.body).toMatchObject({ locale: "es" });
  });

  it("sends the device's time zone when it has changed", async () => {
    apiMock.respond("getOwnPlayer", buildOwnPlayer({ timeZone: "America/Bogota" }));

    await renderApp("/settings");

    expect(apiMock.getRequests("updateOwnSettings")[0]?.body).toMatchObject({
      timeZone: "Europe/Madrid",
    });
  });

  it("applies the theme to the platform's own dialogs", async () => {
    const { appearance } = await renderApp("/settings");

    fireEvent.press(screen.getByRole("tab", { name: "Dark" }));

    expect(appearance.setTheme).toHaveBeenLastCalledWith("dark");
  });

  it("keeps the theme after a restart", async () => {
    await renderApp("/settings");
    fireEvent.press(screen.getByRole("tab", { name: "Dark" }));
    screen.unmount();

    await renderApp("/settings");

    expect(screen.getByRole("tab", { name: "Dark" })).toBeSelected();
  });

  it("saves the reminder lead time", async () => {
    await renderApp("/settings");
    await pressButton(/Remind me/);

    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "1440");
    await pressButton("Done");

    expect(apiMock.getRequests("updateOwnSettings")[0]?.body).toEqual({ reminderMinutes: 1440 });
  });

  it("saves the email toggle", async () => {
    await renderApp("/settings");

    await setSwitch("Email", false);

    expect(apiMock.getRequests("updateOwnSettings")[0]?.body).toEqual({ emailEnabled: false });
  });

  it("reverts a toggle and says why while offline", async () => {
    apiMock.disconnect("updateOwnSettings");
    await renderApp("/settings");
    await setOnline(false);

    await setSwitch("Match reminders", false);

    expect(screen.getByText(/You’re offline\. Connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Match reminders")).toHaveProp("value", true);
  });

  it("shares the player's data as a CSV file", async () => {
    apiMock.respond("exportOwnData", "name\nLucía");
    const { share } = await renderApp("/settings");

    await pressButton("Export my data");

    expect(share.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ content: "\uFEFFname\nLucía" }),
    );
  });

  it("unblocks a player", async () => {
    apiMock.respond("listBlocks", buildPage([MARCO]));
    await renderApp("/settings/blocked");

    await pressButton("Unblock Marco Peña");

    expect(apiMock.getRequests("unblockPlayer")[0]?.path).toBe(`/blocks/${MARCO.id}`);
  });
});

describe("sign out", () => {
  it("revokes the session", async () => {
    await renderApp("/settings");

    await signOut();

    expect(apiMock.getRequests("deleteSession")[0]?.headers.Authorization).toBe(
      `Bearer token-${VIEWER_ID}`,
    );
  });

  it("works offline", async () => {
    apiMock.disconnect("deleteSession");
    await renderApp("/settings");
    await setOnline(false);

    await signOut();

    expect(getCurrentUrl()).toBe("/sign-in");
  });

  it("opens Home at the next sign-in", async () => {
    apiMock.respond("createSession", { token: "next-token", player: buildOwnPlayer() });
    await renderApp("/settings");
    await signOut();

    await pressButton("Sign in with Apple");

    expect(getCurrentUrl()).toBe("/");
  });
});

describe("account deletion", () => {
  it("is disabled until the keyword is typed", async () => {
    await renderApp("/settings/delete-account");

    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "DEL");

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("ends the session", async () => {
    apiMock.respond("deleteOwnAccount", undefined);
    await renderApp("/settings/delete-account");
    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "delete");

    await pressButton("Delete my account");

    expect(getCurrentUrl()).toBe("/sign-in");
  });
});

describe("edit profile", () => {
  it("closes after saving", async () => {
    apiMock.respond("updateOwnProfile", buildOwnPlayer());
    await renderApp("/profile/edit");
    fireEvent.changeText(screen.getByLabelText("Name"), "Lucía O.");

    await pressButton("Save");

    expect(getCurrentUrl()).toBe("/");
  });

  it("asks before discarding a change", async () => {
    await renderApp("/profile/edit");
    fireEvent.changeText(screen.getByLabelText("Name"), "Lucía O.");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("closes when the player discards a change", async () => {
    await renderApp("/profile/edit");
    fireEvent.changeText(screen.getByLabelText("Name"), "Lucía O.");
    await pressButton("Close");

    await pressButton("Discard");

    expect(getCurrentUrl()).toBe("/");
  });

  it("deletes a removed photo on save", async () => {
    apiMock.respond("getOwnPlayer", buildOwnPlayer({ photoUrl: "/photos/lucia" }));
    await renderApp("/profile/edit");
    await pressButton("Remove photo");

    await pressButton("Save");

    expect(apiMock.getRequests("deleteOwnPhoto")).toHaveLength(1);
  });
});

describe("notifications", () => {
  function respondWithInvitation({ isRead }: { isRead: boolean }) {
    apiMock.respond("listNotifications", {
      ...buildPage([buildNotification({ isRead })]),
      unreadCount: isRead ? 0 : 1,
    });
  }

  it("opens a row's subject", async () => {
    respondWithInvitation({ isRead: true });
    await renderApp("/notifications");

    await pressButton(/Marco Peña invited you to a match/);

    expect(getCurrentUrl()).toBe("/matches/match");
  });

  it("returns to the tabs for a subject that a tab shows", async () => {
    const request = buildNotification({ kind: "friend_request" });
    apiMock.respond("listNotifications", { ...buildPage([request]), unreadCount: 0 });
    await renderApp("/notifications");

    await pressButton(/Marco Peña/);

    expect(getCurrentUrl()).toBe("/friends");
    expect(router.canDismiss()).toBe(false);
  });

  it("marks unread notifications as read", async () => {
    respondWithInvitation({ isRead: false });

    await renderApp("/notifications");

    expect(apiMock.getRequests("markNotificationsRead")).toHaveLength(1);
  });

  it("keeps the highlight after marking as read", async () => {
    respondWithInvitation({ isRead: false });
    const { realtime } = await renderApp("/notifications");
    respondWithInvitation({ isRead: true });

    realtime.emit("notification.created");
    await advanceTime(1);

    expect(screen.getByLabelText("New")).toBeOnTheScreen();
  });

  it("loads again after an error", async () => {
    apiMock.fail("listNotifications", { status: 502 });
    await renderApp("/notifications");
    await advanceTime(2000);
    respondWithInvitation({ isRead: true });

    await pressButton("Try again");

    expect(screen.getByText(/invited you to a match/)).toBeOnTheScreen();
  });
});
