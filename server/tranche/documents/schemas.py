from datetime import datetime
from uuid import UUID

from pydantic import Field

from tranche.core.schemas import CreateModel, ResponseModel
from tranche.documents.models import DocumentKind


class DocumentCreate(CreateModel):
    """Describes a file without its storage path, which differs between repeats of one upload."""

    name: str
    kind: DocumentKind = DocumentKind.OTHER
    content_type: str
    size_bytes: int
    sha256: str | None = Field(default=None, description="Tells a repeat from another file")


class DocumentRead(ResponseModel):
    id: UUID
    deal_id: UUID
    name: str
    kind: DocumentKind
    content_type: str
    size_bytes: int
    uploaded_at: datetime
