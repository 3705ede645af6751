"""Blind questions about email threads. Model-written and model-labelled."""

from tests.assistant.evaluation.blind_selections import YESTERDAY, select_by
from tests.assistant.evaluation.generator import ATLAS, KEYSTONE, THREADS, TIDEWATER
from tests.assistant.evaluation.second_blind_set.grading import (
    expect_breakdown,
    expect_record_count,
    expect_threads,
    expect_top_group,
)
from tests.assistant.evaluation.second_blind_set.records import count_by, select_within

UNANSWERED = select_by(THREADS, needs_reply=True)

INBOX_QUESTIONS = [
    (
        "admin",
        "Would you check how many email conversations are still waiting for a response from us?",
        expect_record_count(UNANSWERED),
    ),
    (
        "sales",
        "show me what i havent read yet in the inbox",
        expect_threads(select_by(THREADS, unread=True)),
    ),
    (
        "sales",
        "atlas emails we still need to get back to",
        expect_threads(select_by(UNANSWERED, broker=ATLAS)),
    ),
    (
        "viewer",
        "How many mails we have from Keystone?",
        expect_record_count(select_by(THREADS, broker=KEYSTONE)),
    ),
    ("underwriter", "threads w no deal attached", expect_threads(select_by(THREADS, deal=None))),
    ("funding", "any emails abt tidewater", expect_threads(select_by(THREADS, deal=TIDEWATER))),
    ("sales", "unanswered thread count per iso", expect_breakdown(count_by(UNANSWERED, "broker"))),
    (
        "sales",
        "email threads whose last message was yesterday",
        expect_threads(select_within(THREADS, YESTERDAY)),
    ),
    (
        "admin",
        "Which broker have we left with the most emails unanswered?",
        expect_top_group(count_by(UNANSWERED, "broker")),
    ),
]
