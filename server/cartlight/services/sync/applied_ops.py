"""The ids of applied ops, by which a replay is recognized."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Uuid, bindparam, delete, func, insert, select
from sqlalchemy.dialects.postgresql import ARRAY

from cartlight.extensions import db
from cartlight.models.records import AppliedOp
from cartlight.services.sync.conditions import match_owner_and_values

RETENTION = timedelta(days=365)

APPLIED_OPS = AppliedOp.__table__
SELECT_IDS = select(APPLIED_OPS.c.id).where(match_owner_and_values(APPLIED_OPS.c.id))
INSERT_IDS = insert(APPLIED_OPS).from_select(
    ["owner_id", "id"],
    select(bindparam("owner_id", type_=Uuid), func.unnest(bindparam("values", type_=ARRAY(Uuid)))),
)


def load_applied_op_ids(owner_id: UUID, op_ids: Iterable[UUID]) -> set[UUID]:
    return set(db.session.scalars(SELECT_IDS, {"owner_id": owner_id, "values": list(op_ids)}))


def save_applied_op_ids(owner_id: UUID, op_ids: Iterable[UUID]) -> None:
    db.session.execute(INSERT_IDS, {"owner_id": owner_id, "values": list(op_ids)})


def prune_applied_ops() -> None:
    db.session.execute(delete(AppliedOp).where(AppliedOp.applied_at < func.now() - RETENTION))
