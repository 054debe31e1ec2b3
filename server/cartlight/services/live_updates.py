"""Socket.IO rooms, which all server processes share."""

from collections.abc import Sequence
from uuid import UUID

from flask_socketio import join_room
from sqlalchemy import event
from sqlalchemy.orm import Session

from cartlight.extensions import db, socketio
from cartlight.socket_manager import CHANGED_EVENT


def subscribe_current_socket(user_id: UUID, session_id: UUID) -> None:
    join_room(f"user:{user_id}")
    join_room(f"session:{session_id}")


def emit_changed(user_id: UUID) -> None:
    socketio.emit(CHANGED_EVENT, to=f"user:{user_id}")


def disconnect_after_commit(session_ids: Sequence[UUID]) -> None:
    """Disconnect the sockets of `session_ids` once their revocation is visible to requests."""

    @event.listens_for(db.session(), "after_commit", once=True)
    def disconnect_sockets(_: Session) -> None:
        for session_id in session_ids:
            # The event starts a sync, whose refusal tells the device why it was signed out.
            socketio.emit(CHANGED_EVENT, to=f"session:{session_id}")
            socketio.close_room(f"session:{session_id}")
