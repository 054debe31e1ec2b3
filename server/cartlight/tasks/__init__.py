"""Background jobs. Each module declares its tasks with `celery.shared_task`."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from cartlight.config import REDIS_OPTIONS, Settings

# Replaces a task's arguments in logs and monitoring events.
REDACTED_ARGUMENTS = "(redacted)"

SCHEDULE = {
    "prune-expired-rows": {
        "task": "cartlight.tasks.maintenance.prune_expired_rows",
        "schedule": crontab(minute="17"),
    },
    "prune-orphaned-media": {
        "task": "cartlight.tasks.maintenance.prune_orphaned_media",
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
