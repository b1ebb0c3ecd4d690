"""A local OpenID provider with generated keys, standing in for both Apple and Google."""

from dataclasses import fields
from functools import cache
from hashlib import sha256
from time import time

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.requests import Request
from starlette.responses import JSONResponse

from remontada.gateways.identity import ProviderUrls

ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
NONCE = "random-nonce"


@cache
def get_private_key(key_id):
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_public_jwk(key_id):
    jwk = jwt.algorithms.RSAAlgorithm.to_jwk(get_private_key(key_id).public_key(), as_dict=True)
    return jwk | {"kid": key_id, "use": "sig", "alg": "RS256"}


def issue_id_token(provider, *, key_id="first", signing_key_id=None, raw_nonce=NONCE, **claims):
    now = int(time())
    payload = {
        "iss": ISSUERS[provider],
        "aud": f"{provider}-client",
        "sub": "subject-1",
        "iat": now,
        "exp": now + 600,
        "nonce": sha256(raw_nonce.encode()).hexdigest(),
        "email": "lucia@example.com",
        "email_verified": True,
    } | claims
    present_claims = {name: value for name, value in payload.items() if value is not None}
    private_key = get_private_key(signing_key_id or key_id)
    return jwt.encode(present_claims, jwt.Key.load(private_key, "RS256"), headers={"kid": key_id})


def build_provider_urls(base_url):
    return ProviderUrls(**{url.name: f"{base_url}/{url.name}" for url in fields(ProviderUrls)})


class LocalIdentityProvider:
    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.key_ids = ["first"]
        self.key_request_count = 0
        self.status_code = 200
        self.token_response = {}
        self.forms_by_path = {}

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        if request.method == "GET":
            self.key_request_count += 1
            body = {"keys": [build_public_jwk(key_id) for key_id in self.key_ids]}
        else:
            self.forms_by_path[request.url.path] = dict(await request.form())
            body = self.token_response
        await JSONResponse(body, self.status_code)(scope, receive, send)
