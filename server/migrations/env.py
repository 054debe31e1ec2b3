"""Alembic's environment. Flask-Migrate runs it inside the application context."""

import logging

from alembic import context

from cartlight.extensions import db

logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

with db.engine.connect() as connection:
    context.configure(connection, target_metadata=db.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
