from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.funding import FundingFixture
from tranche.core.money import CENT
from tranche.funding.shares import allocate_amount

SHARE_FIELDS = ("sharePct", "investedAmount", "collectedAmount", "outstandingAmount")


@pytest.fixture
def funding(shared_workspace):
    """Ten payments of $560.00."""
    return FundingFixture(shared_workspace, amount="4000", termDays=10)


def read_shares(funding):
    page = funding.client.read(f"{funding.path}/syndications")
    return [[share[name] for name in SHARE_FIELDS] for share in [*page["items"], page["company"]]]


def test_company_holds_a_deal_that_has_no_participants(funding):
    assert read_shares(funding) == [["100.0000", "4000.00", "0.00", "5600.00"]]


def test_amounts_follow_the_ledger(funding):
    funding.replace_shares("25%")

    funding.clear_payments(0)

    assert read_shares(funding) == [
        ["25.0000", "1000.00", "140.00", "1260.00"],
        ["75.0000", "3000.00", "420.00", "3780.00"],
    ]


def test_fully_syndicated_deal_leaves_no_cent_to_the_company(funding):
    funding.add_payment("0.01")

    funding.replace_shares("50", "50")

    assert read_shares(funding)[-1] == ["0.0000", "0.00", "0.00", "0.00"]


def test_put_replaces_the_participants(funding):
    funding.replace_shares("10", "20")

    response = funding.replace_shares("12.5")

    assert [item["sharePct"] for item in response.json()["items"]] == ["12.5000"]


@pytest.mark.parametrize("share_pcts", [("60", "40.0001"), ("0",), ("-5",), ("1.00001",), ("NaN",)])
def test_invalid_shares_are_refused_and_the_stored_ones_stay(funding, share_pcts):
    funding.replace_shares("10")

    response = funding.replace_shares(*share_pcts)

    assert (response.status_code, read_shares(funding)[0][0]) == (422, "10.0000")


def test_repeated_participant_is_refused(funding):
    items = [{"participantName": name, "sharePct": "5"} for name in ("Larkspur", " larkspur")]

    response = funding.client.put(f"{funding.path}/syndications", json={"items": items})

    assert response.json()["fields"][0]["code"] == "duplicate_participant"


@given(
    amount=st.decimals(-1_000_000, 199_999_999, places=2),
    share_pcts=st.lists(st.decimals(0, 10, places=4), max_size=10),
)
def test_parts_sum_to_the_amount_and_each_is_within_a_cent(amount, share_pcts):
    share_pcts = [*share_pcts, Decimal(100) - sum(share_pcts)]

    parts = allocate_amount(amount, share_pcts)

    assert sum(parts) == amount
    for part, share_pct in zip(parts, share_pcts, strict=True):
        assert abs(part - amount * share_pct / 100) < CENT
