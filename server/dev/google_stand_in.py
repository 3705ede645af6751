"""Runs the OpenID provider on loopback, and points the API's Google settings at it."""

import logging
import os
from collections.abc import Iterator, Sequence
from contextlib import AbstractContextManager, contextmanager, nullcontext
from threading import Thread

from werkzeug.serving import make_server

from dev.environment import METRO_URL
from dev.openid_provider import CLIENT_ID, CLIENT_SECRET, Claims, create_provider_app
from dev.seed.accounts import read_accounts_file

PORT_OFFSET = 44


def build_claims(email: str, domain: str | None) -> Claims:
    return {"sub": email, "email": email, "email_verified": True, "hd": domain}


def list_dev_accounts() -> list[Claims]:
    """Return the seeded users, a colleague with no workspace account and a personal account."""
    workspaces = read_accounts_file().workspaces
    domain = workspaces[0].domain
    return [
        *(
            build_claims(user.email, workspace.domain)
            for workspace in workspaces
            for user in workspace.users
        ),
        build_claims(f"no-account@{domain}", domain),
        build_claims("personal@mail.example", None),
    ]


@contextmanager
def run_openid_provider(port: int, api_url: str, accounts: Sequence[Claims] = ()) -> Iterator[None]:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = create_provider_app(f"{api_url}/auth/google/callback", accounts)
    with make_server("127.0.0.1", port, app, threaded=True) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield
        finally:
            server.shutdown()


def build_google_variables(provider_port: int, api_url: str) -> dict[str, str]:
    return {
        "PUBLIC_URL": api_url,
        "GOOGLE_ISSUER_URL": f"http://localhost:{provider_port}",
        "GOOGLE_CLIENT_ID": CLIENT_ID,
        "GOOGLE_CLIENT_SECRET": CLIENT_SECRET,
    }


def configure_google_stand_in(api_port: int) -> AbstractContextManager[None]:
    """Fill in the environment, and return the context that runs the provider.

    If GOOGLE_CLIENT_ID is already set, the API uses Google itself.
    """
    api_url = f"http://localhost:{api_port}"
    redirect_urls = [f"{origin}/auth-redirect.html" for origin in (api_url, METRO_URL)]
    os.environ.setdefault("APP_REDIRECT_URLS", ",".join(redirect_urls))
    if os.environ.get("GOOGLE_CLIENT_ID"):
        return nullcontext()
    provider_port = api_port + PORT_OFFSET
    os.environ.update(build_google_variables(provider_port, api_url))
    return run_openid_provider(provider_port, api_url, list_dev_accounts())
