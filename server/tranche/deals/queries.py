"""Reads deals with the names of their broker and assignee.

Building a statement takes longer than PostgreSQL takes to run it, so each one is built once.
"""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, select

from tranche.brokers.models import Broker
from tranche.core.database import RequestContext
from tranche.core.errors import NotFoundError
from tranche.core.pagination import AnySelect, Page, match_page_ids, run_page
from tranche.deals.filters import build_filter_parameters, select_page_ids
from tranche.deals.models import Deal
from tranche.deals.schemas import DealQuery, DealRead
from tranche.workspaces.models import User

# Outer joins keep `deals` as the driving table, so that a page reads only its own rows.
SELECT_DEALS = (
    select(
        Deal.id,
        Deal.workspace_id,
        Deal.merchant_name,
        Deal.merchant_phone,
        Deal.broker_id,
        Broker.name.label("broker_name"),
        Deal.assignee_id,
        User.name.label("assignee_name"),
        Deal.status,
        Deal.has_funding,
        Deal.amount_requested,
        Deal.created_at,
        Deal.updated_at,
    )
    .outerjoin_from(Deal, Broker)
    .outerjoin_from(Deal, User)
)
SELECT_DEAL_BY_ID = SELECT_DEALS.where(Deal.id == bindparam("deal_id"))
SORT_COLUMNS = (Deal.updated_at, Deal.id)


async def get_deal(context: RequestContext, deal_id: UUID) -> DealRead:
    row = (await context.session.execute(SELECT_DEAL_BY_ID, {"deal_id": deal_id})).first()
    if row is None:
        raise NotFoundError("Deal", f"id {deal_id}")
    return DealRead.model_validate(row)


async def list_deals(context: RequestContext, query: DealQuery) -> Page[DealRead]:
    parameters = build_filter_parameters(query, context.user.time_zone)
    statement = select_page(frozenset(parameters), has_cursor=bool(query.cursor))
    return await run_page(context.session, statement, parameters, query, DealRead, SORT_COLUMNS)


@cache
def select_page(parameter_names: frozenset[str], *, has_cursor: bool) -> AnySelect:
    page_ids = select_page_ids(parameter_names, has_cursor=has_cursor)
    ordering = (column.desc() for column in SORT_COLUMNS)
    return SELECT_DEALS.where(match_page_ids(Deal.id, page_ids)).order_by(*ordering)
