"""A valid request for every operation in openapi.json, and who may send it."""

import io
from collections.abc import Callable
from dataclasses import dataclass, field, replace

from PIL import Image

from tests.authorization.policies import (
    ADMIN,
    ALLOWED,
    ANYONE,
    INVITEE,
    LEAGUE_VIEWERS,
    MATCH_PLAYER,
    MEMBERS,
    NOBODY,
    SCHEDULE_MANAGER,
    SCHEDULE_VIEWERS,
    SIGNED_IN,
    Policy,
)
from tests.authorization.scenario import Role
from tests.support.imports import build_csv
from tests.support.leagues import build_league_request
from tests.support.matches import build_result
from tests.support.players import DEFAULT_PROFILE
from tests.support.scheduling import build_schedule_request


@dataclass(frozen=True)
class Case:
    operation_id: str
    policy: Policy
    # A JSON body, or a function of (scenario, caller) that returns one.
    body: dict | Callable | None = None
    file: bytes | None = None
    # Path or query parameter to the key of its value in `Scenario.values`.
    parameters: dict = field(default_factory=dict)


def encode_photo():
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "JPEG")
    return output.getvalue()


def build_invite_body(scenario, caller):
    return {"inviteCode": scenario.league.invite_code}


def build_result_body(scenario, caller):
    players = [caller, *scenario.others[:3]]
    return build_result(players, "7-5", season_id=scenario.league.season_id, revision=1)


def build_schedule_body(scenario, caller):
    return build_schedule_request([caller, scenario.others[0]], league=scenario.league)


def build_reschedule_body(scenario, caller):
    return build_schedule_request(scenario.others[:3])


def build_report_body(scenario, caller):
    return {"targetType": "league", "targetId": scenario.league.id, "reason": "spam"}


def build_cases(policy, operation_ids):
    return [Case(operation_id, policy) for operation_id in operation_ids.split()]


def build_match_case(operation_id, policy, match_key, body=None):
    return Case(operation_id, policy, body, parameters={"matchId": match_key})


SPREADSHEET = build_csv("2024-03-18,Inés,Óscar,Player 0,Player 1,6-1").encode()
REVISION = {"revision": 1}
# The outsider can see the season, but is not a valid player in it.
LEAGUE_PLAYERS = Policy(public_outsider=422)
LEAVE_POLICY = replace(LEAGUE_VIEWERS, admin=409, exceptions={Role.PENDING: ALLOWED})

CASES = [
    *build_cases(ANYONE, "get_health get_readiness"),
    Case("create_session", ANYONE, {"provider": "google", "idToken": "dev:New", "nonce": "n" * 32}),
    *build_cases(
        SIGNED_IN,
        """
        delete_session create_socket_token get_own_player delete_own_account delete_own_photo
        export_own_data get_home get_rating_history get_match_form_options list_own_matches
        list_clubs browse_leagues list_rankings search_players get_player get_player_statistics
        list_player_matches list_friends list_friend_requests send_friend_request remove_friendship
        list_blocks block_player unblock_player list_scheduled_matches list_reminders
        list_notifications
        """,
    ),
    Case("update_own_profile", SIGNED_IN, {"displayName": "Renamed", **DEFAULT_PROFILE}),
    Case("update_own_settings", SIGNED_IN, {"locale": "es"}),
    Case("upload_own_photo", SIGNED_IN, file=encode_photo()),
    Case("create_club", SIGNED_IN, {"name": "Pádel Norte", "city": "Vigo", "country": "ES"}),
    Case("create_league", SIGNED_IN, build_league_request()),
    Case("preview_invite", SIGNED_IN, build_invite_body),
    Case("join_league_by_code", SIGNED_IN, build_invite_body),
    Case("accept_friend_request", SIGNED_IN, parameters={"playerId": "requesterId"}),
    Case("acknowledge_reminders", SIGNED_IN, {"reminders": []}),
    Case("mark_notifications_read", SIGNED_IN, {}),
    # Reading a league
    *build_cases(
        LEAGUE_VIEWERS,
        """
        get_league join_public_league list_members list_seasons get_standings get_season_summary
        list_season_matches export_season_matches export_season_standings
        """,
    ),
    Case("create_report", LEAGUE_VIEWERS, build_report_body),
    Case("get_player", LEAGUE_VIEWERS, parameters={"playerId": "guestId"}),
    Case("get_player_statistics", LEAGUE_VIEWERS, parameters={"playerId": "guestId"}),
    Case("get_player_statistics", LEAGUE_VIEWERS, parameters={"seasonId": "seasonId"}),
    Case("list_player_matches", LEAGUE_VIEWERS, parameters={"playerId": "guestId"}),
    Case("list_player_matches", LEAGUE_VIEWERS, parameters={"seasonId": "seasonId"}),
    Case("leave_league", LEAVE_POLICY),
    # Running a league
    *build_cases(
        ADMIN,
        """
        delete_league remove_member regenerate_invite_code enable_public_standings
        disable_public_standings remove_guest list_guest_claims approve_guest_claim
        delete_guest_claim list_imports undo_import
        """,
    ),
    Case("update_league", ADMIN, {"name": "Renamed"}),
    Case("start_season", ADMIN, {"name": "Season 2"}),
    Case("list_members", ADMIN, parameters={"status": "pendingStatus"}),
    Case("approve_member", ADMIN, parameters={"playerId": "applicantId"}),
    Case("transfer_admin", ADMIN, lambda scenario, caller: {"playerId": scenario.member.id}),
    Case("send_email_invite", ADMIN, {"email": "friend@example.com"}),
    Case("add_guest", ADMIN, {"name": "Inés"}),
    Case("rename_guest", ADMIN, {"name": "Antonio"}),
    Case("preview_import", ADMIN, file=SPREADSHEET),
    Case("create_import", ADMIN, file=SPREADSHEET),
    # Guests. The member passes the access check, but already has results.
    Case("list_guests", MEMBERS),
    Case(
        "claim_guest",
        replace(MEMBERS, member=409),
        lambda scenario, caller: {"guestId": scenario.values["guestId"]},
    ),
    # Results
    Case("log_match", LEAGUE_PLAYERS, build_result_body),
    Case("preview_match", LEAGUE_PLAYERS, build_result_body),
    build_match_case("get_match", LEAGUE_VIEWERS, "confirmedMatchId"),
    build_match_case("get_match", NOBODY, "friendlyId"),
    build_match_case("resubmit_match", MATCH_PLAYER, "loggedByMemberId", build_result_body),
    build_match_case("delete_match", MATCH_PLAYER, "loggedByMemberId"),
    build_match_case("delete_match", ADMIN, "confirmedMatchId"),
    build_match_case("delete_match", NOBODY, "friendlyId"),
    build_match_case("confirm_match", MATCH_PLAYER, "againstMemberId", REVISION),
    build_match_case("dispute_match", MATCH_PLAYER, "againstMemberId", REVISION),
    # Schedule
    Case("schedule_match", MEMBERS, build_schedule_body),
    Case("list_scheduled_matches", MEMBERS, parameters={"leagueId": "leagueId"}),
    build_match_case("get_match", SCHEDULE_VIEWERS, "openScheduleId"),
    build_match_case("take_open_slot", SCHEDULE_VIEWERS, "openScheduleId"),
    build_match_case("delete_match", SCHEDULE_MANAGER, "openScheduleId"),
    build_match_case(
        "update_scheduled_match", SCHEDULE_MANAGER, "openScheduleId", build_reschedule_body
    ),
    build_match_case("accept_invitation", INVITEE, "invitesMemberId"),
    build_match_case("decline_invitation", INVITEE, "invitesMemberId"),
]
