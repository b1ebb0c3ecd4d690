from pydantic import Field

from remontada.core.schemas import ApiModel
from remontada.friendships.schemas import PlayerListItem
from remontada.leagues.schemas import LeagueSummary
from remontada.matches.schemas import MatchView
from remontada.players.summaries import PlayerSummary


class Home(ApiModel):
    player: PlayerSummary
    global_rating: int
    last_delta: int | None
    rank: int | None
    ranked_player_count: int
    rating_trend: list[int] = Field(
        description="The rating before the recent matches and after each. Empty with no matches."
    )
    action_matches: list[MatchView] = Field(
        description="Results to confirm or correct, matches without a result, and invitations."
    )
    pending_matches: list[MatchView] = Field(description="Results that wait for another player.")
    next_match: MatchView | None = Field(description="The next match that the viewer has accepted.")
    leagues: list[LeagueSummary]
    friend_requests: list[PlayerListItem]
    unread_notification_count: int
