from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Exists, delete, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.core.clock import get_current_time
from remontada.core.rate_limits import REPORT_QUOTA, consume_quota
from remontada.leagues.access import build_league_visible_filter
from remontada.leagues.models import League
from remontada.moderation.errors import ReportTargetNotFoundError
from remontada.moderation.models import OPEN_REPORT_PREDICATE, Report, ReportTarget
from remontada.moderation.schemas import ReportRequest
from remontada.players.models import Player, PlayerKind


@dataclass(frozen=True)
class OpenReport:
    report: Report
    target_name: str | None
    target_photo_key: str | None


def create_report(context: RequestContext, request: ReportRequest) -> None:
    """Store the report. Reporting the same thing again updates the reporter's open report."""
    session = context.session
    if not session.scalar(select(_build_visibility_check(request, context.player_id))):
        raise ReportTargetNotFoundError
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


def _build_visibility_check(request: ReportRequest, reporter_id: UUID) -> Exists:
    """A report must not reveal that a private league or one of its guests exists."""
    is_league_visible = build_league_visible_filter(reporter_id)
    match request.target_type:
        case ReportTarget.CLUB:
            return exists().where(Club.id == request.target_id)
        case ReportTarget.LEAGUE:
            return exists().where(League.id == request.target_id, is_league_visible)
        case ReportTarget.PLAYER:
            is_visible_guest = exists().where(
                League.id == Player.guest_league_id, is_league_visible
            )
            return exists().where(
                Player.id == request.target_id,
                or_(Player.kind == PlayerKind.ACCOUNT, is_visible_guest),
            )
