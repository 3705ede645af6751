from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from tranche.core.database import RequestContext
from tranche.core.pagination import PageQuery, fetch_page
from tranche.deals.models import Deal
from tranche.deals.service import mark_deal_updated
from tranche.underwriting.averages import compute_averages
from tranche.underwriting.models import BankAnalysis, Position, UnderwritingSummary
from tranche.underwriting.payment_load import PaymentLoad, compute_payment_load
from tranche.underwriting.risk_flags import find_risk_flags
from tranche.underwriting.schemas import (
    AnalysisRead,
    AnalysisWrite,
    PaymentLoadRead,
    PositionPage,
    PositionRead,
    PositionsWrite,
)
from tranche.underwriting.summaries import build_summary
from tranche.workspaces.service import get_workspace


async def load_months(context: RequestContext, deal_id: UUID) -> Sequence[BankAnalysis]:
    statement = select(BankAnalysis).where(BankAnalysis.deal_id == deal_id)
    return (await context.session.scalars(statement.order_by(BankAnalysis.month))).all()


async def load_positions(context: RequestContext, deal_id: UUID) -> Sequence[Position]:
    statement = select(Position).where(Position.deal_id == deal_id)
    return (await context.session.scalars(statement.order_by(Position.ordinal))).all()


async def get_analysis(context: RequestContext, deal_id: UUID) -> AnalysisRead:
    await context.get_record(Deal, deal_id)
    months = await load_months(context, deal_id)
    positions = await load_positions(context, deal_id)
    return AnalysisRead.model_validate(
        {
            "deal_id": deal_id,
            "months": months,
            "averages": compute_averages(months),
            "risk_flags": find_risk_flags(months, positions, await get_workspace(context)),
        }
    )


async def get_payment_load(context: RequestContext, deal_id: UUID) -> PaymentLoad:
    """Return the load of the deal's existing positions, or raise NotFoundError."""
    await context.get_record(Deal, deal_id)
    months = await load_months(context, deal_id)
    positions = await load_positions(context, deal_id)
    workspace = await get_workspace(context)
    return compute_payment_load(months, positions, workspace.max_payment_load_pct)


async def list_positions(context: RequestContext, deal_id: UUID, query: PageQuery) -> PositionPage:
    payment_load = await get_payment_load(context, deal_id)
    statement = select(*Position.__table__.columns).where(Position.deal_id == deal_id)
    page = await fetch_page(
        context.session, statement, query, PositionRead, (Position.ordinal,), descending=False
    )
    return PositionPage(
        items=page.items,
        next_cursor=page.next_cursor,
        payment_load=PaymentLoadRead.model_validate(payment_load),
    )


async def replace_analysis(context: RequestContext, deal_id: UUID, body: AnalysisWrite) -> None:
    deal = await context.get_record(Deal, deal_id, lock=True)
    await context.session.execute(delete(BankAnalysis).where(BankAnalysis.deal_id == deal.id))
    context.session.add_all(build_months(deal, body))
    await refresh_summary(context, deal)


async def replace_positions(context: RequestContext, deal_id: UUID, body: PositionsWrite) -> None:
    deal = await context.get_record(Deal, deal_id, lock=True)
    await context.session.execute(delete(Position).where(Position.deal_id == deal.id))
    context.session.add_all(build_positions(deal, body))
    await refresh_summary(context, deal)


def build_months(deal: Deal, body: AnalysisWrite) -> list[BankAnalysis]:
    return [
        BankAnalysis(workspace_id=deal.workspace_id, deal_id=deal.id, **month.model_dump())
        for month in body.months
    ]


def build_positions(deal: Deal, body: PositionsWrite) -> list[Position]:
    return [
        Position(
            workspace_id=deal.workspace_id, deal_id=deal.id, ordinal=ordinal, **item.model_dump()
        )
        for ordinal, item in enumerate(body.items, start=1)
    ]


async def refresh_summary(context: RequestContext, deal: Deal) -> None:
    months = await load_months(context, deal.id)
    positions = await load_positions(context, deal.id)
    await context.session.execute(
        delete(UnderwritingSummary).where(UnderwritingSummary.deal_id == deal.id)
    )
    context.session.add(build_summary(deal, months, positions))
    await mark_deal_updated(context.session, deal)
