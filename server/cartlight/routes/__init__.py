"""HTTP routes. Each declares its schemas, calls a service and commits."""

from cartlight.routes import health

BLUEPRINTS = [
    health.blueprint,
]
