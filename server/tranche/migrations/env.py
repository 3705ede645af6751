"""Alembic's environment. `runner.run_alembic` supplies the connection."""

from typing import Any, Literal

from alembic import context

from tranche.core.model_registry import import_models
from tranche.core.models import Base, EnumText


def render_item(item_type: str, item: Any, _: Any) -> str | Literal[False]:
    return "sa.Text()" if item_type == "type" and isinstance(item, EnumText) else False


import_models()
context.configure(
    connection=context.config.attributes["connection"],
    target_metadata=Base.metadata,
    render_item=render_item,
)
context.run_migrations()
