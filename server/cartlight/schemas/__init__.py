"""Request and response bodies, from which `openapi.json` is generated."""
