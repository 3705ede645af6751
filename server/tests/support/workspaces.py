"""API clients for the users of a workspace that belongs to one test."""

import asyncio
import secrets
from functools import cached_property

import httpx2

from tranche.core.database import open_database
from tranche.workspaces.schemas import WorkspaceCreate
from tranche.workspaces.service import create_workspace

PASSWORD = "correct horse battery"
ROLES = ["admin", "underwriter", "sales", "funding", "viewer"]


def run_with_database(database_url, job):
    """Return the result of the coroutine function job(database)."""

    async def run_job():
        async with open_database(database_url) as database:
            return await job(database)

    return asyncio.run(run_job())


def get_json(response, status_code=200):
    assert response.status_code == status_code, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json().get("code")


class ApiClient(httpx2.Client):
    """Each client has its own forwarded address, so that tests share no rate limit."""

    def __init__(self, api_url):
        address = "2001:db8::" + ":".join(secrets.token_hex(2) for _ in range(3))
        super().__init__(
            base_url=api_url, timeout=60, verify=False, headers={"X-Forwarded-For": address}
        )

    def sign_in(self, email):
        body = {"email": email, "password": PASSWORD}
        self.session = get_json(self.post("/auth/password", json=body))
        self.user = self.session["user"]
        self.headers["Authorization"] = f"Bearer {self.session['accessToken']}"
        return self

    def create(self, path, **body):
        return get_json(self.post(path, json=body), 201)

    def update(self, path, **body):
        return get_json(self.patch(path, json=body))

    def read(self, path, **params):
        return get_json(self.get(path, params=params))

    def list_items(self, path, **params):
        return self.read(path, **params)["items"]


class WorkspaceFixture:
    def __init__(self, api_url, database_url, funding_enabled=True):
        self.api_url = api_url
        self.domain = f"{secrets.token_hex(6)}.example"
        body = WorkspaceCreate(
            name=f"Workspace {self.domain}",
            funding_enabled=funding_enabled,
            admin_email=f"admin@{self.domain}",
            admin_name="Admin User",
            admin_password=PASSWORD,
        )

        async def store_workspace(database):
            async with database.begin_as_owner() as session:
                return await create_workspace(session, body)

        self.id = str(run_with_database(database_url, store_workspace).workspace_id)
        self.admin = ApiClient(api_url).sign_in(body.admin_email)
        self.clients_by_role = {"admin": self.admin}

    def create_user(self, role, name=None):
        """Return the client of a new signed-in user."""
        email = f"{role}-{secrets.token_hex(3)}@{self.domain}"
        name = name or f"{role.title()} User"
        self.admin.create("/users", email=email, name=name, role=role, password=PASSWORD)
        return ApiClient(self.api_url).sign_in(email)

    def get_client(self, role):
        if role not in self.clients_by_role:
            self.clients_by_role[role] = self.create_user(role)
        return self.clients_by_role[role]

    @cached_property
    def broker(self):
        return self.admin.create("/brokers", name="Summit ISO", email="priya@summit.example")

    def build_deal_body(self, **fields):
        defaults = {"merchantName": "Marlowe Street Bakery", "amountRequested": "85000"}
        return {**defaults, "brokerId": self.broker["id"], **fields}

    def create_deal(self, **fields):
        return self.admin.create("/deals", **self.build_deal_body(**fields))

    def change_status(self, deal, status, role="admin", **fields):
        expected_status = self.admin.read(f"/deals/{deal['id']}")["status"]
        body = {"status": status, "expectedStatus": expected_status, **fields}
        return self.get_client(role).post(f"/deals/{deal['id']}/status-changes", json=body)
