from tests.support.players import read_json


def get_error(response):
    """Return the status and the error code of a refused request."""
    return response.status_code, response.json().get("code")


def list_all_items(player, path, *, page_size=2, **parameters):
    """Follow `nextCursor` through every page."""
    items, cursor = [], None
    while True:
        page = read_json(
            player.get(path, params={**parameters, "limit": page_size, "cursor": cursor})
        )
        items += page["items"]
        if not (cursor := page["nextCursor"]):
            return items
