"""Reads funded deals and the portfolio's totals."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, any_, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute

from tranche.core.database import RequestContext
from tranche.core.errors import NotFoundError
from tranche.core.pagination import (
    AnySelect,
    Page,
    SortColumn,
    build_page,
    build_page_parameters,
    limit_to_page,
)
from tranche.core.search import extract_query_terms, match_term
from tranche.deals.models import Deal
from tranche.funding import expressions, ledger
from tranche.funding.models import FundedDeal
from tranche.funding.return_codes import get_return_code
from tranche.funding.schemas import (
    FundedDealDetail,
    FundedDealQuery,
    FundedDealRead,
    FundingFilter,
    FundingSummary,
    NextPayment,
)
from tranche.funding.service import get_funded_deal, load_payments

STORED_COLUMNS = [
    column for column in FundedDeal.__table__.columns if column.key in FundedDealRead.model_fields
]

# All descending. Each order has a partial index in `models`.
DEFAULT_SORT_COLUMNS = (FundedDeal.funded_at, FundedDeal.deal_id)
SORT_COLUMNS_BY_FILTER: dict[FundingFilter | None, tuple[SortColumn, ...]] = {
    FundingFilter.RETURNS: (
        FundedDeal.do_not_debit,
        FundedDeal.consecutive_returns,
        FundedDeal.deal_id,
    ),
    FundingFilter.PAID_OFF: (FundedDeal.paid_off_on, FundedDeal.deal_id),
}

TODAY = bindparam("today", type_=Date)
CONDITIONS_BY_FILTER = {
    FundingFilter.ACTIVE: expressions.IS_ACTIVE,
    FundingFilter.RETURNS: expressions.match_in_returns(TODAY),
    FundingFilter.RENEWAL_READY: expressions.match_renewal_ready(TODAY),
    FundingFilter.PAID_OFF: expressions.IS_PAID_OFF,
}

# The outer join keeps `funded_deals` as the driving table, so a page reads only its own rows.
SELECT_FUNDED_DEALS: AnySelect = select(
    *STORED_COLUMNS,
    Deal.merchant_name,
    Deal.merchant_phone,
    expressions.PERCENT_PAID.label("percent_paid"),
    expressions.build_arrears(TODAY).label("arrears"),
    expressions.match_in_returns(TODAY).label("in_returns"),
    expressions.match_renewal_ready(TODAY).label("renewal_ready"),
).outerjoin_from(FundedDeal, Deal)


async def list_funded_deals(
    context: RequestContext, query: FundedDealQuery
) -> Page[FundedDealRead]:
    statement = SELECT_FUNDED_DEALS
    if query.funding_filter:
        statement = statement.where(CONDITIONS_BY_FILTER[query.funding_filter])
    if terms := extract_query_terms(query.search):
        statement = statement.where(match_search(terms))
    sort_columns = SORT_COLUMNS_BY_FILTER.get(query.funding_filter, DEFAULT_SORT_COLUMNS)
    result = await context.session.execute(
        limit_to_page(statement, sort_columns, descending=True, has_cursor=bool(query.cursor)),
        {"today": context.user.get_current_date(), **build_page_parameters(query, sort_columns)},
    )
    return build_page(result, query, FundedDealRead, sort_columns)


def match_search(terms: list[str]) -> ColumnElement[bool]:
    """The array makes PostgreSQL scan the funded deals' names once, and not look up each deal."""
    deal_ids = select(Deal.id).where(
        Deal.has_funding, *(match_term(Deal.full_search_text, term) for term in terms)
    )
    return FundedDeal.deal_id == any_(func.array(deal_ids.correlate(None).scalar_subquery()))


async def get_funded_deal_detail(context: RequestContext, deal_id: UUID) -> FundedDealDetail:
    today = context.user.get_current_date()
    statement = SELECT_FUNDED_DEALS.where(FundedDeal.deal_id == deal_id)
    row = (await context.session.execute(statement, {"today": today})).mappings().first()
    if row is None:
        raise NotFoundError("FundedDeal", f"dealId {deal_id}")
    funded_deal = await get_funded_deal(context, deal_id)
    payments = await load_payments(context.session, deal_id)
    next_payment = ledger.find_next_payment(funded_deal, payments, today)
    return FundedDealDetail(
        **row,
        return_reason=get_return_code(funded_deal.return_code).reason,
        next_payment=NextPayment.model_validate(next_payment) if next_payment else None,
        projected_payoff_date=ledger.project_payoff_date(funded_deal, payments, today),
    )


def sum_where(
    column: InstrumentedAttribute[Any], condition: ColumnElement[bool], default: Decimal | int
) -> ColumnElement[Any]:
    return func.coalesce(func.sum(column).filter(condition), default)


async def get_summary(context: RequestContext) -> FundingSummary:
    """One pass over the funded deals' stored totals. It reads no payment."""
    today = context.user.get_current_date()
    month = today.replace(day=1)
    is_this_month = FundedDeal.activity_month == month
    zero_amount = Decimal("0.00")
    columns = {
        "outstanding": sum_where(FundedDeal.balance, expressions.IS_ACTIVE, zero_amount),
        "collected_this_month": sum_where(
            FundedDeal.month_collected_amount, is_this_month, zero_amount
        ),
        "returned_this_month": sum_where(
            FundedDeal.month_returned_amount, is_this_month, zero_amount
        ),
        "returned_count_this_month": sum_where(FundedDeal.month_returned_count, is_this_month, 0),
        "funded_deal_count": func.count(),
        "in_returns_count": func.count().filter(expressions.match_in_returns(today)),
    }
    statement = select(*(column.label(name) for name, column in columns.items()))
    row = (await context.session.execute(statement)).mappings().one()
    return FundingSummary(month=month, **row)
