import asyncio
import json
from io import StringIO

from alembic import command

from dev.environment import SERVER_DIRECTORY
from tranche.main import create_app
from tranche.migrations.runner import run_alembic


def test_alembic_check_finds_no_difference_between_models_and_migrations(database_url):
    output = StringIO()

    def run_check(config):
        config.stdout = output
        command.check(config)

    asyncio.run(run_alembic(database_url, run_check))

    assert "No new upgrade operations detected" in output.getvalue()


def test_openapi_file_is_current(settings):
    stored = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

    assert stored == create_app(settings).openapi(), "Run `npm run generate:api`"
