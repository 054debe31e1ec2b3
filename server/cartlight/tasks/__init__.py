"""Background jobs. Each module declares its tasks with `celery.shared_task`."""

import logging
from typing import Any

import kombu.exceptions
from celery import Celery, Task
from celery.canvas import Signature
from celery.schedules import crontab
from flask import Flask

from cartlight.config import REDIS_OPTIONS, Settings

logger = logging.getLogger(__name__)

SCHEDULE = {
    "prune-expired-rows": {
        "task": "cartlight.tasks.maintenance.prune_expired_rows",
        "schedule": crontab(minute="17"),
    },
    "retry-account-cleanups": {
        "task": "cartlight.tasks.accounts.retry_account_cleanups",
        "schedule": crontab(minute="29"),
    },
    "prune-orphaned-images": {
        "task": "cartlight.tasks.media.prune_orphaned_images",
        "schedule": crontab(hour="3", minute="41"),
    },
}


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(
        app.name,
        task_cls=AppContextTask,
        broker=str(settings.redis_url),
        include=["cartlight.tasks.maintenance"],
    )
    celery_app.conf.update(
        beat_schedule=SCHEDULE,
        task_ignore_result=True,
        task_acks_late=True,
        # While Redis is down, enqueueing fails at once instead of stalling the request.
        task_publish_retry=False,
        broker_transport_options={**REDIS_OPTIONS, "max_retries": 0},
    )
    celery_app.set_default()
    return celery_app


def enqueue_cleanup(signature: "Signature[None]") -> None:
    """Enqueue a task that `SCHEDULE` also covers, so that a request need not fail with Redis."""
    try:
        signature.delay()
    except kombu.exceptions.OperationalError:
        logger.warning("Redis is unavailable; %s is left to the schedule", signature.task)
