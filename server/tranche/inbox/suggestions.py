"""Suggests the deals that a thread may be about."""

from uuid import UUID

from tranche.core.database import RequestContext
from tranche.core.search import build_search_text, extract_query_terms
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


async def suggest_deals(context: RequestContext, thread_id: UUID) -> list[DealSuggestion]:
    """Rank recent deals by their name in the subject, then by the sender being their broker."""
    thread = await context.get_record(EmailThread, thread_id)
    recent = SELECT_DEALS.order_by(Deal.updated_at.desc(), Deal.id.desc()).limit(CANDIDATE_COUNT)
    statements = [recent]
    if thread.broker_id:
        statements.append(recent.where(Deal.broker_id == thread.broker_id))
    deals = {row.id: row for each in statements for row in await context.session.execute(each)}

    subject_terms = set(build_search_text(thread.subject).split())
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
