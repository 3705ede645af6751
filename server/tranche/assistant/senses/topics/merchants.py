"""Settles words that mean something else in a question about one merchant."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import RefusalTerm

MERCHANT = "@merchant"
YES_OR_NO = "is|was|has|did|have|whether|if"
FURTHER_WORDS = "FIELD|PERIOD|WHO|WHEN|WHY|HOW_MUCH|AGGREGATION|@assignee|ME|what|whats|NOT"

RULES = (
    # Questions that the deal's summary answers best
    Rule(
        "[APPROVALS|DECLINES|FUNDINGS|status=]",
        "SUMMARY",
        when=f"{MERCHANT}, ^ {YES_OR_NO}",
        unless=f"{FURTHER_WORDS}, OFFERS|THREADS|DOCUMENTS|POSITIONS|ALL_TIME|~advance|~advances"
        "|~loans",
    ),
    Rule("SUMMARY [OR] SUMMARY", "", when=MERCHANT),
    Rule(
        "[HAS_RISK_FLAG]",
        "SUMMARY",
        when=MERCHANT,
        unless="FIELD&!HAS_RISK_FLAG, SUBJECT&!DEALS&!INHERITED",
    ),
    Rule("[WHY|PER]", "", when=f"{MERCHANT}, SUMMARY", unless="SUBJECT&!DEALS&!INHERITED, FIELD"),
    Rule(
        "WHY .. NOT @merchant? [go_through|went_through]",
        "APPROVALS",
        when=MERCHANT,
        unless="@funded",
    ),
    Rule("WHY [NOT @merchant APPROVALS|FUNDINGS]", "$2 STATUS_CHANGES"),
    Rule("WHY .. [NOT APPROVALS|FUNDINGS]", "STATUS_CHANGES", when=MERCHANT),
    Rule("[WHY]", "", when=f"{MERCHANT}, STATUS_CHANGES"),
    Rule("[open]", "SUMMARY", when=f"{MERCHANT}, IMPERATIVE&open"),
    Rule("anything|whats [new] on|with|for @merchant", "SUMMARY"),
    Rule(
        "[paying]",
        "SUMMARY",
        when="@funded, HOW|SUMMARY|is",
        unless="FIELD|PERIOD|HOW_MUCH|what|whats|WHO|NOW",
    ),
    Rule("what did @merchant [get] from us", "FUNDED_AMOUNT"),
    Rule("START INHERITED? INHERITED? since [WHEN] END", "WAITING_DAYS", when="AFTER_MERCHANT"),
    Rule("[money]", "SUMMARY", when="@funded, where|wheres", unless="SUBJECT"),
    Rule("[@broker]", "", when=f"{MERCHANT}, SUMMARY", unless="SUBJECT&!DEALS, FIELD"),
    # Why a deal was declined is in its status history.
    Rule("[WHY]", "REASON", when="DECLINES|RETURNS"),
    Rule(
        "[DECLINES]",
        "new_status=declined COLUMN ACTOR COLUMN CHANGED_AT",
        when=f"{MERCHANT}, REASON",
    ),
    Rule(
        "[WHY]",
        "REASON new_status=declined COLUMN ACTOR COLUMN CHANGED_AT",
        when=f"{MERCHANT}, INHERITED",
        unless="SUBJECT&!INHERITED, FIELD|VALUE",
    ),
    Rule(
        "[balance|balances] .. keep|keeps|maintain|maintains|hold|holds|run|runs", "DAILY_BALANCE"
    ),
    # Bank figures
    Rule(
        "[balance|balances]",
        "DAILY_BALANCE",
        when=MERCHANT,
        unless="@funded, POSITIONS|POSITION_COUNT|FUNDER|@funder",
    ),
    Rule(
        "[balance|balances]",
        "DAILY_BALANCE",
        when=f"{MERCHANT}, MONTH|BANK_FIGURE|AVERAGE",
        unless="POSITIONS",
    ),
    Rule(
        "BANK_FIGURE|PAYMENT_LOAD|AMOUNT_REQUESTED AND|^ [POSITIONS]",
        "POSITION_COUNT",
        when=MERCHANT,
    ),
    Rule("[POSITIONS] AND|^ BANK_FIGURE", "POSITION_COUNT", when=MERCHANT),
    Rule("[HAS_FALLING_DEPOSITS]", "DEPOSITS TREND", when=MERCHANT),
    Rule(
        "[COMPARE]",
        "TREND",
        when=f"{MERCHANT}, BANK_FIGURE",
        unless="PERIOD, NAME ... NAME, FIELD ... FIELD",
    ),
    Rule(
        "[versus RELATIVE&MONTHS]",
        "TREND",
        when=f"{MERCHANT}, BANK_FIGURE",
        unless="PERIOD ... PERIOD",
    ),
    Rule(
        "[RECENCY&HIGHEST] !INTEGER|SUBJECT|SORT", "last_1_months", when=f"{MERCHANT}, BANK_FIGURE"
    ),
    Rule(
        "[ROLLING&MONTHS]", "$1 STATEMENTS", when=MERCHANT, unless="SUBJECT|FIELD|VALUE|FOLLOW_UP"
    ),
    Rule("[MONTH]", "$1 DEPOSITS", when=MERCHANT, unless="FIGURE, SUBJECT&!DEALS, COUNT"),
    Rule("[BY|PER? MONTH]", "", when=f"{MERCHANT}, STATEMENTS&!INHERITED", unless="FIGURE"),
    # One deal's "last update" is a status change.
    Rule("[UPDATED_DEALS]", "STATUS_CHANGES", when=f"{MERCHANT}, WHO"),
    Rule("[RECENCY] UPDATED_DEALS", "", when=MERCHANT),
    Rule("POSITION_COUNT AND [SUM? BALANCE]", "POSITION_BALANCE", when=MERCHANT, unless="@funded"),
    Rule("[recent activity]", "STATUS_CHANGES", when=MERCHANT),
    Rule(
        "[RECENCY&HIGHEST]",
        "$1 STATUS_CHANGES",
        when=MERCHANT,
        unless="SUBJECT&!DEALS, FIELD|VALUE|MOVED",
    ),
    # Whether they are up to date is answered by their arrears, whatever those are.
    Rule("[OPEN NOT ARREARS]", "ARREARS", when=MERCHANT),
    Rule("[NOT? current] $|AND|OR|on|with", "ARREARS", when=MERCHANT),
    Rule("[NOT] ARREARS|IS_DO_NOT_DEBIT", "", when=MERCHANT),
    Rule("can|could|allowed we|i|to NOW? [debit|pull]", "IS_DO_NOT_DEBIT", when=MERCHANT),
    Rule("[behind]", "PAYMENTS_BEHIND", when=f"{MERCHANT}, COUNT"),
    Rule("START [WHO] in @funded END", "SYNDICATOR", when="FUNDING_ACCESS"),
    Rule("is @merchant with [@assignee OR @assignee]", "COLUMN ASSIGNEE"),
    Rule("is the [application|app] in", "document_kind=application", when=MERCHANT),
    Rule("WHO [underwriting|reviewing]", "ASSIGNEE", when=MERCHANT),
    Rule("[own|owns|owner|owners]", "SHARE", when=f"{MERCHANT}, @syndicator"),
    Rule(
        "[owns|owner|owners]",
        RefusalTerm("A merchant’s owners aren’t recorded."),
        when=MERCHANT,
        unless="DEALS&!INHERITED",
    ),
    # Percentages of one deal
    Rule("[PERCENTAGE]", "SHARE", when=f"{MERCHANT}, @syndicator|SYNDICATOR|SYNDICATIONS"),
    Rule("[PERCENTAGE]", "", when=f"{MERCHANT}, COMPANY_SHARE"),
    Rule(
        "[COLLECTIONS|PAYOFFS|SUBMISSIONS]",
        "PERCENT_PAID",
        when=f"{MERCHANT}, PERCENTAGE",
        unless="PAYMENTS|SETTLED_PAYMENTS",
    ),
    Rule("[PERCENTAGE|PAYBACK]", "", when=f"{MERCHANT}, PERCENT_PAID"),
    Rule("our [PERCENTAGE]", "COMPANY_SHARE", when=MERCHANT),
    Rule(
        "[FUNDINGS] .. AND|COMPARE .. COLLECTIONS", "FUNDED_AMOUNT", when=MERCHANT, unless="PERIOD"
    ),
    Rule(
        "[COLLECTIONS]",
        "COLLECTED",
        when=f"{MERCHANT}, FUNDED_AMOUNT|BALANCE|PAYBACK",
        unless="PERIOD|POSITIONS",
    ),
    # An approval has no amount of its own.
    Rule("[APPROVALS]", "OFFERS", when=f"{MERCHANT}, HOW_MUCH|AMOUNT|FACTOR_RATE|TERM_DAYS"),
    Rule("[terms]", "AMOUNT FACTOR_RATE TERM_DAYS PAYMENT", when=MERCHANT),
    Rule(
        "get|got|have|received|with an|the +[application|app]",
        "document_kind=application",
        unless="WHEN|day",
    ),
    Rule("[files]", "DOCUMENTS", when=MERCHANT),
    Rule("DEALS +[like] +@merchant", "UNKNOWN"),
    Rule("[YEAR]", "UNKNOWN", when=f"{MERCHANT}, DEPOSITS"),
    Rule("[~need&IS_UNASSIGNED]", "UNKNOWN", when=MERCHANT),
    Rule("what|which +[day]", "WHEN", when=MERCHANT),
    Rule("[application|app]", "document_kind=application", when=f"{MERCHANT}, on +file"),
    Rule("what did we [FUNDINGS] @merchant", "FUNDED_AMOUNT", unless="FIGURE +FUNDINGS"),
    Rule(
        "@merchant COMPARE|AND @merchant [STATEMENTS]",
        "DEPOSITS DAILY_BALANCE NSF_COUNT NEGATIVE_DAYS",
    ),
    Rule(
        "[happened|activity|going_on|happening|SUMMARY]",
        "STATUS_CHANGES",
        when=f"{MERCHANT}, PERIOD",
        unless="SUBJECT&!DEALS, FIELD",
    ),
    Rule("[split|breakdown|~break&PER]", "", when=MERCHANT, unless="DATE_UNIT|DIMENSION"),
    Rule("will|WHEN .. [done|finished|finish]", "MATURITIES", when=MERCHANT),
    Rule("[RETURN_CODE]", "REASON", when=f"{MERCHANT}|DECLINES", unless="@funded|RETURNS"),
    Rule("[INSUFFICIENT_FUNDS]", "NSF_COUNT", when=MERCHANT, unless="@funded"),
    Rule("what .. AMOUNT [for] END", "UNKNOWN", when=MERCHANT),
    Rule("did|has NAME [open|opened]", "UNKNOWN", unless="ELAPSED_TIME"),
)
