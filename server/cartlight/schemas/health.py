from typing import Literal

from cartlight.schemas.base import ApiModel


class Health(ApiModel):
    status: Literal["ok"]
