from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from remontada.accounts.profile import update_profile
from remontada.accounts.schemas import CreateSessionRequest, UpdateProfileRequest
from remontada.accounts.sign_in import sign_in
from remontada.auth.dependencies import RequestContext
from remontada.auth.tokens import decode_session_token
from remontada.clubs.schemas import CreateClubRequest
from remontada.clubs.service import create_club
from remontada.core.localization import Locale
from remontada.core.settings import Settings
from remontada.friendships.service import send_friend_request
from remontada.gateways.protocols import Gateways, IdentityProvider
from remontada.guests.service import add_guest
from remontada.league_admin.seasons import start_season
from remontada.leagues.memberships import add_member, join_league
from remontada.leagues.models import League
from remontada.leagues.schemas import CreateLeagueRequest
from remontada.leagues.seasons import get_active_season
from remontada.leagues.service import create_league
from remontada.matches.confirmation import confirm_match, dispute_match
from remontada.matches.models import Match
from remontada.matches.schemas import LogMatchRequest, SetScore
from remontada.matches.score import SetGames
from remontada.matches.submission import log_match
from remontada.scheduling.responses import accept_invitation
from remontada.scheduling.schemas import ScheduleMatchRequest
from remontada.scheduling.service import schedule_match
from remontada_dev.demo.roster import CITIES_BY_CLUB_NAME, DemoLeague, DemoPlayer
from remontada_dev.gateways import NAME_PREFIX

TIME_ZONE_NAME = "Europe/Madrid"


class DemoBuilder:
    """Calls the real services on behalf of roster players, and keeps the ids that they return."""

    def __init__(self, session: Session, settings: Settings, gateways: Gateways) -> None:
        self.session = session
        self.settings = settings
        self.gateways = gateways
        self.member_limit = settings.max_league_members
        self.contexts: dict[DemoPlayer, RequestContext] = {}
        self.player_ids: dict[DemoPlayer, UUID] = {}
        self.club_ids: dict[str, UUID] = {}
        self.leagues: dict[DemoLeague, League] = {}

    def sign_in_player(self, player: DemoPlayer) -> None:
        request = CreateSessionRequest(
            provider=IdentityProvider.GOOGLE,
            id_token=f"{NAME_PREFIX}{player.name}",
            nonce="demo",
            time_zone=TIME_ZONE_NAME,
        )
        verified = self.gateways.identity.verify_id_token(
            request.provider, request.id_token, request.nonce
        )
        signed_in = sign_in(
            self.session,
            self.settings,
            verified=verified,
            request=request,
            default_locale=Locale.ES,
        )
        claims = decode_session_token(signed_in.token, self.settings)
        self.player_ids[player] = claims.player_id
        self.contexts[player] = RequestContext(
            session=self.session,
            player_id=claims.player_id,
            session_id=claims.session_id,
            locale=Locale.ES,
            settings=self.settings,
            gateways=self.gateways,
        )

    def create_clubs(self, creator: DemoPlayer) -> None:
        for name, city in CITIES_BY_CLUB_NAME.items():
            request = CreateClubRequest(name=name, city=city, country="ES")
            self.club_ids[name] = create_club(self.contexts[creator], request=request).id

    def complete_profile(self, player: DemoPlayer) -> None:
        request = UpdateProfileRequest(
            display_name=player.name,
            level=player.level,
            hand=player.hand,
            style=player.style,
            home_club_id=self.club_ids[player.club_name],
        )
        update_profile(self.contexts[player], request=request)

    def request_friendship(self, requester: DemoPlayer, addressee: DemoPlayer) -> None:
        """A request in answer to a pending one accepts it."""
        send_friend_request(self.contexts[requester], other_id=self.player_ids[addressee])

    def create_league(self, league: DemoLeague, season_name: str) -> None:
        admin, *members = league.members
        request = CreateLeagueRequest(
            name=league.name,
            visibility=league.visibility,
            category=league.category,
            season_name=season_name,
            requires_approval=league.requires_approval,
            club_id=self.club_ids[league.club_name],
        )
        self.leagues[league] = create_league(self.contexts[admin], request=request)
        for member in members:
            add_member(
                self.session,
                league=self.leagues[league],
                player_id=self.player_ids[member],
                member_limit=self.member_limit,
            )

    def add_guest(self, league: DemoLeague, guest: DemoPlayer) -> None:
        self.player_ids[guest] = add_guest(
            self.session,
            league=self.leagues[league],
            name=guest.name,
            member_limit=self.member_limit,
        ).id

    def request_membership(self, league: DemoLeague, player: DemoPlayer) -> None:
        join_league(
            self.session,
            league=self.leagues[league],
            player_id=self.player_ids[player],
            member_limit=self.member_limit,
        )

    def start_season(self, league: DemoLeague, name: str) -> None:
        start_season(self.session, league=self.leagues[league], name=name, ending_season_id=None)

    def get_club_id(self, league: DemoLeague | None, player: DemoPlayer) -> UUID:
        return self.club_ids[(league or player).club_name]

    def log_result(
        self,
        league: DemoLeague | None,
        lineup: Sequence[DemoPlayer],
        score: Sequence[SetGames],
        played_at: datetime,
    ) -> Match:
        """The first of `lineup` logs the result. Without `league` it is a friendly."""
        player_ids = [self.player_ids[player] for player in lineup]
        season = league and get_active_season(self.session, league_id=self.leagues[league].id)
        request = LogMatchRequest(
            id=uuid4(),
            season_id=season.id if season else None,
            team_a=player_ids[:2],
            team_b=player_ids[2:],
            sets=[SetScore(a=games_a, b=games_b) for games_a, games_b in score],
            played_at=played_at,
            club_id=self.get_club_id(league, lineup[0]),
        )
        return log_match(self.contexts[lineup[0]], request)

    def confirm_result(self, match: Match, opponent: DemoPlayer) -> None:
        player_id = self.player_ids[opponent]
        confirm_match(self.session, match_id=match.id, player_id=player_id, revision=match.revision)

    def dispute_result(self, match: Match, opponent: DemoPlayer, reason: str) -> None:
        dispute_match(
            self.session,
            match_id=match.id,
            player_id=self.player_ids[opponent],
            revision=match.revision,
            reason=reason,
        )

    def schedule_match(
        self,
        league: DemoLeague | None,
        lineup: Sequence[DemoPlayer],
        scheduled_at: datetime,
        *,
        accepted_by: Sequence[DemoPlayer],
    ) -> None:
        """The first of `lineup` is the organiser."""
        request = ScheduleMatchRequest(
            id=uuid4(),
            league_id=self.leagues[league].id if league else None,
            player_ids=[self.player_ids[player] for player in lineup],
            scheduled_at=scheduled_at,
            club_id=self.get_club_id(league, lineup[0]),
        )
        match = schedule_match(self.contexts[lineup[0]], request=request)
        for player in accepted_by:
            accept_invitation(self.session, match=match, player_id=self.player_ids[player])
