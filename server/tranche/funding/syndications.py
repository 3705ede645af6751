"""Reads and replaces the participants of a funded deal."""

from uuid import UUID

from sqlalchemy import delete

from tranche.core.database import RequestContext
from tranche.core.search import build_search_text
from tranche.funding import shares
from tranche.funding.models import Syndication
from tranche.funding.schemas import ShareRead, SyndicationList, SyndicationRead, SyndicationsUpdate
from tranche.funding.service import get_funded_deal, load_syndications, publish_funding_change


async def replace_syndications(
    context: RequestContext, deal_id: UUID, body: SyndicationsUpdate
) -> None:
    funded_deal = await get_funded_deal(context, deal_id, lock=True)
    await context.session.execute(delete(Syndication).where(Syndication.deal_id == deal_id))
    syndications = [
        Syndication(
            **item.model_dump(),
            workspace_id=funded_deal.workspace_id,
            deal_id=deal_id,
            ordinal=ordinal,
            search_text=build_search_text(item.participant_name),
        )
        for ordinal, item in enumerate(body.items)
    ]
    shares.update_amounts(funded_deal, syndications)
    context.session.add_all(syndications)
    await publish_funding_change(context.session, funded_deal)


async def list_syndications(context: RequestContext, deal_id: UUID) -> SyndicationList:
    # Without the lock, a payment between the two reads would distort the company's remainder.
    funded_deal = await get_funded_deal(context, deal_id, lock=True)
    items = await load_syndications(context.session, deal_id)
    company = ShareRead(
        share_pct=shares.compute_company_share_pct(items),
        invested_amount=funded_deal.funded_amount - sum(item.invested_amount for item in items),
        collected_amount=funded_deal.collected_amount
        - sum(item.collected_amount for item in items),
        outstanding_amount=funded_deal.balance - sum(item.outstanding_amount for item in items),
    )
    return SyndicationList(
        items=[SyndicationRead.model_validate(item) for item in items],
        next_cursor=None,
        company=company,
    )
