from collections.abc import Callable

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, func, select

from tranche.core.database import create_engine

MIGRATION_LOCK_ID = 1


async def run_alembic(database_url: str, run_command: Callable[[Config], object]) -> None:
    """Run an Alembic command in one transaction, on the owner's connection."""

    def run_on_connection(connection: Connection) -> None:
        connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", "tranche:migrations")
        run_command(config)

    async with create_engine(database_url, poolclass=NullPool).begin() as connection:
        await connection.run_sync(run_on_connection)


async def upgrade_database(database_url: str) -> None:
    await run_alembic(database_url, lambda config: command.upgrade(config, "head"))
