from sqlalchemy.orm import Session

from remontada.accounts.schemas import OwnPlayer, UpdateProfileRequest, UpdateSettingsRequest
from remontada.auth.dependencies import RequestContext
from remontada.clubs.summaries import load_club_summary, require_club
from remontada.players.locks import lock_player
from remontada.players.models import Player
from remontada.players.summaries import build_photo_url
from remontada.ratings.queries import load_ratings
from remontada.ratings.scopes import GLOBAL_SCOPE_KEY
from remontada.reminders.service import refresh_player_reminders


def build_own_player(session: Session, player: Player) -> OwnPlayer:
    return OwnPlayer(
        id=player.id,
        display_name=player.display_name,
        is_profile_complete=player.display_name is not None,
        photo_url=build_photo_url(player.photo_key),
        level=player.level,
        hand=player.hand,
        style=player.style,
        home_club=load_club_summary(session, player.home_club_id),
        global_rating=load_ratings(session, GLOBAL_SCOPE_KEY, [player.id])[player.id],
        locale=player.locale,
        time_zone=player.time_zone,
        email=player.email,
        reminder_minutes=player.reminder_minutes,
        notifications_enabled=player.notifications_enabled,
        email_enabled=player.email_enabled,
    )


def get_own_player(context: RequestContext) -> OwnPlayer:
    return build_own_player(context.session, context.session.get_one(Player, context.player_id))


def update_profile(context: RequestContext, *, request: UpdateProfileRequest) -> OwnPlayer:
    require_club(context.session, request.home_club_id, field="homeClubId")
    player = lock_player(context.session, context.player_id)
    player.set_display_name(request.display_name)
    player.level = request.level
    player.hand = request.hand
    player.style = request.style
    player.home_club_id = request.home_club_id
    return build_own_player(context.session, player)


def update_settings(context: RequestContext, *, request: UpdateSettingsRequest) -> OwnPlayer:
    player = lock_player(context.session, context.player_id)
    for name, value in request.model_dump(by_alias=False, exclude_none=True).items():
        setattr(player, name, value)
    if "push_token" in request.model_fields_set:
        player.push_token = request.push_token
    if request.reminder_minutes is not None or request.notifications_enabled is not None:
        refresh_player_reminders(context.session, player_id=player.id)
    return build_own_player(context.session, player)
