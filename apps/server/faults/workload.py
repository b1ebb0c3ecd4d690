"""Players who log, resend, confirm, dispute, delete and read results while a fault happens."""

from random import Random
from threading import Event

from tests.support.concurrency import wait_until
from tests.support.matches import build_result, confirm_match, dispute_match
from tests.support.players import read_json

WRITER_COUNT = 4
# With the pause, this bounds the load and the data, and still outlasts the longest fault.
MAX_RESULTS_PER_WRITER = 400
PAUSE_SECONDS = 0.25
PROGRESS_RESULT_COUNT = 12
SCORES = ("6-3 6-4", "0-6 2-6", "7-6 4-6 1-0", "5-7")
FINAL_STATUSES = ("confirmed", "confirmed", "confirmed", "pending", "disputed", "cancelled")


class Workload:
    def __init__(self, league):
        self.league = league
        # By match id, what the server's last acknowledgement implies.
        self.expected_statuses = {}
        self.stop_event = Event()

    def write_results(self, seed):
        random = Random(seed)
        for _ in range(MAX_RESULTS_PER_WRITER):
            if self.stop_event.wait(PAUSE_SECONDS):
                return
            self.write_result(random)

    def write_result(self, random):
        players = random.sample(self.league.members, 4)
        logger, opponent = players[0], players[2]
        # A random date makes most confirmations replay later matches.
        result = build_result(
            players,
            random.choice(SCORES),
            season_id=self.league.season_id,
            days_ago=random.uniform(0, 60),
            allowDuplicate=True,
        )
        # A second POST is what the app sends when the first response is lost.
        for _ in range(random.randint(1, 2)):
            match = read_json(logger.post("/matches", result))
        status = random.choice(FINAL_STATUSES)
        if status == "disputed":
            dispute_match(opponent, match)
        if status in ("confirmed", "cancelled"):
            confirm_match(opponent, match)
        if status == "cancelled":
            read_json(self.league.admin.delete(f"/matches/{match['id']}"))
        self.expected_statuses[match["id"]] = status
        paths = ("/home", "/rankings", f"/seasons/{self.league.season_id}/standings")
        read_json(logger.get(random.choice(paths)))

    def wait_for_progress(self):
        expected_count = len(self.expected_statuses) + PROGRESS_RESULT_COUNT
        wait_until(lambda: len(self.expected_statuses) >= expected_count, "the writers progress")
