"""Each limit holds while the API process cannot allocate what an oversized body would need."""

import re
import resource
from pathlib import Path

import pytest

from tests.support.example_requests import create_records
from tests.support.workspaces import get_error

MEGABYTE = 1024 * 1024
MEMORY_ALLOWANCE = 250 * MEGABYTE
OVERSIZED_MEGABYTES = 400
MULTIPART_START = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'

pytestmark = pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="prlimit needs Linux")


@pytest.fixture
def record_ids(deployment, deployed_workspace):
    """Creates the records, then caps the API's memory."""
    ids = create_records(deployed_workspace)
    pid = deployment.api.process.pid
    used_kilobytes = re.search(r"VmData:\s+(\d+)", Path(f"/proc/{pid}/status").read_text())[1]
    cap = int(used_kilobytes) * 1024 + MEMORY_ALLOWANCE
    original_limits = resource.prlimit(pid, resource.RLIMIT_DATA, (cap, resource.RLIM_INFINITY))
    yield ids
    resource.prlimit(pid, resource.RLIMIT_DATA, original_limits)


def build_path(record_ids, prefix, suffix):
    return f"{prefix}{record_ids.get(prefix, '')}{suffix}"


@pytest.mark.parametrize(
    ("prefix", "suffix", "content_type", "start"),
    [
        ("/deals", "", "application/json", b"["),
        ("/deals/", "/documents", "multipart/form-data; boundary=b", MULTIPART_START),
        ("/inbox/messages", "", "message/rfc822", b"From: a@b.example\r\n\r\n"),
    ],
    ids=["json", "document", "email"],
)
def test_oversized_stream_is_413(
    deployed_workspace, record_ids, prefix, suffix, content_type, start
):
    chunks = iter([start, *[b"1" * MEGABYTE] * OVERSIZED_MEGABYTES])

    response = deployed_workspace.admin.post(
        build_path(record_ids, prefix, suffix),
        content=chunks,
        headers={"Content-Type": content_type},
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("prefix", "suffix", "field", "limit"),
    [
        ("/inbox/threads/", "/replies", "body", 50_000),
        ("/deals/", "/comments", "body", 10_000),
        ("/ai/threads/", "/messages", "content", 1_000),
    ],
)
def test_overlong_text_names_its_limit(
    deployed_workspace, record_ids, prefix, suffix, field, limit
):
    path = build_path(record_ids, prefix, suffix)

    response = deployed_workspace.admin.post(path, json={field: "a" * (limit + 1)})

    assert (response.status_code, str(limit) in response.json()["detail"]) == (422, True)


@pytest.mark.parametrize(
    ("body", "limit"),
    [
        (b"Content-Type: multipart/mixed; boundary=b\n\n" + b"--b\n\nx\n" * 5_000_000, "500"),
        (b"Content-Type: message/rfc822\n\n" * 1_000_000, "20"),
    ],
    ids=["parts", "levels"],
)
@pytest.mark.usefixtures("record_ids")
def test_email_structure_past_a_limit_names_it(deployed_workspace, body, limit):
    response = deployed_workspace.admin.post(
        "/inbox/messages", content=body, headers={"Content-Type": "message/rfc822"}
    )

    assert response.status_code in (413, 422)
    assert limit in response.json()["detail"]
