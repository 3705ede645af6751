from dev.seed.accounts import SeedWorkspace


async def seed_notifications(workspace: SeedWorkspace) -> None:
    pass
