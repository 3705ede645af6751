"""Settles what a length of time measures."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import RefusalTerm

DURATION_FIELDS = {
    "FUNDINGS": "DAYS_TO_FUNDING",
    "APPROVALS": "DAYS_TO_APPROVAL",
    "DECISIONS|DECLINES": "DAYS_TO_DECISION",
}
TAKE = "take|takes|took|taking"
SPEED = "fastest|quickest|slowest"
WAIT = "sitting|sat|waiting|waited|stuck|stalled"
THREAD = "THREADS|NEEDS_REPLY|IS_UNREAD"
TIMED = (
    "DURATION|LENGTH|AVERAGE|MEDIAN|ELAPSED_TIME|days|DAY_FIGURE&!WAITING_DAYS"
    ", WAITING_DAYS&REWRITTEN"
)
UNTIMED = (
    "DURATION POSTFIX? STATEMENTS, RANK DURATION, DURATION +RANK"
    ", DAY_FIGURE|NEGATIVE_DAYS|offer_status=accepted|DECLINES"
    ", in|since|within COMPARATOR? DURATION, OFFERS between INTEGER AND DURATION"
)
EVENT_TIMES = "DAYS_TO_FUNDING|DAYS_TO_APPROVAL|DAYS_TO_DECISION|DAYS_APPROVAL_TO_FUNDING"

RULES = (
    Rule("DEALS .. [NOT SENT VAGUE]", "IDLE_DAYS"),
    Rule("status= +[~since&PERIOD]", "UNKNOWN", when="been|~before"),
    Rule("[DAYS_TO_DECISION] from? status=|SUBMISSIONS to APPROVALS|FUNDINGS", "ELAPSED_TIME"),
    Rule("ELAPSED_TIME [from status=new] to", ""),
    Rule(
        "WAITING_DAYS .. [PERIOD&!TODAY]",
        "UNKNOWN",
        unless="SUBJECT&!DEALS&!INHERITED, from PERIOD",
    ),
    Rule("[days|time] PULL_THROUGH|CONVERSION_RATE|since", "ELAPSED_TIME"),
    Rule(
        "!COMPARATOR [DURATION] CONTINUATION? END",
        "last_$1",
        when="AFTER_PERIOD",
        unless="AFTER_DAY_COUNT|DAY_FIGURE",
    ),
    Rule("[days] to DECLINES|PAYOFFS", "ELAPSED_TIME"),
    Rule("[days] from? SUBJECT to SUBJECT", "ELAPSED_TIME"),
    # How long an event took
    Rule(f"[{SPEED}]", "$1 ELAPSED_TIME", unless="FIGURE"),
    Rule(f"{TAKE} [LENGTH]", "$1 ELAPSED_TIME", unless="FIGURE"),
    Rule("[ELAPSED_TIME]", "", when="DAY_FIGURE|NEGATIVE_DAYS&!WAITING_DAYS"),
    Rule("[ELAPSED_TIME] since", "AGE", when="SUBMISSIONS|FUNDINGS"),
    Rule("[ELAPSED_TIME] since", "UNKNOWN"),
    Rule("[PULL_THROUGH]", "APPROVALS FUNDINGS", when="ELAPSED_TIME"),
    Rule("[CONVERSION_RATE]", "FUNDINGS", when="ELAPSED_TIME"),
    Rule("[ELAPSED_TIME]", "DAYS_APPROVAL_TO_FUNDING", when="APPROVALS ... FUNDINGS"),
    Rule(
        "[ELAPSED_TIME]", "UNKNOWN", when=f"COLLECTIONS|PAYOFFS|PAYBACK, {TAKE}", unless="@merchant"
    ),
    Rule("[ELAPSED_TIME] .. COLLECTIONS|PAYBACK", "TERM_DAYS"),
    Rule("[COLLECTIONS|PAYBACK]", "", when="TERM_DAYS&!~term&!~terms&!~length"),
    Rule(
        "[ELAPSED_TIME]",
        "WAITING_DAYS",
        when="been|WAITING_DAYS|OPEN|status=",
        unless=f"{TAKE}, DAY_FIGURE&!WAITING_DAYS, @merchant open",
    ),
    *(
        rule
        for event, field in DURATION_FIELDS.items()
        for rule in (
            Rule("[ELAPSED_TIME]", field, when=event, unless="OFFERS|is ELAPSED_TIME"),
            Rule(f"DURATION +to +[{event}]", field),
            Rule(f"{event} [within DURATION]", f"{field} at_most $2"),
            Rule(f"{event} in [COMPARATOR DURATION]", f"{field} $1 $2"),
        )
    ),
    Rule(
        "[ELAPSED_TIME]", "DAYS_TO_DECISION", when=f"{TAKE}|{SPEED}", unless="VALUE|OFFERS|THREADS"
    ),
    Rule("[ELAPSED_TIME]", "UNKNOWN", when="OFFERS, SUBMISSIONS|APPROVALS"),
    Rule("[ELAPSED_TIME]", "TERM_DAYS", when="OFFERS", unless=f"SENT|{TAKE}"),
    Rule(
        "[ELAPSED_TIME]",
        "WAITING_DAYS",
        when=f"VALUE|{THREAD}|PIPELINE",
        unless=f"{TAKE}, @merchant open",
    ),
    Rule("[ELAPSED_TIME]", "UNKNOWN"),
    Rule("[APPROVALS]", "", when="DAYS_APPROVAL_TO_FUNDING"),
    Rule("[FUNDINGS]", "FUNDED_DEALS", when="DAYS_TO_FUNDING|DAYS_APPROVAL_TO_FUNDING"),
    Rule("in +[days]", "", when="DAY_FIGURE"),
    Rule("[days] .. WAITING_DAYS|status=", "WAITING_DAYS", unless="INTEGER, WAITING_DAYS"),
    # "Sitting" and "waiting" measure time only beside a duration, an average or "longest".
    Rule("[waiting] on|for|to DECISIONS", "UNDECIDED"),
    Rule("UNDECIDED [DECISIONS]", ""),
    Rule("[waiting|awaiting] on|for|to OFFERS", "status=approved NOT", unless="VALUE|APPROVALS"),
    Rule("[waiting|awaiting] on|for|to DOCUMENTS|STATEMENTS", "OPEN NOT", unless="VALUE|APPROVALS"),
    Rule("[waiting|awaiting on|for|to FUNDINGS]", "status=contracts_out", unless="VALUE|APPROVALS"),
    Rule("[waiting|awaiting] on|for|to OFFERS|DOCUMENTS|STATEMENTS|FUNDINGS", "NOT"),
    Rule("[waiting]", "PENDING", when="OFFERS", unless=f"{TIMED}, VALUE"),
    Rule(
        f"[{WAIT}]",
        "",
        when="VALUE|EVENT|OFFERS|FLAG|IDLE_DAYS|BALANCE|NUMBER|PIPELINE|STATUS|DOCUMENTS",
        unless=TIMED,
    ),
    Rule("[sitting|sat|waiting]", "UNDECIDED", unless=TIMED),
    Rule("[nothing] in|for COMPARATOR? DURATION", "IDLE_DAYS"),
    Rule("[IDLE_DAYS] ... IDLE_DAYS", ""),
    # With no duration, "stale" is over a week.
    Rule(
        "[IDLE_DAYS]",
        "$1 over 7_days",
        unless="DURATION|RANK|PERIOD|AVERAGE|SORT|@merchant|INTEGER",
    ),
    Rule("[IDLE_DAYS] PERIOD", "OPEN NOT UPDATED_DEALS", unless=f"VALUE|{THREAD}|OFFERS"),
    Rule("[IDLE_DAYS] PERIOD", "NOT UPDATED_DEALS"),
    Rule("in [approved]", "status=approved", when="DURATION"),
    Rule(
        "[offered]",
        "status=offered",
        when="WAITING_DAYS|IDLE_DAYS|DURATION",
        unless="TERM_DAYS|RANK|we",
    ),
    Rule("[IDLE_DAYS]", "AGE", when=THREAD),
    Rule("[IDLE_DAYS]", "WAITING_DAYS", when="OFFERS"),
    Rule("NOT .. SUBJECT|SENT .. in|for [COMPARATOR DURATION]", "last_$2", unless="DAY_FIGURE"),
    Rule("NOT .. SUBJECT|SENT .. in|for [DURATION]", "last_$1", unless="DAY_FIGURE"),
    Rule("[VAGUE]", "", when="PERIOD ... PERIOD"),
    Rule("[NOT SENT] $ NOT SUBMISSIONS", "NOT SUBMISSIONS"),
    Rule("NOT SUBMISSIONS $ [NOT SUBMISSIONS]", ""),
    Rule("in [a_month|one_month]", "PER MONTH", when="COUNT|HOW_MUCH|RANK|AVERAGE", unless="NOT"),
    Rule("in [a_week|one_week]", "PER WEEK", when="COUNT|HOW_MUCH|RANK|AVERAGE", unless="NOT"),
    Rule(
        "in [a_day|one_day]",
        "PER DAY",
        when="COUNT|HOW_MUCH|RANK|AVERAGE",
        unless="NOT|APPROVALS|DECISIONS",
    ),
    # A duration with no field beside it
    Rule("[older_than|newer_than|younger_than] DURATION", "AGE $1"),
    Rule("ARREARS|IS_IN_RETURNS .. [DURATION]", "UNKNOWN"),
    Rule("[DURATION] POSTFIX? ARREARS", "UNKNOWN"),
    Rule(
        "[WAITING_DAYS]",
        RefusalTerm(
            "I don’t have how long a deal has been behind, only by how much.", ("Who is behind?",)
        ),
        when="ARREARS|IS_IN_RETURNS",
    ),
    Rule("open COMPARATOR? [DURATION]", "$1 AGE", unless=f"DAY_FIGURE|OFFERS|{THREAD}"),
    Rule(f"VALUE|{THREAD}|outstanding .. [DURATION]", "$1 WAITING_DAYS", unless=UNTIMED),
    Rule(f"[DURATION] .. VALUE|{THREAD}", "$1 WAITING_DAYS", unless=UNTIMED),
    Rule(f"VALUE|{THREAD} $ COMPARATOR? [DURATION] POSTFIX? $", "$1 WAITING_DAYS", unless=UNTIMED),
    Rule(
        "for COMPARATOR? [DURATION]",
        "$1 WAITING_DAYS",
        when="DEALS|APPROVALS|OFFERS",
        unless="DAY_FIGURE|NEGATIVE_DAYS|NOT|#payment|FUNDINGS",
    ),
    Rule("been .. [DURATION]", "$1 AGE IS_ACTIVE", when="FUNDINGS", unless="DAY_FIGURE"),
    Rule("RATE|TREND|DIMENSION|DATE_UNIT ^? [DURATION] $", "last_$1", unless="DAY_FIGURE"),
    Rule(
        "[DURATION]",
        "$1 TERM_DAYS",
        when="OFFERS|FUNDINGS",
        unless="DAY_FIGURE|NEGATIVE_DAYS, RANK !FIGURE, in|since|within COMPARATOR? DURATION",
    ),
    # Only an open deal or thread is waiting.
    Rule("[APPROVALS]", "status=approved", when="WAITING_DAYS|IDLE_DAYS", unless="PERIOD"),
    Rule(
        "[THREADS|OFFERS]",
        "PENDING $1",
        when="WAITING_DAYS",
        unless="VALUE|NEEDS_REPLY|IS_UNREAD|outstanding|offered",
    ),
    Rule(
        "START [!$]",
        "OPEN $1",
        when="WAITING_DAYS|IDLE_DAYS",
        unless=f"VALUE|{THREAD}|PIPELINE|@merchant|STATUS|EVENT|OFFERS|FOLLOW_UP",
    ),
)
