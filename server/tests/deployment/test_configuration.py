import pytest
from pydantic import ValidationError

from cartlight.config import Settings


@pytest.fixture(autouse=True)
def set_valid_environment(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name",
    ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "MEDIA_DIRECTORY", "MAIL_SERVER", "OPERATOR_NAME"],
)
def test_required_setting_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    "name", ["GOOGLE_JWKS_URL", "APPLE_PRIVATE_KEY", "OPEN_FOOD_FACTS_PASSWORD"]
)
def test_partly_configured_integration_is_refused(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=f"requires {name}"):
        Settings()


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "APPLE_PRIVATE_KEY", "APPLE_BASE_URL", "DATABASE_URL"]
)
def test_invalid_value_is_refused_without_being_printed(monkeypatch, name):
    monkeypatch.setenv(name, "confidential")

    with pytest.raises(ValidationError, match=name.lower()) as error:
        Settings()

    assert "confidential" not in str(error.value)


def test_malformed_rate_limit_is_refused(monkeypatch):
    monkeypatch.setenv("RATE_LIMIT_CODE_PER_IP", "5 a minute")

    with pytest.raises(ValidationError, match="rate_limit_code_per_ip"):
        Settings()
