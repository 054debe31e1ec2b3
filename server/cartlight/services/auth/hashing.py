import hashlib
import hmac

from cartlight.config import get_settings


def compute_sha256(value: str) -> str:
    return hashlib.sha256(value.encode()).hexdigest()


def compute_hmac(purpose: str, value: str) -> str:
    """Hash a guessable `value` with SECRET_KEY. `purpose` keeps the uses of that key separate."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()
