"""Links a question that has a topic of its own, but leaves out whose rows it is about."""

from tranche.assistant.senses.links.definitions import BOOK, Link, LinkRule

EVENT_TIME = "ELAPSED_TIME|DAYS_TO_FUNDING|DAYS_TO_APPROVAL|DAYS_TO_DECISION"
# A sign that a question is about more than the previous merchant.
BROAD = (
    f"{BOOK}, NAME, RATE, DEALS|EVENT|BROKER|ASSIGNEE|SYNDICATOR&PLURAL&!advances, PER|BY DIMENSION"
    ", the SYNDICATOR&PLURAL .. SUM, AFTER_SUMMARY SUM BALANCE|ARREARS, what|whats FLAG|VALUE"
    ", inbox, AVERAGE|MEDIAN FIELD|EVENT|ELAPSED_TIME&!BANK_FIGURE|BALANCE|DAILY_PAYMENT"
    ", RANK DEALS|EVENT|RETURN_CODE, portfolio, FLAG list END, RANK INTEGER AMOUNT_REQUESTED"
    ", what|whats ... status=, ~volume&!DEPOSITS, FUNDINGS volume"
    ", IS_UNLINKED, START IS_UNREAD THREADS END, RANK VALUE DEALS"
    ", ALL_TIME&~all"
    ", COUNT SUBJECT? are|were|got|need VALUE|FLAG|PARTICIPLE, COUNT VALUE|FLAG&!IS_STACKED"
    ", NOT DEALS|return_code=, MOVED ... PERIOD, COMPARATOR MONEY"
    ", SUBJECT&!STATEMENTS ... PERIOD, PERIOD +SUBJECT&!STATEMENTS"
    ", !any VALUE|PARTICIPLE +SUBJECT&PLURAL"
    ", WHO|which|anything ... VALUE|FIELD|SUBJECT&!ASSIGNEE|BROKER|FUNDER|SYNDICATOR|DATE_UNIT"
)

RULES = (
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
    LinkRule(Link.NAME, "AFTER_MERCHANT&AFTER_FUNDING HOW_MUCH did we FUNDINGS END"),
    LinkRule(Link.ROWS, "AFTER_OFFERS&AFTER_NARROWED AGGREGATION PAYBACK END"),
    LinkRule(Link.NAME, "AFTER_MERCHANT do we have #document|#offer|#position|#statement END"),
    LinkRule(
        Link.ROWS,
        "AFTER_DEALS&AFTER_LIST&AFTER_NARROWED WHO RANK POSITIONS END",
        unless=BOOK,
    ),
    # A question with no noun: "which is the biggest", "how many are stacked", "any declined?"
    LinkRule(
        Link.ROWS,
        "RANK END",
        unless=f"{BOOK}, SUBJECT&PLURAL&!DEALS, FIGURE|VALUE|FLAG|PERIOD|NAME&!SENT"
        ", WHO|DIMENSION .. RETURNS|DECLINES|COLLECTIONS",
    ),
    LinkRule(Link.ROWS, "START COUNT DEALS|DIMENSION END, AFTER_NARROWED", unless=BOOK),
    LinkRule(
        Link.NAME,
        "AFTER_ONE_ROW",
        unless=f"{BROAD}, PERIOD, AGGREGATION|RANK, BY|PER DATE_UNIT, THREADS FLAG"
        ", daily|weekly SUBJECT",
    ),
    LinkRule(Link.NONE, "the SYNDICATOR&PLURAL .. in_total"),
    LinkRule(
        Link.ROWS,
        "START COUNT|which|PERCENTAGE are|were|is|was|have|has|had|got|came|went",
        unless=f"{BOOK}, DEALS, NAME ... SUBJECT, EVENT ... PERIOD",
    ),
    LinkRule(
        Link.ROWS,
        "START COUNT|which|PERCENTAGE|any +already|NOW?"
        " +PARTICIPLE|VALUE|FLAG|NOT|with|from|NUMBER|COMPARATOR",
        unless=f"{BOOK}, DEALS, SUBJECT&PLURAL, FLAG THREADS",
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
        unless=f"{BOOK}, SUBJECT|PERIOD|NEEDS_REPLY|IS_UNREAD",
    ),
    LinkRule(Link.ROWS, "any END", unless="PERIOD|NAME"),
    LinkRule(Link.ROWS, "has|does|is +each, AFTER_LIST", unless="SUBJECT|DIMENSION"),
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
        "AFTER_POSITIONS&AFTER_NARROWED, BALANCE|PAYMENT|DAILY_PAYMENT|payment",
        unless=f"{BOOK}, SUBJECT&!payment, PERIOD|NAME|~rtr",
    ),
    LinkRule(Link.NAME, "AFTER_SYNDICATIONS&AFTER_NAME, START HOW_MUCH NOW? FIELD END"),
    LinkRule(Link.NAME, "START COUNT SUBJECT END, AFTER_NAME", unless="AFTER_LIST"),
    LinkRule(
        Link.ROWS,
        "AFTER_NARROWED, FIELD",
        unless=f"{BOOK}, FUNDING_FIELD, BY|PER DIMENSION, SUBJECT&!PARTICIPLE, PERIOD, NAME, VALUE"
        f", RATE, WHO, FLAG|AFTER_SUMMARY, which DIMENSION ... FIGURE, RETURN_CODE, {EVENT_TIME}"
        ", RANK INTEGER ... FIGURE, leaderboard|reason=, MEDIAN, NUMBER, BY|PER DATE_UNIT"
        ", DIMENSION|DATE_UNIT .. PARTICIPLE .. RANK, FUNDINGS volume"
        ", AFTER_PAYMENTS ... FUNDINGS amount",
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
    LinkRule(Link.NAME, "AFTER_SCORECARD, START COUNT|HOW_MUCH? SUBJECT|RATE END", unless=BOOK),
)
