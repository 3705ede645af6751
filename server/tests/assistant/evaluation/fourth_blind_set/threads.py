"""Questions about the shared inbox."""

from datetime import timedelta

from tests.assistant.evaluation.blind_selections import select_by
from tests.assistant.evaluation.book import NOW
from tests.assistant.evaluation.fourth_blind_set.combined_grading import expect_threads
from tests.assistant.evaluation.generator import ATLAS, SUMMIT, THREADS
from tests.assistant.evaluation.second_blind_set.grading import expect_breakdown
from tests.assistant.evaluation.second_blind_set.records import count_by
from tests.assistant.evaluation.third_blind_set.validated_grading import expect_nonzero_count

NEEDING_REPLY = select_by(THREADS, needs_reply=True)
UNREAD = select_by(THREADS, unread=True)

THREAD_QUESTIONS = [
    ("sales", "what emails do we still need to answer", expect_threads(NEEDING_REPLY)),
    ("viewer", "How many unread threads are in the inbox?", expect_nonzero_count(UNREAD)),
    (
        "sales",
        "do we owe atlas a reply on anything",
        expect_threads(select_by(NEEDING_REPLY, broker=ATLAS)),
    ),
    ("admin", "emails not linked to a deal", expect_threads(select_by(THREADS, deal=None))),
    ("underwriter", "unread mail from summit", expect_threads(select_by(UNREAD, broker=SUMMIT))),
    (
        "admin",
        "which broker emails have been waiting on us for over 2 days",
        expect_threads(
            [thread for thread in NEEDING_REPLY if NOW - thread.time > timedelta(days=2)]
        ),
    ),
    (
        "sales",
        "threads that need a response >> count them by broker",
        expect_breakdown(count_by(NEEDING_REPLY, "broker")),
    ),
]
