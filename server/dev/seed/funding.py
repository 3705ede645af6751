from dev.seed.accounts import SeedWorkspace


async def seed_funding(workspace: SeedWorkspace) -> None:
    pass
