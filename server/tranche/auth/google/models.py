"""Google sign-in state. Only the owner's connection can use these tables."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.models import Base, WorkspaceRow, build_foreign_key


class GoogleRequest(Base):
    """A browser that was sent to Google and has not returned."""

    __tablename__ = "google_requests"

    state: Mapped[str] = mapped_column(primary_key=True)
    nonce: Mapped[str]
    code_verifier: Mapped[str]
    """The PKCE secret between this server and Google."""
    app_code_challenge: Mapped[str]
    """The PKCE challenge between the app and this server."""
    app_redirect_url: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class GoogleCode(WorkspaceRow):
    """A single-use code that the app exchanges for a session."""

    __tablename__ = "google_codes"
    __table_args__ = (build_foreign_key("user_id", "users"),)

    code_hash: Mapped[bytes] = mapped_column(primary_key=True, index=True)
    user_id: Mapped[UUID]
    app_code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class GoogleIdentity(WorkspaceRow):
    """The Google account that first signed in as the user, while the user had `email`."""

    __tablename__ = "google_identities"
    __table_args__ = (build_foreign_key("user_id", "users"),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str]
    subject: Mapped[str]
