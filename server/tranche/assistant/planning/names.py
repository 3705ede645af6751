"""Leaves each name of a question with one candidate, or asks which is meant."""

from tranche.assistant.language.patterns import Matcher
from tranche.assistant.language.sentence import AnyTag, Sentence
from tranche.assistant.language.terms import KnownName, NameTerm, ValueTerm
from tranche.assistant.planning.errors import AmbiguityError
from tranche.assistant.query import Filter, Operator

MAX_CHOICE_COUNT = 5
KIND_LABELS = {"assignee": "staff member"}
# The contexts in which a name is of one kind. The first kind that has a candidate applies.
KIND_PATTERNS = {
    "merchant": "merchant +[NAME]",
    "funder": "FUNDER +[NAME], POSITIONS with [NAME], [NAME] +POSITIONS",
    "syndicator": "SYNDICATOR +[NAME], [NAME] SYNDICATOR, [NAME] ... SYNDICATIONS|INVESTED|SHARE"
    ", SYNDICATIONS|INVESTED|SHARE ... [NAME]",
    "broker": "from [NAME], BROKER .. [NAME], [NAME] BROKER",
    "assignee": "ASSIGNEE +[NAME]",
}
# A syndicator has no part in these.
UNDERWRITING_SIGNS = (
    "SUBMISSIONS|APPROVALS|DECLINES|OFFERS|THREADS|RATE|FLAG|status=, @broker ... NAME"
    ", AMOUNT_REQUESTED|BANK_FIGURE|NEEDS_REPLY|PIPELINE|scorecard, NAME ... @broker"
)


def select_candidates(matcher: Matcher, tag: AnyTag) -> list[KnownName]:
    candidates: list[KnownName] = list(tag.term.candidates)
    for kind, patterns in KIND_PATTERNS.items():
        matches = (item for text in patterns.split(", ") for item in matcher.iterate_matches(text))
        if [tag] in matches and (matching := [name for name in candidates if name.field == kind]):
            return matching
    unlikely_kinds = (
        ("funder", "syndicator") if matcher.has_match(UNDERWRITING_SIGNS) else ("funder",)
    )
    return [name for name in candidates if name.field not in unlikely_kinds] or candidates


def find_shared_words(matcher: Matcher, tag: AnyTag, candidates: list[KnownName]) -> str:
    """Return the words that select several merchants, as in "the Alder Creek deals"."""
    if {name.field for name in candidates} != {"merchant"}:
        return ""
    if [tag] in matcher.iterate_matches("[NAME] in name"):
        is_spelled = all(tag.text in name.name.lower() for name in candidates)
        return tag.text if is_spelled else ""
    is_plural = [tag] in matcher.iterate_matches("[NAME] +DEALS&PLURAL")
    is_plural |= [tag] in matcher.iterate_matches("anything|ALL [NAME]")
    prefixes = {" ".join(name.name.split()[: len(tag.tokens)]) for name in candidates}
    return prefixes.pop() if is_plural and tag.term.is_certain and len(prefixes) == 1 else ""


def build_name_question(sentence: Sentence, tag: AnyTag, names: list[KnownName]) -> AmbiguityError:
    has_one_kind = len({name.field for name in names}) == 1
    choices = [
        name.name if has_one_kind else f"{KIND_LABELS.get(name.field, name.field)} {name.name}"
        for name in names[:MAX_CHOICE_COUNT]
    ]
    message = f"Which “{sentence.quote_tag(tag)}” do you mean?"
    if len(names) > MAX_CHOICE_COUNT:
        message += " More names match than I can show, so you can also type more of it."
    return AmbiguityError(message, [sentence.replace_words(tag, choice) for choice in choices])


def resolve_names(sentence: Sentence, matcher: Matcher) -> None:
    for tag in sentence.find_all(NameTerm):
        candidates = select_candidates(matcher, tag)
        if len(candidates) == 1 and tag.term.is_certain:
            term: NameTerm | ValueTerm = NameTerm((candidates[0],))
        elif words := find_shared_words(matcher, tag, candidates):
            term = ValueTerm(
                (Filter(field="merchant", operator=Operator.CONTAINS, values=(words,)),)
            )
        else:
            raise build_name_question(sentence, tag, candidates)
        sentence.tags[sentence.tags.index(tag)].term = term
