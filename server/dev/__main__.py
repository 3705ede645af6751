"""Development commands: `python -m dev --help`."""

import asyncio
import json
import os
import signal
import sys
from contextlib import nullcontext
from pathlib import Path
from typing import Annotated

import psycopg
import typer
import uvicorn
from alembic import command
from alembic.script import ScriptDirectory

from dev.app import add_controls, add_preview, create_dev_app
from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.environment import SERVER_DIRECTORY, configure_environment, get_database_url
from dev.google_stand_in import configure_google_stand_in
from dev.processes import GracefulServer, run_worker
from dev.seed.accounts import describe_logins
from dev.seed.runner import seed_if_empty
from dev.smtp_sink import run_smtp_sink
from tranche.core.database import describe_connection_error
from tranche.main import create_app
from tranche.migrations.runner import run_alembic, upgrade_database

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@app.callback()
def select_database(
    database: Annotated[
        str | None, typer.Option(help="Use this database of the cluster at DATABASE_URL.")
    ] = None,
) -> None:
    if database:
        os.environ["DATABASE_URL"] = replace_database_name(get_database_url(), database)


@app.command("prepare")
def prepare_database(reset: Annotated[bool, typer.Option("--reset")] = False) -> None:
    """Create and migrate the database, and seed it if it is empty. --reset drops it first."""
    settings = configure_environment()
    try:
        if reset:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        sys.exit(describe_connection_error(error))
    asyncio.run(upgrade_database(settings.database_url))
    asyncio.run(seed_if_empty(settings))


@app.command("serve")
def serve_api(
    port: int = 8000,
    phone: Annotated[bool, typer.Option(help="Listen on the network, with no controls.")] = False,
    preview: Annotated[Path | None, typer.Option(help="Serve this exported preview.")] = None,
    worker: Annotated[bool, typer.Option(help="Turn off for a database's second server.")] = True,
) -> None:
    """Run the API, the worker, the SMTP sink and the OpenID provider."""
    # A phone cannot reach the provider, which listens on loopback.
    openid_provider = nullcontext() if phone else configure_google_stand_in(port)
    settings = configure_environment(port)
    api = create_dev_app(settings)
    # Before and after uvicorn handles the signal, exiting lets the blocks below clean up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        run_smtp_sink(port + 25, print_codes=True) as smtp_sink,
        run_worker() if worker else nullcontext(),
        openid_provider,
    ):
        if not phone:
            add_controls(api, smtp_sink)
        if preview:
            add_preview(api, preview)
        print(f"API: http://localhost:{port}\n{describe_logins()}", flush=True)
        host = "0.0.0.0" if phone else "127.0.0.1"
        config = uvicorn.Config(api, host, port, log_level="warning", timeout_graceful_shutdown=5)
        GracefulServer(config).run()


@app.command("openapi")
def write_openapi() -> None:
    """Write openapi.json."""
    document = create_app(configure_environment()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


@app.command("revision")
def generate_migration(message: str) -> None:
    """Write a migration from the difference between the models and the migrated database."""
    database_url = get_database_url()
    create_database_if_missing(database_url)
    asyncio.run(upgrade_database(database_url))
    head = ScriptDirectory(SERVER_DIRECTORY / "tranche" / "migrations").get_current_head()
    revision_id = f"{int(head or 0) + 1:04d}"
    asyncio.run(
        run_alembic(
            database_url,
            lambda config: command.revision(config, message, autogenerate=True, rev_id=revision_id),
        )
    )


app()
