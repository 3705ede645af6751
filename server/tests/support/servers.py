import secrets
import threading
from contextlib import contextmanager

import uvicorn
from sqlalchemy import make_url

from dev.databases import connect_to_cluster, drop_database, replace_database_name
from dev.environment import get_database_url
from tests.support.polling import find_free_port, wait_until


@contextmanager
def create_test_database():
    """Yield the URL of an empty database whose owner is not a superuser."""
    name = f"tranche_test_{secrets.token_hex(4)}"
    admin_url = replace_database_name(get_database_url(), name)
    with connect_to_cluster(admin_url) as cluster, create_owner(cluster, admin_url) as owner_url:
        owner = make_url(owner_url).username or cluster.info.user
        cluster.execute(f'CREATE DATABASE {name} OWNER "{owner}"')
        try:
            yield owner_url
        finally:
            drop_database(admin_url)


def create_request_role(cluster):
    """The first migration does this too, but parallel test processes would race in it."""
    with cluster.transaction():
        cluster.execute("SELECT pg_advisory_xact_lock(1)")
        if not cluster.execute("SELECT FROM pg_roles WHERE rolname = 'tranche_request'").rowcount:
            cluster.execute("CREATE ROLE tranche_request")
        if not cluster.execute("SELECT pg_has_role('tranche_request', 'USAGE')").fetchone()[0]:
            cluster.execute("GRANT tranche_request TO CURRENT_USER")


@contextmanager
def create_owner(cluster, admin_url):
    create_request_role(cluster)
    if cluster.info.parameter_status("is_superuser") == "off":
        yield admin_url
        return
    url = make_url(admin_url)
    password = secrets.token_hex(8)
    cluster.execute(
        f"CREATE ROLE {url.database} LOGIN PASSWORD '{password}' IN ROLE tranche_request"
    )
    try:
        owner_url = url.set(username=url.database, password=password, host=url.host or "localhost")
        yield owner_url.render_as_string(hide_password=False)
    finally:
        cluster.execute(f"DROP ROLE {url.database}")


@contextmanager
def run_api_server(app):
    """Serve app on a loopback port from a thread, and yield its URL."""
    port = find_free_port()
    server = uvicorn.Server(
        uvicorn.Config(app, port=port, log_level="warning", timeout_graceful_shutdown=2)
    )
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        server.should_exit = True
        thread.join()
