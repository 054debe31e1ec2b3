"""Route decorators that apply the configured rate limits."""

from flask import request

from cartlight.config import get_settings
from cartlight.extensions import limiter
from cartlight.routes.authentication import get_current_user_id
from cartlight.schemas.auth import EmailRequest
from cartlight.services.auth.hashing import compute_hmac


def get_email_key() -> str:
    """Identify the request's email address without storing it in Redis."""
    return compute_hmac("rate-limit", EmailRequest.model_validate(request.get_json()).email)


limit_sign_in_per_ip = limiter.shared_limit(
    lambda: get_settings().rate_limit_sign_in_per_ip, scope="sign-in"
)
# Counted per route: guessing someone's password does not lock them out of signing in by code.
limit_sign_in_per_address = limiter.limit(
    lambda: get_settings().rate_limit_sign_in_per_address, key_func=get_email_key
)
limit_codes_per_ip = limiter.limit(lambda: get_settings().rate_limit_code_per_ip)
limit_codes_per_address = limiter.limit(
    lambda: get_settings().rate_limit_code_per_address, key_func=get_email_key
)
limit_contributions_per_user = limiter.limit(
    lambda: get_settings().rate_limit_contributions, key_func=lambda: str(get_current_user_id())
)
