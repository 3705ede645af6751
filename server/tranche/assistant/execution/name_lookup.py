"""Loads the names that a question's words could stand for, under the caller's own policies."""

from functools import cache
from typing import Any, Literal

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CompoundSelect,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    false,
    func,
    literal,
    select,
    true,
    union_all,
)

from tranche.assistant.execution.rows import AnySelect
from tranche.assistant.language.tagger import list_name_words
from tranche.assistant.language.terms import KnownName
from tranche.assistant.language.tokens import get_stem
from tranche.brokers.models import Broker
from tranche.core.database import RequestContext
from tranche.core.pagination import match_page_ids
from tranche.core.permissions import Permission
from tranche.core.search import build_search_text, split_word_parts
from tranche.core.search_index import build_search_parameters
from tranche.deals.filters import MATCH_SEARCH_ENTRIES
from tranche.deals.models import Deal, DealSearchEntry
from tranche.funding.models import Syndication
from tranche.underwriting.models import Position
from tranche.workspaces.models import User

Scope = Literal["whole", "every_word", "all"]

MAX_WORD_COUNT = 8
MAX_CANDIDATE_COUNT = 60
AFFIX_LENGTH = 3
MAX_INDEXED_TEXT_LENGTH = 200
AFFIXES = bindparam("affixes", type_=ARRAY(Text))
NEVER = false()
# A first name can be a word of the vocabulary, which has no affixes.
HAS_FIRST_NAME = func.split_part(User.search_text, " ", 2) == any_(
    bindparam("stems", type_=ARRAY(Text))
)


def select_candidates(
    field_name: str,
    name: SQLColumnExpression[str],
    search_text: SQLColumnExpression[str],
    has_funding: SQLColumnExpression[bool],
    *conditions: ColumnElement[bool],
    is_named: ColumnElement[bool] = NEVER,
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
        .where(is_whole | is_named | search_text.like(any_(AFFIXES)), *conditions)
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


IN_PHRASES = Deal.search_text == any_(bindparam("phrases", type_=ARRAY(Text)))
SELECT_IDS_WITH_EVERY_WORD = select(DealSearchEntry.id).where(MATCH_SEARCH_ENTRIES)
# The merchants that a lookup considers. Indexes find the first two sets.
CONDITIONS_BY_SCOPE: dict[Scope, ColumnElement[bool]] = {
    "whole": IN_PHRASES,
    "every_word": IN_PHRASES | match_page_ids(Deal.id, SELECT_IDS_WITH_EVERY_WORD),
    "all": true(),
}


@cache
def select_names(scope: Scope, *, has_funding_access: bool) -> CompoundSelect[*tuple[Any, ...]]:
    statements = [
        select_candidates(
            "merchant",
            Deal.merchant_name,
            Deal.search_text,
            Deal.has_funding,
            CONDITIONS_BY_SCOPE[scope],
        ),
        select_candidates("broker", Broker.name, Broker.search_text, false()),
        select_candidates(
            "assignee", User.name, User.search_text, false(), is_named=HAS_FIRST_NAME
        ),
        select_candidates("funder", FUNDER, func.concat(" ", func.lower(FUNDER)), false()),
    ]
    if has_funding_access:
        name, search_text = Syndication.participant_name, Syndication.search_text
        statements.append(select_candidates("syndicator", name, search_text, false()))
    return union_all(*statements)


def list_phrases(text: str) -> list[str]:
    """List each part of `text` that a `search_text` can equal: those that start with a space."""
    starts = [index for index, character in enumerate(text) if character == " "]
    return ["", *(text[start:end] for start in starts for end in range(start + 2, len(text) + 1))]


async def find_candidate_names(context: RequestContext, text: str) -> list[KnownName]:
    """A typing error spoils one end of a word, so either end makes a name a candidate."""
    # The words hold only letters, so none is a LIKE wildcard.
    words = list_name_words(text)[:MAX_WORD_COUNT]
    affixes = [f"% {word[:AFFIX_LENGTH]}%" for word in words]
    affixes += [f"%{word[-AFFIX_LENGTH:]}%" for word in words if len(word) > AFFIX_LENGTH]
    plain_text = "".join(f" {''.join(parts)}" for parts in split_word_parts(text))
    parameters: dict[str, Any] = {
        "text": plain_text,
        "affixes": affixes,
        "stems": [get_stem(word) for word in plain_text.split()],
        "patterns": [*affixes, *(f"% {word}%" for word in words)],
    }
    if len(plain_text) <= MAX_INDEXED_TEXT_LENGTH:
        index_parameters = parameters | {"phrases": list_phrases(plain_text)}
        if not words:
            return await load_names(context, "whole", index_parameters)
        index_parameters |= build_search_parameters(words)
        names = await load_names(context, "every_word", index_parameters)
        # When one name accounts for every word, no word is misspelled.
        if any(has_every_word(name, words) for name in names):
            return names
    return await load_names(context, "all", parameters)


def has_every_word(name: KnownName, words: list[str]) -> bool:
    search_text = build_search_text(name.name)
    return all(f" {word}" in search_text for word in words)


async def load_names(
    context: RequestContext, scope: Scope, parameters: dict[str, Any]
) -> list[KnownName]:
    has_access = Permission.ACCESS_FUNDING in context.user.permissions
    statement = select_names(scope, has_funding_access=has_access)
    return [KnownName(*row) for row in await context.session.execute(statement, parameters)]
