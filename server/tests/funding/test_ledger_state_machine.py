"""Compares the API with the money rules, written out literally, after random operations."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import uuid4

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.funding import FundingFixture

FUNDED_AT = date(2026, 3, 2)
STATUSES = ["scheduled", "pending", "cleared", "returned"]
DEAL_FIELDS_BY_SHARE_FIELD = {
    "investedAmount": "fundedAmount",
    "collectedAmount": "collectedAmount",
    "outstandingAmount": "balance",
}

share_lists = st.lists(st.decimals("0.0001", "33.3333", places=4), max_size=3) | st.just(
    ["33.3333", "33.3333", "33.3334"]
)


def build_result(status):
    return {"status": status, "returnCode": "R01" if status == "returned" else None}


def sum_amounts(payments):
    return sum(Decimal(payment["amount"]) for payment in payments)


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, workspace, set_today):
        super().__init__()
        self.workspace = workspace
        self.set_today = set_today
        self.today = FUNDED_AT
        self.last_request = None
        set_today(str(self.today))

    @initialize(
        amount=st.decimals("100", "999.99", places=2),
        factor_rate=st.decimals("1", "2", places=4),
        term_days=st.integers(1, 7),
        share_pcts=share_lists,
    )
    def fund_deal(self, amount, factor_rate, term_days, share_pcts):
        terms = {"amount": str(amount), "factorRate": str(factor_rate), "termDays": term_days}
        self.funding = FundingFixture(self.workspace, FUNDED_AT, **terms)
        self.payback_amount = Decimal(self.funding.offer["paybackAmount"])
        self.payments = [dict(payment) for payment in self.funding.schedule]
        self.replace_shares(share_pcts)

    def send_request(self, method, path, body):
        self.last_request = (method, path, body)
        return self.funding.client.request(method, path, json=body).status_code

    @rule(index=st.integers(0, 20), status=st.sampled_from([*STATUSES, "cleared", "returned"]))
    def change_payment(self, index, status):
        payment = self.payments[index % len(self.payments)]
        is_possible = STATUSES.index(status) >= STATUSES.index(payment["status"])

        status_code = self.send_request("PATCH", f"/payments/{payment['id']}", build_result(status))

        assert status_code == (200 if is_possible else 409)
        if is_possible:
            payment["status"] = status

    @rule(amount=st.decimals("0.01", "600", places=2), status=st.sampled_from(STATUSES))
    def add_extra_payment(self, amount, status):
        body = {"id": str(uuid4()), "amount": str(amount), "dueDate": str(self.today)}
        body |= build_result(status)

        assert self.send_request("POST", f"{self.funding.path}/payments", body) == 201
        self.payments.append({**body, "isExtra": True})

    @precondition(lambda self: self.last_request)
    @rule()
    def repeat_last_request(self):
        assert self.send_request(*self.last_request) in (200, 409)

    @rule(share_pcts=share_lists)
    def replace_shares(self, share_pcts):
        assert self.funding.replace_shares(*map(str, share_pcts)).status_code == 200

    @rule(day_count=st.integers(1, 3))
    def advance_date(self, day_count):
        self.today += timedelta(days=day_count)
        self.set_today(str(self.today))

    def filter_payments(self, status):
        return [payment for payment in self.payments if payment["status"] == status]

    def is_past_due(self, payment):
        return payment["dueDate"] < str(self.today)

    def compute_arrears(self, balance):
        owed = [
            payment
            for payment in self.payments
            if not payment["isExtra"]
            and (self.is_past_due(payment) or payment["status"] == "returned")
        ]
        in_flight = [
            payment
            for payment in self.filter_payments("pending")
            if payment["isExtra"] or self.is_past_due(payment)
        ]
        cleared = self.filter_payments("cleared")
        shortfall = sum_amounts(owed) - sum_amounts(cleared) - sum_amounts(in_flight)
        return max(0, min(shortfall, balance))

    @invariant()
    def check_figures(self):
        figures = self.funding.read()
        balance = self.payback_amount - sum_amounts(self.filter_payments("cleared"))
        arrears = self.compute_arrears(balance)

        assert Decimal(figures["balance"]) == balance
        assert Decimal(figures["arrears"]) == arrears
        assert figures["inReturns"] == (arrears > 0 and bool(self.filter_payments("returned")))
        self.check_shares(figures)

    def check_shares(self, figures):
        page = self.funding.client.read(f"{self.funding.path}/syndications")
        shares = [*page["items"], page["company"]]
        for share_field, deal_field in DEAL_FIELDS_BY_SHARE_FIELD.items():
            total = Decimal(figures[deal_field])
            assert sum(Decimal(share[share_field]) for share in shares) == total
            for share in shares:
                exact_part = total * Decimal(share["sharePct"]) / 100
                assert abs(Decimal(share[share_field]) - exact_part) < Decimal("0.01")


def test_balances_arrears_and_shares_stay_exact(workspace, set_today):
    run_state_machine_as_test(
        lambda: LedgerMachine(workspace, set_today),
        settings=settings(max_examples=15, stateful_step_count=20),
    )
