"""Five months of activity, replayed under a moving clock so that every timestamp is consistent."""

from calendar import THURSDAY
from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from remontada.core.clock import get_current_time
from remontada.core.settings import Settings
from remontada.gateways.protocols import Gateways
from remontada.notifications.models import Notification
from remontada.players.models import Player
from remontada_dev.demo import roster
from remontada_dev.demo.builder import TIME_ZONE_NAME, DemoBuilder
from remontada_dev.demo.roster import ANA, DIEGO, IKER, LUCIA, MARCO, NORA, SARA, THURSDAY_CREW
from remontada_dev.demo.simulation import simulate_score

# With this seed Lucía is second in Thursday Crew, and her pending result takes her to first.
# Her best partner, most beaten opponent and toughest opponent are three different players.
RANDOM_SEED = 1084
HISTORY_WEEK_COUNT = 20
SECOND_SEASON_WEEK_COUNT = 10
PUBLIC_LEAGUE_WEEK_COUNT = 6

# The history ends before these last days, which hold everything that awaits an answer.
RECENT_DAY_COUNT = 4

DAY = timedelta(days=1)
WEEK = timedelta(weeks=1)
MATCH_DURATION = timedelta(minutes=90)


class DemoScenario:
    def __init__(self, builder: DemoBuilder, clock: time_machine.Traveller, now: datetime) -> None:
        self.builder = builder
        self.clock = clock
        self.random = Random(RANDOM_SEED)
        local_now = now.astimezone(ZoneInfo(TIME_ZONE_NAME))
        self.this_evening = local_now.replace(hour=19, minute=30, second=0, microsecond=0)

    def move_clock(self, instant: datetime) -> None:
        # A timestamp, because a zoned datetime would also change the process's time zone.
        self.clock.move_to(instant.timestamp())

    def get_next_thursday(self, after: datetime) -> datetime:
        return after + DAY * ((THURSDAY - after.weekday() - 1) % 7 + 1)

    def create_community(self) -> None:
        for player in roster.PLAYERS:
            self.builder.sign_in_player(player)
        self.builder.create_clubs(LUCIA)
        for player in roster.PLAYERS:
            self.builder.complete_profile(player)
        for requester, addressee in roster.FRIENDSHIPS:
            self.builder.request_friendship(requester, addressee)
            self.builder.request_friendship(addressee, requester)
        for league in roster.LEAGUES:
            self.builder.create_league(league, "Season 1")
        self.builder.add_guest(THURSDAY_CREW, roster.GUEST)

    def play_match(
        self,
        league: roster.DemoLeague | None,
        lineup: Sequence[roster.DemoPlayer],
        played_at: datetime,
    ) -> None:
        self.move_clock(played_at + MATCH_DURATION)
        score = simulate_score(self.random, lineup)
        match = self.builder.log_result(league, lineup, score, played_at)
        self.builder.confirm_result(match, lineup[2])

    def play_week(self, thursday: datetime, *, remaining_week_count: int) -> None:
        if remaining_week_count % 4 == 0:
            friends = self.random.sample([MARCO, SARA, DIEGO, IKER, NORA], 2)
            self.play_match(None, [LUCIA, ANA, *friends], thursday - 5 * DAY)
        if remaining_week_count <= PUBLIC_LEAGUE_WEEK_COUNT:
            for league in (roster.NORTE_LEAGUE, roster.RIBERA_LEAGUE, roster.TURIA_LEAGUE):
                self.play_match(league, self.random.sample(league.members, 4), thursday - 3 * DAY)

        # The roster alternates women and men, so these pairs are mixed.
        women = self.random.sample(roster.OFFICE_LEAGUE.members[0::2], 2)
        men = self.random.sample(roster.OFFICE_LEAGUE.members[1::2], 2)
        lineup = [women[0], men[0], women[1], men[1]]
        self.play_match(roster.OFFICE_LEAGUE, lineup, thursday - 2 * DAY)

        crew = self.random.sample(THURSDAY_CREW.members, len(THURSDAY_CREW.members))
        if remaining_week_count % 3 == 0 and crew[-1] != LUCIA:
            crew[-1] = roster.GUEST
        self.play_match(THURSDAY_CREW, crew[:4], thursday)
        self.play_match(THURSDAY_CREW, crew[4:], thursday + timedelta(minutes=5))

    def play_history(self) -> None:
        first_recent_thursday = self.get_next_thursday(self.this_evening - RECENT_DAY_COUNT * DAY)
        self.move_clock(first_recent_thursday - (HISTORY_WEEK_COUNT + 1) * WEEK)
        self.create_community()
        for remaining_week_count in range(HISTORY_WEEK_COUNT, 0, -1):
            if remaining_week_count == SECOND_SEASON_WEEK_COUNT:
                self.builder.start_season(THURSDAY_CREW, "Season 2")
            thursday = first_recent_thursday - remaining_week_count * WEEK
            self.play_week(thursday, remaining_week_count=remaining_week_count)

    def create_unanswered_items(self) -> None:
        builder, evening = self.builder, self.this_evening
        self.move_clock(evening - 3 * DAY + MATCH_DURATION)
        builder.schedule_match(
            None, [LUCIA, NORA, IKER, MARCO], evening - DAY, accepted_by=[NORA, IKER, MARCO]
        )
        disputed_match = builder.log_result(
            roster.OFFICE_LEAGUE,
            [LUCIA, IKER, roster.ELENA, roster.HUGO],
            [(6, 4), (7, 5)],
            evening - 3 * DAY,
        )
        builder.dispute_result(disputed_match, roster.HUGO, "El segundo set fue 7-6, no 7-5.")

        self.move_clock(evening - 2 * DAY)
        builder.schedule_match(
            THURSDAY_CREW,
            [LUCIA, MARCO, IKER, NORA],
            self.get_next_thursday(evening),
            accepted_by=[MARCO, IKER, NORA],
        )
        # Only the notifications after this point stay unread.
        builder.session.execute(update(Notification).values(read_at=get_current_time()))
        builder.request_membership(roster.NORTE_LEAGUE, roster.SERGIO)
        builder.request_friendship(LUCIA, roster.ELENA)
        builder.request_friendship(roster.PABLO, LUCIA)

        self.move_clock(evening - DAY)
        builder.schedule_match(
            THURSDAY_CREW,
            [SARA, DIEGO, LUCIA],
            self.get_next_thursday(evening) + WEEK,
            accepted_by=[DIEGO],
        )
        builder.log_result(
            THURSDAY_CREW, [SARA, DIEGO, LUCIA, ANA], [(6, 4), (3, 6), (4, 6)], evening - 2 * DAY
        )


def load_demo_data(session: Session, settings: Settings, gateways: Gateways) -> None:
    """Do nothing if the database already has a player."""
    if session.scalar(select(Player.id).limit(1)) is not None:
        return
    now = get_current_time()
    with time_machine.travel(now) as clock:
        scenario = DemoScenario(DemoBuilder(session, settings, gateways), clock, now)
        scenario.play_history()
        scenario.create_unanswered_items()
    # The worker would otherwise email these past notifications when it starts.
    session.execute(update(Notification).values(email_due_at=None))
