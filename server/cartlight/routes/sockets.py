"""The Socket.IO endpoint. Clients only listen, so connecting is the one event that is handled."""

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from cartlight.errors import DomainError, InvalidTokenError, ServiceUnavailableError
from cartlight.routes.error_handlers import DATABASE_ERRORS
from cartlight.schemas.auth import SocketCredentials
from cartlight.services import live_updates
from cartlight.services.auth import sessions


def authenticate_socket(auth: object = None) -> None:
    """Join the user's room, or refuse the connection with a problem code as the message."""
    try:
        claims = sessions.authenticate_access_token(SocketCredentials.model_validate(auth).token)
    except ValidationError as error:
        raise SocketRefusedError(InvalidTokenError.code) from error
    except DomainError as error:
        raise SocketRefusedError(error.code) from error
    except DATABASE_ERRORS as error:
        raise SocketRefusedError(ServiceUnavailableError.code) from error
    live_updates.subscribe_current_socket(claims.user_id, claims.session_id)
