from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tranche.core.dependencies import Context, require_permission
from tranche.core.pagination import PageQuery
from tranche.core.permissions import Permission
from tranche.underwriting import service
from tranche.underwriting.schemas import AnalysisRead, AnalysisWrite, PositionPage, PositionsWrite

router = APIRouter(prefix="/deals/{deal_id}", tags=["underwriting"])
can_underwrite = require_permission(Permission.UNDERWRITE)


@router.get("/analysis")
async def get_analysis(context: Context, deal_id: UUID) -> AnalysisRead:
    return await service.get_analysis(context, deal_id)


@router.put("/analysis", dependencies=[can_underwrite])
async def replace_analysis(context: Context, deal_id: UUID, body: AnalysisWrite) -> AnalysisRead:
    await service.replace_analysis(context, deal_id, body)
    return await service.get_analysis(context, deal_id)


@router.get("/positions")
async def list_positions(
    context: Context, deal_id: UUID, query: Annotated[PageQuery, Query()]
) -> PositionPage:
    return await service.list_positions(context, deal_id, query)


@router.put("/positions", dependencies=[can_underwrite])
async def replace_positions(context: Context, deal_id: UUID, body: PositionsWrite) -> PositionPage:
    await service.replace_positions(context, deal_id, body)
    return await service.list_positions(context, deal_id, PageQuery())
