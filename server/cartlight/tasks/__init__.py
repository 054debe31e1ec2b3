"""Background jobs. Each module declares its tasks with `celery.shared_task`."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from cartlight.config import Settings


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask, broker=str(settings.redis_url))
    celery_app.conf.update(task_ignore_result=True, task_acks_late=True)
    celery_app.set_default()
    return celery_app
