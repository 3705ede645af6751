from dev.seed.accounts import SeedWorkspace


async def seed_inbox(workspace: SeedWorkspace) -> None:
    pass
