import asyncio
import os
from contextlib import contextmanager

import psycopg
import pytest
from hypothesis import settings as hypothesis_settings

from dev.app import create_dev_app
from dev.smtp_sink import run_smtp_sink
from tests.support.polling import find_free_port
from tests.support.servers import create_test_database, run_api_server
from tests.support.workspaces import ApiClient, WorkspaceFixture, run_with_database
from tranche.core.outbox import deliver_due_messages
from tranche.core.settings import Settings
from tranche.core.tokens import decode_access_token
from tranche.migrations.runner import upgrade_database

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_test_database() as url:
        asyncio.run(upgrade_database(url))
        yield url


@pytest.fixture(scope="session")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="session")
def smtp_sink(smtp_port):
    with run_smtp_sink(smtp_port) as sink:
        yield sink


@pytest.fixture(scope="session")
def settings_variables(database_url, smtp_port, tmp_path_factory):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "test-secret-key-0123456789-0123456789",
        "CELERY_BROKER_URL": "filesystem://localhost",
        "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
        "MAIL_FROM": "Tranche <no-reply@tranche.example>",
        "STORAGE_URL": tmp_path_factory.mktemp("storage").as_uri(),
    }


@pytest.fixture(scope="session")
def process_environment(settings_variables):
    return {**os.environ, **settings_variables}


@pytest.fixture(scope="session")
def settings(settings_variables):
    return Settings(**{name.lower(): value for name, value in settings_variables.items()})


@pytest.fixture(scope="session")
def api_url(settings):
    with run_api_server(create_dev_app(settings)) as url:
        yield url


@pytest.fixture
def anonymous_client(api_url):
    return ApiClient(api_url)


@pytest.fixture
def workspace(api_url, database_url):
    """A new workspace with funding on."""
    return WorkspaceFixture(api_url, database_url)


@pytest.fixture
def other_workspace(api_url, database_url):
    return WorkspaceFixture(api_url, database_url)


@pytest.fixture(scope="session")
def owner_connection(database_url):
    """An autocommit connection that bypasses row-level security."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def connect_as(database_url, settings):
    """Open a SQL transaction with the row-level security of an ApiClient's user."""

    @contextmanager
    def open_connection(client):
        claims = decode_access_token(settings.secret_key, client.session["accessToken"])
        with psycopg.connect(database_url, options="-c role=tranche_request") as connection:
            connection.execute("SELECT authenticate_request(%s)", [claims.sign_in_id])
            yield connection

    return open_connection


@pytest.fixture(scope="session")
def deliver_mail(database_url, settings, smtp_sink):
    """Run the worker's delivery once, in this process."""
    return lambda: run_with_database(
        database_url, lambda database: deliver_due_messages(database, settings)
    )
