"""Expectations that combine those of the earlier sets."""

from tests.assistant.evaluation.blind_grading import (
    expect_answer,
    expect_deals,
    expect_texts,
    list_rows,
)
from tests.assistant.evaluation.second_blind_set.grading import expect_breakdown
from tests.assistant.evaluation.second_blind_set.records import aggregate_by
from tests.assistant.evaluation.third_blind_set.validated_grading import expect_deal_set


def expect_all(*expectations):
    return expect_answer(
        " and ".join(expectation.description for expectation in expectations),
        lambda answer: all(expectation.matches(answer) for expectation in expectations),
    )


def expect_any(*expectations):
    """For a question with more than one correct reading."""
    return expect_answer(
        " or ".join(expectation.description for expectation in expectations),
        lambda answer: any(expectation.matches(answer) for expectation in expectations),
    )


def expect_row_count(row_count):
    return expect_answer(f"{row_count} rows", lambda answer: len(list_rows(answer)) == row_count)


def expect_sorted_deals(deals, key):
    """Exactly these deals, in ascending order of key."""
    return expect_all(expect_deal_set(deals), expect_deals(sorted(deals, key=key), ordered=True))


def expect_payments(payments):
    """One row for each payment, and no other deal."""
    return expect_all(expect_deal_set(payments), expect_row_count(len(payments)))


def expect_threads(threads):
    """One row for each thread, with its subject."""
    if not threads:
        raise ValueError("threads is empty")
    subjects = [thread.subject for thread in threads]
    return expect_all(expect_texts(*subjects), expect_row_count(len(threads)))


def expect_monthly_values(records, get_time, compute_value):
    """One row for each calendar month of get_time(record), with the value of its records."""
    return expect_breakdown(
        aggregate_by(records, lambda record: f"{get_time(record):%Y-%m}-01", compute_value)
    )
