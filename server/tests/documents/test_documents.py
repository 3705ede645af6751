from pathlib import Path
from random import Random
from uuid import uuid4

import pytest

from tests.support.deal_files import PDF_CONTENT, post_document
from tests.support.workspaces import get_error, get_json
from tranche.documents.file_metadata import detect_content_type
from tranche.documents.uploads import MAX_DOCUMENT_BYTES


@pytest.fixture
def deal(workspace):
    return workspace.create_deal()


@pytest.fixture
def list_stored_files(workspace, settings):
    directory = Path(settings.storage_url.removeprefix("file://")) / workspace.id
    return lambda: [path for path in directory.rglob("*") if path.is_file()]


def upload_document(workspace, deal, **arguments):
    return get_json(post_document(workspace.admin, deal, **arguments), 201)


def download_document(workspace, document):
    return workspace.admin.get(f"/documents/{document['id']}/content")


def test_uploaded_document_is_listed_with_its_name_kind_and_size(workspace, deal):
    upload_document(workspace, deal)

    [document] = workspace.admin.list_items(f"/deals/{deal['id']}/documents")
    assert (document["name"], document["kind"], document["sizeBytes"]) == (
        "June.pdf",
        "statement",
        len(PDF_CONTENT),
    )


def test_download_returns_the_bytes_of_a_file_of_several_chunks(workspace, deal):
    content = Random(0).randbytes(12 * 1024 * 1024)

    response = download_document(workspace, upload_document(workspace, deal, content=content))

    assert response.content == content


def test_download_is_an_attachment_that_a_browser_does_not_render(workspace, deal):
    document = upload_document(
        workspace, deal, file_name="José.html", content=b"<script>", content_type="text/html"
    )

    headers = download_document(workspace, document).headers

    assert headers["Content-Disposition"] == "attachment; filename*=UTF-8''Jos%C3%A9.html"
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("name", ["../../June.pdf", "Statements 6/2026 100%.pdf", "明細書.pdf"])
def test_file_name_stays_text_and_is_no_part_of_the_path(workspace, deal, list_stored_files, name):
    document = upload_document(workspace, deal, file_name=name)

    [path] = list_stored_files()
    assert (document["name"], path.parent.name, path.suffix) == (name, "documents", "")


def test_name_field_replaces_the_file_name_without_its_control_characters(workspace, deal):
    assert upload_document(workspace, deal, name="a\u202eb\r\n.pdf")["name"] == "ab.pdf"


@pytest.mark.parametrize(
    ("first_bytes", "name", "declared_type", "expected_type"),
    [
        (b"%PDF-", "scan", "application/octet-stream", "application/pdf"),
        (b"12345", "Check.JPG", None, "image/jpeg"),
        (b"12345", "data", "Text/CSV; charset=utf-8", "text/csv"),
        (b"12345", "data", "not a type", "application/octet-stream"),
    ],
)
def test_content_type_comes_from_content_declaration_or_name(
    first_bytes, name, declared_type, expected_type
):
    assert detect_content_type(first_bytes, name, declared_type) == expected_type


@pytest.mark.parametrize(
    ("arguments", "expected_field"),
    [({"content": b""}, "file"), ({"kind": "selfie"}, "kind"), ({"name": "x" * 256}, "file")],
)
def test_invalid_upload_is_refused_by_field_name(workspace, deal, arguments, expected_field):
    response = post_document(workspace.admin, deal, **arguments)

    assert [item["field"] for item in get_json(response, 422)["fields"]] == [expected_field]


def test_body_without_a_file_is_refused(workspace, deal):
    response = workspace.admin.post(f"/deals/{deal['id']}/documents", json={"kind": "other"})

    assert get_error(response) == (422, "missing")


def test_file_over_the_limit_is_refused_and_not_stored(workspace, deal, list_stored_files):
    response = post_document(workspace.admin, deal, content=bytes(MAX_DOCUMENT_BYTES + 1))

    assert (get_error(response), list_stored_files()) == ((413, "payload_too_large"), [])


def test_repeated_upload_stores_one_file(workspace, deal, list_stored_files):
    document = upload_document(workspace, deal, id=str(uuid4()))

    response = post_document(workspace.admin, deal, id=document["id"])

    assert (get_json(response), len(list_stored_files())) == (document, 1)


def test_same_id_with_other_content_is_refused_and_not_stored(workspace, deal, list_stored_files):
    document = upload_document(workspace, deal, id=str(uuid4()))

    response = post_document(workspace.admin, deal, id=document["id"], content=PDF_CONTENT.upper())

    assert (get_error(response), len(list_stored_files())) == ((409, "id_conflict"), 1)


def test_file_that_is_missing_from_storage_is_reported(workspace, deal, list_stored_files):
    document = upload_document(workspace, deal)
    list_stored_files()[0].unlink()

    assert get_error(download_document(workspace, document)) == (404, "file_missing")


def test_storage_failure_is_reported_and_adds_no_document(workspace, deal, settings):
    # A file in the way of the workspace's directory makes every write fail.
    (Path(settings.storage_url.removeprefix("file://")) / workspace.id).touch()

    response = post_document(workspace.admin, deal)

    assert get_error(response) == (503, "storage_unavailable")
    assert workspace.admin.list_items(f"/deals/{deal['id']}/documents") == []
