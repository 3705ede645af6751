"""Reads a figure with no number, as in "deals with NSFs" or "who is behind", as above zero."""

from tranche.assistant.language.rules import Rule

COUNTED = "NSF_COUNT|NEGATIVE_DAYS"
HAVE = "with|have|has|had|having|any|got|showing|shows"
MEASURED = "COMPARATOR|NUMBER|RANK"

RULES = (
    Rule(f"[NOT {COUNTED}|ARREARS|BALANCE] !{MEASURED}", "$2 at_most 0", unless="@merchant"),
    Rule(f"at_most INTEGER [OR {COUNTED}] !{MEASURED}", "$2 at_most 0"),
    Rule(
        f"{HAVE} [{COUNTED}] !{MEASURED}",
        "$1 over 0",
        unless=f"@merchant|each, their|the {COUNTED}, COUNT {COUNTED}",
    ),
    Rule(
        f"INTEGER|FLAG|SUBJECT AND|OR [{COUNTED}] !{MEASURED}",
        "$1 over 0",
        when=HAVE,
        unless=f"@merchant, their|the {COUNTED}",
    ),
    Rule(f"DEALS [~went|~go|~gone|~overdrew&NEGATIVE_DAYS] !{MEASURED}", "$1 over 0"),
    Rule(
        f"!INTEGER|POSTFIX|RANK|BY [CONSECUTIVE_RETURNS] !{MEASURED}",
        "$1 over 1",
        unless="@merchant|RANK|COUNT&!DEALS",
    ),
    Rule("AND a [BALANCE] $", "IS_ACTIVE", when=f"{HAVE} .. NUMBER", unless="@merchant|POSITIONS"),
    Rule(f"{HAVE} a|an [BALANCE BALANCE?] !{MEASURED}", "IS_ACTIVE", unless="@merchant|POSITIONS"),
    Rule(
        f"DEALS|PERIOD LIST|DEALS? NOW? [~owe|~owes|~owing AMOUNT?] !{MEASURED}|@funder",
        "IS_ACTIVE",
        unless="RANK|HOW_MUCH|SUM|AVERAGE|POSITIONS|@merchant|@funder|what",
    ),
    Rule(f"COUNT DEALS|FUNDINGS [BALANCE] !{MEASURED}", "IS_ACTIVE", unless="POSITIONS"),
    # "Behind" describes deals, where "total arrears" is a figure.
    Rule(
        "SUM|AVERAGE|MEDIAN|HOW_MUCH|BY|RANK|AMOUNT|COLUMN|MONEY|POSTFIX INHERITED? [ARREARS]",
        "ARREARS",
        unless="BALANCE, AMOUNT of|on ARREARS, ARREARS +DEALS, RANK DEALS",
    ),
    Rule(f"[ARREARS] BY? {MEASURED}", "ARREARS", unless="ARREARS COMPARATOR? PERCENT"),
    Rule("[arrears|~amount|~balance&ARREARS]", "ARREARS", unless="with|in|have|has arrears, COUNT"),
    Rule(
        "[ARREARS&~in|~arrears|~behind|~past|~overdue|~late|~delinquent|~paying|~payer|~payers"
        "|~slow|~not|~delay|~delayed|~deadbeat|~deadbeats|~problem|~stiffing|~stiffed|~hole|~short"
        "|~catch]",
        "$1 over 0",
        unless="@merchant",
    ),
    Rule("COUNT [DEALS] $", "$1 ARREARS over 0", when="SUM AMOUNT? ARREARS"),
    # A bank figure is read from single statements when the question is about months.
    Rule("[BANK_FIGURE]", "STATEMENTS $1", when="MONTH|QUARTER|TREND", unless="SUBJECT&!DEALS"),
    Rule(
        "[BANK_FIGURE]",
        "STATEMENTS $1",
        when="MONTH|TREND, INHERITED&@merchant",
        unless="STATEMENTS",
    ),
    Rule(
        "[BANK_FIGURE]",
        "STATEMENTS $1",
        when="@merchant, RANK|chart|graph|plot",
        unless="SUBJECT&!DEALS, NAME ... NAME",
    ),
    Rule(
        "[BANK_FIGURE]",
        "STATEMENTS $1",
        when="PERIOD&!ROLLING&!SHORT_PERIOD",
        unless="SUBJECT&!INHERITED, status=",
    ),
    Rule("PERIOD&!ROLLING&!SHORT_PERIOD +[BANK_FIGURE]", "STATEMENTS $1", unless="STATEMENTS"),
    Rule(
        "[BANK_FIGURE] COMPARATOR? NUMBER? PERIOD&!ROLLING&!SHORT_PERIOD",
        "STATEMENTS $1",
        when="DEALS|status=",
        unless="SUBJECT&!DEALS, from PERIOD",
    ),
    Rule("[DEPOSITS] ^? SUM", "STATEMENTS $1", when="@merchant", unless="SUBJECT"),
    Rule(
        "MONTHS&ROLLING +of [BANK_FIGURE]",
        "STATEMENTS $1 BY MONTH",
        when="@merchant",
        unless="SUBJECT|AGGREGATION",
    ),
    Rule("SUM @merchant? [DEPOSITS]", "STATEMENTS $1", unless="SUBJECT&!DEALS"),
)
