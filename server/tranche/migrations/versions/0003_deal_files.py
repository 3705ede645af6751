"""Create analysis, positions, documents, offers and comments."""

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    pass
