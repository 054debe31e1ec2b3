"""Configuration, read from the environment and validated at start-up."""

from pathlib import Path
from typing import Annotated, Any, Self

import jwt
import limits
from flask import current_app
from pydantic import AfterValidator, Field, PostgresDsn, RedisDsn, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

VERSION = "1.0.0"

# No statement is prepared: its generic plan would suit the average account, and scan a large one.
POSTGRES_OPTIONS: dict[str, Any] = {"connect_timeout": 5, "prepare_threshold": None}
# Short timeouts keep a push responsive while Redis does not answer.
REDIS_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 2}

# Setting a key enables an integration, which then needs the listed settings.
DEPENDENT_SETTINGS = {
    "google_client_ids": ["google_jwks_url"],
    "apple_client_ids": ["apple_base_url", "apple_team_id", "apple_key_id", "apple_private_key"],
    "open_food_facts_user": ["open_food_facts_url", "open_food_facts_password"],
}


def validate_rate_limit(rate_limit: str) -> str:
    # Flask-Limiter only logs a malformed string, and then applies no limit.
    limits.parse_many(rate_limit)
    return rate_limit


def validate_apple_private_key(key: SecretStr) -> SecretStr:
    if key:
        try:
            jwt.Key.load(key.get_secret_value(), "ES256")
        except jwt.InvalidKeyError as error:
            raise ValueError("expected the PEM text of a P-256 private key") from error
    return key


ApplePrivateKey = Annotated[SecretStr, AfterValidator(validate_apple_private_key)]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
OptionalUrl = Annotated[str, Field(pattern=r"^(https?://\S+)?$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Annotated[Path, AfterValidator(lambda path: path.resolve())]
    cors_origins: list[str] = []
    trusted_proxy_count: int = Field(0, ge=0)

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_sender: str

    operator_name: str
    operator_address: str
    operator_email: str

    google_client_ids: list[str] = []
    google_jwks_url: OptionalUrl = ""

    apple_client_ids: list[str] = []
    apple_base_url: OptionalUrl = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: ApplePrivateKey = SecretStr("")

    open_food_facts_url: OptionalUrl = ""
    open_food_facts_user: str = ""
    open_food_facts_password: SecretStr = SecretStr("")

    rate_limit_sign_in_per_ip: RateLimit = "30 per minute; 300 per hour"
    rate_limit_sign_in_per_address: RateLimit = "10 per 15 minutes"
    rate_limit_code_per_ip: RateLimit = "10 per minute; 60 per hour"
    rate_limit_code_per_address: RateLimit = "5 per hour; 10 per day"
    rate_limit_contributions: RateLimit = "30 per hour; 100 per day"

    @model_validator(mode="after")
    def validate_dependent_settings(self) -> Self:
        for name, dependent_names in DEPENDENT_SETTINGS.items():
            missing_names = [other.upper() for other in dependent_names if not getattr(self, other)]
            if getattr(self, name) and missing_names:
                raise ValueError(f"{name.upper()} requires {', '.join(missing_names)}")
        return self

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
