from dev.seed.accounts import SeedWorkspace


async def seed_deal_files(workspace: SeedWorkspace) -> None:
    pass
