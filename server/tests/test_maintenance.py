import pytest

from cartlight.tasks import SCHEDULE
from cartlight.tasks.maintenance import prune_expired_rows
from tests.support.factories import BARCODE, build_product, build_profile_edit
from tests.support.tables import list_non_empty_tables


@pytest.fixture(autouse=True)
def contribution_path(device, request_code):
    request_code()
    product = build_product(barcode=BARCODE)
    device.push(product, build_profile_edit(device.user_id, contributeOptIn=True))
    return f"/contributions/{device.contribute_product(product).json['id']}"


def test_every_scheduled_task_exists(app):
    assert {entry["task"] for entry in SCHEDULE.values()} <= set(app.extensions["celery"].tasks)


@pytest.mark.parametrize(
    ("backdating_statement", "expected_tables"),
    [
        ("UPDATE sign_in_codes SET expires_at = now() - interval '2 hours'", {"sign_in_codes"}),
        ("UPDATE device_sessions SET expires_at = now()", {"device_sessions", "refresh_tokens"}),
        ("UPDATE applied_ops SET applied_at = now() - interval '366 days'", {"applied_ops"}),
    ],
)
def test_only_expired_rows_are_pruned(database, backdating_statement, expected_tables):
    database.execute(backdating_statement)
    tables_before = list_non_empty_tables(database)

    prune_expired_rows()

    assert tables_before - list_non_empty_tables(database) == expected_tables


@pytest.mark.parametrize(
    ("age", "expected_status"), [("5 minutes", "pending"), ("2 hours", "failed")]
)
def test_contribution_whose_task_was_lost_fails(
    device, database, contribution_path, age, expected_status
):
    database.execute("UPDATE contributions SET created_at = now() - %s::interval", [age])

    prune_expired_rows()

    assert device.request("GET", contribution_path).json["status"] == expected_status
