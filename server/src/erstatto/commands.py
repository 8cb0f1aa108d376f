"""The operator's commands: flask --app erstatto.wsgi staff --help."""

from typing import Literal

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from erstatto.core.errors import ApiError
from erstatto.schemas.accounts import StaffAccount
from erstatto.services import staff

staff_commands = AppGroup("staff", help="Manage the accounts of advisors and support agents.")


@staff_commands.command("create")
@click.argument("role", type=click.Choice(["advisor", "agent"]))
@click.argument("email")
@click.option("--name", required=True, help="The name that filers see.")
@click.password_option()
def create_staff_account(role: Literal["advisor", "agent"], email: str, name: str, password: str) -> None:
    """Create an account."""
    try:
        user = staff.create_staff_account(StaffAccount(role=role, email=email, name=name, password=password))
    except (ApiError, ValidationError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Created {user.role} {user.email}.")


@staff_commands.command("disable")
@click.argument("email")
def disable_staff_account(email: str) -> None:
    """End an account's access. An advisor's returns go to the other advisors."""
    try:
        user = staff.disable_staff_account(email.strip().lower())
    except ApiError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Disabled {user.role} {user.email}.")
