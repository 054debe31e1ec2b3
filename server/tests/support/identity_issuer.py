import hashlib
import time

import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey

GOOGLE_CLIENT_ID = "cartlight.apps.example"
APPLE_CLIENT_ID = "example.cartlight"
APPLE_TEAM_KEY = ECKey.generate_key("P-256")
RAW_NONCE = "raw-nonce"

SIGNING_KEY = RSAKey.generate_key(parameters={"kid": "current"})
NEXT_SIGNING_KEY = RSAKey.generate_key(parameters={"kid": "next"})

DEFAULT_CLAIMS = {
    "google": {"iss": "https://accounts.google.com", "aud": GOOGLE_CLIENT_ID},
    "apple": {
        "iss": "https://appleid.apple.com",
        "aud": APPLE_CLIENT_ID,
        "nonce": hashlib.sha256(RAW_NONCE.encode()).hexdigest(),
    },
}


def publish_keys(httpserver, *keys):
    httpserver.clear()
    key_set = KeySet(list(keys)).as_dict(private=False)
    httpserver.expect_request("/google/certs").respond_with_json(key_set)
    httpserver.expect_request("/apple/auth/keys").respond_with_json(key_set)


def build_claims(provider, **overrides):
    """An override of None removes the claim."""
    now = int(time.time())
    claims = DEFAULT_CLAIMS[provider] | {"sub": "subject-1", "iat": now, "exp": now + 600}
    return {name: value for name, value in (claims | overrides).items() if value is not None}


def sign_claims(claims, key=SIGNING_KEY, algorithm="RS256", key_id=None):
    signing_key = jwt.Key.load(key.private_key, algorithm)
    return jwt.encode(claims, signing_key, headers={"kid": key_id or key.kid})


def post_identity_token(client, provider, token, **fields):
    if provider == "google":
        return client.post("/auth/google", json={"idToken": token, **fields})
    return client.post("/auth/apple", json={"identityToken": token, "nonce": RAW_NONCE, **fields})


def sign_in_with_provider(client, provider, **claims):
    return post_identity_token(client, provider, sign_claims(build_claims(provider, **claims)))


def sign_in_with_apple_grant(client, httpserver, **claims):
    """Sign in with an authorization code, for which Apple returns a revocable refresh token."""
    publish_keys(httpserver, SIGNING_KEY)
    token_reply = {"refresh_token": "apple-refresh-token"}
    httpserver.expect_request("/apple/auth/token").respond_with_json(token_reply)
    httpserver.expect_request("/apple/auth/revoke").respond_with_data("")
    token = sign_claims(build_claims("apple", **claims))
    return post_identity_token(client, "apple", token, authorizationCode="authorization-code")
