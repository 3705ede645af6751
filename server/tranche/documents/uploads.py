"""Checks a multipart upload, and describes its file."""

import asyncio
import hashlib

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from tranche.core.body_limit import MEGABYTE
from tranche.core.errors import InvalidFieldError, PayloadTooLargeError
from tranche.documents.file_metadata import CONTROL_CHARACTERS, PDF_SIGNATURE, detect_content_type
from tranche.documents.models import DocumentKind
from tranche.documents.schemas import DocumentCreate

MAX_DOCUMENT_BYTES = 50 * MEGABYTE
MAX_NAME_LENGTH = 255

UPLOAD_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": {"type": "string", "format": "binary"},
        "kind": {"type": "string", "enum": list(DocumentKind), "default": DocumentKind.OTHER},
        "name": {"type": "string", "description": "Defaults to the file's name"},
        "id": {"type": "string", "format": "uuid"},
    },
}


def get_uploaded_file(form: FormData) -> UploadFile:
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise InvalidFieldError("file", "missing", "Expected a multipart file part")
    if not file.size:
        raise InvalidFieldError("file", "empty_file", "The file has no content")
    if file.size > MAX_DOCUMENT_BYTES:
        raise PayloadTooLargeError(f"The file exceeds {MAX_DOCUMENT_BYTES // MEGABYTE} MB.")
    return file


async def describe_upload(form: FormData, file: UploadFile) -> DocumentCreate:
    """Leave `file` at its start."""
    name = clean_file_name(str(form.get("name") or file.filename or ""))
    first_bytes = await file.read(len(PDF_SIGNATURE))
    await file.seek(0)
    digest = await asyncio.to_thread(hashlib.file_digest, file.file, "sha256")  # type: ignore[arg-type]
    await file.seek(0)
    fields = {key: value for key, value in form.items() if key != "file"}
    try:
        return DocumentCreate.model_validate(
            fields
            | {
                "name": name,
                "contentType": detect_content_type(first_bytes, name, file.content_type),
                "sizeBytes": file.size,
                "sha256": digest.hexdigest(),
            }
        )
    except ValidationError as error:
        errors = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise RequestValidationError(errors) from None


def clean_file_name(name: str) -> str:
    cleaned_name = CONTROL_CHARACTERS.sub("", name).strip() or "Untitled"
    if len(cleaned_name) > MAX_NAME_LENGTH:
        raise InvalidFieldError(
            "file", "name_too_long", f"The name exceeds {MAX_NAME_LENGTH} characters"
        )
    return cleaned_name
