"""One-time codes, which prove ownership of an email address."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from cartlight.errors import CodeAttemptsExhaustedError, CodeExpiredError, InvalidCodeError
from cartlight.extensions import db
from cartlight.models.auth import SignInCode
from cartlight.services.auth.hashing import compute_hmac

CODE_LIFETIME = timedelta(minutes=10)
# For this long, a late attempt is reported as expired instead of wrong.
EXPIRED_CODE_RETENTION = timedelta(hours=1)
MAX_ATTEMPTS = 5


def hash_code(email: str, code: str) -> str:
    return compute_hmac("sign-in-code", f"{email}:{code}")


def create_code(email: str) -> str:
    """Return a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(10**6):06d}"
    values = {
        "code_hash": hash_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code


def consume_code(email: str, code: str) -> None:
    # The row lock makes parallel guesses count one after another.
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if stored_code is None:
        raise InvalidCodeError("code does not match")
    if stored_code.expires_at <= datetime.now(UTC):
        raise CodeExpiredError("code has expired")
    if stored_code.failed_attempt_count >= MAX_ATTEMPTS:
        raise CodeAttemptsExhaustedError(f"code is locked after {MAX_ATTEMPTS} failed attempts")
    if not secrets.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.failed_attempt_count += 1
        db.session.commit()  # The caller does not commit after an error.
        raise InvalidCodeError("code does not match")
    db.session.delete(stored_code)


def prune_expired_codes() -> None:
    cutoff = datetime.now(UTC) - EXPIRED_CODE_RETENTION
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < cutoff))
