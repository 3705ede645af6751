"""Reads deals with the names of their broker and assignee."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select

from tranche.brokers.models import Broker
from tranche.core.clock import get_start_of_day
from tranche.core.database import RequestContext
from tranche.core.errors import NotFoundError
from tranche.core.pagination import Page, fetch_page
from tranche.core.search import extract_query_terms, match_term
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


async def get_deal(context: RequestContext, deal_id: UUID) -> DealRead:
    row = (await context.session.execute(SELECT_DEALS.where(Deal.id == deal_id))).first()
    if row is None:
        raise NotFoundError("Deal", f"id {deal_id}")
    return DealRead.model_validate(row)


async def list_deals(context: RequestContext, query: DealQuery) -> Page[DealRead]:
    statement = SELECT_DEALS.where(*build_conditions(query, context.user.time_zone))
    return await fetch_page(
        context.session, statement, query, DealRead, (Deal.updated_at, Deal.id), descending=True
    )


def build_conditions(query: DealQuery, time_zone: ZoneInfo) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [
        match_term(Deal.search_text, term) | match_term(Broker.search_text, term)
        for term in extract_query_terms(query.search)
    ]
    if query.status:
        conditions.append(Deal.status.in_(query.status))
    if query.broker_id:
        conditions.append(Deal.broker_id == query.broker_id)
    if query.assignee_id:
        conditions.append(Deal.assignee_id == query.assignee_id)
    if query.created_from:
        conditions.append(Deal.created_at >= get_start_of_day(query.created_from, time_zone))
    if query.created_to:
        next_day = query.created_to + timedelta(days=1)
        conditions.append(Deal.created_at < get_start_of_day(next_day, time_zone))
    return conditions
