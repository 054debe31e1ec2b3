"""`python -m cartlight.openapi` prints the OpenAPI document. It needs no configuration."""

import json

from cartlight.routes import create_api


def render_openapi_document() -> str:
    return json.dumps(create_api().api_doc, indent=2)


if __name__ == "__main__":
    print(render_openapi_document())
