"""Configuration, read from the environment and validated at start-up."""

from pathlib import Path

from flask import current_app
from pydantic import Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    cors_origins: list[str] = []

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
