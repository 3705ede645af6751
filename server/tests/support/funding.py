"""Funded deals for tests, created through the API."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from tests.support import deal_files
from tranche.core.clock import get_current_date

# $50,000 × 1.40 over 125 banking days is 125 payments of $560.00.
DEFAULT_TERMS = {"amount": "50000", "factorRate": "1.40", "termDays": 125}


def get_workspace_date(day_offset=0) -> date:
    return get_current_date(ZoneInfo("America/New_York")) + timedelta(days=day_offset)


def create_offer(workspace, deal, **terms):
    fields = {**DEFAULT_TERMS, "status": "accepted", **terms}
    return deal_files.create_offer(workspace.admin, deal, **fields)


class FundingFixture:
    """One funded deal. `schedule` holds its original payments as they were written."""

    def __init__(self, workspace, funded_at=None, merchant_name="Tidewater Marine", **terms):
        self.client = workspace.admin
        self.deal = workspace.create_deal(merchantName=merchant_name)
        self.offer = create_offer(workspace, self.deal, **terms)
        self.id = self.deal["id"]
        self.path = f"/funded-deals/{self.id}"
        self.client.create(
            f"/deals/{self.id}/funding",
            offerId=self.offer["id"],
            fundedAt=str(funded_at or get_workspace_date()),
        )
        self.schedule = self.list_payments()

    def read(self):
        return self.client.read(self.path)

    def list_payments(self, **params):
        page = self.client.read(f"{self.path}/payments", limit=100, **params)
        payments = page["items"]
        while cursor := page["nextCursor"]:
            page = self.client.read(f"{self.path}/payments", limit=100, cursor=cursor, **params)
            payments += page["items"]
        return payments

    def get_payment_path(self, index):
        return f"/payments/{self.schedule[index]['id']}"

    def update_payment(self, index, status, **fields):
        return self.client.update(self.get_payment_path(index), status=status, **fields)

    def clear_payments(self, *indexes):
        for index in indexes:
            self.update_payment(index, "cleared")

    def return_payment(self, index, code="R01", **fields):
        return self.update_payment(index, "returned", returnCode=code, **fields)

    def add_payment(self, amount, status="cleared", **fields):
        body = {"amount": amount, "status": status, "dueDate": str(get_workspace_date()), **fields}
        return self.client.create(f"{self.path}/payments", **body)

    def replace_shares(self, *share_pcts):
        items = [
            {"participantName": f"Participant {number}", "sharePct": share_pct}
            for number, share_pct in enumerate(share_pcts, start=1)
        ]
        return self.client.put(f"{self.path}/syndications", json={"items": items})
