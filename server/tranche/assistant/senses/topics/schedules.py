"""Settles words about what is still to be paid, such as "due" and "next"."""

from tranche.assistant.language.refusals import PREDICTION, RENEWAL
from tranche.assistant.language.rules import Rule

FUTURE = "FUTURE_TENSE|FUTURE_PERIOD"
EXPECTED = "UPCOMING|SCHEDULED"
PAYING = "PAYMENTS|COLLECTIONS"

RULES = (
    # "Expected versus collected" is the payments that were due, by what became of them.
    Rule(f"[{EXPECTED}|due {PAYING}? COMPARE COLLECTIONS]", "HOW_MUCH PAYMENTS BY STATUS"),
    Rule(f"[COLLECTIONS COMPARE {EXPECTED}|due]", "HOW_MUCH PAYMENTS BY STATUS"),
    Rule("will .. have [COLLECTIONS]", "PAYBACK", unless="PERIOD"),
    Rule("[pay_off|paying_off TODAY?]", "BALANCE", when="@merchant, HOW_MUCH"),
    Rule("[PAYOFFS]", "MATURITIES", when=f"{FUTURE}|{EXPECTED}|due"),
    Rule("[pay_off|paying_off|pays_off]", "MATURITIES", unless="did|has|have|PAST_PERIOD"),
    Rule("[payoff WHEN]", "MATURITIES WHEN"),
    Rule(f"[{EXPECTED}|due]", "", when="MATURITIES"),
    Rule(f"[{EXPECTED}] payoff|PAYBACK", ""),
    Rule("[go_out|goes_out|going_out|out]", "PAYMENTS", when=FUTURE, unless="SUBJECT"),
    Rule(
        "[COLLECTIONS|SUBMISSIONS&!PLURAL]",
        "PAYMENTS",
        when=f"{FUTURE}|{EXPECTED}",
        unless="DEALS .. SUBMISSIONS, SUBMISSIONS&PLURAL",
    ),
    Rule("[COLLECTIONS]", "PAYMENTS", when=f"{FUTURE}|{EXPECTED}|due"),
    Rule(
        "[BALANCE|PERCENT_PAID|ARREARS|IS_RENEWAL_READY]",
        PREDICTION,
        when="FUTURE_TENSE, PERIOD&!TODAY|WHEN",
    ),
    Rule("[renewal|renewals]", RENEWAL, when="did|done|PERIOD|SUBMISSIONS|fund|funded&!TODAY"),
    Rule("[next] INHERITED? $", "$1 PAYMENTS", when="INHERITED&#payment"),
    Rule("[next]", "$1 PAYMENTS", when="@funded, WHEN", unless="PAYMENTS"),
    Rule("[next] VALUE? PAYMENTS", "$1 UPCOMING", unless="VALUE"),
    Rule("[next] INTEGER PAYMENTS", "UPCOMING $1", unless="VALUE"),
    Rule("[~schedule&PAYMENTS]", "UPCOMING $1", unless="ALL|PERIOD|VALUE"),
    Rule("[PAYMENTS]", "UPCOMING $1", when="FUTURE_TENSE", unless="PERIOD|VALUE|FOLLOW_UP"),
    Rule("[SCHEDULED]", "PAYMENTS", when="TODAY"),
)
