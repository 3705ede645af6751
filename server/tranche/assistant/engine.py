"""The assistant's entry points: from a question or a typed query to an answer."""

from tranche.assistant.answers import Answer, Outcome
from tranche.assistant.query import Query
from tranche.core.database import RequestContext

UNREADABLE = Answer("I couldn’t read that question.", Outcome.REFUSED, is_unreadable=True)


async def answer_question(
    context: RequestContext, question: str, previous_query: Query | None = None
) -> Answer:
    return UNREADABLE


async def describe_query(context: RequestContext, query: Query) -> Answer:
    return UNREADABLE


async def run_query(context: RequestContext, query: Query) -> Answer:
    return UNREADABLE
