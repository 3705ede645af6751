"""A well-formed request for each operation of openapi.json, about one workspace's records."""

import json
from dataclasses import dataclass

from dev.environment import SERVER_DIRECTORY
from tests.support.chats import Chat
from tests.support.funding import FundingFixture, get_workspace_date
from tests.support.workspaces import get_json

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
BROKER_EMAIL = b"""From: Priya Nair <priya@summit.example>
To: deals@funder.example
Subject: Statements
Message-ID: <statements@summit.example>
Content-Type: multipart/mixed; boundary=part

--part

Statements are attached.
--part
Content-Type: application/pdf
Content-Disposition: attachment; filename=january.pdf

%PDF-1.4
--part--
"""
UPLOAD = {"files": {"file": ("january.pdf", b"%PDF-1.4")}, "data": {"kind": "statement"}}
RAW_EMAIL = {"content": BROKER_EMAIL, "headers": {"Content-Type": "message/rfc822"}}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict

    @property
    def is_public(self):
        return self.path == "/health" or self.path.startswith("/auth/")

    @property
    def query_names(self):
        parameters = self.definition.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


OPERATIONS = [
    Operation(definition["operationId"], method.upper(), path, definition)
    for path, definitions in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, definition in definitions.items()
]


def ingest_broker_email(workspace):
    return get_json(workspace.admin.post("/inbox/messages", **RAW_EMAIL), 201)


def create_records(workspace):
    """Create one record of each kind, and return their ids by the path that precedes an id."""
    admin = workspace.admin
    funding = FundingFixture(workspace)
    colleague = workspace.get_client("sales")
    deal_path = f"/deals/{funding.id}"
    colleague.create(f"{deal_path}/comments", body="@Admin User", mentions=[admin.user["id"]])
    message = ingest_broker_email(workspace)
    reply = admin.create(f"/inbox/threads/{message['threadId']}/replies", body="Thanks")
    return {
        "/ai/threads/": Chat(admin).id,
        "/brokers/": workspace.broker["id"],
        "/deals/": funding.id,
        "/documents/": get_json(admin.post(f"{deal_path}/documents", **UPLOAD), 201)["id"],
        "/funded-deals/": funding.id,
        "/inbox/attachments/": message["attachments"][0]["id"],
        "/inbox/messages/": reply["id"],
        "/inbox/threads/": message["threadId"],
        "/notifications/": admin.list_items("/notifications")[0]["id"],
        "/offers/": funding.offer["id"],
        "/payments/": funding.schedule[0]["id"],
        "/users/": colleague.user["id"],
    }


def build_bodies(ids):
    today = str(get_workspace_date())
    terms = {"amount": "1000", "factorRate": "1.2", "termDays": 10, "frequency": "daily"}
    month = {"deposits": "1", "avgDailyBalance": "1", "nsfCount": 0, "negativeDays": 0}
    position = {"funderName": "Other", "payment": "1", "frequency": "daily", "estBalance": "1"}
    deal = {"merchantName": "Diner", "brokerId": ids["/brokers/"], "amountRequested": "1"}
    return {
        "ask_question": {"content": "pipeline"},
        "change_status": {"status": "closed", "expectedStatus": "funded", "reason": "Paid"},
        "create_broker": {"name": "Atlas", "email": "tom@atlas.example"},
        "create_comment": {"body": "Noted", "mentions": []},
        "create_deal": deal,
        "create_extra_payment": {"status": "cleared", "amount": "1", "dueDate": today},
        "create_offer": terms,
        "create_reply": {"body": "Thanks"},
        "create_user": {"email": f"{ids['/users/']}@new.example", "name": "New", "role": "sales"},
        "preview_offer": terms,
        "record_funding": {"offerId": ids["/offers/"], "fundedAt": today},
        "replace_analysis": {"months": [{"month": "2026-01-01", **month}]},
        "save_mailbox": {"address": "deals@funder.example"},
        "replace_positions": {"items": [position]},
        "replace_syndications": {"items": [{"participantName": "North", "sharePct": "10"}]},
        "update_payment": {"status": "returned", "returnCode": "R01", "effectiveDate": today},
    }


def build_request(operation, ids):
    """Return the arguments of `httpx2.Client.request`. A JSON body defaults to `{}`."""
    prefix, _, rest = operation.path.partition("{")
    url = f"{prefix}{ids[prefix]}{rest.partition('}')[2]}" if rest else prefix
    request = {"method": operation.method, "url": url}
    content_types = operation.definition.get("requestBody", {}).get("content", {})
    if "application/json" in content_types:
        return {**request, "json": build_bodies(ids).get(operation.id, {})}
    if "multipart/form-data" in content_types:
        return {**request, **UPLOAD}
    return {**request, **RAW_EMAIL} if "message/rfc822" in content_types else request
