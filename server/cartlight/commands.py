"""Operator commands of the `flask` CLI."""

import click
from flask.cli import with_appcontext

from cartlight.schemas.auth import normalize_email
from cartlight.services import accounts
from cartlight.tasks.accounts import delete_account_and_enqueue_cleanup


@click.command("delete-account")
@click.argument("email", type=normalize_email)
@click.confirmation_option(prompt="Delete this account with all its records and images?")
@with_appcontext
def delete_account(email: str) -> None:
    """Delete the account of EMAIL, for a user who asks by mail."""
    user = accounts.lock_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No account has the address {email}")
    delete_account_and_enqueue_cleanup(user.id)
    click.echo(f"Deleted the account of {email}")
