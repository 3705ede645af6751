"""Questions to offer the user."""

from tranche.assistant.catalog.definitions import Entity
from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.catalog.validation import DATE_UNITS
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.query import MAX_ROW_COUNT, Query, QueryType
from tranche.core.permissions import Permission

MAX_FOLLOW_UP_COUNT = 3


def list_starter_questions(permissions: frozenset[Permission]) -> list[str]:
    if Permission.ACCESS_FUNDING in permissions:
        questions = ["Returned payments this week", "Who is ready for renewal?"]
    elif Permission.UNDERWRITE in permissions:
        questions = ["What’s in my queue?", "Deals in review for over 3 days"]
    else:
        questions = ["Which brokers are waiting on a reply?", "Pipeline by status"]
    return [
        "Approvals this week",
        "Highest offer this month",
        "Best brokers by approval rate",
        *questions,
    ]


def list_merchant_follow_ups(query: Query) -> list[str]:
    if query.terms:
        other_frequency = "weekly" if query.terms.frequency == "daily" else "daily"
        return [f"What about {other_frequency}?", "Their positions"]
    questions = {
        "positions": "Their positions",
        "statements": "Their bank statements",
        "offers": "Their offers",
    }
    others = [text for subject, text in questions.items() if subject != query.subject]
    return others if query.type == QueryType.DEAL_SUMMARY else ["Rundown on this deal", *others]


def list_follow_ups(query: Query, row_count: int = 0, hidden_count: int = 0) -> tuple[str, ...]:
    """`row_count` rows are behind the answer, and `hidden_count` rows or groups are not shown."""
    if query.terms and query.terms.term_days is None:
        return ("For 100 days", "For 150 days")
    subject = SUBJECTS[query.subject]
    questions: list[str] = []
    if hidden_count > 0:
        is_complete = query.type == QueryType.LIST and row_count <= MAX_ROW_COUNT
        questions.append(f"Show all {row_count}" if is_complete else "Show all")
        questions = [] if query.limit == MAX_ROW_COUNT else questions
    if get_single_value(query, "merchant") or (query.focus and query.focus.field == "merchant"):
        return tuple(questions + list_merchant_follow_ups(query))[:MAX_FOLLOW_UP_COUNT]
    if query.terms or subject.entity == Entity.STATEMENT or query.measure_filter:
        return tuple(questions)
    is_trend = query.group_by in DATE_UNITS
    is_ranking = query.type == QueryType.LIST and query.limit is not None
    if query.period and query.period.start and not (query.comparison or is_trend or is_ranking):
        questions.append("Compare with the previous period")
    is_one_subject = len({measure.subject for measure in query.measures}) == 1
    if (
        is_one_subject
        and row_count
        and not (query.group_by or query.comparison or query.share_filters)
    ):
        questions.append("List them")
    if row_count > 1 and not (query.group_by or is_ranking):
        questions += [] if get_single_value(query, "broker") else ["By broker"]
        questions += ["By month"] if subject.time_field and not query.period else []
    if query.focus and query.focus.field == "broker" and not query.comparison:
        questions.append(f"How is {query.focus.values[0]} doing?")
    return tuple(questions[:MAX_FOLLOW_UP_COUNT])
