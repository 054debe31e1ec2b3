from celery import shared_task

from cartlight.extensions import db
from cartlight.services import contributions
from cartlight.services.auth import codes, sessions
from cartlight.services.sync import applied_ops


@shared_task
def prune_expired_rows() -> None:
    codes.prune_expired_codes()
    sessions.prune_expired_sessions()
    applied_ops.prune_applied_ops()
    contributions.fail_stale_contributions()
    db.session.commit()
