"""Reads payments, with their explanations and history."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_

from tranche.core.database import RequestContext
from tranche.core.errors import NotFoundError
from tranche.core.pagination import AnySelect, encode_cursor, fetch_page
from tranche.funding.models import FundedDeal, Payment, PaymentChange, PaymentStatus
from tranche.funding.return_details import describe_return
from tranche.funding.schemas import (
    PaymentChangeRead,
    PaymentColumns,
    PaymentDetail,
    PaymentPage,
    PaymentQuery,
    PaymentRead,
)
from tranche.funding.service import get_funded_deal
from tranche.workspaces.models import User

SORT_COLUMNS = (Payment.due_date, Payment.number)
CONTEXT_ROW_COUNT = 5
"""The rows that a page shows before `aroundPaymentId`."""


async def list_payments(context: RequestContext, deal_id: UUID, query: PaymentQuery) -> PaymentPage:
    funded_deal = await get_funded_deal(context, deal_id)
    conditions = [Payment.deal_id == deal_id]
    if query.status:
        conditions.append(Payment.status.in_(query.status))

    skipped_count = 0
    if query.around_payment_id and not query.cursor:
        anchor = await context.get_record(Payment, query.around_payment_id)
        if anchor.deal_id != deal_id:
            raise NotFoundError("Payment", f"id {anchor.id} and dealId {deal_id}")
        skipped_count, cursor = await skip_to_payment(context, conditions, query, anchor)
        query = query.model_copy(update={"cursor": cursor})

    page = await fetch_page(
        context.session,
        select(Payment.__table__).where(*conditions),
        query,
        PaymentColumns,
        SORT_COLUMNS,
        descending=query.order == "desc",
    )
    return PaymentPage(
        items=await describe_payments(context, funded_deal, page.items),
        next_cursor=page.next_cursor,
        skipped_count=skipped_count,
    )


async def skip_to_payment(
    context: RequestContext,
    conditions: Sequence[ColumnElement[bool]],
    query: PaymentQuery,
    anchor: Payment,
) -> tuple[int, str | None]:
    """Return the number of rows to skip, and the cursor that skips them."""
    sort_key, anchor_key = tuple_(*SORT_COLUMNS), (anchor.due_date, anchor.number)
    is_descending = query.order == "desc"
    statement: AnySelect = select(*SORT_COLUMNS).where(
        *conditions, sort_key > anchor_key if is_descending else sort_key < anchor_key
    )
    preceding_rows = sorted(await context.session.execute(statement), reverse=is_descending)
    skipped_count = len(preceding_rows) - min(CONTEXT_ROW_COUNT, query.limit - 1)
    if skipped_count <= 0:
        return 0, None
    return skipped_count, encode_cursor(preceding_rows[skipped_count - 1], SORT_COLUMNS)


async def get_payment_detail(context: RequestContext, payment_id: UUID) -> PaymentDetail:
    payment = PaymentColumns.model_validate(await context.get_record(Payment, payment_id))
    funded_deal = await get_funded_deal(context, payment.deal_id)
    [description] = await describe_payments(context, funded_deal, [payment])
    changes = await context.session.execute(
        select(PaymentChange.__table__, User.name.label("actor_name"))
        .join_from(PaymentChange, User)
        .where(PaymentChange.payment_id == payment_id)
        .order_by(PaymentChange.changed_at)
    )
    return PaymentDetail(
        **dict(description), changes=[PaymentChangeRead.model_validate(row) for row in changes]
    )


async def describe_payments(
    context: RequestContext, funded_deal: FundedDeal, payments: Sequence[PaymentColumns]
) -> list[PaymentRead]:
    today = context.user.get_current_date()
    returned_ids = {item.id for item in payments if item.status == PaymentStatus.RETURNED}
    related_payments = await load_returns_and_extras(context, funded_deal) if returned_ids else []
    return_details = {
        item.id: describe_return(funded_deal, item, related_payments, today)
        for item in related_payments
        if item.id in returned_ids
    }

    def describe_payment(payment: PaymentColumns) -> PaymentRead:
        is_due = payment.status == PaymentStatus.SCHEDULED and funded_deal.balance > 0
        return PaymentRead(
            **dict(payment),
            is_due=is_due,
            is_overdue=is_due and payment.due_date < today,
            return_details=return_details.get(payment.id),
        )

    return [describe_payment(payment) for payment in payments]


async def load_returns_and_extras(
    context: RequestContext, funded_deal: FundedDeal
) -> list[Payment]:
    statement = select(Payment).where(
        Payment.deal_id == funded_deal.deal_id,
        Payment.is_extra | (Payment.status == PaymentStatus.RETURNED),
    )
    return list(await context.session.scalars(statement))
