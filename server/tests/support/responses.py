import json


def get_problem(response):
    """Return the status and the code of a problem+json response of Flask or of HTTPX."""
    assert response.headers["Content-Type"] == "application/problem+json", response.status_code
    return response.status_code, json.loads(response.text)["code"]


def list_ids(records):
    return [record["id"] for record in records]
