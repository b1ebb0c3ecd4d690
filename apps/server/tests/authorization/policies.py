"""The status that each role gets. `ALLOWED` stands for any 2xx."""

from dataclasses import dataclass, field

from tests.authorization.scenario import Role

ALLOWED = "allowed"


@dataclass(frozen=True, kw_only=True)
class Policy:
    """An outsider is a non-member, a pending member or a removed member."""

    anonymous: int | str = 401
    private_outsider: int | str = 404
    public_outsider: int | str
    member: int | str = ALLOWED
    admin: int | str = ALLOWED
    exceptions: dict = field(default_factory=dict)

    def get_statuses(self, visibility):
        outsider = self.private_outsider if visibility == "private" else self.public_outsider
        insiders = {
            Role.ANONYMOUS: self.anonymous,
            Role.MEMBER: self.member,
            Role.ADMIN: self.admin,
        }
        return dict.fromkeys(Role, outsider) | insiders | self.exceptions


ANYONE = Policy(anonymous=ALLOWED, private_outsider=ALLOWED, public_outsider=ALLOWED)
SIGNED_IN = Policy(private_outsider=ALLOWED, public_outsider=ALLOWED)
LEAGUE_VIEWERS = Policy(public_outsider=ALLOWED)
MEMBERS = Policy(public_outsider=403)
ADMIN = Policy(public_outsider=403, member=403)
# The scenario gives the member a part in the match that the admin does not have.
MATCH_PLAYER = Policy(public_outsider=403, admin=403)
# A schedule is hidden from outsiders even in a public league.
SCHEDULE_VIEWERS = Policy(public_outsider=404)
SCHEDULE_MANAGER = Policy(public_outsider=404, member=403)
INVITEE = Policy(public_outsider=404, admin=403)
NOBODY = Policy(public_outsider=404, member=404, admin=404)
