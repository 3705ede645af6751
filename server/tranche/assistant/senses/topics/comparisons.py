"""Tells a threshold from a comparison of two things."""

from tranche.assistant.language.rules import Rule

GROUP = "BROKER|ASSIGNEE|SYNDICATOR|FUNDER|WHO|DATE_UNIT|which|which_one|INHERITED"
OPERANDS = (
    "NAME|ME ... NAME|ME, PERIOD ... PERIOD, ~than, SUBJECT OR SUBJECT"
    ", FOLLOW_UP ... NAME|PERIOD&!INHERITED"
)
SUPERLATIVES = {
    "more": "most",
    "fewer|less": "fewest",
    "higher|bigger|larger": "highest",
    "lower|smaller": "lowest",
    "better": "best",
    "worse": "worst",
}

RULES = (
    # Comparators
    Rule("!NUMBER|FIGURE|SUBJECT [or_more] in|VALUE", "COMPARE"),
    Rule("NUMBER +[plus]", "or_more"),
    Rule("NUMBER FIELD|SUBJECT +[plus] $", "or_more"),
    Rule("[~than|more_of|less_of&COMPARATOR] !NUMBER", "COMPARE"),
    Rule("[exactly|=&COMPARATOR] !NUMBER|FIELD&!$", ""),
    Rule(
        "[over|past&COMPARATOR] ALL? PERIOD|ALL_TIME|STATEMENTS|RECENCY",
        "",
        unless="PERIOD over PERIOD",
    ),
    Rule("PERIOD [over] PERIOD", "COMPARE"),
    Rule("[under] @assignee|ME|OFFERS|SENT|PER", ""),
    Rule("[between] !NUMBER", ""),
    Rule("REASON [=]", ""),
    Rule("[exactly]", "", unless="exactly NUMBER"),
    Rule("about|around|roughly|approximately|like +[NUMBER]", "UNKNOWN", unless="COMPARATOR, RANK"),
    Rule("NUMBER +to? NUMBER +[min AND max]", "", when="NUMBER +to|~to"),
    Rule("NUMBER +[min AND max]", "UNKNOWN"),
    Rule("[top|bottom +PERCENT]", "UNKNOWN"),
    Rule("[high|low|thin|heavy]", "", when="COMPARATOR, NUMBER", unless="DECLINES"),
    # Comparatives with nothing to compare rank: "which broker sent more"
    *(
        Rule(f"[{words}]", rank, when=GROUP, unless=OPERANDS)
        for words, rank in SUPERLATIVES.items()
    ),
    Rule("[bigger|larger|smaller] +DEALS&PLURAL", "AVERAGE AMOUNT COMPARE", when="NAME ... NAME"),
    Rule("[HOW_MUCH] did SUBJECT&PLURAL&!#payment|#funding grow|increase|decrease", "COUNT"),
    Rule("more [decided]", "APPROVALS COMPARE DECLINES"),
    Rule("[than] PERIOD|NAME|last|ME", "COMPARE"),
    Rule("START +are|is|were|was ... [up|down]", "COMPARE", unless="COMPARE|WHO|TREND|@merchant"),
    Rule("[change|changed|changes]", "COMPARE", when="PERIOD ... PERIOD"),
    Rule("COMPARE|AND|OR [last] $|on|for|in|BY", "previous_period", when="PERIOD|AFTER_PERIOD"),
    Rule("COMPARE [this] END", "this_month", when="MONTHS"),
    Rule(
        "PERIOD [AND|OR] PERIOD",
        "COMPARE",
        when="AGGREGATION|FIELD|HOW_MUCH|COMPARE",
        unless="SORT|combined|together|across|altogether",
    ),
    Rule(
        "PERIOD [AND|OR] PERIOD",
        "COMPARE",
        unless="ONE_DAY|SORT|LIST|WHO|what|combined|together|across|altogether",
    ),
    Rule("PERIOD $ [PERIOD]", "COMPARE $1"),
    Rule(
        "[COMPARE] END",
        "COMPARE this_month",
        when="SUBJECT|FIELD|SUMMARY|HOW",
        unless="PERIOD|NAME|FOLLOW_UP|VALUE|BANK_FIGURE, SUBJECT ... SUBJECT",
    ),
)
