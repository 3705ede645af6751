"""The `tranche` command."""

import asyncio
import sys
from collections.abc import Coroutine
from typing import Annotated, Any

import typer
from pydantic import SecretStr, ValidationError

from tranche.core.database import CONNECTION_ERRORS, describe_connection_error, open_database
from tranche.core.errors import ApiError
from tranche.core.settings import DatabaseSettings, load_settings
from tranche.migrations.runner import upgrade_database
from tranche.workspaces import service
from tranche.workspaces.schemas import WorkspaceCreate

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def run_command(command: Coroutine[Any, Any, None]) -> None:
    """Run `command`, and turn an expected failure into one line and exit status 1."""
    try:
        asyncio.run(command)
    except ApiError as error:
        sys.exit(error.detail)
    except CONNECTION_ERRORS as error:
        sys.exit(describe_connection_error(error))


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    run_command(upgrade_database(load_settings(DatabaseSettings).database_url))
    print("The database schema is current.")


@app.command()
def create_workspace(
    name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
    admin_name: Annotated[str, typer.Option()],
    funding_enabled: Annotated[bool, typer.Option("--funding-enabled")] = False,
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the admin's password from stdin.")
    ] = False,
) -> None:
    """Create a company's workspace with its first admin."""
    database_url = load_settings(DatabaseSettings).database_url
    password = SecretStr(sys.stdin.readline().rstrip("\r\n")) if password_stdin else None
    try:
        body = WorkspaceCreate(
            name=name,
            funding_enabled=funding_enabled,
            admin_email=admin_email,
            admin_name=admin_name,
            admin_password=password,
        )
    except ValidationError as error:
        sys.exit("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))

    async def store_workspace() -> None:
        async with open_database(database_url) as database, database.begin_as_owner() as session:
            admin = await service.create_workspace(session, body)
        print(f"Created workspace {admin.workspace_id} with admin {admin.email}.")

    run_command(store_workspace())
