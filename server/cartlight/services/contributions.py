from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, update

from cartlight.barcodes import is_variable_measure
from cartlight.config import get_settings
from cartlight.errors import (
    BarcodeNotContributableError,
    NotFoundError,
    OptInRequiredError,
    ServiceUnavailableError,
    UnknownProductError,
)
from cartlight.extensions import db
from cartlight.models.contributions import ContributionRow
from cartlight.models.records import ProductRow, ProfileRow
from cartlight.schemas.contributions import ContributionRequest, ContributionStatus
from cartlight.services import accounts
from cartlight.services.media import images
from cartlight.services.open_food_facts import Submission

PENDING_TIMEOUT = timedelta(hours=1)


def create_contribution(owner_id: UUID, request: ContributionRequest) -> bool:
    """Record a pending contribution. Return False if `request.id` is already recorded."""
    accounts.get_user(owner_id, for_update=True)
    if db.session.get(ContributionRow, (owner_id, request.id)) is not None:
        return False
    if not get_settings().open_food_facts_user:
        raise ServiceUnavailableError("OPEN_FOOD_FACTS_USER is not configured")
    require_opt_in(owner_id)
    product = db.session.get(ProductRow, (owner_id, request.product_id))
    if product is None:
        raise UnknownProductError(f"productId {request.product_id} does not exist")
    if product.barcode is None:
        raise BarcodeNotContributableError("The product has no barcode")
    if is_variable_measure(product.barcode):
        raise BarcodeNotContributableError(f"barcode {product.barcode} is a variable-measure code")
    contribution = ContributionRow(
        owner_id=owner_id,
        id=request.id,
        product_id=product.id,
        barcode=product.barcode,
        name=product.name,
        brand=product.brand,
        image_key=product.image_key if request.include_image else None,
        language=request.language,
    )
    db.session.add(contribution)
    return True


def require_opt_in(owner_id: UUID) -> None:
    profile = db.session.get(ProfileRow, (owner_id, owner_id))
    if profile is None or not profile.contribute_opt_in:
        raise OptInRequiredError("The profile's contributeOptIn is false")


def get_contribution(owner_id: UUID, contribution_id: UUID) -> ContributionRow:
    contribution = db.session.get(ContributionRow, (owner_id, contribution_id))
    if contribution is None:
        raise NotFoundError(f"Contribution {contribution_id} does not exist")
    return contribution


def build_submission(owner_id: UUID, contribution_id: UUID) -> Submission | None:
    """Return what to publish, or None if the contribution is no longer pending."""
    contribution = db.session.get(ContributionRow, (owner_id, contribution_id))
    if contribution is None or contribution.status != "pending":
        return None
    require_opt_in(owner_id)  # It may have been withdrawn while the task was queued.
    image_key = contribution.image_key
    return Submission(
        barcode=contribution.barcode,
        name=contribution.name,
        brand=contribution.brand,
        image=images.get_stored_path(owner_id, image_key).read_bytes() if image_key else None,
        language=contribution.language,
    )


def set_status(owner_id: UUID, contribution_id: UUID, status: ContributionStatus) -> None:
    db.session.execute(
        update(ContributionRow)
        .where(ContributionRow.owner_id == owner_id, ContributionRow.id == contribution_id)
        .values(status=status, sent_at=func.now() if status == "sent" else None)
    )


def fail_stale_contributions() -> None:
    """Let users retry contributions whose task was lost, as after a restart of Redis."""
    cutoff = func.now() - PENDING_TIMEOUT
    db.session.execute(
        update(ContributionRow)
        .where(ContributionRow.status == "pending", ContributionRow.created_at < cutoff)
        .values(status="failed")
    )
