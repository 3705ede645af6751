"""Generated requests get no 500 and no response that openapi.json does not describe."""

import socket

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.example_requests import OPENAPI_PATH, create_records

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schemathesis.serializer.alias("message/rfc822", "application/octet-stream")
schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(autouse=True)
def resolve_loopback_only(monkeypatch):
    """The API runs in this process, and must not look up a generated mailbox host."""
    resolve = socket.getaddrinfo

    def resolve_if_loopback(host, *arguments, **options):
        if host not in ("127.0.0.1", "localhost"):
            raise socket.gaierror(socket.EAI_NONAME, "Only loopback resolves in this test")
        return resolve(host, *arguments, **options)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_if_loopback)


@pytest.fixture
def records(workspace):
    return workspace.admin, create_records(workspace)


@schema.parametrize()
@settings(max_examples=30, suppress_health_check=list(HealthCheck))
def test_operation_conforms_to_openapi(case, records, api_url):
    client, ids = records
    prefix = case.path.partition("{")[0]
    case.path_parameters = dict.fromkeys(case.path_parameters or (), ids.get(prefix))
    headers = {name: client.headers[name] for name in ("Authorization", "X-Forwarded-For")}

    response = case.call(base_url=api_url, headers=headers, allow_redirects=False)

    case.validate_response(response, checks=CHECKS)
