"""Recognizes a question that needs nothing from the previous one."""

from tranche.assistant.senses.links.definitions import Link, LinkRule

# A follow-up of several phrases starts with one of these.
OPENING = (
    "COMPARATOR|NUMBER|RANK|SORT|BY|PER|PERIOD|which|which_one|any|COUNT|PERCENTAGE|for|on|among"
    "|with|from|LIST"
)

RULES = (
    LinkRule(Link.NONE, "@merchant"),
    # More phrases than a fragment has
    LinkRule(
        Link.NONE,
        "LONG",
        unless=f"START {OPENING}, the RANK one END, AFTER_POSITIONS ... FUNDER|DAY"
        ", AFTER_MERCHANT WHEN|WHO|WHY, AFTER_MERCHANT .. POSITIONS|POSITION_COUNT|IS_STACKED|mcas"
        ", each, AFTER_MERCHANT ... DATE_UNIT .. RANK",
    ),
    LinkRule(
        Link.NONE,
        "LONG, SUBJECT|BROKER|ASSIGNEE&PLURAL",
        unless="START for|on|among|which|what|COUNT|any, START SORT BY, each"
        ", AFTER_MERCHANT WHEN|POSITIONS",
    ),
    # Its own rows, with a condition or a rank: "offers over 50k", "top 5 balances"
    LinkRule(
        Link.NONE,
        "START VALUE|PARTICIPLE|NAME? SUBJECT&PLURAL COMPARATOR|NUMBER|NOT",
        unless="START for|on|among",
    ),
    LinkRule(
        Link.NONE,
        "START RANK|INTEGER RANK|INTEGER? SUBJECT|FUNDING_FIELD&PLURAL",
        unless="SUBJECT END",
    ),
    LinkRule(
        Link.NONE,
        "START VALUE|FIELD PERIOD|COMPARATOR",
        unless="START FIELD COMPARATOR, AFTER_MERCHANT ... BANK_FIGURE",
    ),
    LinkRule(Link.NONE, "WHO RANK FIELD|SUBJECT", unless="AFTER_LIST&AFTER_NARROWED, AFTER_GROUPS"),
    LinkRule(Link.NONE, "WHO RANK BANK_FIGURE, AFTER_MONTHS|AFTER_WEEKS"),
    LinkRule(Link.NONE, "return_code=|RETURN_CODE, AFTER_DEALS"),
    LinkRule(Link.NONE, "START ME stuff|drafts END", unless="AFTER_OFFERS ... drafts"),
    LinkRule(Link.NONE, "START DECLINES REASON&PLURAL END", unless="AFTER_DECISION|AFTER_MERCHANT"),
    LinkRule(Link.NONE, "START HOW|SUMMARY NAME"),
    LinkRule(Link.NONE, "SORT BROKER|ASSIGNEE|DEALS&PLURAL BY|on RATE|SUBJECT"),
    LinkRule(Link.NONE, "~rtr, SUM"),
    LinkRule(
        Link.NONE,
        "START FUNDING_FIELD|return_code= COMPARATOR|PERIOD",
        unless="AFTER_FUNDING|AFTER_PAYMENTS|AFTER_MERCHANT",
    ),
    LinkRule(Link.NONE, "COUNT SUBJECT&PLURAL did|have we ... PERIOD"),
    LinkRule(
        Link.NONE,
        "RANK FIELD ... we|weve|PERIOD|ALL_TIME|status=",
        unless="AFTER_MERCHANT ... BANK_FIGURE",
    ),
    LinkRule(Link.NONE, "START has|did|what @broker|did|we ... SENT|@broker", unless="about"),
    LinkRule(Link.NONE, "START RANK INTEGER SUBJECT END", unless="AFTER_MERCHANT, top"),
    LinkRule(Link.NONE, "NAME OR|COMPARE NAME, WHO|which"),
    # Rows of its own, in a word or two: "stop payments", "drafts", "list of brokers"
    LinkRule(
        Link.NONE,
        "START return_code=|offer_status=draft END",
        unless="AFTER_PAYMENTS|AFTER_OFFERS, any",
    ),
    LinkRule(Link.NONE, "START status= COUNT? END", unless="AFTER_DEALS|AFTER_STATUS, any"),
    LinkRule(
        Link.NONE,
        "START RANK|SUM? BALANCE|ARREARS SUM? END",
        unless="AFTER_FUNDING|AFTER_MERCHANT|AFTER_NAME, any",
    ),
    LinkRule(
        Link.NONE,
        "AFTER_MERCHANT status=|offer_status=draft NOT? SENT? END",
        unless="any|is|AFTER_OFFERS",
    ),
    LinkRule(Link.NONE, "START RANK INTEGER SUBMISSIONS|DEALS END, AFTER_MERCHANT"),
    LinkRule(
        Link.NONE,
        "AFTER_MERCHANT, which|leaderboard ... BROKER|leaderboard",
        unless="which BROKER !SENT|SUBMISSIONS, which BROKER SENT|SUBMISSIONS !RANK",
    ),
    LinkRule(Link.NONE, "RANK BROKER BY FUNDINGS|SUBMISSIONS"),
    LinkRule(Link.NONE, "RANK .. in the book"),
    LinkRule(Link.NONE, "START PARTICIPLE NOT SUBJECT END, AFTER_MERCHANT"),
)
