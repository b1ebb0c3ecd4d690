from uuid import uuid4

from remontada.auth.models import Identity
from remontada.auth.sessions import start_session
from remontada.auth.tokens import encode_session_token
from remontada.gateways.protocols import IdentityProvider
from remontada.players.models import Player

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


def register_player(client, name):
    player = sign_in(client, name)
    read_json(player.put("/players/me", {"displayName": name, **DEFAULT_PROFILE}))
    return player


def insert_player(client, name, *, locale="en", time_zone="Europe/Madrid"):
    """Store what `register_player` would, in a fraction of its time."""
    state = client.app.state
    verified = state.gateways.identity.verify_id_token(IdentityProvider.GOOGLE, f"dev:{name}", "")
    player = Player(
        email=verified.verified_email, locale=locale, time_zone=time_zone, **DEFAULT_PROFILE
    )
    player.set_display_name(name)
    with state.session_factory.begin() as session:
        session.add(player)
        session.flush()
        session.add(Identity(provider=verified.provider, subject=name, player_id=player.id))
        token = encode_session_token(start_session(session, player.id), state.settings)
    return ApiPlayer(client, player_id=str(player.id), token=token, name=name, locale=locale)
