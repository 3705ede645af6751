from pydantic import SecretStr
from sqlalchemy import exists, select

from dev.app import create_dev_app
from dev.seed.accounts import read_accounts_file, seed_workspace
from dev.seed.deal_files import seed_deal_files
from dev.seed.deals import seed_deals
from dev.seed.funding import seed_funding
from dev.seed.inbox import seed_inbox
from dev.seed.notifications import seed_notifications
from tranche.core.resources import Resources
from tranche.core.settings import Settings
from tranche.workspaces.models import Workspace

SEED_STEPS = (seed_deals, seed_deal_files, seed_funding, seed_inbox, seed_notifications)


async def seed_if_empty(settings: Settings) -> None:
    resources: Resources = create_dev_app(settings).state.resources
    async with resources.database.begin_as_owner() as session:
        has_workspace = await session.scalar(select(exists(Workspace.id)))
    if not has_workspace:
        accounts = read_accounts_file()
        for definition in accounts.workspaces:
            print(f"Seeding {definition.name}", flush=True)
            workspace = await seed_workspace(resources, definition, SecretStr(accounts.password))
            for seed_step in SEED_STEPS:
                await seed_step(workspace)
    await resources.database.close()
