"""Reads a bank figure or a flag as the reason for a decline."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import RefusalTerm

REASONS = {
    "NSF_COUNT|HAS_EXCESS_NSF_COUNT|INSUFFICIENT_FUNDS": "NSF_REASON",
    "POSITIONS|IS_STACKED|HAS_EXCESS_POSITION_COUNT": "POSITION_REASON",
    "DEPOSITS": "REVENUE_REASON",
    "NEGATIVE_DAYS|HAS_EXCESS_NEGATIVE_DAYS": "NEGATIVE_DAY_REASON",
    "DAILY_BALANCE": "BALANCE_REASON",
}

RULES = (
    *(
        rule
        for cause, reason in REASONS.items()
        for rule in (
            Rule(
                f"[because|for|due|REASON|over|having high|low? {cause}] !COMPARATOR|NUMBER",
                reason,
                when="DECLINES",
                unless="@merchant",
            ),
            Rule(f"[high|low? {cause}&!stacked] +DECLINES&!PARTICIPLE", reason),
            Rule(f"NOT [high|low {cause}]", reason, when="DECLINES"),
            Rule(f"DECLINES +[low {cause}] $", reason),
            Rule(f"DECLINES +[~too&{cause}] $", reason),
            Rule(f"DECLINES&INHERITED CONTINUATION [~too&{cause}]", reason),
            Rule(f"DECLINES .. NOT about [{cause}] $", reason),
            Rule(f"DECLINES are|were [high|low? {cause}] $", reason),
            Rule(f"DECLINES .. for|REASON .. NOT [{cause}] !COMPARATOR|NUMBER", reason),
            Rule(f"[high|low? {cause}] the REASON", reason),
            Rule(f"ONLY [high|low? {cause}] ones|INHERITED|$", reason, when="DECLINES&INHERITED"),
        )
    ),
    Rule("[usually|typically|normally]", "", when="DECLINES, REASON", unless="FIGURE"),
    Rule(
        "DECLINES .. [because]",
        RefusalTerm(
            "I can’t search decline reasons for that, but I can list them.", ("Declines by reason",)
        ),
    ),
)
