"""Decides how a question relates to the previous query."""

from tranche.assistant.language.patterns import Matcher
from tranche.assistant.senses.links import complete_questions, ellipses, markers
from tranche.assistant.senses.links.definitions import REFERENCE, Link

# A word that names something to list or measure, and does not only narrow or arrange it.
TOPIC = (
    "!BY|PER|NOT|SORT|ONLY|NUMBER|COMPARATOR|RANK"
    " SUBJECT|FIELD|PIPELINE|SUMMARY|UNDECIDED&!AMOUNT|DATE_UNIT !COMPARATOR|NUMBER"
    ", which|what|COUNT VALUE|FLAG? DEALS&!ones ... FIELD|NUMBER, RANK SUBJECT|DIMENSION"
    ", RANK INTEGER AMOUNT_REQUESTED|BALANCE&~requests|~asks|~balances"
    ", what|whats|anything|WHO|COUNT|HOW_MUCH ... VALUE|NUMBER"
)
# Words and fragments that only a follow-up has.
STATED_LINK = (
    f"{REFERENCE}|CONTINUATION|ONLY|COMPARE|any|each|already, START +SUBJECT END"
    ", START AND|NOT|BY|PER|SORT|RANK|that|for|on|among|with|as|of|out_of"
)


def classify_link(matcher: Matcher) -> Link:
    """The first rule that matches applies. A question with no topic varies the previous one."""
    has_topic = matcher.has_match(TOPIC)
    for rule in (*markers.RULES, *complete_questions.RULES, *(ellipses.RULES if has_topic else ())):
        if matcher.has_every_match(rule.when) and not matcher.has_match(rule.unless):
            return rule.link
    return Link.NONE if has_topic else Link.VARIATION
