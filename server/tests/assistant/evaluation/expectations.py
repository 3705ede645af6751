"""What an answer must show, and helpers for selecting rows of the book."""

import re
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from tests.assistant.evaluation.book import TODAY, round_half_up

LIST_ROW_COUNT = 25
DAY = (TODAY, TODAY)
YESTERDAY = (date(2025, 11, 18), date(2025, 11, 18))
THIS_WEEK = (date(2025, 11, 17), date(2025, 11, 23))
LAST_WEEK = (date(2025, 11, 10), date(2025, 11, 16))
NOVEMBER = (date(2025, 11, 1), date(2025, 11, 30))
OCTOBER = (date(2025, 10, 1), date(2025, 10, 31))
SEPTEMBER = (date(2025, 9, 1), date(2025, 9, 30))
THIRD_QUARTER = (date(2025, 7, 1), date(2025, 9, 30))
FOURTH_QUARTER = (date(2025, 10, 1), date(2025, 12, 31))
THIS_YEAR = (date(2025, 1, 1), date(2025, 12, 31))


def get_last_days(day_count):
    return TODAY - timedelta(days=day_count - 1), TODAY


def select_in(rows, period, event=None):
    """Select by each row's own time, or by that of the status change that `event` names."""
    dated = ((row, getattr(row, event) if event else row) for row in rows)
    return [row for row, item in dated if item and period[0] <= item.time.date() <= period[1]]


def select_where(rows, **values):
    return [
        row for row in rows if all(getattr(row, name) == value for name, value in values.items())
    ]


def sum_amounts(rows):
    return sum(row.amount for row in rows)


def aggregate_by(rows, get_key, aggregate=len):
    groups = defaultdict(list)
    for row in rows:
        groups[get_key(row)].append(row)
    return {key: aggregate(items) for key, items in groups.items()}


def compute_percent(part, base):
    return Decimal(part) * 100 / base


def assert_cell(cell, expected):
    """A number is compared at the precision of its cell, which is cents at the least."""
    if isinstance(expected, str | date):
        assert cell == str(expected)
    else:
        exponent = "0.0001" if re.search(r"\.\d{4}$", cell) else "0.01"
        assert Decimal(cell) == round_half_up(expected, exponent)


def get_rows(answer):
    assert answer.outcome == "answered", answer.content
    return answer.result.rows if answer.result else []


class Figures:
    """The first cells of the one row, after the merchant if the row has one."""

    def __init__(self, *values):
        self.values = values

    def assert_matches(self, answer):
        (row,) = get_rows(answer)
        cells = row.cells[1:] if answer.result.display_type == "deal_list" else row.cells
        assert len(cells) >= len(self.values)
        for cell, expected in zip(cells, self.values, strict=False):
            assert_cell(cell, expected)


@dataclass
class Rows:
    """A list of exactly these rows of the book, which states how many there are."""

    rows: list
    is_ordered: bool = False

    def assert_matches(self, answer):
        assert self.rows, "An empty expectation would also match a wrong filter."
        actual = [row.deal_id for row in get_rows(answer)]
        expected = [row.deal and row.deal.id for row in self.rows]
        if self.is_ordered:
            assert actual == expected[:LIST_ROW_COUNT]
        elif len(expected) <= LIST_ROW_COUNT:
            assert sorted(actual, key=str) == sorted(expected, key=str)
        else:
            assert set(actual) <= set(expected)
            assert f"**{len(expected)}**" in answer.content


@dataclass
class Groups:
    """The leading figures of each group. A group with nothing in it may be shown as well."""

    values: dict
    leader: object = None

    def assert_matches(self, answer):
        rows = get_rows(answer)
        cells = {row.cells[0]: row.cells[1:] for row in rows}
        for key, expected in self.values.items():
            figures = expected if isinstance(expected, tuple) else (expected,)
            for cell, figure in zip(cells.pop(str(key)), figures, strict=False):
                assert_cell(cell, figure)
        assert all(Decimal(others[0] or 0) == 0 for others in cells.values())
        assert self.leader is None or rows[0].cells[0] == str(self.leader)


class Mentions:
    def __init__(self, *texts):
        self.texts = texts

    def assert_matches(self, answer):
        assert answer.outcome == "answered", answer.content
        assert [text for text in self.texts if text not in answer.content] == []


@dataclass
class NoAnswer:
    outcome: str

    def assert_matches(self, answer):
        assert (answer.outcome, answer.result, answer.query) == (self.outcome, None, None)


@dataclass
class Case:
    conversation: str
    role: str
    expectation: object


def build_cases(expectation, *conversations, role="admin"):
    """Each conversation words the same request differently. " >> " precedes a follow-up."""
    return [Case(conversation, role, expectation) for conversation in conversations]
