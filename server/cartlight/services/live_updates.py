"""Socket.IO rooms, shared by all server processes through Redis.

While Redis is down, publishing logs an error instead of raising one.
"""

from collections.abc import Sequence
from uuid import UUID

from flask_socketio import join_room
from pydantic import RedisDsn
from socketio import RedisManager
from sqlalchemy import event
from sqlalchemy.orm import Session

from cartlight.config import REDIS_OPTIONS
from cartlight.extensions import db, socketio


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects the members of a closed room. Each process runs this for its own sockets."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


def create_client_manager(redis_url: RedisDsn) -> RedisManager:
    # Pub/sub ignores the database index, so the channel separates deployments that share Redis.
    channel = f"cartlight-socketio{redis_url.path}"
    return DisconnectingRedisManager(str(redis_url), channel, redis_options=REDIS_OPTIONS)


def subscribe_current_socket(user_id: UUID, session_id: UUID) -> None:
    join_room(f"user:{user_id}")
    join_room(f"session:{session_id}")


def emit_changed(user_id: UUID) -> None:
    socketio.emit("changed", to=f"user:{user_id}")


def disconnect_after_commit(session_ids: Sequence[UUID]) -> None:
    """Disconnect the sockets of `session_ids` once their revocation is visible to requests."""

    @event.listens_for(db.session(), "after_commit", once=True)
    def disconnect_sockets(_: Session) -> None:
        for session_id in session_ids:
            # The event starts a sync, whose refusal tells the device why it was signed out.
            socketio.emit("changed", to=f"session:{session_id}")
            socketio.close_room(f"session:{session_id}")
