from pathlib import Path

from cartlight.config import Settings


def build_environment(database_url: str, redis_url: str, media_directory: Path) -> dict[str, str]:
    """Return the required settings. The others are blank, so none is inherited from the shell."""
    return {name.upper(): "" for name in Settings.model_fields} | {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "SECRET_KEY": "a-secret-key-that-only-the-tests-use",
        "MEDIA_DIRECTORY": str(media_directory),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_SENDER": "Cartlight <hello@operator.example>",
        "OPERATOR_NAME": "Example & Co",
        "OPERATOR_ADDRESS": "1 Example Street",
        "OPERATOR_EMAIL": "privacy@operator.example",
    }
