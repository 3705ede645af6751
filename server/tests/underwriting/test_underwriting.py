import pytest

from tests.support.deal_files import build_month, build_position, put_months, put_positions
from tests.support.workspaces import get_json


@pytest.fixture
def deal(workspace):
    return workspace.create_deal()


def test_new_deal_has_an_empty_analysis(workspace, deal):
    analysis = workspace.admin.read(f"/deals/{deal['id']}/analysis")

    assert (analysis["months"], analysis["averages"], analysis["riskFlags"]) == ([], None, [])


def test_months_are_returned_oldest_first_as_their_first_day(workspace, deal):
    analysis = put_months(workspace.admin, deal, build_month("2026-07-31"), build_month("2026-06"))

    assert [month["month"] for month in analysis["months"]] == ["2026-06-01", "2026-07-01"]


def test_put_replaces_the_stored_months(workspace, deal):
    put_months(workspace.admin, deal, build_month("2026-05"), build_month("2026-06"))

    analysis = put_months(workspace.admin, deal, build_month("2026-06", deposits="5"))

    assert [month["deposits"] for month in analysis["months"]] == ["5.00"]


def test_average_daily_balance_can_be_negative(workspace, deal):
    analysis = put_months(workspace.admin, deal, build_month("2026-06", avgDailyBalance="-120.50"))

    assert analysis["averages"]["avgDailyBalance"] == "-120.50"


@pytest.mark.parametrize(
    ("months", "expected_field"),
    [
        ([build_month("2026-06"), build_month("2026-06-15")], "months"),
        ([build_month("2026-13")], "months.0.month"),
        ([build_month("2026-06", deposits="-1")], "months.0.deposits"),
        ([build_month("2026-06", negativeDays=32)], "months.0.negativeDays"),
    ],
)
def test_invalid_months_are_refused_by_field_name(workspace, deal, months, expected_field):
    response = workspace.admin.put(f"/deals/{deal['id']}/analysis", json={"months": months})

    assert [item["field"] for item in get_json(response, 422)["fields"]] == [expected_field]


def test_risk_flags_follow_the_limits_of_the_workspace(workspace, deal):
    workspace.admin.update("/workspace", maxNsfCount=1)

    analysis = put_months(workspace.admin, deal, build_month("2026-06", nsfCount=2))

    assert analysis["riskFlags"] == [{"type": "nsf_count", "value": "2", "limit": "1"}]


def test_put_replaces_the_positions_and_keeps_their_order(workspace, deal):
    put_positions(workspace.admin, deal, build_position())

    page = put_positions(
        workspace.admin,
        deal,
        build_position(funderName="Zephyr"),
        build_position(funderName="Apex"),
    )

    assert [item["funderName"] for item in page["items"]] == ["Zephyr", "Apex"]


def test_positions_come_with_their_total_payment_load(workspace, deal):
    put_months(workspace.admin, deal, build_month("2026-06", deposits="112400"))

    page = put_positions(
        workspace.admin, deal, build_position(), build_position(payment="1037", frequency="weekly")
    )

    assert (page["paymentLoad"]["monthlyCost"], page["paymentLoad"]["pct"]) == ("12578.67", "11.19")


def test_summary_follows_both_months_and_positions(workspace, deal, owner_connection):
    put_positions(workspace.admin, deal, build_position(payment="1000"))
    put_months(workspace.admin, deal, build_month("2026-06", deposits="42000", nsfCount=3))

    summary = owner_connection.execute(
        "SELECT position_count, recent_nsf_count, payment_load_pct"
        " FROM underwriting_summaries WHERE deal_id = %s",
        [deal["id"]],
    ).fetchone()

    assert summary == (1, 3, 50)
