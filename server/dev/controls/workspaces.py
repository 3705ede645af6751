from fastapi import APIRouter

from tranche.core.dependencies import AppResources
from tranche.workspaces import service
from tranche.workspaces.schemas import WorkspaceCreate

router = APIRouter()


@router.post("/workspaces", status_code=204)
async def create_workspace(resources: AppResources, body: WorkspaceCreate) -> None:
    """Give an end-to-end test its own workspace, as `tranche create-workspace` would."""
    async with resources.database.begin_as_owner() as session:
        await service.create_workspace(session, body)
