"""Grades an answer to a blind question as right, declined or wrong."""

from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal

from tranche.assistant.answers import Answer, ColumnType, Outcome

NUMERIC_TYPES = (ColumnType.NUMBER, ColumnType.MONEY, ColumnType.PERCENT, ColumnType.FACTOR)


@dataclass(frozen=True)
class Expectation:
    description: str
    matches: Callable[[Answer], bool]

    def grade(self, answer):
        if self.matches(answer):
            return "right"
        return "wrong" if answer.outcome == Outcome.ANSWERED else "declined"


def list_rows(answer):
    return answer.result.rows if answer.result else []


def row_has_figure(answer, row, expected):
    """Allow only for rounding: to the cent for money, and otherwise to the digits shown."""
    for column, cell in zip(answer.result.columns, row.cells, strict=True):
        if cell is not None and column.type in NUMERIC_TYPES:
            exponent = -2 if column.type == ColumnType.MONEY else Decimal(cell).as_tuple().exponent
            if abs(Decimal(cell) - Decimal(expected)) <= Decimal(1).scaleb(exponent) / 2:
                return True
    return False


def expect_answer(description, matches):
    return Expectation(
        description, lambda answer: answer.outcome == Outcome.ANSWERED and matches(answer)
    )


def expect_figures(*values):
    """The first row holds each of `values`."""
    return expect_answer(
        f"figures {values}",
        lambda answer: any(
            all(row_has_figure(answer, row, value) for value in values)
            for row in list_rows(answer)[:1]
        ),
    )


def expect_count(records):
    """The count as a figure, or a list with that many rows."""
    count = len(records)

    def matches(answer):
        if answer.result and answer.result.display_type == "metric":
            return expect_figures(count).matches(answer)
        return len(list_rows(answer)) == count

    return expect_answer(f"count {count}", matches)


def expect_deals(deals, ordered=False):
    arrange = list if ordered else set
    expected_ids = arrange(deal.id for deal in deals)
    return expect_answer(
        f"deals {[deal.merchant for deal in deals]}",
        lambda answer: arrange(row.deal_id for row in list_rows(answer)) == expected_ids,
    )


def expect_groups(values_by_label):
    """One row for each label, with its value. A row's label may add to the expected one."""

    def matches(answer):
        rows = list_rows(answer)
        return len(rows) == len(values_by_label) and all(
            any(label in row.cells[0] and row_has_figure(answer, row, value) for row in rows)
            for label, value in values_by_label.items()
        )

    return expect_answer(f"groups {values_by_label}", matches)


def expect_leader(label, value):
    return expect_answer(
        f"leader {label} with {value}",
        lambda answer: (
            expect_figures(value).matches(answer) and list_rows(answer)[0].cells[0] == label
        ),
    )


def expect_labels(labels):
    return expect_answer(
        f"labels {labels}",
        lambda answer: {row.cells[0] for row in list_rows(answer)} == set(labels),
    )


def expect_texts(*texts):
    def matches(answer):
        cells = [cell for row in list_rows(answer) for cell in row.cells if cell]
        return all(text in " ".join([answer.content, *cells]) for text in texts)

    return expect_answer(f"texts {texts}", matches)


NOT_PERMITTED = Expectation("not permitted", lambda answer: answer.outcome == Outcome.NOT_PERMITTED)
NO_ANSWER = Expectation("no answer", lambda answer: answer.outcome != Outcome.ANSWERED)
