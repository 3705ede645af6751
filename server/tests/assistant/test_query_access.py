"""Runs every measure and field of the catalog as every role."""

from dataclasses import replace
from decimal import Decimal
from uuid import uuid4

import pytest

from tests.assistant.evaluation.generator import DEALS, HARBOR, LAKESIDE, OFFERS, SYNDICATORS, TONYS
from tests.assistant.evaluation.storage import open_book
from tranche.assistant import engine
from tranche.assistant.catalog.definitions import DIMENSION_TYPES, Entity, FieldType
from tranche.assistant.catalog.registry import FIELD_LIST, SUBJECT_LIST, get_primary_subject
from tranche.assistant.planning.draft import History
from tranche.assistant.prompt import describe_catalog
from tranche.assistant.query import Filter, Measure, Order, Query
from tranche.core.permissions import Permission, Role, get_permissions

FUNDING_ROLES = ("admin", "funding")
DRAFT_ROLES = ("admin", "underwriter")
FUNDING_ENTITIES = (Entity.FUNDING, Entity.PAYMENT, Entity.SYNDICATION)
FOREIGN_NAME = "Zephyr Outfitters"


def build_field_query(field):
    subject = get_primary_subject(field).name
    if field.type in (FieldType.DATE, FieldType.TIME):
        return Query(type="list", subject=subject, order=Order(field=field.name))
    if field.type == FieldType.FLAG:
        return Query(type="list", subject=subject, filters=[Filter(field=field.name)])
    if field.type in DIMENSION_TYPES:
        return Query(
            type="aggregate",
            subject=subject,
            measures=[Measure(subject=subject)],
            group_by=field.name,
        )
    aggregation = "count" if field.type == FieldType.ID else field.aggregation
    measure = Measure(subject=subject, aggregation=aggregation, field=field.name)
    return Query(type="aggregate", subject=subject, measures=[measure])


# A field can be meant for the rows of another entity, so the subject decides what is read.
QUERIES = [
    *((subject.entity, Query(type="list", subject=subject.name)) for subject in SUBJECT_LIST),
    *((get_primary_subject(field).entity, build_field_query(field)) for field in FIELD_LIST),
]


@pytest.fixture(scope="module")
def other_book(database_url):
    """Another workspace, with funding turned off and one funded deal."""
    with open_book(
        database_url, [replace(LAKESIDE, merchant=FOREIGN_NAME)], [], funding_enabled=False
    ) as stored_book:
        yield stored_book


@pytest.fixture(scope="module")
def answers_by_role(book, other_book):
    return {
        role: [(entity, book.call(role, engine.run_query, query)) for entity, query in QUERIES]
        for role in Role
    }


@pytest.mark.parametrize("role", Role)
def test_funding_data_is_answered_only_for_a_role_with_funding_access(answers_by_role, role):
    outcomes = {
        (answer.outcome, answer.result is None and answer.query is None)
        for entity, answer in answers_by_role[role]
        if entity in FUNDING_ENTITIES
    }
    assert outcomes == (
        {("answered", False)} if role in FUNDING_ROLES else {("not_permitted", True)}
    )


@pytest.mark.parametrize("role", Role)
def test_all_other_data_is_answered_for_every_role(answers_by_role, role):
    outcomes = {
        answer.outcome for entity, answer in answers_by_role[role] if entity not in FUNDING_ENTITIES
    }
    assert outcomes == {"answered"}


def test_an_answer_records_exactly_when_it_used_funding_data(answers_by_role):
    for entity, answer in answers_by_role["admin"]:
        assert (Permission.ACCESS_FUNDING in answer.used_permissions) == (
            entity in FUNDING_ENTITIES
        )


def test_funding_access_changes_no_answer_about_other_data(answers_by_role):
    pairs = zip(answers_by_role["funding"], answers_by_role["sales"], strict=True)
    for (entity, privileged), (_, plain) in pairs:
        assert entity in FUNDING_ENTITIES or privileged.result == plain.result


@pytest.mark.parametrize("role", Role)
def test_draft_offers_appear_only_for_a_role_that_underwrites(answers_by_role, role):
    has_draft = any("Draft'" in repr(answer.result) for _, answer in answers_by_role[role])
    assert has_draft == (role in DRAFT_ROLES)


@pytest.mark.parametrize("role", Role)
def test_an_offer_total_includes_drafts_only_for_a_role_that_underwrites(book, role):
    offers = [offer for offer in OFFERS if offer.status != "draft" or role in DRAFT_ROLES]
    (row,) = book.ask("total offer amount", role).result.rows
    assert Decimal(row.cells[0]) == sum(offer.amount for offer in offers)


@pytest.mark.parametrize("role", Role)
def test_no_answer_names_a_merchant_of_another_workspace(answers_by_role, role):
    assert FOREIGN_NAME not in repr(answers_by_role[role])


def test_a_merchant_of_another_workspace_is_neither_matched_nor_suggested(book, other_book):
    assert other_book.ask("rundown on zephyr").outcome == "answered"
    answer = book.ask("rundown on zephyr")
    assert answer.outcome == "refused"
    assert "Outfitters" not in repr(answer)


def test_an_admin_gets_no_funding_data_while_funding_is_off(other_book):
    queries = [query for entity, query in QUERIES if entity in FUNDING_ENTITIES]
    assert {other_book.call("admin", engine.run_query, query).outcome for query in queries} == {
        "not_permitted"
    }


@pytest.mark.parametrize("role", Role)
def test_a_deal_summary_has_funding_figures_only_with_funding_access(book, role):
    answer = book.ask("rundown on lakeside", role)
    assert (str(LAKESIDE.balance) in repr(answer.result)) == (role in FUNDING_ROLES)
    assert ("payoff" in answer.content) == (role in FUNDING_ROLES)


def test_a_deal_summary_leaves_out_a_draft_for_sales(book):
    deal = next(deal for deal in DEALS if deal.status == "approved" and deal is not TONYS)
    assert "(draft)" in book.ask(f"rundown on {deal.merchant}", "underwriter").content
    assert "(draft)" not in book.ask(f"rundown on {deal.merchant}", "sales").content


def test_a_filter_on_funding_data_is_not_permitted_even_on_deals(book):
    query = Query(type="list", filters=[Filter(field="is_renewal_ready")])
    assert book.call("sales", engine.run_query, query).outcome == "not_permitted"


def test_a_follow_up_inherits_nothing_from_a_query_that_the_role_lost(book):
    previous_query = book.ask("who owes the most").query
    answer = book.call("sales", engine.answer_question, "their positions", History(previous_query))
    assert answer.outcome == "clarification"


def test_the_catalog_for_a_language_model_omits_funding_without_access():
    assert "arrears" in describe_catalog(get_permissions(Role.FUNDING, funding_enabled=True))
    assert "arrears" not in describe_catalog(get_permissions(Role.SALES, funding_enabled=True))


@pytest.mark.parametrize("role", Role)
@pytest.mark.parametrize(
    "question", ["how much does northgate have outstanding", "deals with granite", "oakmnt"]
)
def test_a_reply_names_a_syndicator_only_with_funding_access(book, role, question):
    reply = repr(book.ask(question, role))
    assert any(name in reply for name in SYNDICATORS) == (role in FUNDING_ROLES)


def test_a_clarification_offers_a_syndicator_only_with_funding_access(database_url):
    deals = [
        *(replace(HARBOR, id=uuid4(), merchant=name) for name in ("Oakmont Deli", "Oakmont Gym")),
        replace(LAKESIDE, id=uuid4(), shares={"Oakmont Ridge Fund": Decimal(10)}),
    ]
    with open_book(database_url, deals, []) as stored_book:
        privileged, plain = (
            stored_book.ask("oakmont balance", role) for role in ("admin", "sales")
        )

    assert (privileged.outcome, plain.outcome) == ("clarification", "clarification")
    assert "Oakmont Ridge Fund" in repr(privileged)
    assert "Ridge" not in repr(plain)
