"""Create the tables of Google sign-in."""

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    pass
