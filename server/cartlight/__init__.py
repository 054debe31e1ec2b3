"""Accounts, sync and media API of the Cartlight app."""

from cartlight.application import create_app

__all__ = ["create_app"]
