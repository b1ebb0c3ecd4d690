from concurrent.futures import ThreadPoolExecutor

from tests.support.players import read_json


def get_refusal(response):
    return response.status_code, response.json().get("code")


def list_all_items(player, path, **parameters):
    """Follow `nextCursor` through pages of two items."""
    items, cursor = [], None
    while True:
        page = read_json(player.get(path, params={**parameters, "limit": 2, "cursor": cursor}))
        items += page["items"]
        if not (cursor := page["nextCursor"]):
            return items


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return [future.result() for future in list(map(executor.submit, functions))]
