"""Loads the names that a question's words could stand for, under the caller's own policies."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ARRAY,
    Integer,
    SQLColumnExpression,
    Text,
    any_,
    cast,
    false,
    func,
    literal,
    select,
    union_all,
)

from tranche.assistant.execution.rows import AnySelect
from tranche.assistant.language.terms import KnownName
from tranche.brokers.models import Broker
from tranche.core.database import RequestContext
from tranche.core.permissions import Permission
from tranche.deals.models import Deal
from tranche.funding.models import Syndication
from tranche.underwriting.models import Position
from tranche.workspaces.models import User

MAX_WORD_COUNT = 8
MAX_CANDIDATE_COUNT = 60
AFFIX_LENGTH = 3


def select_candidates(
    field_name: str,
    name: SQLColumnExpression[str],
    search_text: SQLColumnExpression[str],
    words: Sequence[str],
    has_funding: Any = None,
) -> AnySelect:
    """Select the names that share most with `words`. A typing error spoils one end of a word."""
    starts = [f"% {word[:AFFIX_LENGTH]}%" for word in words]
    ends = [f"%{word[-AFFIX_LENGTH:]}%" for word in words if len(word) > AFFIX_LENGTH]
    patterns = [*starts, *ends, *(f"% {word}%" for word in words)]
    matches = (
        select(
            name.label("name"),
            func.min(search_text).label("search_text"),
            (false() if has_funding is None else func.bool_or(has_funding)).label("has_funding"),
        )
        .where(search_text.like(any_(literal(starts + ends, ARRAY(Text)))))
        .group_by(name)
        .subquery()
    )
    scores = [cast(matches.c.search_text.like(pattern), Integer) for pattern in patterns]
    return (
        select(literal(field_name), matches.c.name, matches.c.has_funding)
        .order_by(sum(scores[1:], scores[0]).desc(), func.length(matches.c.name), matches.c.name)
        .limit(MAX_CANDIDATE_COUNT)
    )


async def find_candidate_names(context: RequestContext, words: Sequence[str]) -> list[KnownName]:
    """`words` holds only letters, so none is a LIKE wildcard."""
    words = words[:MAX_WORD_COUNT]
    if not words:
        return []
    funders = select(Position.funder_name).distinct().subquery()
    funder_text = func.concat(" ", func.lower(funders.c.funder_name))
    statements = [
        select_candidates(
            "merchant", Deal.merchant_name, Deal.search_text, words, Deal.has_funding
        ),
        select_candidates("broker", Broker.name, Broker.search_text, words),
        select_candidates("assignee", User.name, User.search_text, words),
        select_candidates("funder", funders.c.funder_name, funder_text, words),
    ]
    can_access_funding = Permission.ACCESS_FUNDING in context.user.permissions
    if can_access_funding:
        name, search_text = Syndication.participant_name, Syndication.search_text
        statements.append(select_candidates("syndicator", name, search_text, words))
    return [KnownName(*row) for row in await context.session.execute(union_all(*statements))]
