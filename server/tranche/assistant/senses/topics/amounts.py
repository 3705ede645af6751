"""Settles which amount a general word such as "money" or "how much" asks for."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import AmbiguousTerm, RefusalTerm

AMOUNT = "HOW_MUCH|AMOUNT"
NAMED = "SUBJECT&!DEALS, VALUE|PIPELINE, FIELD&!AMOUNT|BROKER|DATE_UNIT|ASSIGNEE"
WANT = "want|wants|wanted|need|needs|needed"
SEARCH = "LIST|WHO|what|whats|any|anything|COUNT|ALL"
TOTALS = (
    "collected|collections|receipts|~inflow|~inflows|remittances|recoveries|funded|disbursements"
    "|disbursed|deployed|originations|production|distributions"
)
EARNINGS = RefusalTerm(
    "Earnings aren’t recorded, only what merchants deposit and what they pay us.",
    ("How much did we collect this month?", "Expected margin this year"),
)

RULES = (
    # A merchant earns its deposits. What anyone else earns is not recorded.
    Rule("what .. [sell|sells]", "UNKNOWN", unless="RANK"),
    Rule("[earn|earned|earning]", EARNINGS, unless="@merchant|DEALS|WHO"),
    Rule(
        "[revenue|income]",
        EARNINGS,
        when="we|weve|our|PERIOD",
        unless="SUBJECT&!STATEMENTS, @merchant|WHO|VALUE|NUMBER|FOLLOW_UP",
    ),
    Rule("[check|checks|cheque] we|weve cut|wrote|written", "FUNDINGS"),
    Rule("we|weve [cut]", "", when="FUNDINGS"),
    Rule("[rate]", "UNKNOWN", when="SUBJECT|VALUE|FIELD&!PLURAL&!OFFERS +rate"),
    Rule("START [rate] END", "UNKNOWN", unless="FOLLOW_UP"),
    Rule("[COMPANY_AMOUNT]", "", when="@syndicator, INVESTED"),
    Rule("[money] +BALANCE", ""),
    # Only the verb says which amount is meant: "how much did we give them"
    Rule(f"{AMOUNT} .. [{WANT}]", "AMOUNT_REQUESTED", unless=NAMED),
    Rule(f"{AMOUNT} .. [give|gave|given|giving]", "FUNDINGS", unless=NAMED),
    Rule(f"{AMOUNT} .. we|weve [get|got|gotten|take|took]", "COLLECTIONS", unless=NAMED),
    Rule(
        f"{AMOUNT} .. [get|got|gotten|take|took]", "FUNDINGS", when="@merchant|DEALS", unless=NAMED
    ),
    Rule(
        f"{AMOUNT} .. @merchant|DEALS [make|makes|making|made|generate|generates|do|doing]",
        "DEPOSITS",
        unless=f"{NAMED}, we",
    ),
    Rule(f"{AMOUNT} .. we|weve|@broker [do|doing|done]", "FUNDINGS", unless=NAMED),
    Rule(
        f"{AMOUNT} .. [make|making|made|generate|generated]",
        AmbiguousTerm(("collect", "fund")),
        unless=NAMED,
    ),
    Rule(
        "money|cash|funds .. [SUBMISSIONS&!PLURAL&!~sent&!~send&!~submitted]",
        "COLLECTIONS",
        unless="DEALS .. SUBMISSIONS, AMOUNT_REQUESTED",
    ),
    Rule(
        "we +[take_in|took_in|taken_in|bring_in|brought_in]",
        "COLLECTIONS",
        unless="DEALS|COUNT|AMOUNT_REQUESTED",
    ),
    Rule("HOW_MUCH [came_in|come_in]", "COLLECTIONS", when="COLLECTOR"),
    Rule(
        "[volume]",
        "FUNDINGS $1",
        when="FUNDING_ACCESS",
        unless="SUBJECT|VALUE|PIPELINE|AMOUNT_REQUESTED|STATUS|DEPOSITS",
    ),
    Rule(
        "[money|cash|funds|capital]",
        AmbiguousTerm(
            tuple(f"{kind} amount" for kind in ("funded", "outstanding", "collected", "requested"))
        ),
        unless="SUBJECT|VALUE|PIPELINE|FOLLOW_UP|@merchant|@syndicator"
        ", FIELD&!AMOUNT|BROKER|DATE_UNIT",
    ),
    Rule(
        f"[{AMOUNT}|SUM]",
        "UNKNOWN",
        unless="SUBJECT|VALUE|PIPELINE|NAME|ME|NUMBER|RANK|AVERAGE|MEDIAN|FIELD&!AMOUNT",
    ),
    # "Volume" and "paper" are a number to some people, and dollars to others.
    Rule(
        "[volume|paper]",
        "COUNT AND AMOUNT",
        unless="HOW_MUCH|AGGREGATION|FUNDINGS|APPROVALS|DECLINES|NUMBER|PERCENTAGE, SUBJECT&!#deal"
        ", FIGURE&!AMOUNT, ~dollar",
    ),
    Rule(
        "[size|sizes|ticket|ticket_size]",
        "AVERAGE $1",
        unless="AGGREGATION|RANK|SORT|NUMBER|LIST|@merchant|PIPELINE|portfolio|book|AFTER_LIST"
        ", BY PAYMENT? AMOUNT",
    ),
    # "Did we fund over a million" is about the total, and not about each deal.
    Rule(
        "we|weve FUNDINGS|COLLECTIONS [COMPARATOR? MONEY] !PLURAL",
        "HOW_MUCH",
        unless=f"{SEARCH}|FOLLOW_UP, SUBJECT|DIMENSION|DATE_UNIT ... we|weve",
    ),
    Rule("START did|have we SUBJECT? [COMPARATOR INTEGER] SUBJECT", "COUNT"),
    # "Collections last week" and "funded in May" name a sum, where "fundings" names rows.
    Rule(
        f"[{TOTALS}]",
        "$1 SUM",
        when="FUNDING_ACCESS",
        unless=f"{SEARCH}|FIELD|AGGREGATION|RANK|NUMBER|HOW_MUCH|PERCENTAGE|WHEN|@merchant"
        "|FOLLOW_UP|SUMMARY|HOW, NOT SUBJECT, SUBJECT&!DEALS ... SUBJECT&!DEALS, DEALS ... SUBJECT"
        ", SUBJECT +DEALS",
    ),
    Rule(
        "what we|weve [COLLECTIONS|put_out|deploy|deployed&!PLURAL]",
        "$1 SUM",
        unless="AGGREGATION|RANK|FIELD|@merchant",
    ),
    # Balances
    Rule(
        "[balance|balances]",
        "DAILY_BALANCE",
        when="APPROVALS|DECLINES|SUBMISSIONS",
        unless="POSITIONS|FUNDINGS|SUM",
    ),
    Rule(
        "[balance|balances]",
        "DAILY_BALANCE",
        when="UNDERWRITER",
        unless="FUNDING_ACCESS|@merchant|FUNDINGS|POSITIONS|SUM|~rtr",
    ),
    Rule(
        "DEALS COMPARATOR [MONEY] .. FUNDINGS",
        "$1 AMOUNT_REQUESTED",
        unless="FIGURE|FUNDING_ACCESS, FUNDINGS DEALS",
    ),
    Rule("[tied_up]", "AMOUNT", when="VALUE"),
    Rule("[outstanding] +FUNDINGS&PLURAL", "IS_ACTIVE", unless="RANK|NUMBER|SUM|HOW_MUCH|AMOUNT"),
    Rule("FUNDINGS&PLURAL [outstanding]", "IS_ACTIVE", unless="RANK|NUMBER|SUM|HOW_MUCH|AMOUNT"),
    Rule("[outstanding] +DEALS&PLURAL", "OPEN", unless="RANK|NUMBER|SUM|HOW_MUCH|AMOUNT"),
    Rule(
        "SIZE|QUANTITY&LOWEST INTEGER? [BALANCE]",
        "$1 IS_ACTIVE",
        unless="POSITIONS|@merchant|IS_ACTIVE|SYNDICATOR",
    ),
    Rule(
        "[BALANCE] SIZE|QUANTITY&LOWEST",
        "IS_ACTIVE $1",
        unless="POSITIONS|@merchant|IS_ACTIVE|SYNDICATOR",
    ),
    Rule("[PAYBACK]", "", when="BALANCE", unless="AND|COMPARE, BALANCE ... RANK|BY PAYBACK"),
    # The terms of one merchant's deal are those of its funding, or else of its offers.
    Rule(
        "[FACTOR_RATE|TERM_DAYS|PAYMENT|PAYBACK]",
        "$1 FUNDINGS",
        when="@funded, FUNDING_ACCESS",
        unless="#offer|#position|#funding|offer_status=",
    ),
    Rule(
        "[FACTOR_RATE|TERM_DAYS|PAYMENT|PAYBACK]",
        "$1 OFFERS",
        when="@merchant|offer_status=",
        unless="#offer|#position|#funding",
    ),
    Rule("[FACTOR] !FACTOR|AND", "$1 FACTOR_RATE", unless="FACTOR_RATE"),
    Rule("[FACTOR] AND !FACTOR", "$1 FACTOR_RATE", unless="FACTOR_RATE"),
    Rule("OFFERS COMPARATOR [FACTOR] !FACTOR|AND|FACTOR_RATE", "$1 FACTOR_RATE"),
    Rule("[priced|pricing] COMPARATOR? FACTOR FACTOR_RATE", ""),
)
