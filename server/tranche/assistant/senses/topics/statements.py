"""Settles words about bank statements."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import AmbiguousTerm, RefusalTerm

OWN_CASH = RefusalTerm("Your company’s own cash isn’t recorded, so I can’t answer that.")

RULES = (
    Rule("@merchant [months] ... BANK_FIGURE", "STATEMENTS", when="NUMBER|any"),
    # An NSF is on a bank statement, unless the question is about our own debits.
    Rule(
        "[NSF_COUNT]",
        "INSUFFICIENT_FUNDS",
        when="#payment|RETURN_CODE|return_code=",
        unless="STATEMENTS",
    ),
    Rule("[NSF_COUNT]", "INSUFFICIENT_FUNDS", when="SHORT_PERIOD", unless="SUBJECT|NUMBER|status="),
    Rule(
        "[NSF_COUNT]",
        AmbiguousTerm(("NSF returns", "bank statement NSFs")),
        when="PERIOD&!ROLLING, FUNDING_ACCESS",
        unless="SUBJECT|NUMBER|@merchant|status=|BANK_FIGURE&!NSF_COUNT",
    ),
    Rule("BANK_FIGURE [VAGUE]", "", unless="@merchant"),
    Rule("[bank SUMMARY]", "STATEMENTS", when="@merchant"),
    Rule("[bank]", "", when="#payment|return_code=|DECLINES"),
    Rule("[bank]", "UNKNOWN"),
    Rule("[day_to_day]", "", when="DAILY_BALANCE"),
    Rule(
        "COUNT [deposits]",
        RefusalTerm("A statement records the total of its deposits, not their number."),
    ),
    Rule(
        "[DEPOSITS]",
        RefusalTerm("Bank statements are recorded by month, not by day or week."),
        when="SHORT_PERIOD, @merchant",
    ),
    Rule(
        "[deposits|deposited]",
        "COLLECTIONS",
        when="SHORT_PERIOD",
        unless="SUBJECT|VALUE|NUMBER|WHO|RANK",
    ),
    Rule("we|our +[DAILY_BALANCE]", OWN_CASH, unless="@merchant|DEALS"),
    Rule("START [~cash&DAILY_BALANCE] END", OWN_CASH, unless="FOLLOW_UP"),
    Rule(
        "[DEALS|WHO] ... BANK_FIGURE ... any|single month",
        "STATEMENTS",
        when="NUMBER",
        unless="STATEMENTS|COUNT|@merchant",
    ),
    Rule("[any single? month]", "", when="STATEMENTS&REWRITTEN, NUMBER"),
    Rule("[any single? month]", "UNKNOWN", when="BANK_FIGURE, NUMBER, COUNT"),
    # "Over 100k a month" is a merchant's deposits, and no grouping.
    Rule(
        "MONEY POSTFIX? ^? [per|a|each|every? month|monthly] !SUBMISSIONS|FUNDINGS",
        "DEPOSITS",
        unless="MONTHLY_COST|#payment|FUNDINGS, EVENT|OFFERS COMPARATOR MONEY",
    ),
    Rule("DEALS [AVERAGE BALANCE] COMPARATOR MONEY", "DAILY_BALANCE", unless="FUNDINGS|POSITIONS"),
    Rule("[BANK_FIGURE] BY DEALS for|in PERIOD&!ROLLING", "STATEMENTS $1", when="SUM"),
    Rule("[DEPOSITS] ... MONEY POSTFIX? ^? DEPOSITS", ""),
    Rule("MONEY POSTFIX? ^? DEPOSITS [DEPOSITS]", ""),
    Rule("DEPOSITS [PER|a month]", "", unless="@merchant", when="AVERAGE|NUMBER|RANK"),
    Rule(
        "[AVERAGE|SUM|COUNT] BANK_FIGURE|POSITION_COUNT COMPARATOR|NUMBER",
        "",
        unless="BROKER|ASSIGNEE",
    ),
    Rule("NUMBER POSTFIX? [AVERAGE|SUM] BANK_FIGURE", "", unless="BROKER|ASSIGNEE"),
    Rule("DEALS|WHO [AVERAGE] COMPARATOR? MONEY", "", when="BANK_FIGURE"),
    Rule(
        "COMPARATOR MONEY .. [AVERAGE] $",
        "",
        when="DEPOSITS|DAILY_BALANCE",
        unless="BROKER|ASSIGNEE",
    ),
    Rule("[averaging] COMPARATOR? MONEY", "", when="BANK_FIGURE"),
    Rule("[~month|~months&DURATION] AVERAGE|SUM? BANK_FIGURE", "last_$1"),
    Rule("BANK_FIGURE [~month|~months&DURATION]", "last_$1"),
    Rule("[DURATION] +of STATEMENTS", "last_$1", unless="COMPARATOR|POSTFIX|ONLY|DEALS"),
    Rule(
        "[STATEMENTS&!INHERITED]",
        "",
        when="BANK_FIGURE|HAS_RISK_FLAG",
        unless="@merchant|DATE_UNIT, NOT STATEMENTS, STATEMENTS&REWRITTEN, START STATEMENTS with"
        ", PERIOD&!ROLLING, RANK|which|single STATEMENTS, AGGREGATION STATEMENTS"
        ", INTEGER STATEMENTS&PLURAL",
    ),
)
