from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import psycopg
import pytest

from tests.support.funding import FundingFixture, create_offer, get_workspace_date
from tests.support.workspaces import get_error


@pytest.fixture
def deal(workspace):
    return workspace.create_deal()


def post_funding(workspace, deal, offer, role="admin", **fields):
    body = {"offerId": offer["id"], "fundedAt": str(get_workspace_date()), **fields}
    return workspace.get_client(role).post(f"/deals/{deal['id']}/funding", json=body)


def test_last_payment_takes_the_rounding_remainder(workspace):
    funding = FundingFixture(workspace, amount="50000", factorRate="1.35", termDays=110)

    assert [payment["amount"] for payment in funding.schedule] == ["613.64"] * 109 + ["613.24"]


def test_new_funding_owes_its_whole_payback(workspace):
    figures = FundingFixture(workspace).read()

    names = ("fundedAmount", "paybackAmount", "balance", "percentPaid", "arrears")
    assert [figures[name] for name in names] == ["50000.00", "70000.00", "70000.00", "0.00", "0.00"]


def test_weekly_schedule_skips_thanksgiving(workspace):
    funding = FundingFixture(workspace, "2026-11-19", termDays=11, frequency="weekly")

    due_dates = [payment["dueDate"] for payment in funding.schedule]
    assert due_dates == ["2026-11-27", "2026-12-03", "2026-12-10"]


def test_funding_moves_the_deal_to_funded(workspace, deal):
    response = post_funding(workspace, deal, create_offer(workspace, deal), role="funding")

    stored_deal = workspace.admin.read(f"/deals/{deal['id']}")
    assert response.status_code == 201
    assert (stored_deal["status"], stored_deal["hasFunding"]) == ("funded", True)


def test_deal_marked_funded_while_the_module_was_off_can_get_its_funding(workspace, deal):
    offer = create_offer(workspace, deal)
    workspace.admin.update("/workspace", fundingEnabled=False)
    workspace.change_status(deal, "funded")
    workspace.admin.update("/workspace", fundingEnabled=True)

    assert post_funding(workspace, deal, offer).status_code == 201


def test_offer_that_is_not_accepted_cannot_be_funded(workspace, deal):
    offer = create_offer(workspace, deal, status="sent")

    assert get_error(post_funding(workspace, deal, offer)) == (409, "offer_not_accepted")


def test_offer_of_another_deal_cannot_be_funded(workspace, deal):
    offer = create_offer(workspace, workspace.create_deal())

    assert get_error(post_funding(workspace, deal, offer)) == (422, "unknown_offer")


@pytest.mark.parametrize("funded_at", ["2199-01-05", "1972-01-05"])
def test_funding_date_with_a_mistyped_year_is_refused(workspace, deal, funded_at):
    response = post_funding(workspace, deal, create_offer(workspace, deal), fundedAt=funded_at)

    assert get_error(response) == (422, "out_of_range")


def test_repeat_with_the_same_id_returns_the_stored_funding(workspace, deal):
    offer, request_id = create_offer(workspace, deal), str(uuid4())

    first, second = (post_funding(workspace, deal, offer, id=request_id) for _ in range(2))

    assert (first.status_code, second.status_code) == (201, 200)
    assert first.json() == second.json()


def test_one_of_several_concurrent_fundings_succeeds(workspace, deal):
    offer = create_offer(workspace, deal)

    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(lambda _: post_funding(workspace, deal, offer), range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


def test_only_an_admin_backdates_the_status_change(workspace, deal):
    offer = create_offer(workspace, deal)

    response = post_funding(workspace, deal, offer, role="funding", changedAt=deal["createdAt"])

    assert response.status_code == 403
    assert workspace.admin.list_items("/funded-deals") == []


def test_funded_offer_cannot_change_through_the_api(workspace):
    offer = FundingFixture(workspace).offer

    response = workspace.get_client("underwriter").patch(
        f"/offers/{offer['id']}", json={"status": "rejected"}
    )

    assert response.status_code == 409


def test_funded_offer_cannot_change_in_sql(workspace, owner_connection):
    offer = FundingFixture(workspace).offer

    with pytest.raises(psycopg.errors.ForeignKeyViolation):
        owner_connection.execute("UPDATE offers SET term_days = 9 WHERE id = %s", [offer["id"]])
