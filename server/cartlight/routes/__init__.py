"""HTTP routes. Each declares its schemas, calls a service and commits."""

from flask_openapi3 import Info, OpenAPI

from cartlight.config import VERSION
from cartlight.routes import account, auth, contributions, health, legal, media, sync
from cartlight.routes.error_handlers import build_validation_response, register_error_handlers
from cartlight.routes.requests import JsonObjectRequest
from cartlight.schemas.problem import Problem


def create_api() -> OpenAPI:
    """Build an application that has the routes, but no configuration or extensions yet."""
    app = OpenAPI(
        "cartlight",
        info=Info(title="Cartlight API", version=VERSION),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=Problem,
        validation_error_callback=build_validation_response,
        doc_ui=False,
    )
    app.request_class = JsonObjectRequest
    register_error_handlers(app)
    for module in (health, auth, account, sync, media, contributions):
        app.register_api(module.blueprint)
    app.register_blueprint(legal.blueprint)
    return app
