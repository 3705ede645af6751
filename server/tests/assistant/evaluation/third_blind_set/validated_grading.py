"""Expectations that raise ValueError when the book makes the expected result empty or tied."""

from tests.assistant.evaluation.blind_grading import (
    expect_answer,
    expect_deals,
    list_rows,
    row_has_figure,
)
from tests.assistant.evaluation.second_blind_set.grading import (
    DEFAULT_ROW_LIMIT,
    expect_first_deal,
    expect_record_count,
)
from tests.assistant.evaluation.second_blind_set.records import find_top, select_top


def expect_deal_set(records):
    """Exactly the deals to which records belong, in any order."""
    records = list(records)
    if not 1 <= len(records) <= DEFAULT_ROW_LIMIT:
        raise ValueError(f"records has {len(records)} items; expected 1 to {DEFAULT_ROW_LIMIT}")
    return expect_deals(list(dict.fromkeys(record.deal for record in records)))


def expect_nonzero_count(records):
    records = list(records)
    if not records:
        raise ValueError("records is empty")
    return expect_record_count(records)


def expect_top_deal(records, key):
    """The first row is the deal of the record with the greatest key."""
    return expect_first_deal(find_top(records, key).deal)


def expect_ranking(records, count, key):
    """The deals of the count records with the greatest key, in descending order."""
    return expect_deals([record.deal for record in select_top(records, count, key)], ordered=True)


def expect_top_label(values_by_label, sign=1):
    """The first row has the greatest value, or the least when sign is -1, and names its label."""
    label = find_top(values_by_label, lambda label: sign * values_by_label[label])
    value = values_by_label[label]
    return expect_answer(
        f"top label {label} with {round(value, 4)}",
        lambda answer: any(
            label.lower() in " ".join(filter(None, row.cells)).lower()
            and row_has_figure(answer, row, value)
            for row in list_rows(answer)[:1]
        ),
    )
