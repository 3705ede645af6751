"""The users who hear about a deal."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from tranche.deals.models import Deal, DealParticipant
from tranche.workspaces.models import User


async def add_participants(session: AsyncSession, deal: Deal, user_ids: Collection[UUID]) -> None:
    rows = [
        {"workspace_id": deal.workspace_id, "deal_id": deal.id, "user_id": user_id}
        for user_id in sorted(user_ids)
    ]
    if rows:
        await session.execute(insert(DealParticipant).values(rows).on_conflict_do_nothing())


async def get_participant_ids(session: AsyncSession, deal: Deal) -> set[UUID]:
    """Return the active participants, so that a caller can tell when nobody is left to notify."""
    stored_ids = await session.scalars(
        select(DealParticipant.user_id).where(DealParticipant.deal_id == deal.id)
    )
    user_ids = {*stored_ids, deal.assignee_id} - {None}
    return set(await session.scalars(select(User.id).where(User.id.in_(user_ids), User.active)))
