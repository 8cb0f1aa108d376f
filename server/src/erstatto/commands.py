"""The operator's commands: flask --app erstatto.wsgi --help."""

from collections import Counter
from typing import Literal

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from erstatto.core.errors import ApiError
from erstatto.schemas.accounts import StaffAccount
from erstatto.services import key_rotation, restores, retention, staff

staff_commands = AppGroup("staff", help="Manage the accounts of advisors and support agents.")
key_commands = AppGroup("keys", help="Manage the encryption keys.")
restore_commands = AppGroup("restore", help="Put a restored database back into service.")
retention_commands = AppGroup("retention", help="Read the records that are kept of erased accounts.")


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


@key_commands.command("rotate")
def rotate_keys() -> None:
    """Encrypt all rows and objects with the first of ENCRYPTION_KEYS. It can be interrupted and run again."""
    totals: Counter[key_rotation.Outcome] = Counter()
    for name, counts in key_rotation.rotate_keys():
        click.echo(
            f"{name}: {counts['rotated']} rotated, {counts['current']} current, {counts['unreadable']} unreadable"
        )
        totals += counts
    if totals["unreadable"]:
        raise click.ClickException(f"{totals['unreadable']} values are missing or match no key. Keep all keys.")
    if totals["rotated"]:
        click.echo(f"Rotated {totals['rotated']} values. Run this again to check that none is left.")
    else:
        click.echo("Everything uses the first key. The other keys can be removed.")


@restore_commands.command("reconcile")
@click.option(
    "--last-invoice-number",
    type=click.IntRange(min=0),
    required=True,
    help="The highest serial number that an invoice or credit note may have had before the restore.",
)
def reconcile_restored_database(last_invoice_number: int) -> None:
    """Run this once after a restore, before any other process starts."""
    counts = restores.reconcile_database(last_invoice_number)
    click.echo(
        f"Marked {counts.submission_count} open filings as unknown, and restarted {counts.deletion_count} "
        "deletion requests. All users are signed out."
    )


@retention_commands.command("print")
@click.argument("year", type=click.IntRange(2000, 9000))
def print_retention_records(year: int) -> None:
    """Print the records that arose in the calendar year YEAR as JSON Lines, decrypted."""
    for item in retention.iterate_records(year):
        click.echo(item.model_dump_json())
