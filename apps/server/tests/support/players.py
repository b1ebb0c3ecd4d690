from uuid import uuid4

DEFAULT_PROFILE = {"level": 3.5, "hand": "right", "style": "drive"}


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json() if response.content else None


class ApiPlayer:
    """A signed-in player. Each request method returns the HTTP response."""

    def __init__(self, client, *, player_id, token, name, locale="en"):
        self.client = client
        self.id = player_id
        self.token = token
        self.name = name
        self.locale = locale

    def __repr__(self):
        return f"ApiPlayer({self.name!r})"

    def request(self, method, path, *, headers=None, **options):
        own_headers = {"Authorization": f"Bearer {self.token}", "Accept-Language": self.locale}
        return self.client.request(method, path, headers=own_headers | (headers or {}), **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, json=None, **options):
        return self.request("POST", path, json=json, **options)

    def put(self, path, json=None, **options):
        return self.request("PUT", path, json=json, **options)

    def patch(self, path, json=None, **options):
        return self.request("PATCH", path, json=json, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def get_profile(self):
        return read_json(self.get("/players/me"))


def sign_in(client, name, *, locale="en", time_zone="Europe/Madrid"):
    """Sign in as the identity called `name`, without completing the profile."""
    request = {
        "provider": "google",
        "idToken": f"dev:{name}",
        "nonce": str(uuid4()),
        "locale": locale,
        "timeZone": time_zone,
    }
    body = read_json(client.post("/auth/session", json=request))
    return ApiPlayer(
        client, player_id=body["player"]["id"], token=body["token"], name=name, locale=locale
    )


def register_player(client, name, *, locale="en", time_zone="Europe/Madrid", **profile):
    player = sign_in(client, name, locale=locale, time_zone=time_zone)
    read_json(player.put("/players/me", {"displayName": name, **DEFAULT_PROFILE, **profile}))
    return player
