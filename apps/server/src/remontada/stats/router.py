from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from remontada.auth.dependencies import Caller
from remontada.core.errors import declare_errors
from remontada.leagues.errors import SeasonNotFoundError
from remontada.players.errors import PlayerNotFoundError
from remontada.stats import profiles, statistics
from remontada.stats.schemas import PlayerProfile, PlayerStatistics

router = APIRouter(tags=["players"])


@router.get("/players/{player_id}", responses=declare_errors(PlayerNotFoundError))
def get_player(player_id: UUID, caller: Caller) -> PlayerProfile:
    with caller.begin() as context:
        return profiles.get_player_profile(context, player_id=player_id)


@router.get(
    "/players/{player_id}/statistics",
    responses=declare_errors(PlayerNotFoundError, SeasonNotFoundError),
)
def get_player_statistics(
    player_id: UUID,
    caller: Caller,
    season_id: Annotated[UUID | None, Query(alias="seasonId")] = None,
) -> PlayerStatistics:
    """Return one season's statistics, or all-time ones when `seasonId` is omitted."""
    with caller.begin() as context:
        return statistics.get_player_statistics(context, player_id=player_id, season_id=season_id)
