import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cartlight.extensions import db
from tests.support.tables import list_tables


def test_models_match_the_migrations(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_downgrade_removes_every_table(app, database):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        remaining_tables = list_tables(database)
        flask_migrate.upgrade()

    assert remaining_tables == set()
