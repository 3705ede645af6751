"""File storage: a directory or an S3-compatible bucket, as STORAGE_URL names."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from typing import IO, Any
from urllib.parse import quote

import structlog
from fastapi.responses import StreamingResponse
from obstore.exceptions import BaseError as StorageError
from obstore.store import LocalStore, ObjectStore, S3Store

from tranche.core.errors import NotFoundError, ServiceUnavailableError

DOWNLOAD_CHUNK_BYTES = 256 * 1024
LOCAL_UPLOAD_CHUNK_BYTES = 1024 * 1024
# S3 refuses a smaller part.
S3_UPLOAD_CHUNK_BYTES = 5 * 1024 * 1024
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
}

logger = structlog.get_logger()


def open_storage(storage_url: str) -> ObjectStore:
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    return S3Store.from_url(storage_url)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (StorageError, OSError) as error:
        logger.error("storage_unavailable", error=type(error).__name__)
        raise ServiceUnavailableError(
            "storage_unavailable", "The file storage at STORAGE_URL failed."
        ) from error


async def store_file(storage: ObjectStore, storage_path: str, content: bytes | IO[bytes]) -> None:
    """A file object is sent in chunks, so memory use does not grow with its size."""
    is_local = isinstance(storage, LocalStore)
    chunk_size = LOCAL_UPLOAD_CHUNK_BYTES if is_local else S3_UPLOAD_CHUNK_BYTES
    with translate_storage_errors():
        await storage.put_async(storage_path, content, chunk_size=chunk_size, max_concurrency=1)


async def delete_file(storage: ObjectStore, storage_path: str) -> None:
    with translate_storage_errors():
        await storage.delete_async(storage_path)


async def build_download_response(
    storage: ObjectStore, storage_path: str, name: str, content_type: str
) -> StreamingResponse:
    """Stream a stored file. Its headers keep a browser from rendering or caching it."""
    with translate_storage_errors():
        try:
            result = await storage.get_async(storage_path)
        except FileNotFoundError:
            raise NotFoundError("stored file", "this record", "file_missing") from None
    headers = {
        "Content-Type": content_type,
        "Content-Length": str(result.meta["size"]),
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(name, safe='')}",
        "Content-Security-Policy": "sandbox",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": "no-store",
    }

    async def read_chunks() -> AsyncIterator[bytes]:
        async for chunk in result.stream(DOWNLOAD_CHUNK_BYTES):
            yield bytes(chunk)

    return StreamingResponse(read_chunks(), headers=headers)
