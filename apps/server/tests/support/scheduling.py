from datetime import datetime, timedelta
from uuid import uuid4

from remontada.core.clock import get_current_time
from tests.support.players import read_json


def build_schedule_request(players, *, league=None, starts_in=timedelta(days=1), **fields):
    """A None among `players` is an open slot."""
    defaults = {
        "id": str(uuid4()),
        "leagueId": league.id if league else None,
        "playerIds": [player.id if player else None for player in players],
        "scheduledAt": (get_current_time() + starts_in).isoformat(),
    }
    return defaults | fields


def schedule_match(players, **options):
    """Schedule a match as the first of `players`."""
    request = build_schedule_request(players, **options)
    return read_json(players[0].post("/scheduled-matches", request))


def update_schedule(actor, match, players, **fields):
    """Send `players` and `fields` as the new schedule, and return the response."""
    request = build_schedule_request(players, scheduledAt=match["scheduledAt"]) | fields
    return actor.put(f"/scheduled-matches/{match['id']}", request)


def answer_match(player, match, answer):
    """`answer` is accept, decline or join."""
    return player.post(f"/scheduled-matches/{match['id']}/{answer}")


def list_fire_times(player):
    reminders = read_json(player.get("/reminders"))["items"]
    return [datetime.fromisoformat(reminder["fireAt"]) for reminder in reminders]


def acknowledge_reminders(player):
    reminders = read_json(player.get("/reminders"))["items"]
    read_json(player.post("/reminders/acknowledge", {"reminders": reminders}))


def list_notifications(player):
    return read_json(player.get("/notifications"))["items"]


def list_unread_kinds(player):
    return [item["kind"] for item in list_notifications(player) if not item["isRead"]]
