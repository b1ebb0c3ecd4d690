from tests.support.players import read_json


def add_guest(league, name):
    """Return the new guest's id."""
    return read_json(league.admin.post(f"{league.path}/guests", {"name": name}))["player"]["id"]


def list_guest_ids(league):
    """Return {name: id}."""
    guests = read_json(league.admin.get(f"{league.path}/guests"))["items"]
    return {guest["player"]["displayName"]: guest["player"]["id"] for guest in guests}


def post_claim(league, member, guest_id):
    return member.post(f"{league.path}/guest-claims", {"guestId": guest_id})


def post_approval(league, claim):
    return league.admin.post(f"{league.path}/guest-claims/{claim['id']}/approve")


def claim_guest(league, member, guest_id):
    """File a claim and have the admin approve it."""
    read_json(post_approval(league, read_json(post_claim(league, member, guest_id))))
