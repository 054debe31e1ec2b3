from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Table, select, union_all

from cartlight.extensions import db
from cartlight.models.user import User
from cartlight.schemas.sync import PullResponse
from cartlight.services import accounts
from cartlight.services.sync.entities import ENTITIES, TOMBSTONES

PAGE_SIZE = 500
REVISIONED_TABLES = [*(definition.table for definition in ENTITIES.values()), TOMBSTONES]
INTERNAL_COLUMN_NAMES = {"revision", "field_timestamps", "unique_key"}


def read_page(user_id: UUID, since: int) -> PullResponse:
    """Read the rows after revision `since` from one snapshot. No transaction may be open yet."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = accounts.get_user(user_id)
    cursor = find_page_end(user, since)

    def read_rows(table: Table) -> Sequence[dict[str, Any]]:
        return read_revision_range(table, user_id, since, cursor) if cursor > since else []

    account_fields = {"email": user.email, "created_at": user.created_at}
    profiles = read_rows(ENTITIES["profile"].table)
    return PullResponse(
        products=read_rows(ENTITIES["product"].table),
        tags=read_rows(ENTITIES["tag"].table),
        purchases=read_rows(ENTITIES["purchase"].table),
        profile=profiles[0] | account_fields if profiles else None,
        tombstones=read_rows(TOMBSTONES),
        cursor=cursor,
        has_more=cursor < user.revision,
    )


def find_page_end(user: User, since: int) -> int:
    """Return the highest revision of the page that starts after `since`."""
    if user.revision - since <= PAGE_SIZE:
        return user.revision
    revisions_per_table = [
        select(table.c.revision)
        .where(table.c.owner_id == user.id, table.c.revision > since)
        .order_by(table.c.revision)
        .limit(PAGE_SIZE)
        for table in REVISIONED_TABLES
    ]
    last_revision: int | None = db.session.scalar(
        union_all(*revisions_per_table).order_by("revision").offset(PAGE_SIZE - 1).limit(1)
    )
    return last_revision or user.revision


def read_revision_range(
    table: Table, owner_id: UUID, since: int, until: int
) -> list[dict[str, Any]]:
    columns = [column for column in table.c if column.name not in INTERNAL_COLUMN_NAMES]
    result = db.session.execute(
        select(*columns)
        .where(table.c.owner_id == owner_id, table.c.revision > since, table.c.revision <= until)
        .order_by(table.c.revision)
    )
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
