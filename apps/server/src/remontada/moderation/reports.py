from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.core.clock import get_current_time
from remontada.core.rate_limits import REPORT_QUOTA, consume_quota
from remontada.leagues.access import get_visible_league
from remontada.leagues.models import League
from remontada.matches.player_access import get_visible_player
from remontada.moderation.errors import ReportedClubNotFoundError
from remontada.moderation.models import OPEN_REPORT_PREDICATE, Report, ReportTarget
from remontada.moderation.schemas import ReportRequest
from remontada.players.models import Player


@dataclass(frozen=True)
class OpenReport:
    report: Report
    target_name: str | None
    target_photo_key: str | None


def create_report(context: RequestContext, request: ReportRequest) -> None:
    """Store the report. Reporting the same thing again updates the reporter's open report."""
    session = context.session
    _require_visible_target(session, request, context.player_id)
    consume_quota(session, context.settings, REPORT_QUOTA, context.player_id)
    details = {"reason": request.reason, "comment": request.comment or None}
    session.execute(
        insert(Report)
        .values(
            reporter_id=context.player_id,
            target_type=request.target_type,
            target_id=request.target_id,
            **details,
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.reporter_id],
            index_where=OPEN_REPORT_PREDICATE,
            set_=details,
        )
    )


def list_open_reports(session: Session, *, limit: int) -> list[OpenReport]:
    """Return the oldest unresolved reports."""
    rows = session.execute(
        select(Report, func.coalesce(Player.display_name, League.name, Club.name), Player.photo_key)
        .outerjoin(Player, Player.id == Report.target_id)
        .outerjoin(League, League.id == Report.target_id)
        .outerjoin(Club, Club.id == Report.target_id)
        .where(Report.resolved_at.is_(None))
        .order_by(Report.created_at)
        .limit(limit)
    )
    return [OpenReport(*row) for row in rows]


def resolve_reports(session: Session, *, target_id: UUID) -> None:
    session.execute(
        update(Report)
        .where(Report.target_id == target_id, Report.resolved_at.is_(None))
        .values(resolved_at=get_current_time())
    )


def erase_reports(session: Session, *, player_id: UUID) -> None:
    """Delete the reports by and about the player, whose comments may identify them."""
    session.execute(
        delete(Report).where(or_(Report.reporter_id == player_id, Report.target_id == player_id))
    )


def _require_visible_target(session: Session, request: ReportRequest, reporter_id: UUID) -> None:
    """A report must not reveal that a private league or one of its guests exists."""
    match request.target_type:
        case ReportTarget.PLAYER:
            get_visible_player(session, player_id=request.target_id, viewer_id=reporter_id)
        case ReportTarget.LEAGUE:
            get_visible_league(session, league_id=request.target_id, player_id=reporter_id)
        case ReportTarget.CLUB:
            if session.get(Club, request.target_id) is None:
                raise ReportedClubNotFoundError
