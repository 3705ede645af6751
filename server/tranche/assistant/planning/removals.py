"""Reads a follow-up that only takes a part out of the previous query: "never mind the 50k"."""

from tranche.assistant.catalog.registry import SUBJECTS
from tranche.assistant.language.patterns import Matcher
from tranche.assistant.language.sentence import AnyTag
from tranche.assistant.language.terms import Cue, FieldTerm, NameTerm, NumberTerm
from tranche.assistant.planning.draft import STAFF_FIELDS, Draft
from tranche.assistant.query import Filter, Query

DISMISSAL = "~mind|nvm|forget|forget_about|ignore|drop|remove"
PART = "COMPARATOR? [FIELD|NUMBER|WHEN] POSTFIX? filter|limit?"
REMOVAL_PATTERNS = (
    f"START {DISMISSAL} {PART} END",
    "START ~mind|nvm [NAME] END",
    "START NOT ONLY [NAME] ^? EVERYONE|ALL? END",
    "START any +[STATUS|AMOUNT|BROKER|ASSIGNEE|WHEN] END",
)
GROUP_REMOVAL = "START NOT PER ^? ONLY? SUM? END, START AND? EVERYONE ^? ALL DIMENSION together END"


def is_named_by(draft: Draft, previous: Query, item: Filter, tag: AnyTag) -> bool:
    match tag.term:
        case NumberTerm(value):
            return f"{value.normalize():f}" in item.values
        case NameTerm(candidates):
            return any(name.name in item.values for name in candidates)
        case FieldTerm("assignee"):
            return item.field in STAFF_FIELDS
        case FieldTerm(name):
            return item.field == draft.resolve_field_name(name, SUBJECTS[previous.subject])
    return False


def remove_part(draft: Draft, previous: Query, matcher: Matcher) -> Query | None:
    """Return `previous` without the part that the question dismisses, if it dismisses one."""
    if previous.measures and matcher.has_match(GROUP_REMOVAL):
        dimensions = {tag.term.name for tag in draft.sentence.find_all(FieldTerm)}
        filters = tuple(item for item in previous.filters if item.field not in dimensions)
        layout = {"group_by": None, "order": None, "limit": None, "measure_filter": None}
        return previous.model_copy(update={**layout, "filters": filters, "focus": None})
    matches = (tags for pattern in REMOVAL_PATTERNS for tags in matcher.iterate_matches(pattern))
    tag = next(matches, [None])[0]
    if tag is None:
        return None
    filters = tuple(
        item for item in previous.filters if not is_named_by(draft, previous, item, tag)
    )
    if filters != previous.filters:
        return previous.model_copy(update={"filters": filters, "focus": None})
    if previous.period and tag.term == Cue.WHEN:
        return previous.model_copy(update={"period": None, "comparison": None, "focus": None})
    return None
