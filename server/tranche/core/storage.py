"""File storage: a directory or an S3-compatible bucket, as STORAGE_URL names."""

from obstore.store import LocalStore, ObjectStore, S3Store


def open_storage(storage_url: str) -> ObjectStore:
    if storage_url.startswith("file://"):
        return LocalStore.from_url(storage_url, mkdir=True)
    return S3Store.from_url(storage_url)
