"""Links a question that says that it continues the previous one."""

from tranche.assistant.senses.links.definitions import BOOK, PERSON, REFERENCE, Link, LinkRule

RULES = (
    # Another rank, period or name in the same query: "the second one", "vs last month"
    LinkRule(Link.VARIATION, "RANK|ORDINAL +one|ones END, AFTER_RANKING", unless="of"),
    LinkRule(Link.VARIATION, "ORDINAL, AFTER_RANKING", unless="SUBJECT|FIELD"),
    LinkRule(
        Link.VARIATION,
        "COMPARE ... PERIOD|NAME",
        unless="NAME|PERIOD|SUBJECT|FIELD|WHO ... COMPARE, NAME ... NAME, PERIOD ... PERIOD"
        ", COMPARE SUBJECT, RELATIVE SUBJECT",
    ),
    LinkRule(Link.VARIATION, "NAME COMPARE END", unless="NAME ... NAME"),
    LinkRule(Link.VARIATION, "each END, AFTER_GROUPS", unless="SUBJECT"),
    LinkRule(Link.ROWS, "START did|have we THREADS END, AFTER_THREADS"),
    LinkRule(
        Link.VARIATION,
        "START AND|CONTINUATION ... VALUE|PARTICIPLE ones|one END",
        unless="AFTER_MERCHANT|ONLY|NOT",
    ),
    LinkRule(Link.NONE, "START @broker HOW SUMMARY END"),
    # A pronoun for the merchant or broker: "how many positions do they have"
    LinkRule(Link.NARROWING, "START FLAG ones END, AFTER_THREADS"),
    LinkRule(
        Link.NAME,
        f"{REFERENCE}|its, AFTER_MERCHANT",
        unless="@merchant, AFTER_PERIOD ... ones|those|these|them",
    ),
    LinkRule(
        Link.NAME,
        "START|on|for|about|is|was|did|does|of|whats|WHEN|WHO|WHY|SENT|PARTICIPLE +that"
        ", AFTER_MERCHANT",
        unless="@merchant, SUBJECT&PLURAL ... that",
    ),
    LinkRule(
        Link.NAME, f"{REFERENCE}, AFTER_ONE_ROW", unless="@merchant, ones|those|these, them ALL"
    ),
    LinkRule(Link.VARIATION, "START do it in|BY|as, AFTER_GROUPS"),
    LinkRule(Link.VARIATION, "they each, AFTER_GROUPS"),
    LinkRule(Link.VARIATION, "they, AFTER_GROUPS&AFTER_SYNDICATIONS", unless="AFTER_RANKING"),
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
    LinkRule(
        Link.NARROWING,
        "START AND|show|list? ONLY|NOT",
        unless="AGGREGATION|HOW_MUCH|WHO, START not|non FLAG|NAME|PARTICIPLE +SUBJECT&PLURAL",
    ),
    LinkRule(Link.NARROWING, "ONLY $", unless="AGGREGATION|HOW_MUCH|WHO|which|what"),
    LinkRule(Link.NARROWING, "START RANK SORT", unless="SUBJECT&PLURAL"),
    LinkRule(
        Link.NARROWING,
        "SORT END, AFTER_LIST",
        unless="DEALS|EVENT|OFFERS|THREADS|#payment&PLURAL&!REWRITTEN, DIMENSION|PERIOD|NAME|VALUE",
    ),
    LinkRule(Link.VARIATION, "START RANK SUBJECT|FIGURE SORT END, AFTER_GROUPS"),
    LinkRule(Link.NARROWING, "START about|linked|re @merchant END, AFTER_THREADS"),
    LinkRule(Link.NARROWING, "START WHO DEALS ^? BY|PER DIMENSION END"),
    LinkRule(Link.NAME, "AFTER_SUMMARY any PARTICIPLE? #payment END"),
    LinkRule(Link.NARROWING, "START NOW FLAG|VALUE END"),
    LinkRule(
        Link.NARROWING,
        "START with|without SUBJECT|FIELD|NUMBER|NOT|VALUE|NAME",
        unless="what|which|WHO|COUNT|HOW_MUCH|AFTER_MERCHANT",
    ),
    LinkRule(Link.VARIATION, "START from|for|on|with NAME END"),
    LinkRule(Link.NARROWING, "START from|for|on NAME DEALS END"),
    LinkRule(Link.ROWS, "START any about|on|from|for NAME", unless="SUBJECT"),
    LinkRule(Link.VARIATION, "START out_of|of COUNT SUBJECT END"),
    LinkRule(Link.ROWS, "START COUNT|which came_in|come_in, AFTER_THREADS"),
    LinkRule(
        Link.NARROWING,
        "START came_in|received|submitted PERIOD END, AFTER_LIST&AFTER_NARROWED",
        unless="AFTER_PERIOD|AFTER_MERCHANT",
    ),
    LinkRule(Link.ROWS, "START COUNT|which|are|were are|were|any NAME END"),
    LinkRule(Link.NARROWING, "START that are|were|got? PARTICIPLE|VALUE|FLAG END"),
    LinkRule(
        Link.NARROWING, "START that +have|has|had|NOT|PENDING|are|were", unless="WHO|what|which"
    ),
    LinkRule(Link.NARROWING, "START due PERIOD END, AFTER_PAYMENTS", unless="AFTER_PERIOD"),
    LinkRule(Link.ROWS, "START any PARTICIPLE|#payment yet END, AFTER_LIST"),
    LinkRule(Link.VARIATION, "START to status= END"),
    LinkRule(Link.NARROWING, "START to @broker DEALS? END"),
    LinkRule(Link.NARROWING, "START paying daily|weekly END, AFTER_FUNDING"),
    LinkRule(
        Link.NARROWING,
        "START any? we? IS_UNLINKED|NEEDS_REPLY END, AFTER_THREADS",
        unless="what|whats|anything",
    ),
    LinkRule(Link.NARROWING, "START +IS_UNASSIGNED|IS_STACKED END, AFTER_DEALS&AFTER_PERIOD"),
    LinkRule(Link.ROWS, "START anyone|anybody|anything return_code= END, AFTER_PAYMENTS"),
    LinkRule(Link.VARIATION, "START PARTICIPLE|VALUE DEALS END, AFTER_MEAN&AFTER_STATUS"),
    LinkRule(Link.NONE, "PIPELINE"),
    LinkRule(Link.NONE, "everything NAME", unless="NOT"),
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
    # A name replaces only one of its own kind.
    LinkRule(Link.NONE, "@broker, AFTER_MERCHANT", unless="@syndicator|@merchant"),
    LinkRule(Link.NARROWING, "START in|on @merchant END, AFTER_SYNDICATIONS"),
    LinkRule(Link.NONE, "@merchant, AFTER_NAME"),
    LinkRule(Link.VARIATION, "START NAME NOW? END, AFTER_MERCHANT|AFTER_NAME"),
)
