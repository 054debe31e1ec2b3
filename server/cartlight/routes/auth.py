from uuid import UUID

from flask import Response, url_for
from flask_openapi3 import APIBlueprint
from flask_openapi3.types import ResponseDict

from cartlight.extensions import db
from cartlight.routes.descriptions import COMMON_RESPONSES, RATE_LIMITED_RESPONSE, describe_problem
from cartlight.routes.rate_limits import (
    limit_codes_per_address,
    limit_codes_per_ip,
    limit_sign_in_per_address,
    limit_sign_in_per_ip,
)
from cartlight.routes.responses import build_empty_response, build_json_response
from cartlight.schemas.auth import (
    AppleSignIn,
    CodeRequest,
    CodeSignIn,
    GoogleSignIn,
    PasswordSetup,
    PasswordSignIn,
    RefreshRequest,
    Tokens,
)
from cartlight.services.auth import codes, email_sign_in, provider_sign_in, sessions
from cartlight.tasks.mail import enqueue_code_mail

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth", abp_responses=COMMON_RESPONSES)


def describe_sign_in(*refusal_codes: str) -> ResponseDict:
    return {200: Tokens, 401: describe_problem(*refusal_codes), 429: RATE_LIMITED_RESPONSE}


CODE_RESPONSES = describe_sign_in("invalid_code", "code_expired", "code_attempts_exhausted")


def complete_sign_in(user_id: UUID) -> Response:
    tokens = sessions.create_session(user_id)
    db.session.commit()
    return build_json_response(tokens)


@blueprint.post("/code/request", responses={204: None, 429: RATE_LIMITED_RESPONSE})
@limit_codes_per_ip
@limit_codes_per_address
def request_code(body: CodeRequest) -> Response:
    """Mail a six-digit code. The reply is the same whether or not the address has an account."""
    code = codes.create_code(body.email)
    db.session.commit()
    enqueue_code_mail(body.email, code, body.language)
    return build_empty_response()


@blueprint.post("/code/verify", responses=CODE_RESPONSES)
@limit_sign_in_per_ip
@limit_sign_in_per_address
def sign_in_with_code(body: CodeSignIn) -> Response:
    """Sign in with a mailed code, creating the account if there is none."""
    return complete_sign_in(email_sign_in.authenticate_with_code(body).id)


@blueprint.post("/email/register", responses=CODE_RESPONSES)
@limit_sign_in_per_ip
@limit_sign_in_per_address
def register_account(body: PasswordSetup) -> Response:
    """Create an account with a password. The code proves ownership of the address."""
    return complete_sign_in(email_sign_in.register_account(body).id)


@blueprint.post("/password/reset", responses=CODE_RESPONSES)
@limit_sign_in_per_ip
@limit_sign_in_per_address
def reset_password(body: PasswordSetup) -> Response:
    """Replace the password, revoke the other sessions and sign in."""
    return complete_sign_in(email_sign_in.reset_password(body).id)


@blueprint.post("/email/login", responses=describe_sign_in("invalid_credentials"))
@limit_sign_in_per_ip
@limit_sign_in_per_address
def sign_in_with_password(body: PasswordSignIn) -> Response:
    """Sign in with an email address and a password."""
    return complete_sign_in(email_sign_in.authenticate_with_password(body).id)


@blueprint.post("/google", responses=describe_sign_in("invalid_identity_token"))
@limit_sign_in_per_ip
def sign_in_with_google(body: GoogleSignIn) -> Response:
    """Sign in with a Google ID token."""
    return complete_sign_in(provider_sign_in.authenticate_with_google(body).user_id)


@blueprint.post("/apple", responses=describe_sign_in("invalid_identity_token"))
@limit_sign_in_per_ip
def sign_in_with_apple(body: AppleSignIn) -> Response:
    """Sign in with an Apple identity token."""
    redirect_uri = url_for(".accept_apple_redirect", _external=True)
    return complete_sign_in(provider_sign_in.authenticate_with_apple(body, redirect_uri).user_id)


@blueprint.post("/apple/callback", responses={204: None})
def accept_apple_redirect() -> Response:
    """Serve as the `redirectUri` of Apple's web flow on Android."""
    # The app's WebView reads the credentials from Apple's form when it sees this request.
    # A 204 keeps that page loaded, even if the reply arrives first.
    return build_empty_response()


@blueprint.post(
    "/refresh",
    responses={200: Tokens, 401: describe_problem("invalid_refresh_token", "account_deleted")},
)
def refresh_session(body: RefreshRequest) -> Response:
    """Rotate the tokens. The presented one stays valid until its successor is first used."""
    tokens = sessions.rotate_tokens(body.refresh_token)
    db.session.commit()
    return build_json_response(tokens)


@blueprint.post("/logout", responses={204: None})
def sign_out(body: RefreshRequest) -> Response:
    """Revoke the token's session. An invalid or already revoked token gets the same reply."""
    sessions.revoke_session_by_token(body.refresh_token)
    db.session.commit()
    return build_empty_response()
