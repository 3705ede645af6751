from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import EnumText, WorkspaceRecord, build_enum_check, build_foreign_key


class DocumentKind(StrEnum):
    STATEMENT = "statement"
    APPLICATION = "application"
    CONTRACT = "contract"
    OTHER = "other"


class Document(WorkspaceRecord):
    __tablename__ = "documents"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        build_enum_check("kind", DocumentKind),
        Index(None, "workspace_id", "deal_id", "uploaded_at", "id"),
    )

    deal_id: Mapped[UUID]
    name: Mapped[str]
    """Display text. It is never a part of `storage_path`."""
    kind: Mapped[DocumentKind] = mapped_column(EnumText(DocumentKind))
    content_type: Mapped[str]
    storage_path: Mapped[str]
    size_bytes: Mapped[int]
    uploaded_at: Mapped[datetime]
