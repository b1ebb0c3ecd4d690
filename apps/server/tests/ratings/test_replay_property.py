"""Random histories through the API. After every step the ratings must equal a full replay."""

from datetime import timedelta
from itertools import count
from random import Random

import pytest

from remontada.core.clock import get_current_time
from remontada.matches.jobs import run_auto_confirmation
from tests.support.clock import advance_time
from tests.support.guests import add_guest, claim_guest
from tests.support.imports import build_csv, import_file, undo_import
from tests.support.leagues import create_league
from tests.support.matches import (
    build_result,
    confirm_match,
    dispute_match,
    get_standings,
    log_match,
)
from tests.support.players import read_json
from tests.support.replay_oracle import assert_ratings_match_replay

STEP_COUNT = 120
SCORES = ("6-0 6-0", "6-3 6-4", "4-6 2-6", "7-6 0-6 7-6", "6-4 4-6 0-1", "5-7", "6-2 6-2 1-6")


class History:
    """Two leagues with overlapping members. Each `try_` step returns whether it was possible."""

    def __init__(self, seed, create_player, run_job):
        self.random = Random(seed)
        self.create_player, self.run_job = create_player, run_job
        self.numbers = count(1)
        players = [self.create_account() for _ in range(9)]
        self.leagues = [
            create_league(players[0], players[1:7]),
            create_league(players[8], players[3:8], category="mixed"),
        ]
        self.guests = {league.id: {} for league in self.leagues}
        self.accounts = {player.id: player for player in players}
        self.closed_standings = {}
        self.start_time = get_current_time()

    def create_account(self):
        return self.create_player(f"Player {next(self.numbers)}")

    def choose_league(self):
        return self.random.choice(self.leagues)

    def choose_result(self, league, logger, *, is_friendly):
        guest_ids = [] if is_friendly else list(self.guests[league.id])
        others = [player for player in league.members if player is not logger] + guest_ids
        lineup = [logger, *self.random.sample(others, 3)]
        if len(guest_ids) >= 2 and self.random.random() < 0.2:
            lineup = [logger, others[0], *self.random.sample(guest_ids, 2)]
        # Few distinct times, so that ties in played_at are common.
        played_at = self.start_time - timedelta(days=self.random.randrange(12))
        options = {
            "season_id": None if is_friendly else league.season_id,
            "playedAt": played_at.isoformat(),
            "allowDuplicate": True,
        }
        return lineup, self.random.choice(SCORES), options

    def find_action(self, action):
        """Return a random (player, match) for which the server offers `action`, or None."""
        for player in self.random.sample(list(self.accounts.values()), len(self.accounts)):
            matches = read_json(player.get("/matches"))["items"]
            offered = [match for match in matches if action in match["actions"]]
            if offered:
                return player, self.random.choice(offered)
        return None

    def try_log(self):
        league = self.choose_league()
        logger = self.random.choice(league.members)
        lineup, score, options = self.choose_result(
            league, logger, is_friendly=self.random.random() < 0.3
        )
        log_match(lineup, score, **options)
        return True

    def try_confirm(self):
        return (found := self.find_action("confirm")) and confirm_match(*found)

    def try_auto_confirm(self):
        with advance_time(hours=73):
            self.run_job(run_auto_confirmation)
        return True

    def try_dispute(self):
        return (found := self.find_action("dispute")) and dispute_match(*found)

    def try_resubmit(self):
        if not (found := self.find_action("edit")):
            return False
        logger, match = found
        leagues = [league for league in self.leagues if logger in league.members]
        if not leagues:
            return False
        lineup, score, options = self.choose_result(leagues[0], logger, is_friendly=False)
        body = build_result(lineup, score, revision=match["revision"], **options)
        return read_json(logger.put(f"/matches/{match['id']}", body))

    def try_delete(self):
        league = self.choose_league()
        matches = read_json(league.admin.get(f"/seasons/{league.season_id}/matches"))["items"]
        deletable = [match for match in matches if "delete" in match["actions"]]
        if deletable:
            read_json(league.admin.delete(f"/matches/{self.random.choice(deletable)['id']}"))
        return bool(deletable)

    def try_close_season(self):
        league = self.choose_league()
        season_id = league.start_season(f"Season {next(self.numbers)}")
        self.closed_standings[season_id] = (league, self.load_numbers(league, season_id))
        return True

    def try_remove_member(self):
        league = self.choose_league()
        if len(league.members) <= 4:
            return False
        league.remove_member(league.members.pop(self.random.randrange(1, len(league.members))))
        return True

    def try_delete_account(self):
        player = self.random.choice(self.choose_league().members[1:])
        leagues = [league for league in self.leagues if player in league.members]
        if any(len(league.members) <= 4 for league in leagues):
            return False
        read_json(player.delete("/players/me"))
        del self.accounts[player.id]
        for league in leagues:
            league.members.remove(player)
        return True

    def try_add_guest(self):
        league, name = self.choose_league(), f"Guest {next(self.numbers)}"
        self.guests[league.id][add_guest(league, name)] = name
        return True

    def try_claim_guest(self):
        """The claimant comes from the other league if possible, so that two histories merge."""
        league = self.choose_league()
        if not self.guests[league.id]:
            return False
        admins = [other.admin for other in self.leagues]
        outsiders = [
            player for player in self.accounts.values() if player not in league.members + admins
        ]
        claimant = league.add_member(self.random.choice(outsiders or [self.create_account()]))
        self.accounts[claimant.id] = claimant
        if not read_json(claimant.get(f"{league.path}/guests"))["canClaim"]:
            return False
        guest_id = self.random.choice(list(self.guests[league.id]))
        claim_guest(league, claimant, guest_id)
        del self.guests[league.id][guest_id]
        return True

    def try_import(self):
        league = self.choose_league()
        names = [player.name for player in league.members] + list(self.guests[league.id].values())
        lines = []
        for _ in range(4):
            played_on = (self.start_time - timedelta(days=self.random.randrange(1, 12))).date()
            cells = [
                played_on.isoformat(),
                *self.random.sample(names, 4),
                self.random.choice(SCORES),
            ]
            lines.append(",".join(cells))
        past_season_name = self.random.choice([None, None, f"Past {next(self.numbers)}"])
        return import_file(league, build_csv(*lines), pastSeasonName=past_season_name)

    def try_undo_import(self):
        league = self.choose_league()
        imports = read_json(league.admin.get(f"{league.path}/imports"))["items"]
        reversible = [summary for summary in imports if summary["canUndo"]]
        if reversible:
            read_json(undo_import(league, self.random.choice(reversible)))
        return bool(reversible)

    def load_numbers(self, league, season_id):
        """Return the season's played rows without their players, whom a claim may change."""
        rows = get_standings(league.admin, season_id)
        return [(row["rating"], row["played"], row["won"]) for row in rows if row["played"]]


STEP_WEIGHTS = {
    History.try_log: 14,
    History.try_confirm: 8,
    History.try_auto_confirm: 2,
    History.try_dispute: 2,
    History.try_resubmit: 2,
    History.try_delete: 3,
    History.try_close_season: 1,
    History.try_remove_member: 1,
    History.try_delete_account: 1,
    History.try_add_guest: 2,
    History.try_claim_guest: 2,
    History.try_import: 1,
    History.try_undo_import: 1,
}


@pytest.mark.parametrize("seed", [1, 2])
def test_ratings_equal_a_full_replay_after_every_step(
    seed, create_player, run_job, session_factory
):
    history = History(seed, create_player, run_job)
    random_steps = history.random.choices(list(STEP_WEIGHTS), STEP_WEIGHTS.values(), k=STEP_COUNT)
    performed_steps = set()

    for step in [*random_steps, *STEP_WEIGHTS]:
        if step(history):
            performed_steps.add(step)
        assert_ratings_match_replay(session_factory)

    assert performed_steps == set(STEP_WEIGHTS)
    for season_id, (league, numbers) in history.closed_standings.items():
        assert history.load_numbers(league, season_id) == numbers
