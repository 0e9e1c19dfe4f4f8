import click
from flask.cli import AppGroup

from haulpost.extensions import db
from haulpost.models.accounts import Role, User
from haulpost.services.account_deletion import close_account
from haulpost.services.auth import find_user_by_email

command = AppGroup("accounts", help="Manage roles and accounts.")


@command.command("grant-moderator")
@click.argument("email")
def grant_moderator_role(email: str) -> None:
    """Make the account with EMAIL a moderator."""
    _set_role(email, Role.MODERATOR)


@command.command("revoke-moderator")
@click.argument("email")
def revoke_moderator_role(email: str) -> None:
    """Make the account with EMAIL an ordinary driver."""
    _set_role(email, Role.DRIVER)


@command.command("delete")
@click.argument("email")
def delete_account(email: str) -> None:
    """Delete the account with EMAIL, for a driver who cannot sign in to do it."""
    user = _get_account(email)
    click.confirm(f"Delete {user.display_name} <{user.email}> and all their data?", abort=True)
    close_account(user)
    db.session.commit()
    click.echo("The account is closed. The task worker purges its data.")


def _set_role(email: str, role: Role) -> None:
    user = _get_account(email)
    user.role = role
    db.session.commit()
    click.echo(f"{user.display_name} <{user.email}> now has the role {role}.")


def _get_account(email: str) -> User:
    user = find_user_by_email(email.strip().lower())
    if user is None:
        raise click.ClickException(f"EMAIL {email!r} has no account; register it in the app first")
    return user
