"""Every operation of `openapi.json` answers any input with a documented reply."""

import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from cartlight.extensions import limiter
from cartlight.openapi import render_openapi_document
from tests.support.factories import (
    BARCODE,
    EMAIL,
    build_delete,
    build_product,
    build_profile_edit,
    build_purchase,
    build_tag,
    build_timestamp,
    create_id,
)
from tests.support.identity_issuer import (
    RAW_NONCE,
    SIGNING_KEY,
    build_claims,
    publish_keys,
    sign_claims,
)
from tests.support.images import build_photo_with_metadata
from tests.support.responses import get_problem

DOCUMENT = json.loads((Path(__file__).parent.parent / "openapi.json").read_text())
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = [(path, method) for path, methods in DOCUMENT["paths"].items() for method in methods]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

EXTREME_JSON_VALUES = [
    r'"NUL \u0000 byte"',
    r'"lone \ud800 surrogate"',
    "1e999",
    "NaN",
    "9" * 30,
    "9" * 5000,
    "[" * 300 + "]" * 300,
    "[" * 20_000 + "]" * 20_000,
    f'"{"x" * 70_000}"',
    r'{"\ud800": "\u0000"}',
]
PLACEHOLDER = "<extreme value>"

PRODUCT = build_product(
    barcode=BARCODE,
    imageKey=create_id(),
    tagIds=[create_id()],
    offFetchedAt=build_timestamp(0),
    nutrition={"fat100g": 1},
    **dict.fromkeys(
        ["brand", "notes", "imageUrlRemote", "ingredientsText", "lookupBrand", "packageQuantity"],
        "a",
    ),
)
CODE_SIGN_IN = {"email": EMAIL, "code": "123456", "currency": "EUR"}
VALID_BODIES = [
    ("/auth/code/request", {"email": EMAIL, "language": "en"}),
    ("/auth/code/verify", CODE_SIGN_IN),
    ("/auth/email/register", CODE_SIGN_IN | {"password": "correct horse"}),
    ("/auth/password/reset", CODE_SIGN_IN | {"password": "correct horse"}),
    ("/auth/email/login", {"email": EMAIL, "password": "correct horse"}),
    ("/auth/google", {"idToken": sign_claims(build_claims("google")), "currency": "EUR"}),
    (
        "/auth/apple",
        {
            "identityToken": sign_claims(build_claims("apple")),
            "nonce": RAW_NONCE,
            "authorizationCode": "code",
        },
    ),
    ("/auth/refresh", {"refreshToken": "token"}),
    ("/auth/logout", {"refreshToken": "token"}),
    ("/sync/push", {"ops": [PRODUCT]}),
    ("/sync/push", {"ops": [build_tag()]}),
    ("/sync/push", {"ops": [build_purchase(PRODUCT, quantityLabel="1 l")]}),
    ("/sync/push", {"ops": [build_profile_edit(create_id())]}),
    ("/sync/push", {"ops": [build_delete(PRODUCT, time=1)]}),
    (
        "/contributions",
        {"id": create_id(), "productId": create_id(), "language": "en", "includeImage": True},
    ),
]

seeded_settings = settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@pytest.fixture(autouse=True)
def prepare_server(httpserver, monkeypatch):
    publish_keys(httpserver, SIGNING_KEY)
    monkeypatch.setattr(limiter, "enabled", False)


def replace_each_value(value):
    """Yield a copy of `value` for each of its nodes, with `PLACEHOLDER` instead of that node."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in replace_each_value(child))
    elif isinstance(value, list) and value:
        yield from ([variant, *value[1:]] for variant in replace_each_value(value[0]))


def test_committed_document_matches_the_routes():
    assert json.loads(render_openapi_document()) == DOCUMENT


@pytest.mark.parametrize(
    ("path", "method"),
    [operation for operation in OPERATIONS if not operation[0].startswith(("/auth/", "/health"))],
)
def test_operation_requires_a_token(client, path, method):
    assert get_problem(client.open(path, method=method)) == (401, "invalid_token")


@pytest.mark.parametrize(("path", "method"), OPERATIONS)
@seeded_settings
@given(data=st.data())
def test_generated_request_gets_a_documented_reply(app, device, path, method, data):
    operation = SCHEMA[path][method]
    case = data.draw(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))

    case.call_and_validate(app=app, headers=device.headers, checks=CHECKS)


def test_valid_bodies_cover_every_json_operation():
    json_paths = {
        path
        for path, method in OPERATIONS
        if "application/json" in SCHEMA[path][method].get_request_payload_content_types()
    }

    assert {path for path, _ in VALID_BODIES} == json_paths


@pytest.mark.parametrize(("path", "valid_body"), VALID_BODIES)
def test_extreme_value_at_any_position_gets_a_documented_reply(device, path, valid_body):
    device.push(PRODUCT | {"id": create_id()})
    case = SCHEMA[path]["post"].Case()

    for template in replace_each_value(valid_body):
        for extreme_value in EXTREME_JSON_VALUES:
            body = json.dumps(template).replace(json.dumps(PLACEHOLDER), extreme_value)
            response = device.request("POST", path, data=body, content_type="application/json")

            case.validate_response(response, checks=CHECKS)


@settings(seeded_settings, max_examples=300)
@given(changes=st.dictionaries(st.integers(0, 450), st.integers(0, 255), min_size=1, max_size=6))
def test_corrupted_jpeg_gets_a_documented_reply(device, changes):
    content = bytearray(build_photo_with_metadata())
    for index, byte in changes.items():
        content[index] = byte

    assert device.put_image(create_id(), bytes(content)).status_code in (204, 413, 422)
