"""Suggests the deals that a thread may be about."""

from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, select, union_all

from tranche.core.database import RequestContext
from tranche.core.pagination import AnySelect, match_page_ids
from tranche.core.search import build_like_pattern, build_search_text, extract_query_terms
from tranche.deals.models import Deal
from tranche.deals.queries import SELECT_DEALS
from tranche.inbox.models import EmailThread
from tranche.inbox.schemas import DealSuggestion, SuggestionReason

CANDIDATE_COUNT = 500
MAX_SUGGESTION_COUNT = 5
FILLER_TERMS = frozenset({"the", "and", "of", "llc", "inc", "co", "corp", "ltd", "company"})


def score_name(merchant_name: str, text_terms: set[str]) -> float:
    """Return the share of the name's words in the text. People shorten a name to its start."""
    terms = [term for term in extract_query_terms(merchant_name) if term not in FILLER_TERMS]
    if not terms or terms[0] not in text_terms:
        return 0
    return sum(term in text_terms for term in terms) / len(terms)


@cache
def select_candidates() -> AnySelect:
    """Select the recent deals that share a word with the subject, and the broker's latest."""
    latest = select(Deal.id).order_by(Deal.updated_at.desc(), Deal.id.desc())
    latest_of_broker = latest.where(Deal.broker_id == bindparam("broker_id"))
    recent = union_all(
        *(
            statement.add_columns(Deal.search_text).limit(CANDIDATE_COUNT)
            for statement in (latest, latest_of_broker)
        )
    ).subquery()
    patterns = bindparam("patterns", type_=ARRAY(Text))
    candidates = union_all(
        select(recent.c.id).where(recent.c.search_text.like(any_(patterns))),
        # One of them can be the deal that the thread is already linked to.
        latest_of_broker.limit(MAX_SUGGESTION_COUNT + 1),
    ).subquery()
    return SELECT_DEALS.where(match_page_ids(Deal.id, select(candidates.c.id)))


async def suggest_deals(context: RequestContext, thread_id: UUID) -> list[DealSuggestion]:
    """Rank recent deals by their name in the subject, then by the sender being their broker."""
    thread = await context.get_record(EmailThread, thread_id)
    subject_terms = set(build_search_text(thread.subject).split())
    patterns = [build_like_pattern(term) for term in subject_terms - FILLER_TERMS]
    parameters = {"patterns": patterns, "broker_id": thread.broker_id}
    deals = {row.id: row for row in await context.session.execute(select_candidates(), parameters)}

    scores = {id_: score_name(deal.merchant_name, subject_terms) for id_, deal in deals.items()}
    # Only the best match counts: "Blue Heron Landscaping" does not name "Blue Ridge Trucking".
    best_score = max(scores.values(), default=0)
    ranks = {
        id_: (0 < scores[id_] == best_score, deal.broker_id == thread.broker_id)
        for id_, deal in deals.items()
    }
    matches = [deal for deal in deals.values() if any(ranks[deal.id]) and deal.id != thread.deal_id]
    matches.sort(key=lambda deal: (ranks[deal.id], deal.updated_at), reverse=True)
    return [
        DealSuggestion.model_validate(
            deal._asdict()
            | {"reason": SuggestionReason.SUBJECT if ranks[deal.id][0] else SuggestionReason.SENDER}
        )
        for deal in matches[:MAX_SUGGESTION_COUNT]
    ]
