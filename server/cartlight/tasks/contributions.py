import logging
from uuid import UUID

import limits
from celery import shared_task

from cartlight.errors import DomainError
from cartlight.extensions import db, limiter
from cartlight.services import contributions, open_food_facts
from cartlight.services.open_food_facts import SubmissionError, TransientSubmissionError

logger = logging.getLogger(__name__)

# Open Food Facts bans an IP address that reads more products than this.
READ_LIMIT = limits.parse("15 per minute")
READ_LIMIT_KEY = "open-food-facts"
# The user watches the status and can retry, so failing soon is better than trying long.
MAX_RETRIES = 2


@shared_task(max_retries=MAX_RETRIES, default_retry_delay=2)
def send_contribution(owner_id: UUID, contribution_id: UUID) -> None:
    if not limiter.limiter.hit(READ_LIMIT, READ_LIMIT_KEY):
        send_contribution.apply_async((owner_id, contribution_id), countdown=30)
        return
    try:
        submission = contributions.build_submission(owner_id, contribution_id)
        db.session.close()  # No transaction stays open during the HTTP requests.
        if submission is not None:
            open_food_facts.submit_product(submission)
            contributions.set_status(owner_id, contribution_id, "sent")
    except (DomainError, SubmissionError) as error:
        has_retries_left = send_contribution.request.retries < MAX_RETRIES
        if isinstance(error, TransientSubmissionError) and has_retries_left:
            raise send_contribution.retry(exc=error) from error
        logger.warning("Contribution %s failed: %s", contribution_id, error)
        contributions.set_status(owner_id, contribution_id, "failed")
    db.session.commit()
