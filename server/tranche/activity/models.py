from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import WorkspaceRecord, build_foreign_key


class Comment(WorkspaceRecord):
    __tablename__ = "comments"
    __table_args__ = (
        build_foreign_key("deal_id", "deals"),
        build_foreign_key("author_id", "users"),
        Index(None, "workspace_id", "deal_id", "created_at", "id"),
    )

    deal_id: Mapped[UUID]
    author_id: Mapped[UUID]
    body: Mapped[str]
    mentions: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime]
