"""Apple's token and revocation endpoints."""

from datetime import UTC, datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel

from cartlight.config import get_settings
from cartlight.services.auth.identity_tokens import APPLE_ISSUER

TIMEOUT_SECONDS = 5


class TokenReply(BaseModel, hide_input_in_errors=True):
    refresh_token: str


def exchange_authorization_code(client_id: str, authorization_code: str, redirect_uri: str) -> str:
    """Return the refresh token that `authorization_code` grants."""
    response = post_form(
        "/auth/token",
        client_id,
        {
            "grant_type": "authorization_code",
            "code": authorization_code,
            "redirect_uri": redirect_uri,
        },
    )
    return TokenReply.model_validate_json(response.content).refresh_token


def revoke_refresh_token(client_id: str, refresh_token: str) -> None:
    post_form(
        "/auth/revoke", client_id, {"token": refresh_token, "token_type_hint": "refresh_token"}
    )


def post_form(path: str, client_id: str, fields: dict[str, str]) -> httpx.Response:
    credentials = {"client_id": client_id, "client_secret": build_client_secret(client_id)}
    url = f"{get_settings().apple_base_url}{path}"
    return httpx.post(url, data=credentials | fields, timeout=TIMEOUT_SECONDS).raise_for_status()


def build_client_secret(client_id: str) -> str:
    settings = get_settings()
    now = datetime.now(UTC)
    claims = {
        "iss": settings.apple_team_id,
        "sub": client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + timedelta(minutes=5),
    }
    private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
    return jwt.encode(claims, private_key, headers={"kid": settings.apple_key_id})
