from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Executable, Table, bindparam, func, literal, select, union_all

from cartlight.extensions import db
from cartlight.models.user import User
from cartlight.schemas.sync import PullResponse
from cartlight.services import accounts
from cartlight.services.sync.entities import ENTITIES, TOMBSTONES

PAGE_SIZE = 500
REVISIONED_TABLES = [*(definition.table for definition in ENTITIES.values()), TOMBSTONES]
INTERNAL_COLUMN_NAMES = {"revision", "field_timestamps", "unique_key"}


class PageExtent(NamedTuple):
    last_revision: int
    # The tables that have a row on the page.
    table_names: set[str]


def read_page(user_id: UUID, since: int) -> PullResponse:
    """Read the rows after revision `since` from one snapshot. No transaction may be open yet."""
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = accounts.get_user(user_id)
    cursor, table_names = find_page_extent(user, since)

    def read_rows(table: Table) -> list[dict[str, Any]]:
        if table.name not in table_names:
            return []
        parameters = {"owner_id": user_id, "since": since, "until": cursor}
        result = db.session.execute(build_range_query(table), parameters)
        column_names = list(result.keys())
        return [dict(zip(column_names, row, strict=True)) for row in result.all()]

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


def find_page_extent(user: User, since: int) -> PageExtent:
    if since >= user.revision:
        return PageExtent(user.revision, set())
    tables = db.session.execute(build_extent_query(), {"owner_id": user.id, "since": since}).all()
    is_full = sum(table.row_count for table in tables) == PAGE_SIZE
    last_revision = max(table.last_revision for table in tables) if is_full else user.revision
    return PageExtent(last_revision, {table.name for table in tables})


@cache
def build_extent_query() -> Executable:
    """Select each table's share of the first `PAGE_SIZE` rows after revision `since`."""
    revisions_per_table = [
        select(literal(table.name).label("name"), table.c.revision)
        .where(table.c.owner_id == bindparam("owner_id"), table.c.revision > bindparam("since"))
        .order_by(table.c.revision)
        .limit(PAGE_SIZE)
        for table in REVISIONED_TABLES
    ]
    page = union_all(*revisions_per_table).order_by("revision").limit(PAGE_SIZE).subquery()
    return select(
        page.c.name,
        func.count().label("row_count"),
        func.max(page.c.revision).label("last_revision"),
    ).group_by(page.c.name)


@cache
def build_range_query(table: Table) -> Executable:
    columns = [column for column in table.c if column.name not in INTERNAL_COLUMN_NAMES]
    return (
        select(*columns)
        .where(
            table.c.owner_id == bindparam("owner_id"),
            table.c.revision > bindparam("since"),
            table.c.revision <= bindparam("until"),
        )
        .order_by(table.c.revision)
    )
