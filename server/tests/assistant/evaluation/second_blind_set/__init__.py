"""Questions written without sight of the planner. Model-written and model-labelled.

Each is (role, conversation, expectation). " >> " separates a question from its follow-up.
Expected values are computed from the book's records, without the assistant's SQL.
"""

from tests.assistant.evaluation.second_blind_set.brokers import BROKER_QUESTIONS
from tests.assistant.evaluation.second_blind_set.deals import DEAL_QUESTIONS
from tests.assistant.evaluation.second_blind_set.follow_ups import FOLLOW_UP_QUESTIONS
from tests.assistant.evaluation.second_blind_set.fundings import (
    FUNDING_QUESTIONS,
    SYNDICATION_QUESTIONS,
)
from tests.assistant.evaluation.second_blind_set.inbox import INBOX_QUESTIONS
from tests.assistant.evaluation.second_blind_set.offers import OFFER_QUESTIONS, WHAT_IF_QUESTIONS
from tests.assistant.evaluation.second_blind_set.payments import PAYMENT_QUESTIONS
from tests.assistant.evaluation.second_blind_set.status_history import STATUS_HISTORY_QUESTIONS
from tests.assistant.evaluation.second_blind_set.unanswerable import UNANSWERABLE_QUESTIONS
from tests.assistant.evaluation.second_blind_set.underwriting import UNDERWRITING_QUESTIONS

ANSWERABLE_QUESTIONS = [
    *DEAL_QUESTIONS,
    *STATUS_HISTORY_QUESTIONS,
    *BROKER_QUESTIONS,
    *OFFER_QUESTIONS,
    *WHAT_IF_QUESTIONS,
    *UNDERWRITING_QUESTIONS,
    *INBOX_QUESTIONS,
    *FUNDING_QUESTIONS,
    *SYNDICATION_QUESTIONS,
    *PAYMENT_QUESTIONS,
    *FOLLOW_UP_QUESTIONS,
]
SECOND_BLIND_QUESTIONS = [*ANSWERABLE_QUESTIONS, *UNANSWERABLE_QUESTIONS]
