"""Reads funded deals and the portfolio's totals."""

from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, bindparam, func, select, true
from sqlalchemy.orm import InstrumentedAttribute

from tranche.core.database import RequestContext
from tranche.core.errors import NotFoundError
from tranche.core.pagination import (
    AnySelect,
    Page,
    SortColumn,
    limit_to_page,
    match_page_ids,
    run_page,
)
from tranche.core.search import extract_query_terms
from tranche.core.search_index import build_search_parameters, match_entries
from tranche.deals.models import Deal
from tranche.funding import expressions, ledger
from tranche.funding.models import FundedDeal, FundedDealSearchEntry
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

TODAY = bindparam("today", type_=Date)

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


def match_filter(
    source: expressions.Source, funding_filter: FundingFilter | None
) -> ColumnElement[bool]:
    match funding_filter:
        case FundingFilter.ACTIVE:
            return source.paid_off_on.is_(None)
        case FundingFilter.RETURNS:
            return expressions.match_in_returns(TODAY, source)
        case FundingFilter.RENEWAL_READY:
            return expressions.match_renewal_ready(TODAY, source)
        case FundingFilter.PAID_OFF:
            return source.paid_off_on.is_not(None)
        case None:
            return true()


def get_sort_columns(
    source: expressions.Source, funding_filter: FundingFilter | None
) -> tuple[SortColumn, ...]:
    """All descending. Each order has a partial index in `models`."""
    match funding_filter:
        case FundingFilter.RETURNS:
            return source.do_not_debit, source.consecutive_returns, source.deal_id
        case FundingFilter.PAID_OFF:
            return source.paid_off_on, source.deal_id
        case _:
            return source.funded_at, source.deal_id


@cache
def select_page(
    funding_filter: FundingFilter | None, *, has_search: bool, has_cursor: bool
) -> AnySelect:
    def select_rows(statement: AnySelect, source: expressions.Source) -> AnySelect:
        statement = statement.where(match_filter(source, funding_filter))
        sort_columns = get_sort_columns(source, funding_filter)
        return limit_to_page(statement, sort_columns, descending=True, has_cursor=has_cursor)

    if not has_search:
        return select_rows(SELECT_FUNDED_DEALS, FundedDeal)
    entry = FundedDealSearchEntry
    record_text = select(FundedDeal.search_text).where(FundedDeal.deal_id == entry.deal_id)
    page_ids = select_rows(select(entry.deal_id).where(match_entries(entry, record_text)), entry)
    return SELECT_FUNDED_DEALS.where(match_page_ids(FundedDeal.deal_id, page_ids)).order_by(
        *(column.desc() for column in get_sort_columns(FundedDeal, funding_filter))
    )


async def list_funded_deals(
    context: RequestContext, query: FundedDealQuery
) -> Page[FundedDealRead]:
    terms = extract_query_terms(query.search)
    statement = select_page(
        query.funding_filter, has_search=bool(terms), has_cursor=bool(query.cursor)
    )
    sort_columns = get_sort_columns(FundedDeal, query.funding_filter)
    parameters = build_search_parameters(terms) if terms else {}
    parameters["today"] = context.user.get_current_date()
    return await run_page(
        context.session, statement, parameters, query, FundedDealRead, sort_columns
    )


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
