import pytest
from sqlalchemy import func, select, text, update
from sqlalchemy.exc import DBAPIError

from tranche.assistant import engine, tabulation
from tranche.assistant.execution import runner
from tranche.assistant.planning.draft import History
from tranche.assistant.query import Filter, Measure, Query
from tranche.deals.models import Deal

READ_SETTINGS = text(
    "SELECT current_setting('transaction_read_only'), current_setting('statement_timeout')"
)


def build_broker_query(name):
    return Query(type="list", filters=[Filter(field="broker", values=[name])])


def test_a_query_cannot_write(book, monkeypatch):
    async def update_deals(context, query):
        await context.session.execute(update(Deal).values(merchant_phone="1"))

    monkeypatch.setattr(tabulation, "run_list", update_deals)
    with pytest.raises(DBAPIError, match="read-only transaction"):
        book.ask("deals in review")


def test_the_transaction_has_its_own_settings_again_after_an_answer(book):
    async def read_settings(context):
        before = (await context.session.execute(READ_SETTINGS)).one()
        await engine.answer_question(context, "pipeline", History())
        return before, (await context.session.execute(READ_SETTINGS)).one()

    before, after = book.call("admin", read_settings)
    assert after == before


def test_a_query_past_the_statement_timeout_is_refused(book, monkeypatch):
    async def sleep_in_database(context, query):
        await context.session.execute(select(func.pg_sleep(60)))

    monkeypatch.setattr(runner, "STATEMENT_TIMEOUT_SECONDS", 0.2)
    monkeypatch.setattr(tabulation, "run_list", sleep_in_database)
    answer = book.call("admin", engine.run_query, Query(type="list"))
    assert (answer.outcome, answer.content) == ("refused", engine.TIMEOUT_MESSAGE)


def test_an_interpretation_states_the_dates(book):
    assert "Oct 1 – Nov 19, 2025" in book.ask("avg factor on accepted offers in Q4").interpretation


def test_an_unknown_word_is_unreadable_and_an_order_is_not(book):
    assert book.ask("deals with zorbles").is_unreadable
    assert not book.ask("approve tonys pizza").is_unreadable


def test_a_stored_query_survives_json(book):
    query = book.ask("top 3 deals over 50k from summit last month").query
    assert Query.model_validate(query.model_dump(mode="json")) == query


def test_a_proposed_query_has_its_names_resolved_and_is_not_run(book):
    answer = book.call("sales", engine.describe_query, build_broker_query("sumit"))
    assert answer.query == build_broker_query("Summit ISO")
    assert answer.result is None


def test_a_proposed_query_with_an_unknown_name_is_unreadable(book):
    assert book.call("sales", engine.describe_query, build_broker_query("Acme")).is_unreadable


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "list", "subject": "users"},
        {"type": "list", "columns": ["password_hash"]},
        {"type": "list", "filters": [Filter(field="status", values=["lost"])]},
        {"type": "list", "filters": [Filter(field="amount_requested", values=["NaN"])]},
        {"type": "list", "filters": [Filter(field="broker", operator="greater", values=["a"])]},
        {"type": "list", "subject": "positions", "period": {"start": "2025-01-01"}},
        {"type": "list", "group_by": "broker"},
        {"type": "aggregate"},
        {
            "type": "aggregate",
            "measures": [Measure(subject="deals", aggregation="sum", field="broker")],
        },
        {
            "type": "aggregate",
            "subject": "offers",
            "measures": [Measure(subject="offers", aggregation="sum", field="amount_requested")],
        },
        {"type": "deal_summary"},
    ],
)
def test_a_query_outside_the_catalog_is_unreadable(book, fields):
    assert book.call("admin", engine.run_query, Query(**fields)).is_unreadable


def test_a_what_if_without_a_term_gives_the_payback_and_no_payment(book):
    answer = book.ask("whats the payback on 40k at 1.42")

    assert answer.content == "The payback is **$56,800**. The payment depends on the term."


def test_a_chip_adds_the_term_to_a_what_if(book):
    question = "whats the payback on 40k at 1.42"
    chip = book.ask(question).suggestions[0]

    assert "100 daily payments of **$568.00**" in book.ask(f"{question} >> {chip}").content


def test_threads_with_no_deal_come_last_in_a_breakdown_by_status(book):
    rows = book.ask("thread count by deal status").result.rows

    assert rows[-1].cells[0] == "None"


def test_a_question_of_more_than_60_words_is_refused_with_that_limit(book):
    assert "up to 60 words" in book.ask("both new and new " * 16).content


def test_a_deal_with_arrears_gets_the_projected_payoff_of_its_summary(book):
    summary = book.ask("rundown on alder creek hardware")
    answer = book.ask("when will alder creek hardware pay off")

    assert "payoff projected for Dec 3, 2025" in summary.content
    assert answer.content.endswith("**Oct 22, 2025**. Payoff is projected for **Dec 3, 2025**.")
