"""Settles words about what was paid, returned or is owed."""

from tranche.assistant.language.refusals import NO_HISTORY
from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import AmbiguousTerm

DEBTOR = "DEALS|WHO"
STATE = (
    "BALANCE|ARREARS|PERCENT_PAID|CONSECUTIVE_RETURNS|PAYMENTS_LEFT|PAYMENTS_BEHIND|IS_ACTIVE"
    "|IS_IN_RETURNS|IS_RENEWAL_READY|IS_DO_NOT_DEBIT|DELINQUENCY_RATE"
)

RULES = (
    # "Did their last payment clear" is about that payment, and not the last that cleared.
    Rule(
        "START did|has|have .. RECENCY [PAYMENTS COLLECTIONS|RETURNS]",
        "SETTLED_PAYMENTS",
        when="@merchant",
        unless="PERIOD",
    ),
    Rule("START did|has|have ALL .. PAYMENTS .. [COLLECTIONS|RETURNS]", "BY STATUS"),
    Rule("[NOT ~paid&COLLECTIONS]", "RETURNS", when="ONE_DAY"),
    Rule(
        "[NOT ~paid&COLLECTIONS]",
        "COLLECTED exactly 0",
        when="anything|nothing|penny|dime|cent",
        unless="PERIOD",
    ),
    Rule("[NOT ~paid&COLLECTIONS]", "ARREARS", unless="PERIOD|PAYMENTS|NUMBER"),
    Rule("[~back&~with&OFFERS]", "RETURNS", when="RETURN_CODE|return_code="),
    Rule("[DECLINES]", "RETURNS", when="PAYMENTS|return_code="),
    Rule("[rejects]", "RETURNS", when="COLLECTOR"),
    Rule("[IS_IN_RETURNS]", "RETURNS", when="PERIOD&!TODAY", unless="EVENT PERIOD"),
    Rule("[PAYMENTS back] PERIOD|$", "RETURNS", unless="pay|paid|paying"),
    Rule(
        "[left|remaining]",
        "PAYMENTS_LEFT",
        when="PAYMENTS",
        unless="HOW_MUCH, MONEY left|remaining",
    ),
    Rule("[RETURNS|PAYMENTS|COLLECTIONS&!INHERITED]", "", when="CONSECUTIVE_RETURNS"),
    Rule("[PAYMENTS]", "", when="PAYMENTS_LEFT|PAYMENTS_BEHIND|ARREARS", unless="PERIOD|WHEN|RANK"),
    Rule("INTEGER POSTFIX? [behind]", "PAYMENTS_BEHIND"),
    Rule("RETURNS COMPARATOR? INTEGER POSTFIX? [PAYMENTS]", "", unless="RANK"),
    Rule("PERCENT +[paid]", "PERCENT_PAID", when="PERCENT_PAID"),
    Rule("[COLLECTIONS|PAYOFFS]", "PERCENT_PAID", when="PERCENT", unless="PERCENT_PAID"),
    Rule(
        "[PERCENT] POSTFIX? $|in|ONLY",
        "$1 PERCENT_PAID",
        when="COLLECTOR|FUNDINGS",
        unless="FIELD|NAME|SYNDICATIONS",
    ),
    Rule("[PAYOFFS]", "COLLECTIONS", when="@merchant, HOW_MUCH"),
    Rule("[PAYMENTS] .. made|make", "COLLECTIONS", unless="RETURNS|FUTURE_TENSE"),
    Rule("made|make .. [PAYMENTS]", "COLLECTIONS", unless="RETURNS|FUTURE_TENSE"),
    Rule("[PAYMENTS&!due]", "COLLECTIONS", when="SUBMISSIONS&!PLURAL", unless="RETURNS|VALUE"),
    Rule("last|latest|recent|most_recent +[PAYMENTS&!PLURAL]", "COLLECTIONS", unless="RETURNS|due"),
    Rule(
        "[SUBMISSIONS|SENT&!PLURAL]",
        "",
        when="#payment",
        unless="DEALS SUBMISSIONS, WHO|BROKER SUBMISSIONS|SENT",
    ),
    Rule(
        "[payment|remit|~payment&PAYMENTS&!PLURAL]",
        "PAYMENT",
        when="@merchant|FUNDINGS",
        unless="PERIOD|RETURNS|COLLECTIONS|RANK|VALUE|STATUS|WHEN|SUMMARY|~history|~schedule"
        "|~record",
    ),
    Rule("RETURNS +[PAYMENTS&!due]", "RETURNS"),
    Rule("COLLECTIONS +[PAYMENTS&!due]", "COLLECTIONS"),
    Rule("NOT RETURNS [PAYMENTS]", ""),
    # The verb says which payments: "payments that bounced"
    Rule(
        "[PAYMENTS&!due|INHERITED]",
        "RETURNS",
        when="RETURNS",
        unless="AND|OR|COMPARE|NOT|PERCENTAGE, PERIOD ... PERIOD",
    ),
    Rule(
        "[PAYMENTS&!due|INHERITED]",
        "COLLECTIONS",
        when="COLLECTIONS",
        unless="AND|OR|COMPARE|NOT|PERCENTAGE, PERIOD ... PERIOD",
    ),
    Rule("[COLLECTIONS&INHERITED]", "RETURNS", when="return_code=|RETURN_CODE"),
    Rule("[PAYMENTS&!due]", "RETURNS", when="return_code=|RETURN_CODE", unless="PERCENTAGE"),
    # Debts and running totals
    Rule("we [pay|paid] @broker", "UNKNOWN"),
    Rule("[COLLECTIONS] COMPARE BALANCE", "COLLECTED", unless="PERIOD"),
    Rule(
        "[COLLECTIONS&~pay|~collect|~repay]",
        "BALANCE",
        when="HOW_MUCH, still|must|left|need|needs",
        unless="PERIOD",
    ),
    Rule(f"{DEBTOR} .. [COLLECTIONS&!PLURAL] COMPARATOR MONEY", "COLLECTED", unless="PERIOD"),
    Rule("DEALS [went_through|go_through|gone_through]", "FUNDINGS"),
    Rule(
        f"{DEBTOR}|COUNT .. [paying|paying_us|paying_us_back]",
        "IS_ACTIVE",
        unless="PERIOD|RANK|NUMBER|@merchant",
    ),
    Rule(
        "[COLLECTIONS|returned]",
        "COLLECTED",
        when="SYNDICATOR|@syndicator|SYNDICATIONS&!PARTICIPLE",
        unless="PERIOD|PAYMENTS",
    ),
    Rule("[in_collections]", "COLLECTIONS", unless=DEBTOR),
    Rule("[NOT current]", "ARREARS"),
    Rule("[current] $|NOW|AND|OR|BY|PER|COMPARE|on|with", "IS_ACTIVE NOT ARREARS"),
    Rule("[in_flight|in_process|in_progress]", "PENDING", when="PAYMENTS"),
    Rule("[PENDING]", "$1 PAYMENTS", when="COLLECTOR", unless="SUBJECT&!merchant"),
    Rule(
        "HOW_MUCH NOW? [pending] END",
        AmbiguousTerm(("in pending payments", "requested on open deals")),
        when="FUNDING_ACCESS",
        unless="FOLLOW_UP|SUBJECT",
    ),
    # A state is on file only as it stands today.
    Rule(
        "[TODAY]",
        "",
        when=f"{STATE}|NEEDS_REPLY",
        unless="SUBJECT&!DEALS&!INHERITED&!THREADS, from TODAY",
    ),
    Rule(
        "[PERIOD&!PAST_PERIOD&!FUTURE_PERIOD]",
        "",
        when=STATE,
        unless="SUBJECT&!DEALS&!INHERITED, BALANCE|COMPARE|ROLLING|DELINQUENCY_RATE, from PERIOD",
    ),
    Rule(
        "[PERIOD]",
        NO_HISTORY,
        when=STATE,
        unless="SUBJECT&!DEALS&!INHERITED, from PERIOD, PERIOD +DEALS",
    ),
    Rule(
        "[DATE_UNIT|TREND]",
        NO_HISTORY,
        when="BALANCE|ARREARS|DELINQUENCY_RATE",
        unless="FUNDINGS&!INHERITED, POSITIONS|#payment|~vintage|~cohort",
    ),
)
