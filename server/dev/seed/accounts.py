"""Creates the workspaces and logins of the repository's dev/accounts.json."""

from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass, field
from random import Random
from uuid import UUID

from pydantic import SecretStr

from dev.environment import SERVER_DIRECTORY
from tranche.auth.sessions import create_sign_in
from tranche.brokers.models import Broker
from tranche.core.database import RequestContext
from tranche.core.permissions import Role
from tranche.core.resources import Resources
from tranche.core.schemas import RequestModel
from tranche.deals.models import Deal
from tranche.workspaces import service
from tranche.workspaces.models import User
from tranche.workspaces.schemas import UserCreate, WorkspaceCreate, WorkspaceUpdate


class WorkspaceDefinition(RequestModel):
    name: str
    domain: str
    funding_enabled: bool
    deal_count: int
    users: list[UserCreate]
    """The first is the admin."""


class AccountsFile(RequestModel):
    password: str
    workspaces: list[WorkspaceDefinition]


@dataclass
class SeedWorkspace:
    """What the seed steps of one workspace share."""

    resources: Resources
    definition: WorkspaceDefinition
    random: Random
    users: list[User]
    sign_in_ids: dict[UUID, UUID]
    brokers: list[Broker] = field(default_factory=list)
    deals: list[Deal] = field(default_factory=list)
    """Newest first."""

    def get_user(self, role: Role) -> User:
        return next(user for user in self.users if user.role == role)

    def begin_as(self, user: User) -> AbstractAsyncContextManager[RequestContext]:
        return self.resources.database.begin_request(self.sign_in_ids[user.id])


def read_accounts_file() -> AccountsFile:
    path = SERVER_DIRECTORY.parent / "dev" / "accounts.json"
    return AccountsFile.model_validate_json(path.read_bytes())


def describe_logins() -> str:
    accounts = read_accounts_file()
    lines = [
        f"  {user.email:<28}{user.role:<13}{workspace.name}"
        for workspace in accounts.workspaces
        for user in workspace.users
    ]
    return "\n".join([f"Logins (password {accounts.password}):", *lines])


async def seed_workspace(
    resources: Resources, definition: WorkspaceDefinition, password: SecretStr
) -> SeedWorkspace:
    admin, *colleagues = definition.users
    body = WorkspaceCreate(
        name=definition.name,
        funding_enabled=definition.funding_enabled,
        admin_email=admin.email,
        admin_name=admin.name,
        admin_password=password,
    )
    async with resources.database.begin_as_owner() as session:
        users = [await service.create_workspace(session, body)]
        for colleague in colleagues:
            colleague.password = password
            users.append(await service.create_user(session, users[0].workspace_id, colleague))
        sign_in_ids = {user.id: (await create_sign_in(session, user)).id for user in users}
    workspace = SeedWorkspace(resources, definition, Random(definition.name), users, sign_in_ids)
    async with workspace.begin_as(users[0]) as context:
        await service.update_workspace(context, WorkspaceUpdate(google_domain=definition.domain))
    return workspace
