"""Carries events between workers through Redis."""

import time
from collections.abc import Iterator

import redis
import structlog
from socketio import PubSubManager  # type: ignore[import-untyped]

logger = structlog.get_logger()

RETRY_DELAY_SECONDS = 1
TIMEOUT_SECONDS = 2
HEALTH_CHECK_INTERVAL_SECONDS = 10


class ResyncingRedisManager(PubSubManager):  # type: ignore[misc]
    """Redis keeps nothing for an absent subscriber, so after each subscription this manager sends
    "resync" to its own sockets, which then fetch what they missed. The library's RedisManager
    resubscribes without telling anyone.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(channel="haulpost-sockets")
        self._redis = redis.Redis.from_url(
            redis_url,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )

    def _publish(self, data: object) -> None:
        try:
            self._redis.publish(self.channel, self.json.dumps(data))
        except redis.RedisError as error:
            logger.error("socket_publish_failed", error=str(error))

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                yield from self._read_subscription()
            except redis.RedisError as error:
                logger.error("socket_subscription_failed", error=str(error))
                time.sleep(RETRY_DELAY_SECONDS)

    def _read_subscription(self) -> Iterator[bytes]:
        with self._redis.pubsub() as subscription:  # type: ignore[no-untyped-call]
            subscription.subscribe(self.channel)
            while True:
                message = subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message and message["type"] == "message":
                    yield message["data"]
                elif message and message["type"] == "subscribe":
                    self.server.emit("resync", {}, ignore_queue=True)
