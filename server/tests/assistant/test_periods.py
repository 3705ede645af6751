from datetime import date

import pytest

from tranche.assistant.planning.draft import Asker
from tranche.assistant.planning.errors import PlanningError
from tranche.assistant.planning.planner import plan_question
from tranche.core.permissions import Permission

SUNDAY_IN_JANUARY = date(2027, 1, 10)


def plan_on(today, question):
    return plan_question(question, [], Asker("Dana Reyes", frozenset(Permission), today))


def format_dates(period):
    return f"{period.start} {period.end}"


@pytest.mark.parametrize(
    ("words", "expected"),
    [
        ("this week", "2027-01-04 2027-01-10"),
        ("last week", "2026-12-28 2027-01-03"),
        ("in the past week", "2027-01-04 2027-01-10"),
        ("last month", "2026-12-01 2026-12-31"),
        ("in the last month", "2026-12-11 2027-01-10"),
        ("last 30d", "2026-12-12 2027-01-10"),
        ("last quarter", "2026-10-01 2026-12-31"),
        ("in Q4", "2026-10-01 2026-12-31"),
        ("in q1", "2027-01-01 2027-01-10"),
        ("q1 last year", "2026-01-01 2026-03-31"),
        ("ytd", "2027-01-01 2027-01-10"),
        ("in may", "2026-05-01 2026-05-31"),
        ("last january", "2026-01-01 2026-01-31"),
        ("in february 2024", "2024-02-01 2024-02-29"),
        ("from dec 20 to jan 5", "2026-12-20 2027-01-05"),
        ("dec 1-15", "2026-12-01 2026-12-15"),
        ("since the 5th", "2027-01-05 2027-01-10"),
        ("on friday", "2027-01-08 2027-01-08"),
        ("week of dec 9", "2026-12-07 2026-12-13"),
        ("before 2026", "None 2025-12-31"),
    ],
)
def test_a_period_is_read_across_the_turn_of_the_year(words, expected):
    assert format_dates(plan_on(SUNDAY_IN_JANUARY, f"subs {words}").period) == expected


def test_a_weekday_of_payments_that_are_due_is_the_next_one():
    query = plan_on(SUNDAY_IN_JANUARY, "payments due friday")
    assert format_dates(query.period) == "2027-01-15 2027-01-15"


def test_the_same_time_last_month_ends_within_a_shorter_month():
    query = plan_on(date(2027, 3, 30), "subs this month vs same time last month")
    assert format_dates(query.comparison) == "2027-02-01 2027-02-28"


def test_may_as_a_verb_is_no_period():
    assert plan_on(SUNDAY_IN_JANUARY, "may i see the deals").period is None


def test_a_date_that_does_not_exist_has_no_query():
    with pytest.raises(PlanningError):
        plan_on(SUNDAY_IN_JANUARY, "subs on feb 30")
