"""Loads the names that a question's words could stand for, under the caller's own policies."""

from sqlalchemy import (
    ARRAY,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    false,
    func,
    literal,
    select,
    union_all,
)

from tranche.assistant.execution.rows import AnySelect
from tranche.assistant.language.tagger import list_name_words
from tranche.assistant.language.terms import KnownName
from tranche.brokers.models import Broker
from tranche.core.database import RequestContext
from tranche.core.permissions import Permission
from tranche.core.search import split_word_parts
from tranche.deals.models import Deal
from tranche.funding.models import Syndication
from tranche.underwriting.models import Position
from tranche.workspaces.models import User

MAX_WORD_COUNT = 8
MAX_CANDIDATE_COUNT = 60
AFFIX_LENGTH = 3
AFFIXES = bindparam("affixes", type_=ARRAY(Text))


def select_candidates(
    field_name: str,
    name: SQLColumnExpression[str],
    search_text: SQLColumnExpression[str],
    has_funding: SQLColumnExpression[bool],
) -> AnySelect:
    """Select the names that the text holds whole, and then those that share most with it."""
    is_whole = func.strpos(bindparam("text", type_=Text), search_text) > 0
    matches = (
        select(
            name.label("name"),
            func.min(search_text).label("search_text"),
            func.bool_or(has_funding).label("has_funding"),
            func.bool_or(is_whole).label("is_whole"),
        )
        .where(is_whole | search_text.like(any_(AFFIXES)))
        .group_by(name)
        .subquery()
    )
    pattern = func.unnest(bindparam("patterns", type_=ARRAY(Text))).column_valued()
    score = select(func.count()).where(matches.c.search_text.like(pattern)).correlate(matches)
    return (
        select(literal(field_name), matches.c.name, matches.c.has_funding)
        .order_by(matches.c.is_whole.desc(), score.scalar_subquery().desc(), matches.c.name)
        .limit(MAX_CANDIDATE_COUNT)
    )


# Materializing keeps the patterns from being tested against each position.
FUNDER = (
    select(Position.funder_name)
    .where(func.cardinality(AFFIXES) > 0)
    .distinct()
    .cte()
    .prefix_with("MATERIALIZED")
    .c.funder_name
)
SELECT_COMMON_NAMES = (
    select_candidates("merchant", Deal.merchant_name, Deal.search_text, Deal.has_funding),
    select_candidates("broker", Broker.name, Broker.search_text, false()),
    select_candidates("assignee", User.name, User.search_text, false()),
    select_candidates("funder", FUNDER, func.concat(" ", func.lower(FUNDER)), false()),
)
SELECT_NAMES = union_all(*SELECT_COMMON_NAMES)
SELECT_NAMES_AND_SYNDICATORS = union_all(
    *SELECT_COMMON_NAMES,
    select_candidates("syndicator", Syndication.participant_name, Syndication.search_text, false()),
)


async def find_candidate_names(context: RequestContext, text: str) -> list[KnownName]:
    """A typing error spoils one end of a word, so either end makes a name a candidate."""
    # The words hold only letters, so none is a LIKE wildcard.
    words = list_name_words(text)[:MAX_WORD_COUNT]
    affixes = [f"% {word[:AFFIX_LENGTH]}%" for word in words]
    affixes += [f"%{word[-AFFIX_LENGTH:]}%" for word in words if len(word) > AFFIX_LENGTH]
    parameters = {
        "text": "".join(f" {''.join(parts)}" for parts in split_word_parts(text)),
        "affixes": affixes,
        "patterns": [*affixes, *(f"% {word}%" for word in words)],
    }
    has_access = Permission.ACCESS_FUNDING in context.user.permissions
    statement = SELECT_NAMES_AND_SYNDICATORS if has_access else SELECT_NAMES
    return [KnownName(*row) for row in await context.session.execute(statement, parameters)]
