"""Operator commands of the `flask` CLI."""

import click
from flask.cli import with_appcontext

from cartlight.extensions import db
from cartlight.schemas.auth import normalize_email
from cartlight.services import account_deletion, accounts
from cartlight.tasks import enqueue_cleanup
from cartlight.tasks.accounts import clean_up_account


@click.command("delete-account")
@click.argument("email", type=normalize_email)
@click.confirmation_option(prompt="Delete this account with all its records and images?")
@with_appcontext
def delete_account(email: str) -> None:
    """Delete the account of EMAIL, for a user who asks by mail."""
    user = accounts.lock_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No account has the address {email}")
    account_deletion.delete_account(user.id)
    db.session.commit()
    enqueue_cleanup(clean_up_account.s(user.id))
    click.echo(f"Deleted the account of {email}")
