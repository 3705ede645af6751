from datetime import timedelta

import pytest

from tests.support.funding import FundingFixture, get_workspace_date


def fund_deal(workspace, merchant_name, day_offset=-60):
    """Ten payments of $560.00."""
    funded_at = get_workspace_date(day_offset)
    return FundingFixture(workspace, funded_at, merchant_name, amount="4000", termDays=10)


def list_merchant_names(workspace, **params):
    """Read one row a page, so that every cursor is used."""
    names, cursor_param = [], {}
    while True:
        page = workspace.admin.read("/funded-deals", limit=1, **params, **cursor_param)
        names += [item["merchantName"] for item in page["items"]]
        if page["nextCursor"] is None:
            return names
        cursor_param = {"cursor": page["nextCursor"]}


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["New", "Returned", "Half paid", "Paid"]),
        ({"fundingFilter": "active"}, ["New", "Returned", "Half paid"]),
        ({"fundingFilter": "returns"}, ["Returned"]),
        ({"fundingFilter": "renewal_ready"}, ["Half paid"]),
        ({"fundingFilter": "paid_off"}, ["Paid"]),
    ],
)
def test_filter_lists_its_deals_newest_first(workspace, params, expected_names):
    fund_deal(workspace, "New", 0)
    fund_deal(workspace, "Returned", -10).return_payment(0)
    fund_deal(workspace, "Half paid", -20).add_payment("2800")
    fund_deal(workspace, "Paid", -30).add_payment("5600")

    assert list_merchant_names(workspace, **params) == expected_names


def test_returns_lists_do_not_debit_first_and_then_by_consecutive_returns(workspace):
    return_codes = {"One": ["R01"], "Closed": ["R02"], "Three": ["R01"] * 3, "Two": ["R09"] * 2}
    for merchant_name, codes in return_codes.items():
        funding = fund_deal(workspace, merchant_name)
        for index, code in enumerate(codes):
            funding.return_payment(index, code)

    names = list_merchant_names(workspace, fundingFilter="returns")

    assert names == ["Closed", "Three", "Two", "One"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("joses", ["José's Taquería"]), ("summit pizza", ["Tony's Pizza"]), ("izza", [])],
)
def test_search_matches_the_start_of_merchant_and_broker_words(workspace, search, expected_names):
    fund_deal(workspace, "José's Taquería")
    fund_deal(workspace, "Tony's Pizza")

    assert list_merchant_names(workspace, search=search) == expected_names


def test_summary_of_an_empty_book_is_zero(workspace):
    summary = workspace.admin.read("/funded-deals/summary")

    assert (summary["outstanding"], summary["collectedThisMonth"]) == ("0.00", "0.00")


def test_overpayment_does_not_lower_the_outstanding_total(workspace):
    fund_deal(workspace, "Active").clear_payments(0)
    fund_deal(workspace, "Overpaid").add_payment("6000")

    assert workspace.admin.read("/funded-deals/summary")["outstanding"] == "5040.00"


def test_summary_counts_the_results_of_this_month_only(workspace):
    last_month = str(get_workspace_date().replace(day=1) - timedelta(days=1))
    fund_deal(workspace, "Idle").update_payment(0, "cleared", effectiveDate=last_month)
    funding = fund_deal(workspace, "Active")
    funding.update_payment(0, "cleared", effectiveDate=last_month)
    funding.return_payment(1, effectiveDate=last_month)
    funding.clear_payments(2, 3, 4)
    funding.return_payment(4)

    summary = workspace.admin.read("/funded-deals/summary")

    names = ("collectedThisMonth", "returnedThisMonth", "returnedCountThisMonth")
    assert [summary[name] for name in names] == ["1120.00", "560.00", 1]
