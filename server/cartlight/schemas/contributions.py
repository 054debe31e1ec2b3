from typing import Literal
from uuid import UUID

from pydantic import Field

from cartlight.schemas.base import ApiModel, Language, Timestamp

ContributionStatus = Literal["pending", "sent", "failed"]


class ContributionRequest(ApiModel):
    id: UUID = Field(description="Chosen by the client. Repeating it sends nothing again.")
    product_id: UUID
    language: Language
    include_image: bool


class ContributionPath(ApiModel):
    id: UUID


class Contribution(ApiModel):
    id: UUID
    product_id: UUID
    status: ContributionStatus
    sent_at: Timestamp | None
