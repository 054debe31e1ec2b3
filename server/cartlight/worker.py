"""Entry point of `celery --app cartlight.worker`."""

from celery import Celery

from cartlight import create_app

app: Celery = create_app().extensions["celery"]
