import type { RealtimeEvent } from "@remontada/api-client";
import type { RealtimeGateway, RealtimeListener } from "@remontada/mobile/src/gateways";
import { EventEmitter } from "eventemitter3";

type EventType = RealtimeEvent["type"];
type EventIds = Partial<Omit<RealtimeEvent, "type">>;

const EVENT_TYPES: EventType[] = [
  "match.pending",
  "match.confirmed",
  "match.disputed",
  "match.deleted",
  "match.scheduled",
  "friend.request",
  "friend.changed",
  "league.request",
  "league.changed",
  "notification.created",
  "reminder.schedule",
  "reminder.cancel",
  "resync",
  "ping",
];

const NO_IDS = { matchId: null, leagueId: null, seasonId: null, playerId: null, fireAt: null };

/** Emits the server's event names, such as `emit("match.confirmed", { matchId })`, and `close`. */
export class FakeRealtime
  extends EventEmitter<Record<EventType, [ids?: EventIds]> & { close: [] }>
  implements RealtimeGateway
{
  connectionCount = 0;

  connect(_socketToken: string, listener: RealtimeListener): () => void {
    for (const type of EVENT_TYPES) {
      this.on(type, (ids) => listener.onEvent({ ...NO_IDS, ...ids, type }));
    }
    this.once("close", listener.onClose);
    this.connectionCount += 1;
    listener.onOpen();
    return () => this.removeAllListeners();
  }
}
