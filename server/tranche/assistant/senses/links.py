"""Decides how a question relates to the previous query."""

from dataclasses import dataclass
from enum import Enum, auto

from tranche.assistant.language.patterns import Matcher


class Link(Enum):
    """How a question relates to the previous query."""

    NONE = auto()
    NAME = auto()
    """It is about the same merchant or broker: "how many positions do they have"."""
    ROWS = auto()
    """It is about the rows that were shown: "how many of those funded"."""
    NARROWING = auto()
    """It repeats the query with a further condition: "only the declined ones"."""
    VARIATION = auto()
    """It replaces a part of the query: "what about declines"."""


@dataclass(frozen=True, slots=True)
class LinkRule:
    link: Link
    when: str
    """Comma-separated patterns that must all match."""
    unless: str = ""
    """Comma-separated patterns of which none may match."""


REFERENCE = "SET_REFERENCE|FOCUS_REFERENCE"
PERSON = "they|their|its|theyre|theyve|he|she|his|her|him|~broker|~iso|~shop|~guy|~guys|REWRITTEN"
BOOK = "we|weve|our|us|book|ALL|EVERYONE|PIPELINE|ME"
# A word that names something to list or measure, and does not only narrow or arrange it.
TOPIC = (
    "!BY|PER|NOT|SORT|ONLY|NUMBER|COMPARATOR|RANK"
    " SUBJECT|FIELD|PIPELINE|SUMMARY|UNDECIDED&!AMOUNT|DATE_UNIT !COMPARATOR|NUMBER"
    ", which|what|COUNT VALUE|FLAG? DEALS&!ones ... FIELD|NUMBER, RANK SUBJECT|DIMENSION"
    ", what|whats|anything|WHO|COUNT|HOW_MUCH ... VALUE|NUMBER"
)
# A sign that a question is about more than the previous merchant.
BROAD = (
    f"{BOOK}, NAME, RATE, DEALS|EVENT|BROKER|ASSIGNEE|SYNDICATOR&PLURAL&!advances, PER|BY DIMENSION"
    ", the SYNDICATOR&PLURAL .. SUM, AFTER_SUMMARY SUM BALANCE|ARREARS, what|whats FLAG|VALUE"
    ", inbox"
    ", SUBJECT&!STATEMENTS ... PERIOD, PERIOD +SUBJECT&!STATEMENTS"
    ", !any VALUE|PARTICIPLE +SUBJECT&PLURAL"
    ", WHO|which|anything ... VALUE|FIELD|SUBJECT&!ASSIGNEE|BROKER|FUNDER|SYNDICATOR|DATE_UNIT"
)

LINK_RULES = (
    # Another rank, period or name in the same query: "the second one", "vs last month"
    LinkRule(Link.VARIATION, "RANK|ORDINAL +one|ones END, AFTER_RANKING", unless="of"),
    LinkRule(Link.VARIATION, "ORDINAL, AFTER_RANKING", unless="SUBJECT|FIELD"),
    LinkRule(
        Link.VARIATION,
        "COMPARE ... PERIOD|NAME",
        unless="NAME|PERIOD ... COMPARE, NAME ... NAME, PERIOD ... PERIOD",
    ),
    LinkRule(Link.VARIATION, "NAME COMPARE END", unless="NAME ... NAME"),
    LinkRule(Link.VARIATION, "each END, AFTER_GROUPS", unless="SUBJECT"),
    LinkRule(
        Link.VARIATION,
        "START AND|CONTINUATION ... VALUE|PARTICIPLE ones|one END",
        unless="AFTER_MERCHANT|ONLY|NOT",
    ),
    # A pronoun for the merchant or broker: "how many positions do they have"
    LinkRule(
        Link.NAME,
        f"{REFERENCE}|its|that, AFTER_MERCHANT",
        unless="@merchant, DEALS|SUBJECT that, AFTER_PERIOD ... ones|those|these|them",
    ),
    LinkRule(Link.NAME, f"{REFERENCE}, AFTER_ONE_ROW", unless="@merchant, ones|those|these"),
    LinkRule(Link.VARIATION, "START do it in|BY|as, AFTER_GROUPS"),
    LinkRule(Link.VARIATION, "they each, AFTER_GROUPS"),
    LinkRule(Link.NAME, f"{PERSON}|them|it&{REFERENCE}, AFTER_NAME|AFTER_LEADER, RATE|SUMMARY"),
    LinkRule(
        Link.NAME,
        f"{PERSON}&{REFERENCE}, AFTER_NAME|AFTER_LEADER, SUBJECT|VALUE|FIELD",
        unless="AFTER_LIST, SET_REFERENCE",
    ),
    LinkRule(
        Link.VARIATION,
        "he|she|they APPROVALS|DECLINES, AFTER_DECISION&AFTER_NAME",
        unless="WHY|WHEN|WHO",
    ),
    LinkRule(Link.NAME, "their|his|her EVENT&PLURAL, AFTER_NAME"),
    LinkRule(Link.NAME, "it, AFTER_LEADER, SUBJECT|VALUE|FIELD", unless="BY|PER"),
    # A pronoun for the rows: "sort them by broker", "how many of those funded"
    LinkRule(
        Link.NARROWING,
        f"{REFERENCE}, ONLY|NOT|SORT|BY|PER|ALL",
        unless="AGGREGATION|PERCENTAGE|which|any|WHO",
    ),
    LinkRule(Link.ROWS, REFERENCE),
    # A further condition: "only over 50k", "not Summit"
    LinkRule(Link.NARROWING, "START AND|show|list? ONLY|NOT", unless="AGGREGATION|HOW_MUCH|WHO"),
    LinkRule(Link.NARROWING, "ONLY $", unless="AGGREGATION|HOW_MUCH|WHO|which|what"),
    LinkRule(Link.NARROWING, "START NOW FLAG|VALUE END"),
    LinkRule(
        Link.NARROWING,
        "START with|without SUBJECT|FIELD|NUMBER|NOT|VALUE|NAME",
        unless="what|which|WHO|COUNT|HOW_MUCH|AFTER_MERCHANT",
    ),
    LinkRule(Link.VARIATION, "START from|for|on|with NAME END"),
    LinkRule(Link.ROWS, "START any about|on|from|for NAME", unless="SUBJECT"),
    LinkRule(Link.VARIATION, "START out_of|of COUNT SUBJECT END"),
    LinkRule(Link.ROWS, "START COUNT|which came_in|come_in, AFTER_THREADS"),
    LinkRule(
        Link.NARROWING,
        "START came_in|received|submitted PERIOD END, AFTER_LIST&AFTER_NARROWED",
        unless="AFTER_PERIOD|AFTER_MERCHANT",
    ),
    LinkRule(Link.ROWS, "START COUNT|which are|were NAME END"),
    LinkRule(Link.NARROWING, "START that EVENT&PARTICIPLE END"),
    LinkRule(Link.VARIATION, "START PARTICIPLE|VALUE DEALS END, AFTER_MEAN&AFTER_STATUS"),
    LinkRule(Link.NONE, "PIPELINE"),
    # A connective: "and declines?", "what about October"
    LinkRule(
        Link.NARROWING,
        "START AND|CONTINUATION COUNT? APPROVALS|DECLINES|FUNDINGS&PARTICIPLE END, AFTER_OUTCOME",
    ),
    LinkRule(
        Link.NAME,
        "START AND|CONTINUATION, AFTER_MERCHANT, SUBJECT|FIELD",
        unless="NAME, AFTER_GROUPS",
    ),
    LinkRule(Link.VARIATION, "START AND|CONTINUATION"),
    LinkRule(Link.VARIATION, "CONTINUATION END"),
    # One part of a query on its own: "as a count", "declines", "Atlas"
    LinkRule(Link.VARIATION, "START as|in .. COUNT|AMOUNT|PERCENTAGE END", unless="VALUE"),
    LinkRule(
        Link.VARIATION,
        "START EVENT|#payment END, AFTER_NARROWED|AFTER_GROUPS",
        unless="AFTER_MERCHANT, any PARTICIPLE",
    ),
    LinkRule(Link.VARIATION, "START COUNT APPROVALS|DECLINES END, AFTER_DECISION"),
    LinkRule(Link.VARIATION, "START ASSIGNEE ME|NAME END"),
    LinkRule(
        Link.NARROWING,
        "START EVENT&PARTICIPLE PERIOD END, AFTER_LIST&AFTER_NAME",
        unless="AFTER_PERIOD",
    ),
    LinkRule(Link.ROWS, "START which|COUNT|any NOW? NOT", unless=f"{BOOK}, DEALS"),
    LinkRule(Link.NONE, "START LIST? @broker END, AFTER_MERCHANT"),
    LinkRule(Link.VARIATION, "START NAME NOW? END, AFTER_MERCHANT|AFTER_NAME"),
    LinkRule(Link.NONE, "@merchant"),
)
# These apply to a question with a topic of its own.
ELLIPSIS_RULES = (
    # Anything that a deal's file can answer: "any NSFs?"
    LinkRule(
        Link.NAME,
        "AFTER_MERCHANT",
        unless=f"{BROAD}, AFTER_PERIOD COUNT|HOW_MUCH|which|any PARTICIPLE|#payment&!PLURAL",
    ),
    LinkRule(
        Link.NAME,
        "AFTER_MERCHANT, #document|#offer|#position|#statement|#comment do|did we have|offer|send"
        " END",
        unless="NAME|RANK|AGGREGATION",
    ),
    LinkRule(Link.NAME, "AFTER_MERCHANT what did|have we OFFERS END"),
    # A question with no noun: "which is the biggest", "how many are stacked", "any declined?"
    LinkRule(
        Link.ROWS,
        "RANK END",
        unless=f"{BOOK}, SUBJECT&PLURAL&!DEALS, FIGURE|VALUE|FLAG|PERIOD|NAME&!SENT",
    ),
    LinkRule(Link.ROWS, "START COUNT DEALS|DIMENSION END, AFTER_NARROWED", unless=BOOK),
    LinkRule(Link.NAME, "AFTER_ONE_ROW", unless=f"{BROAD}, PERIOD, AGGREGATION|RANK"),
    LinkRule(Link.NONE, "the SYNDICATOR&PLURAL .. in_total"),
    LinkRule(
        Link.ROWS,
        "START COUNT|which|PERCENTAGE are|were|is|was|have|has|had|got|came|went",
        unless=f"{BOOK}, DEALS, NAME ... SUBJECT",
    ),
    LinkRule(
        Link.ROWS,
        "START COUNT|which|PERCENTAGE|any +already|NOW?"
        " +PARTICIPLE|VALUE|FLAG|NOT|with|from|NUMBER|COMPARATOR",
        unless=f"{BOOK}, DEALS, SUBJECT&PLURAL",
    ),
    LinkRule(Link.ROWS, "AFTER_NARROWED, START COUNT|which did|have we SUBJECT&!PLURAL END"),
    LinkRule(
        Link.ROWS,
        "START any have|has|had|with|got|need|get|from|NOW|NOT|VALUE|FLAG",
        unless=f"{BOOK}, DEALS|PERIOD, any +SUBJECT|FIELD&PLURAL, any VALUE|FLAG SUBJECT",
    ),
    LinkRule(
        Link.ROWS,
        "START did|do|does|are|were|have|has any",
        unless=f"{BOOK}, PERIOD, any SUBJECT&PLURAL, any VALUE|FLAG SUBJECT",
    ),
    LinkRule(
        Link.ROWS,
        "START anything COMPARATOR|NUMBER|FLAG, AFTER_LIST",
        unless=f"{BOOK}, SUBJECT|PERIOD",
    ),
    LinkRule(Link.ROWS, "any END", unless="PERIOD|NAME"),
    LinkRule(Link.ROWS, "each END, AFTER_NARROWED", unless="SUBJECT&PLURAL"),
    # A detail of the rows: "which brokers", "who declined", "total balance"
    LinkRule(Link.ROWS, "START LIST|what|WHO DEALS|DIMENSION END", unless=BOOK),
    LinkRule(Link.ROWS, "START LIST the SUBJECT END, AFTER_GROUPS", unless=BOOK),
    LinkRule(Link.VARIATION, "START HOW_MUCH SUBJECT&!PLURAL END, AFTER_PERIOD"),
    LinkRule(Link.ROWS, "START DEALS|DIMENSION AND DIMENSION END"),
    LinkRule(
        Link.ROWS,
        "START WHO|WHY|WHEN",
        unless=f"{BOOK}, SUBJECT&PLURAL, PERIOD, NAME, VALUE|FLAG|ARREARS|RATE|NUMBER",
    ),
    LinkRule(
        Link.ROWS,
        "AFTER_FUNDING&AFTER_LIST, FUNDING_FIELD&FIGURE",
        unless=f"{BOOK}, SUBJECT|PERIOD|NAME|VALUE|RATE|WHO|NUMBER|BY|PER|~rtr",
    ),
    LinkRule(Link.VARIATION, "START FIGURE AMOUNT? END, AFTER_GROUPS"),
    LinkRule(
        Link.ROWS,
        "AFTER_POSITIONS&AFTER_NARROWED, BALANCE|PAYMENT|DAILY_PAYMENT",
        unless=f"{BOOK}, SUBJECT|PERIOD|NAME|~rtr",
    ),
    LinkRule(Link.NAME, "AFTER_SYNDICATIONS&AFTER_NAME, START HOW_MUCH NOW? FIELD END"),
    LinkRule(Link.NAME, "START COUNT SUBJECT END, AFTER_NAME", unless="AFTER_LIST"),
    LinkRule(
        Link.ROWS,
        "AFTER_NARROWED, FIELD",
        unless=f"{BOOK}, FUNDING_FIELD, BY|PER DIMENSION, SUBJECT&!PARTICIPLE, PERIOD, NAME, VALUE"
        ", RATE, WHO, FLAG|AFTER_SUMMARY, which DIMENSION ... FIGURE",
    ),
    LinkRule(Link.ROWS, "START SUBJECT END, AFTER_RANKING, AFTER_LIST", unless="DEALS|EVENT"),
    # A leading preposition: "by month", "for open deals"
    LinkRule(
        Link.NARROWING,
        "START for|on|among DEALS EVENT&PARTICIPLE",
        unless="what|whats|which|WHO|COUNT|HOW_MUCH|LIST",
    ),
    LinkRule(
        Link.VARIATION,
        "START for|on|among|with|BY|PER|SORT|in",
        unless="what|whats|which|WHO|COUNT|HOW_MUCH|LIST",
    ),
    LinkRule(Link.ROWS, "START AGGREGATION POSITIONS|OFFERS END, AFTER_NARROWED"),
    LinkRule(Link.NAME, "AFTER_SCORECARD", unless=f"{BOOK}, NAME, PERIOD, WHO, DIMENSION"),
)


def classify_link(matcher: Matcher) -> Link:
    """The first rule that matches applies. A question with no topic varies the previous one."""
    has_topic = matcher.has_match(TOPIC)
    for rule in (*LINK_RULES, *(ELLIPSIS_RULES if has_topic else ())):
        if matcher.has_every_match(rule.when) and not matcher.has_match(rule.unless):
            return rule.link
    return Link.NONE if has_topic else Link.VARIATION
