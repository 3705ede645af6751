import json
import random
from base64 import urlsafe_b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.pages import read_all_pages
from tests.support.workspaces import WorkspaceFixture, get_error
from tranche.core.search import build_search_text, extract_query_terms
from tranche.deals.models import DealStatus

NEW_YORK = ZoneInfo("America/New_York")
FIRST_DAY = datetime(2024, 1, 1, tzinfo=UTC)
WORDS = ["Mar", "Market", "Marlowe", "Ma", "A", "Bakery", "Baker's", "Tex-Mex", "Summit", "24/7"]


def list_names(workspace, **params):
    return [deal["merchantName"] for deal in workspace.admin.list_items("/deals", **params)]


@pytest.fixture(scope="module")
def named_workspace(api_url, database_url):
    workspace = WorkspaceFixture(api_url, database_url)
    for name in ["José's Tex-Mex Grill", "100% Fitness", "H&R Towing", "Marlowe Street Bakery"]:
        workspace.create_deal(merchantName=name)
    return workspace


@pytest.mark.parametrize(
    "search", ["joses", "JOSÉ’S", "j", "jo", "gri", "tex-mex", "texmex", "mex", " grill  jose "]
)
def test_search_matches_the_start_of_any_word_as_people_type_it(named_workspace, search):
    assert list_names(named_workspace, search=search) == ["José's Tex-Mex Grill"]


@pytest.mark.parametrize("search", ["akery", "ow", "zq", "marlowes", "marlowe grill", "m_rlowe"])
def test_search_needs_a_word_that_starts_with_each_term(named_workspace, search):
    assert list_names(named_workspace, search=search) == []


@pytest.mark.parametrize("search", ["", "  ", "%", "'&\\"])
def test_search_without_a_letter_or_digit_lists_every_deal(named_workspace, search):
    assert len(list_names(named_workspace, search=search)) == 4


def test_search_combines_merchant_and_broker_words(named_workspace):
    assert list_names(named_workspace, search="summit towing") == ["H&R Towing"]


def test_search_finds_nothing_of_another_workspace(named_workspace, workspace):
    assert list_names(workspace, search="marlowe") == []


def test_search_lists_a_deal_once_when_two_words_match(workspace):
    workspace.create_deal(merchantName="Marlowe Market")

    assert list_names(workspace, search="mar") == ["Marlowe Market"]


def test_search_matches_the_whole_of_a_long_word(workspace):
    workspace.create_deal(merchantName="Supercalifragilisticexpialidocious")

    assert len(list_names(workspace, search="supercalifragilisticexpiali")) == 1
    assert list_names(workspace, search="supercalifragilisticexpialo") == []


def test_search_follows_a_renamed_merchant(workspace):
    deal = workspace.create_deal(merchantName="Harbor HVAC")

    workspace.admin.update(f"/deals/{deal['id']}", merchantName="Juniper Dental")

    assert list_names(workspace, search="harbor") == []
    assert list_names(workspace, search="juniper") == ["Juniper Dental"]


def test_search_follows_a_renamed_broker(workspace):
    workspace.create_deal(merchantName="Harbor HVAC")

    workspace.admin.update(f"/brokers/{workspace.broker['id']}", name="Atlas Brokers")

    assert list_names(workspace, search="summit") == []
    assert list_names(workspace, search="atlas") == ["Harbor HVAC"]


def test_search_follows_a_deal_to_another_broker(workspace):
    deal = workspace.create_deal(merchantName="Harbor HVAC")
    broker = workspace.admin.create("/brokers", name="Atlas Brokers", email="tom@atlas.example")

    workspace.admin.update(f"/deals/{deal['id']}", brokerId=broker["id"])

    assert list_names(workspace, search="summit") == []
    assert list_names(workspace, search="atlas") == ["Harbor HVAC"]


def test_search_follows_a_status_change(workspace):
    deal = workspace.create_deal(merchantName="Harbor HVAC")

    workspace.change_status(deal, "approved")

    assert list_names(workspace, search="harbor", status="new") == []
    assert list_names(workspace, search="harbor", status="approved") == ["Harbor HVAC"]


def test_search_finds_a_name_whose_terms_exceed_an_index_row(workspace):
    name = "-".join(f"{number:02d}" for number in range(63)) + " Bakery"
    assert len(build_search_text(name)) > 4000
    workspace.create_deal(merchantName=name)

    assert list_names(workspace, search="bakery") == [name]
    assert list_names(workspace, search="bakers") == []


def test_most_recently_updated_deal_is_first(workspace):
    first = workspace.create_deal(merchantName="First")
    workspace.create_deal(merchantName="Second")

    workspace.change_status(first, "in_review")

    assert list_names(workspace) == ["First", "Second"]


def test_status_filter_lists_a_deal_once_when_a_status_is_repeated(workspace):
    workspace.create_deal(merchantName="New")
    workspace.change_status(workspace.create_deal(), "approved")

    assert list_names(workspace, status=["new", "new", "declined"]) == ["New"]


def test_broker_filter_lists_only_that_brokers_deals(workspace):
    broker = workspace.admin.create("/brokers", name="Atlas Brokers", email="tom@atlas.example")
    workspace.create_deal(merchantName="Through Atlas", brokerId=broker["id"])
    workspace.create_deal()

    assert list_names(workspace, brokerId=broker["id"]) == ["Through Atlas"]


def test_assignee_filter_lists_only_that_users_deals(workspace):
    workspace.create_deal(merchantName="Mine", assigneeId=workspace.admin.user["id"])
    workspace.create_deal()

    assert list_names(workspace, assigneeId=workspace.admin.user["id"]) == ["Mine"]


@pytest.mark.parametrize(
    ("time_zone", "day", "start", "hour_count"),
    [
        pytest.param("America/New_York", "2024-01-31", "2024-01-31T05:00Z", 24, id="month end"),
        pytest.param("America/New_York", "2024-03-10", "2024-03-10T05:00Z", 23, id="short day"),
        pytest.param("America/New_York", "2024-11-03", "2024-11-03T04:00Z", 25, id="long day"),
        pytest.param("Asia/Tokyo", "2024-02-01", "2024-01-31T15:00Z", 24, id="month start"),
    ],
)
def test_date_filter_covers_a_whole_day_of_the_workspaces_time_zone(
    workspace, time_zone, day, start, hour_count
):
    workspace.admin.update("/workspace", timeZone=time_zone)
    start = datetime.fromisoformat(start)
    end, tick = start + timedelta(hours=hour_count), timedelta(microseconds=1)
    times = {"Before": start - tick, "First": start, "Last": end - tick, "After": end}
    for name, time in times.items():
        workspace.create_deal(merchantName=name, createdAt=time.isoformat())

    assert list_names(workspace, createdFrom=day, createdTo=day) == ["Last", "First"]


def test_date_filter_uses_the_date_received_and_not_the_last_update(workspace):
    deal = workspace.create_deal(merchantName="Old", createdAt="2024-01-15T12:00Z")

    workspace.change_status(deal, "in_review")

    assert list_names(workspace, createdTo="2024-01-15") == ["Old"]
    assert list_names(workspace, createdFrom="2024-01-16") == []


def test_widest_date_range_of_an_empty_workspace_is_empty(workspace):
    assert list_names(workspace, createdFrom="1970-01-01", createdTo="2199-12-31") == []


def test_pages_hold_each_deal_once_when_update_times_tie(workspace):
    ids = [workspace.create_deal(createdAt="2024-01-15T12:00Z")["id"] for _ in range(5)]

    deals = read_all_pages(workspace.admin, "/deals", limit=2)

    assert [deal["id"] for deal in deals] == sorted(ids, reverse=True)


def test_full_last_page_has_no_cursor(named_workspace):
    assert named_workspace.admin.read("/deals", limit=4)["nextCursor"] is None


def test_deal_added_between_pages_does_not_shift_the_next_page(workspace):
    for name in ["First", "Second"]:
        workspace.create_deal(merchantName=name)
    cursor = workspace.admin.read("/deals", limit=1)["nextCursor"]

    workspace.create_deal(merchantName="Third")

    assert list_names(workspace, cursor=cursor) == ["First"]


def encode_values(*values):
    return urlsafe_b64encode(json.dumps(values).encode()).decode()


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "é",
        encode_values(),
        encode_values("2024-01-15T12:00Z"),
        encode_values("2024-01-15T12:00Z", "not an id"),
        encode_values("2024-01-15T12:00", str(uuid4())),
        encode_values("0001-01-01T00:00+14:00", str(uuid4())),
        encode_values(None, None),
    ],
    ids=range(8),
)
def test_altered_cursor_is_refused(named_workspace, cursor):
    response = named_workspace.admin.get("/deals", params={"cursor": cursor})

    assert get_error(response) == (422, "invalid_cursor")


@pytest.fixture(scope="module")
def varied_workspace(api_url, database_url, owner_connection):
    """A workspace of 400 varied deals, many of which share an update time."""
    workspace = WorkspaceFixture(api_url, database_url)
    broker = workspace.admin.create("/brokers", name="Marble Capital", email="a@marble.example")
    workspace.broker_ids = [workspace.broker["id"], broker["id"]]
    generator = random.Random(9)
    for _ in range(400):
        name = " ".join(generator.sample(WORDS, generator.randint(1, 3)))
        created_at = FIRST_DAY + timedelta(hours=generator.randrange(0, 120 * 24, 4))
        owner_connection.execute(
            "INSERT INTO deals (workspace_id, id, merchant_name, search_text, broker_id,"
            " assignee_id, status, created_at, updated_at, status_changed_at, amount_requested,"
            " has_funding) VALUES (%s, %s, %s, %s, %s, %s, %s, %s, %s, now(), 1000, false)",
            [
                workspace.id,
                uuid4(),
                name,
                build_search_text(name),
                generator.choice(workspace.broker_ids),
                generator.choice([None, workspace.admin.user["id"]]),
                generator.choice(list(DealStatus)).value,
                created_at,
                max(created_at, FIRST_DAY + timedelta(days=generator.randrange(0, 150, 10))),
            ],
        )
    workspace.deals = read_all_pages(workspace.admin, "/deals", limit=100)
    assert len(workspace.deals) == 400
    return workspace


def matches_filters(deal, filters):
    """The filters of Cases, stated without an index."""
    words = build_search_text(deal["merchantName"], deal["brokerName"]).split()
    received_on = datetime.fromisoformat(deal["createdAt"]).astimezone(NEW_YORK).date()
    terms = extract_query_terms(filters.get("search", ""))
    return (
        all(any(word.startswith(term) for word in words) for term in terms)
        and deal["status"] in filters.get("status", [deal["status"]])
        and deal["brokerId"] == filters.get("brokerId", deal["brokerId"])
        and deal["assigneeId"] == filters.get("assigneeId", deal["assigneeId"])
        and filters.get("createdFrom", received_on) <= received_on
        and received_on <= filters.get("createdTo", received_on)
    )


TERMS = st.builds(lambda word, length: word[:length], st.sampled_from(WORDS), st.integers(1, 7))
DAYS = st.dates(FIRST_DAY.date() - timedelta(10), FIRST_DAY.date() + timedelta(130))


@settings(max_examples=150)
@given(data=st.data())
def test_pages_equal_a_plain_filter_over_every_deal(varied_workspace, data):
    values_by_filter = {
        "search": st.lists(TERMS, min_size=1, max_size=3).map(" ".join),
        "status": st.lists(st.sampled_from([item.value for item in DealStatus]), min_size=1),
        "brokerId": st.sampled_from(varied_workspace.broker_ids),
        "assigneeId": st.just(varied_workspace.admin.user["id"]),
        "createdFrom": DAYS,
        "createdTo": DAYS,
    }
    names = data.draw(st.lists(st.sampled_from(list(values_by_filter)), min_size=1, max_size=4))
    filters = {name: data.draw(values_by_filter[name]) for name in names}

    deals = read_all_pages(varied_workspace.admin, "/deals", **filters)

    assert deals == [deal for deal in varied_workspace.deals if matches_filters(deal, filters)]
