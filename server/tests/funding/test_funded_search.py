import pytest

from tests.support.funding import FundingFixture, get_workspace_date


def fund_deal(workspace, merchant_name, day_offset=-20):
    """Ten payments of $560.00."""
    funded_at = get_workspace_date(day_offset)
    return FundingFixture(workspace, funded_at, merchant_name, amount="4000", termDays=10)


def list_names(workspace, **params):
    return [item["merchantName"] for item in workspace.admin.list_items("/funded-deals", **params)]


def test_search_for_a_word_of_every_deal_changes_no_filters_result(workspace):
    fund_deal(workspace, "New Diner", 0)
    fund_deal(workspace, "Returned Diner", -10).return_payment(0)
    fund_deal(workspace, "Closed Diner", -15).return_payment(0, "R02")
    fund_deal(workspace, "Half Paid Diner").add_payment("2800")
    fund_deal(workspace, "Paid Diner", -30).add_payment("5600")
    filters = ["active", "returns", "renewal_ready", "paid_off"]

    results = {name: list_names(workspace, fundingFilter=name, search="din") for name in filters}

    assert results == {name: list_names(workspace, fundingFilter=name) for name in filters}


def test_search_continues_on_the_next_page(workspace):
    fund_deal(workspace, "Old Diner", -30)
    fund_deal(workspace, "New Diner", -10)

    cursor = workspace.admin.read("/funded-deals", search="diner", limit=1)["nextCursor"]

    assert list_names(workspace, search="diner", cursor=cursor) == ["Old Diner"]


def test_search_follows_a_renamed_broker(workspace):
    fund_deal(workspace, "Harbor HVAC")

    workspace.admin.update(f"/brokers/{workspace.broker['id']}", name="Atlas Brokers")

    assert list_names(workspace, search="summit") == []
    assert list_names(workspace, search="atlas") == ["Harbor HVAC"]


@pytest.mark.parametrize(("role", "has_rows"), [("funding", True), ("underwriter", False)])
def test_search_entries_are_funding_data(workspace, connect_as, role, has_rows):
    fund_deal(workspace, "Harbor HVAC")

    with connect_as(workspace.get_client(role)) as connection:
        rows = connection.execute("SELECT FROM funded_deal_search_entries").fetchall()

    assert bool(rows) == has_rows
