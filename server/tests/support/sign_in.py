from flask import Flask

from cartlight.extensions import db
from cartlight.schemas.auth import Tokens
from cartlight.services import accounts
from cartlight.services.auth import sessions


def sign_in(app: Flask, email: str) -> Tokens:
    """Create a session, and the account if it is missing, without credentials."""
    with app.app_context():
        tokens = sessions.create_session(accounts.get_or_create_user(email, None).id)
        db.session.commit()
    return tokens
