import { advanceTime, apiMock, renderApp, setOnline } from "../../testing";

describe("realtime", () => {
  it("restarts a first load that an event interrupts", async () => {
    const { realtime } = await renderApp("/notifications");

    realtime.emit("notification.created");
    await advanceTime(1);

    expect(apiMock.getRequests("listNotifications")).toHaveLength(2);
  });

  it("refetches after the socket reconnects", async () => {
    const { realtime } = await renderApp("/settings");

    realtime.emit("close");
    await advanceTime(1000);

    expect(apiMock.getRequests("getOwnPlayer")).toHaveLength(2);
  });

  it("refetches after the connection returns", async () => {
    await renderApp("/settings");
    await setOnline(false);

    await setOnline(true);

    expect(apiMock.getRequests("getOwnPlayer")).toHaveLength(2);
  });

  it("replaces a socket whose heartbeat stops", async () => {
    const { realtime } = await renderApp("/settings");

    await advanceTime(61_000);

    expect(realtime.connectionCount).toBe(2);
  });

  it("keeps a socket that receives pings", async () => {
    const { realtime } = await renderApp("/settings");
    await advanceTime(40_000);

    realtime.emit("ping");
    await advanceTime(40_000);

    expect(realtime.connectionCount).toBe(1);
  });

  it("doubles the delay between failed attempts", async () => {
    const random = jest.spyOn(Math, "random").mockReturnValue(0.999);
    apiMock.disconnect("createSocketToken");
    await renderApp("/settings");

    await advanceTime(1000 + 2000 + 4000);
    random.mockRestore();

    expect(apiMock.getRequests("createSocketToken")).toHaveLength(4);
  });
});
