"""Questions about email threads."""

from tests.assistant.evaluation.blind_selections import select_by
from tests.assistant.evaluation.generator import ATLAS, HARBOR, KEYSTONE, SUMMIT, THREADS
from tests.assistant.evaluation.second_blind_set.grading import expect_threads
from tests.assistant.evaluation.second_blind_set.records import count_by
from tests.assistant.evaluation.third_blind_set.validated_grading import (
    expect_nonzero_count,
    expect_top_label,
)

UNANSWERED_THREADS = select_by(THREADS, needs_reply=True)
UNREAD_THREADS = select_by(THREADS, unread=True)

THREAD_QUESTIONS = [
    (
        "sales",
        "how many emails do we still need to answer",
        expect_nonzero_count(UNANSWERED_THREADS),
    ),
    ("sales", "show me the unread emails", expect_threads(UNREAD_THREADS)),
    ("viewer", "unread thread count", expect_nonzero_count(UNREAD_THREADS)),
    (
        "sales",
        "do we owe atlas a reply on anything",
        expect_threads(select_by(UNANSWERED_THREADS, broker=ATLAS)),
    ),
    ("sales", "emails that aren't linked to a deal", expect_threads(select_by(THREADS, deal=None))),
    (
        "admin",
        "Which broker has the most unanswered emails?",
        expect_top_label(count_by(UNANSWERED_THREADS, "broker")),
    ),
    (
        "sales",
        "how many email threads do we have with keystone",
        expect_nonzero_count(select_by(THREADS, broker=KEYSTONE)),
    ),
    (
        "underwriter",
        "any emails on the harbor hvac deal",
        expect_threads(select_by(THREADS, deal=HARBOR)),
    ),
    (
        "sales",
        "threads that need a response >> just summit",
        expect_threads(select_by(UNANSWERED_THREADS, broker=SUMMIT)),
    ),
]
