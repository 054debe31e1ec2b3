from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from cartlight.errors import InvalidCredentialsError
from cartlight.models.user import User
from cartlight.schemas.auth import CodeSignIn, PasswordSetup, PasswordSignIn
from cartlight.services import accounts
from cartlight.services.auth import codes, sessions

password_hasher = PasswordHasher()


def authenticate_with_code(credentials: CodeSignIn) -> User:
    codes.consume_code(credentials.email, credentials.code)
    return accounts.get_or_create_user(credentials.email, credentials.currency)


def register_account(setup: PasswordSetup) -> User:
    """Set the account's password. Replacing an existing one counts as a reset."""
    user = authenticate_with_code(setup)
    had_password = user.password_hash is not None
    user.password_hash = password_hasher.hash(setup.password)
    if had_password:
        sessions.revoke_all_sessions(user.id)
    return user


def reset_password(setup: PasswordSetup) -> User:
    user = register_account(setup)
    sessions.revoke_all_sessions(user.id)
    return user


def authenticate_with_password(credentials: PasswordSignIn) -> User:
    # The lock makes a concurrent reset wait, so that it also revokes the session created here.
    user = accounts.lock_user_by_email(credentials.email)
    is_match = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_match:
        raise InvalidCredentialsError("email and password do not match an account")
    return user


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Equal work keeps the response time from revealing which addresses have a password.
        password_hasher.hash(password)
        return False
    try:
        return password_hasher.verify(password_hash, password)
    except VerifyMismatchError:
        return False
