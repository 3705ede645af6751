from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tranche.core.models import WorkspaceRecord


class Broker(WorkspaceRecord):
    __tablename__ = "brokers"
    __table_args__ = (
        Index(None, "workspace_id", "name", "id"),
        Index(None, "workspace_id", "email"),
    )

    name: Mapped[str]
    email: Mapped[str]
    search_text: Mapped[str]
