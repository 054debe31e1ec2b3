from typing import Any

from flask import Request


class JsonObjectRequest(Request):
    """Reports any body other than a JSON object as absent, which then fails validation."""

    def get_json(self, *args: Any, **kwargs: Any) -> Any:
        try:
            body = super().get_json(*args, **kwargs)
        except RecursionError:
            return None
        return body if isinstance(body, dict) else None
