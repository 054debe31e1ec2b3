"""The application factory."""

from pathlib import Path

import pydantic_core
from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from cartlight.commands import delete_account
from cartlight.config import POSTGRES_OPTIONS, REDIS_OPTIONS, Settings
from cartlight.extensions import db, limiter, mail, migrate, socketio
from cartlight.routes import create_api
from cartlight.routes.sockets import authenticate_socket
from cartlight.socket_manager import SocketManager
from cartlight.tasks import create_celery_app

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
DEFAULT_MAX_BODY_BYTES = 64 * 1024


def create_app(settings: Settings | None = None) -> Flask:
    """Build the application from `settings`, which default to the environment's."""
    settings = settings or Settings()
    app = create_api()
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            # Unlike the `json` module, these are fast and encode UUIDs and dates.
            "json_serializer": pydantic_core.to_json,
            "json_deserializer": pydantic_core.from_json,
            "connect_args": POSTGRES_OPTIONS,
        },
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS=REDIS_OPTIONS,
        RATELIMIT_STRATEGY="moving-window",
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    limiter.init_app(app)
    mail.init_app(app)
    CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=3600)
    app.extensions["celery"] = create_celery_app(app, settings)
    app.cli.add_command(delete_account)

    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=SocketManager(settings.redis_url),
        # Phones send an Origin too. Sockets authenticate by token, never by cookie, so any is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=DEFAULT_MAX_BODY_BYTES,
    )
    socketio.on_event("connect", authenticate_socket)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
