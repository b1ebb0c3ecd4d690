"""Operator commands: `python -m remontada.cli --help`, with the API's environment variables."""

import sys
from argparse import ArgumentParser
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from remontada.accounts.deletion import delete_account
from remontada.auth.refresh_tokens import revoke_refresh_tokens
from remontada.core.database import SessionFactory, create_database_engine, create_session_factory
from remontada.core.settings import Settings
from remontada.gateways.production import create_production_gateways
from remontada.gateways.protocols import Gateways
from remontada.gateways.settings import ProductionSettings
from remontada.moderation.models import Report
from remontada.moderation.removal import remove_reported_content
from remontada.moderation.reports import OpenReport, list_open_reports, resolve_reports
from remontada.players.models import Player, PlayerKind
from remontada.players.summaries import build_photo_url

LISTED_REPORT_COUNT = 100


class CommandError(Exception):
    """A refusal that is printed without a traceback."""


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m remontada.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list-reports", help=f"list the {LISTED_REPORT_COUNT} oldest open reports")
    for name, description in (
        ("dismiss-report", "close every report on the same target and change nothing"),
        ("remove-content", "clear a player's name and photo, or delete a league or club"),
    ):
        commands.add_parser(name, help=description).add_argument("report_id", type=UUID)
    finder = commands.add_parser("find-accounts", help="list the accounts with an email address")
    finder.add_argument("email")
    deleter = commands.add_parser("delete-account", help="delete an account, as its owner can")
    deleter.add_argument("player_id", type=UUID)
    return parser


def run_command(
    arguments: Sequence[str],
    session_factory: SessionFactory,
    settings: Settings,
    gateways: Gateways,
) -> str:
    """Run one command in one transaction, and return its output."""
    options = build_parser().parse_args(arguments)
    encrypted_tokens: list[str] = []
    with session_factory.begin() as session:
        match options.command:
            case "list-reports":
                reports = list_open_reports(session, limit=LISTED_REPORT_COUNT)
                entries = [format_report(report, settings) for report in reports]
                output = "\n\n".join(entries) or "No open reports."
            case "dismiss-report":
                resolve_reports(session, target_id=get_report(session, options.report_id).target_id)
                output = "Dismissed."
            case "remove-content":
                remove_reported_content(session, get_report(session, options.report_id))
                output = "Removed."
            case "find-accounts":
                output = format_accounts(session, options.email)
            case _:
                require_account(session, options.player_id)
                encrypted_tokens = delete_account(session, player_id=options.player_id)
                output = "Deleted."
    revoke_refresh_tokens(settings, gateways, encrypted_tokens)
    return output


def get_report(session: Session, report_id: UUID) -> Report:
    report = session.get(Report, report_id)
    if report is None or report.resolved_at is not None:
        raise CommandError(f"report_id {report_id} is not an open report")
    return report


def require_account(session: Session, player_id: UUID) -> None:
    if session.scalar(select(Player.kind).where(Player.id == player_id)) is not PlayerKind.ACCOUNT:
        raise CommandError(f"player_id {player_id} is not an account")


def format_report(entry: OpenReport, settings: Settings) -> str:
    # repr() keeps what players typed from imitating a line of the listing.
    report = entry.report
    lines = [
        f"report {report.id}  {report.created_at:%Y-%m-%d %H:%M} UTC  {report.reason}",
        f"  {report.target_type} {report.target_id}  {entry.target_name!r}",
        f"  reporter {report.reporter_id}",
    ]
    if photo_path := build_photo_url(entry.target_photo_key):
        lines.append(f"  photo {settings.public_url}{photo_path}")
    if report.comment:
        lines.append(f"  comment {report.comment!r}")
    return "\n".join(lines)


def format_accounts(session: Session, email: str) -> str:
    players = session.scalars(select(Player).where(func.lower(Player.email) == email.lower()))
    return (
        "\n".join(f"{player.id}  {player.display_name!r}" for player in players) or "No accounts."
    )


def main() -> None:
    # Parsed first, so that --help works without the environment variables.
    build_parser().parse_args()
    settings = ProductionSettings()
    session_factory = create_session_factory(create_database_engine(settings))
    try:
        output = run_command(
            sys.argv[1:], session_factory, settings, create_production_gateways(settings)
        )
    except CommandError as error:
        sys.exit(str(error))
    sys.stdout.write(f"{output}\n")


if __name__ == "__main__":
    main()
