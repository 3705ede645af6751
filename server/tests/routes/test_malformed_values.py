"""Puts values that PostgreSQL cannot store into each field of an otherwise valid request."""

import json
from base64 import urlsafe_b64encode
from collections import defaultdict
from uuid import uuid4

import pytest

from tests.support.example_requests import OPERATIONS, build_bodies, build_request

MALFORMED_VALUES = ["a\0b", "a\ud800b", 10**40, -(10**40), 1e308, "1e999999", "0001-01-01", None]
MALFORMED_CURSORS = [
    urlsafe_b64encode(json.dumps([*values, str(uuid4())]).encode()).decode()
    for value in [*MALFORMED_VALUES, "0001-01-01T00:00:00+23:00", 2**31 - 1, True]
    for values in ([value], [value, value], [True, value], [True, value, value])
]
MALFORMED_QUERY_VALUES = ["a\0b", "%", "9" * 40, "0001-01-01", "9999-12-31"]


def replace_each_value(body, replacement):
    """Yield a copy of `body` for each of its leaves, with `replacement` in that leaf."""
    if isinstance(body, dict):
        for name, value in body.items():
            yield from ({**body, name: item} for item in replace_each_value(value, replacement))
    elif isinstance(body, list):
        yield from ([item] for item in replace_each_value(body[0] if body else "", replacement))
    else:
        yield replacement


BODY_OPERATION_IDS = build_bodies(defaultdict(str)).keys()
OPERATIONS_WITH_INPUT = [
    operation
    for operation in OPERATIONS
    if operation.query_names or operation.id in BODY_OPERATION_IDS
]


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT, ids=lambda operation: operation.id)
def test_malformed_value_is_never_a_server_error(record_owner, record_ids, operation):
    request = build_request(operation, record_ids)
    body = request.pop("json", {})
    variants = [
        {"content": json.dumps(variant), "headers": {"Content-Type": "application/json"}}
        for value in MALFORMED_VALUES
        for variant in replace_each_value(body, value)
    ] + [
        {"params": {name: value}}
        for name in operation.query_names
        for value in (MALFORMED_CURSORS if name == "cursor" else MALFORMED_QUERY_VALUES)
    ]

    server_errors = [
        variant
        for variant in variants
        if record_owner.admin.request(**request, **variant).status_code >= 500
    ]

    assert server_errors == []
