from cartlight.schemas.base import ApiModel


class Problem(ApiModel):
    """An error reply. Clients match `code`; `detail` is for developers."""

    status: int
    title: str
    code: str
    detail: str
