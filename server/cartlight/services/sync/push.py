from collections.abc import Sequence, Set
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from cartlight.errors import AccountLimitReachedError, UnknownProductError
from cartlight.extensions import db
from cartlight.schemas.sync import InvalidOp, OpError, OpResult, SyncOp
from cartlight.services import accounts
from cartlight.services.sync.applied_ops import load_applied_op_ids, save_applied_op_ids
from cartlight.services.sync.loading import load_working_set
from cartlight.services.sync.operations import apply_op, mark_addressed_records
from cartlight.services.sync.records import convert_to_milliseconds
from cartlight.services.sync.saving import save_changes


@dataclass(frozen=True)
class PushOutcome:
    results: list[OpResult]
    has_changes: bool
    released_image_keys: Set[UUID]


def apply_batch(user_id: UUID, received_ops: Sequence[SyncOp | InvalidOp]) -> PushOutcome:
    # Under this lock, revisions commit in ascending order, so no pull can skip one.
    user = accounts.get_user(user_id, for_update=True)
    server_time = read_server_time()
    ops = [validate_profile_id(op, user_id) for op in received_ops]
    valid_ops = [op for op in ops if not isinstance(op, InvalidOp)]
    working_set = load_working_set(user, valid_ops)
    replayed_op_ids = load_applied_op_ids(user_id, [op.id for op in valid_ops])
    applied_op_ids = set(replayed_op_ids)

    results = []
    for op in ops:
        if isinstance(op, InvalidOp):
            results.append(build_rejection(op.id, "validation_failed", op.detail))
            continue
        try:
            if op.id not in applied_op_ids:
                apply_op(working_set, op, server_time)
        except (UnknownProductError, AccountLimitReachedError) as error:
            results.append(build_rejection(str(op.id), error.code, str(error)))
            continue
        applied_op_ids.add(op.id)
        mark_addressed_records(working_set, op)
        results.append(OpResult(id=str(op.id), status="applied"))

    save_changes(user, working_set.changes)
    save_applied_op_ids(user_id, applied_op_ids - replayed_op_ids)
    return PushOutcome(results, bool(working_set.changes), working_set.find_released_image_keys())


def read_server_time() -> int:
    """Use PostgreSQL's clock, on which all API hosts agree."""
    return convert_to_milliseconds(db.session.scalars(select(func.clock_timestamp())).one())


def validate_profile_id(op: SyncOp | InvalidOp, user_id: UUID) -> SyncOp | InvalidOp:
    if not isinstance(op, InvalidOp) and op.entity == "profile" and op.entity_id != user_id:
        return InvalidOp(str(op.id), "entityId: a profile's id must be the user id")
    return op


def build_rejection(op_id: str, code: str, detail: str) -> OpResult:
    return OpResult(id=op_id, status="rejected", error=OpError(code=code, detail=detail))
