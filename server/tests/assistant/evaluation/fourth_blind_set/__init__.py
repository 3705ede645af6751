"""The fourth blind set: model-written and model-labelled, not taken from real users.

The questions were written without reading the planner or running it. Each is (role, conversation,
expectation), in which " >> " separates follow-ups. Expected values come from the book's records.
"""

from tests.assistant.evaluation.fourth_blind_set.brokers import BROKER_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set.deals import DEAL_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set.fundings import (
    FUNDING_QUESTIONS,
    SYNDICATION_QUESTIONS,
)
from tests.assistant.evaluation.fourth_blind_set.offers import OFFER_QUESTIONS, WHAT_IF_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set.payments import PAYMENT_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set.status_changes import STATUS_CHANGE_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set.threads import THREAD_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set.unanswerable import UNANSWERABLE_QUESTIONS
from tests.assistant.evaluation.fourth_blind_set.underwriting import (
    ANALYSIS_QUESTIONS,
    POSITION_QUESTIONS,
    SUMMARY_QUESTIONS,
)

__all__ = ["ANSWERABLE_QUESTIONS", "FOURTH_BLIND_QUESTIONS", "UNANSWERABLE_QUESTIONS"]

ANSWERABLE_QUESTIONS = [
    *DEAL_QUESTIONS,
    *STATUS_CHANGE_QUESTIONS,
    *BROKER_QUESTIONS,
    *OFFER_QUESTIONS,
    *WHAT_IF_QUESTIONS,
    *ANALYSIS_QUESTIONS,
    *POSITION_QUESTIONS,
    *SUMMARY_QUESTIONS,
    *THREAD_QUESTIONS,
    *FUNDING_QUESTIONS,
    *SYNDICATION_QUESTIONS,
    *PAYMENT_QUESTIONS,
]
FOURTH_BLIND_QUESTIONS = [*ANSWERABLE_QUESTIONS, *UNANSWERABLE_QUESTIONS]
