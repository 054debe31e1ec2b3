"""Carries Socket.IO events between server processes, over Redis pub/sub."""

import logging
from collections.abc import Iterator

from pydantic import RedisDsn
from redis import Redis, RedisError
from socketio import RedisManager

from cartlight.config import REDIS_OPTIONS

logger = logging.getLogger(__name__)

CHANGED_EVENT = "changed"
RESUBSCRIBE_DELAY_SECONDS = 0.5
# A ping reveals a connection that ended without notice, as when the Redis host lost power.
PING_INTERVAL_SECONDS = 10
# Each notified device pulls. At this pace, those pulls leave the process time for other requests.
CATCH_UP_INTERVAL_SECONDS = 0.005


class SocketManager(RedisManager):  # type: ignore[misc]
    """While Redis is down, publishing logs an error instead of raising one."""

    def __init__(self, redis_url: RedisDsn) -> None:
        # Pub/sub ignores the database index, so the channel separates deployments that share Redis.
        channel = f"cartlight-socketio{redis_url.path}"
        super().__init__(str(redis_url), channel, redis_options=REDIS_OPTIONS)

    def basic_close_room(self, room: str, namespace: str) -> None:
        """Disconnect the members of `room`. Each process runs this for its own sockets."""
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)

    def _listen(self) -> Iterator[bytes]:
        """Implement the hook of `PubSubManager`. The inherited one hides a resubscription."""
        while True:
            try:
                yield from self.receive_messages()
            except RedisError as error:
                logger.error("Redis is unavailable for live updates: %s", error)
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def receive_messages(self) -> Iterator[bytes]:
        redis = Redis.from_url(
            self.redis_url, health_check_interval=PING_INTERVAL_SECONDS, **REDIS_OPTIONS
        )
        with redis, redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                match subscription.get_message(timeout=PING_INTERVAL_SECONDS):
                    case {"type": "subscribe"}:
                        self.server.start_background_task(self.notify_local_sockets)
                    case {"type": "message", "data": data}:
                        yield data

    def notify_local_sockets(self) -> None:
        """Have this process's devices sync: Redis kept no event from before the subscription."""
        for socket_id, _ in self.get_participants("/", room=None):
            self.server.emit(CHANGED_EVENT, to=socket_id, ignore_queue=True)
            self.server.sleep(CATCH_UP_INTERVAL_SECONDS)
