"""One league with a caller in every role, and one of each resource that a route can address."""

from dataclasses import dataclass
from enum import StrEnum

from tests.support.guests import add_guest, post_claim
from tests.support.imports import build_csv, import_file
from tests.support.leagues import ApiLeague, create_league
from tests.support.matches import log_match, play_match
from tests.support.players import ApiPlayer, insert_player, read_json
from tests.support.scheduling import schedule_match

LEAGUE_NAME = "Confidential League"


class Role(StrEnum):
    ANONYMOUS = "anonymous"
    NON_MEMBER = "non_member"
    PENDING = "pending"
    REMOVED = "removed"
    MEMBER = "member"
    ADMIN = "admin"


@dataclass
class Scenario:
    visibility: str
    league: ApiLeague
    callers: dict[Role, ApiPlayer]
    # Members of the league who never call.
    others: list[ApiPlayer]
    # What the cases put in paths and queries.
    values: dict[str, str]

    @property
    def member(self):
        return self.callers[Role.MEMBER]


def build_scenario(client, visibility):
    callers = {role: insert_player(client, role) for role in Role if role is not Role.ANONYMOUS}
    admin, member = callers[Role.ADMIN], callers[Role.MEMBER]
    *others, claimant, applicant, requester = (
        insert_player(client, f"Player {number}") for number in range(7)
    )
    applicants = [callers[Role.PENDING], applicant]
    league = create_league(
        admin,
        [member, claimant, callers[Role.REMOVED], *applicants, *others],
        name=LEAGUE_NAME,
        visibility=visibility,
        requiresApproval=True,
    )
    # A private league has join requests only from removed members.
    for player in [callers[Role.REMOVED], *applicants]:
        league.remove_member(player)
    for player in applicants:
        read_json(league.join(player))
    for caller in callers.values():
        read_json(requester.post(f"/friends/{caller.id}"))

    in_season = {"season_id": league.season_id, "allowDuplicate": True}
    guest_id = add_guest(league, "Toño")
    imported_row = "2024-03-17,Player 0,Player 1,Player 2,Toño,6-1"
    values = {
        "leagueId": league.id,
        "seasonId": league.season_id,
        "playerId": others[0].id,
        "applicantId": applicant.id,
        "requesterId": requester.id,
        "guestId": guest_id,
        "pendingStatus": "pending",
        "claimId": read_json(post_claim(league, claimant, guest_id))["id"],
        "importId": import_file(league, build_csv(imported_row))["id"],
        "confirmedMatchId": play_match(others, **in_season)["id"],
        "friendlyId": play_match(others, "6-0")["id"],
        "loggedByMemberId": log_match([member, *others[:3]], **in_season)["id"],
        "againstMemberId": log_match([*others[:2], member, others[2]], **in_season)["id"],
        "openScheduleId": schedule_match(others[:2], league=league)["id"],
        "invitesMemberId": schedule_match([others[0], member], league=league)["id"],
    }
    return Scenario(visibility, league, callers, others, values)
