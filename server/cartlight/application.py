"""The application factory."""

from flask_cors import CORS
from flask_openapi3 import Info, OpenAPI

from cartlight.config import Settings
from cartlight.errors import build_validation_response, register_error_handlers
from cartlight.extensions import db, migrate
from cartlight.routes import BLUEPRINTS
from cartlight.schemas.problem import Problem
from cartlight.tasks import create_celery_app


def create_app(settings: Settings | None = None) -> OpenAPI:
    """Build the application from `settings`, which default to the environment's."""
    settings = settings or Settings()
    app = OpenAPI(
        "cartlight",
        info=Info(title="Cartlight API", version="1.0.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=Problem,
        validation_error_callback=build_validation_response,
        doc_ui=False,
    )
    app.config.update(
        SETTINGS=settings,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True, "hide_parameters": True},
    )

    db.init_app(app)
    migrate.init_app(app, db)
    CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"])
    app.extensions["celery"] = create_celery_app(app, settings)

    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    return app
