"""Subqueries that relate a table to the deal of the enclosing query."""

from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, exists, select
from sqlalchemy.orm import aliased

from tranche.deals.models import Deal
from tranche.workspaces.models import User

Actor = aliased(User, name="actor")


def match_deal(model: Any) -> ColumnElement[bool]:
    """Relate a row of `model` to the deal of the enclosing query."""
    condition: ColumnElement[bool] = (model.workspace_id == Deal.workspace_id) & (
        model.deal_id == Deal.id
    )
    return condition


def select_for_deal(model: Any, *columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    return select(*columns).select_from(model).where(match_deal(model)).correlate(Deal)


def has_row(model: Any, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    row = aliased(model)
    return exists(select_for_deal(row, row.deal_id).where(*conditions))


def select_user_name(model: Any, user_id: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return (
        select(Actor.name)
        .where(Actor.workspace_id == model.workspace_id, Actor.id == user_id)
        .correlate(model)
        .scalar_subquery()
    )
