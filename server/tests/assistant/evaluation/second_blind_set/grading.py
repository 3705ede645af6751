"""Expectations that accept each answer shape in which the expected value is stated."""

import re
from decimal import Decimal

from tests.assistant.evaluation.blind_grading import (
    NUMERIC_TYPES,
    expect_answer,
    expect_leader,
    list_rows,
    row_has_figure,
)
from tests.assistant.evaluation.second_blind_set.records import find_top

DEFAULT_ROW_LIMIT = 25
BOLD_FIGURE_PATTERN = re.compile(r"\*\*\$?(\d[\d,]*(?:\.\d+)?)(?:%| [a-z ]+)?\*\*")


def content_has_figure(answer, expected):
    """A bold figure of the content equals expected, within rounding and within 1%."""
    for text in BOLD_FIGURE_PATTERN.findall(answer.content):
        figure = Decimal(text.replace(",", ""))
        rounding_error = Decimal(1).scaleb(figure.as_tuple().exponent) / 2
        if abs(figure - expected) <= min(rounding_error, Decimal(expected) / 100):
            return True
    return False


def answer_has_figure(answer, expected, row_limit=None):
    rows = list_rows(answer)[:row_limit]
    return content_has_figure(answer, expected) or any(
        row_has_figure(answer, row, expected) for row in rows
    )


def answer_has_text(answer, text):
    cells = [cell for row in list_rows(answer) for cell in row.cells if cell]
    return text.lower() in " ".join([answer.content, *cells]).lower().replace("_", " ")


def is_about_deal(answer, deal):
    deal_ids = {row.deal_id for row in list_rows(answer)} - {None}
    if deal_ids:
        return deal_ids == {deal.id}
    return deal.merchant in f"{answer.content} {answer.interpretation}"


def list_nonzero_rows(answer):
    """Omit the rows that a grouping adds for labels or periods with no records."""
    return [
        row
        for row in list_rows(answer)
        if any(
            cell is not None and column.type in NUMERIC_TYPES and Decimal(cell)
            for column, cell in zip(answer.result.columns, row.cells, strict=True)
        )
    ]


def expect_any(*expectations):
    return expect_answer(
        " or ".join(expectation.description for expectation in expectations),
        lambda answer: any(expectation.matches(answer) for expectation in expectations),
    )


def expect_total(*values):
    """Each of values is in the first row, or in bold in the content."""
    return expect_answer(
        f"total {[round(value, 4) for value in values]}",
        lambda answer: all(answer_has_figure(answer, value, row_limit=1) for value in values),
    )


def expect_approximate_total(value, tolerance):
    """The first row has a figure within tolerance of value."""

    def matches(answer):
        return any(
            column.type in NUMERIC_TYPES and cell and abs(Decimal(cell) - value) <= tolerance
            for row in list_rows(answer)[:1]
            for column, cell in zip(answer.result.columns, row.cells, strict=True)
        )

    return expect_answer(f"total {round(value, 2)} within {tolerance}", matches)


def expect_values(*values):
    """Each of values is in any row, as in a comparison."""
    return expect_answer(
        f"values {[round(value, 4) for value in values]}",
        lambda answer: all(answer_has_figure(answer, value) for value in values),
    )


def expect_record_count(records):
    """The count as a figure, as a list of that length, or as the total of a truncated list."""
    count = len(records)

    def matches(answer):
        rows = list_rows(answer)
        if answer.result is None or answer.result.display_type == "metric":
            return answer_has_figure(answer, count)
        is_truncated = len(rows) == DEFAULT_ROW_LIMIT
        return len(rows) == count or (is_truncated and content_has_figure(answer, count))

    return expect_answer(f"count {count}", matches)


def expect_first_deal(deal):
    return expect_answer(
        f"first deal {deal.merchant}",
        lambda answer: [row.deal_id for row in list_rows(answer)[:1]] == [deal.id],
    )


def expect_top_group(values_by_label, sign=1):
    """The first row has the label with the greatest value, or the least when sign is -1."""
    label = find_top(values_by_label, lambda label: sign * values_by_label[label])
    return expect_leader(label, values_by_label[label])


def expect_breakdown(values_by_label):
    """One nonzero row for each label, with its value."""

    def matches(answer):
        rows = list_nonzero_rows(answer)
        return len(rows) == len(values_by_label) and all(
            any(
                label.replace("_", " ").lower() in (row.cells[0] or "").replace("_", " ").lower()
                and row_has_figure(answer, row, value)
                for row in rows
            )
            for label, value in values_by_label.items()
        )

    return expect_answer(f"breakdown {values_by_label}", matches)


def expect_series(values_by_period):
    """One nonzero row for each period, in either time order."""
    values = [value for _, value in sorted(values_by_period.items())]

    def matches(answer):
        rows = list_nonzero_rows(answer)
        return len(rows) == len(values) and any(
            all(row_has_figure(answer, *pair) for pair in zip(ordered_rows, values, strict=True))
            for ordered_rows in (rows, rows[::-1])
        )

    return expect_answer(f"series {values}", matches)


def expect_deal_figures(deal, *values):
    return expect_answer(
        f"{deal.merchant} with figures {[round(value, 4) for value in values]}",
        lambda answer: is_about_deal(answer, deal) and expect_values(*values).matches(answer),
    )


def expect_deal_texts(deal, *texts):
    return expect_answer(
        f"{deal.merchant} with texts {texts}",
        lambda answer: (
            is_about_deal(answer, deal) and all(answer_has_text(answer, text) for text in texts)
        ),
    )


def expect_deal_date(deal, day):
    texts = (f"{day:%Y-%m-%d}", f"{day:%b} {day.day}", f"{day:%B} {day.day}")
    return expect_any(*(expect_deal_texts(deal, text) for text in texts))


def expect_threads(threads):
    """Exactly the threads' rows, identified by subject."""
    subjects = [thread.subject for thread in threads]
    return expect_answer(
        f"threads {subjects}",
        lambda answer: (
            len(list_rows(answer)) == len(subjects)
            and all(answer_has_text(answer, subject) for subject in subjects)
        ),
    )
