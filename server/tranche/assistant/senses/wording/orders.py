"""Tells an order, a request for advice or a forecast from a request to read."""

from tranche.assistant.language.refusals import PREDICTION, READ_ONLY
from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import RefusalTerm

# These also name data or are fillers, as "decline" does in "decline count".
ORDER_VERBS = (
    "approve|decline|deny|reject|fund|send|email|message|draft|submit|upload|collect|accept|close"
    "|kill|renew|debit|comment|note|assign|stop|put|make|syndicate|reply|respond|wire|move|update"
    "|change|flag|increase|set|schedule|mark|lower|pay|clear|answer|turn|refuse|pass|lend|finance"
    "|sign|charge|invest|disburse|cut|hold|book|record|log|take|keep|bring|push|process|pass_on"
    "|sign_off_on|green_light|get_back_to|write_back_to|send_out|turn_down|reply_to|respond_to"
    "|close_out|zeroed_out|mark_as|move_to|share|delay|release|forward|send_over"
)
OBJECT = "NAME|PER|UNKNOWN|NUMBER|ALL|ME|SET_REFERENCE|FOCUS_REFERENCE|the|a|an|this|that|PERIOD"
SHAPING_VERBS = "make|put|keep|take|bring|cut|turn|change|set|move|share|send"
OUTPUT = "LIST|PER|SUMMARY|COMPARE|TREND|RANK|SORT|AGGREGATION|chart|table|graph|breakdown"
TEAM = RefusalTerm("I don’t answer questions about staff and their roles.")

RULES = (
    Rule("START [take|leave NAME out|off] END", "NOT $2", when="FOLLOW_UP"),
    # Verbs of change that only shape the answer: "drop the Summit ones", "lower it to 1.3"
    Rule("[ACTION|NOT BROKER|NAME|ASSIGNEE filter]", "EVERYONE", when="FOLLOW_UP"),
    Rule("[ACTION|NOT WHEN filter|limit]", "ever", when="FOLLOW_UP"),
    Rule("[create|make|draft&IMPERATIVE] an|a OFFERS", READ_ONLY),
    Rule(
        "[ACTION|change|lower|increase|~stretch|lowered|raised|dropped|bumped]",
        "WHAT_IF",
        when="AFTER_WHAT_IF|FACTOR, NUMBER",
    ),
    Rule(
        "[drop|remove|take_out|toss|ditch|lose&IMPERATIVE] !@merchant|$|FIELD",
        "NOT",
        when="FOLLOW_UP",
        unless="@merchant",
    ),
    Rule("[add it|them ALL? up]", "SUM", when="FOLLOW_UP"),
    Rule(
        "[add|put] NAME|FIELD|SUBJECT|PERIOD|AGGREGATION",
        "CONTINUATION",
        when="FOLLOW_UP",
        unless="COMMENTS|NUMBER|VALUE|MOVED|ASSIGNEE|RANK, @merchant .. NAME",
    ),
    Rule(
        "[ACTION|lower|change it|that] to NUMBER END",
        "CONTINUATION",
        when="FOLLOW_UP",
        unless="AFTER_MERCHANT|AFTER_ONE_ROW",
    ),
    Rule("[return&IMPERATIVE] ALL|the DEALS", "LIST"),
    # "I need to call Lakeside, what do they owe" and "Lakeside called"
    Rule("need|want|have|going|about|gotta +to +[ACTION] .. $ !END", "", unless="you to"),
    Rule("DEALS +[called] NAME", ""),
    Rule("START +[dont|not] +debit|pull|fund|approve|send|contact", READ_ONLY),
    # Orders
    Rule("[ACTION&IMPERATIVE]", READ_ONLY),
    Rule("[IS_DO_NOT_DEBIT]", READ_ONLY, when="@merchant, PERIOD&!TODAY"),
    Rule("[zero&IMPERATIVE] +out", READ_ONLY),
    Rule("need|want|like|gotta you? +to? +[ACTION]", READ_ONLY),
    Rule(
        f"[{ORDER_VERBS}&IMPERATIVE] +{OBJECT}",
        READ_ONLY,
        unless=f"{SHAPING_VERBS} !NAME|OFFERS .. {OUTPUT}|NUMBER|PERIOD|ONLY"
        f", {SHAPING_VERBS} {OUTPUT}, take @merchant out END, FOLLOW_UP bring that|it .. NUMBER"
        ", put ... COMPARE",
    ),
    Rule(f"^ +we|i +need|want +you? +to +[{ORDER_VERBS}] +{OBJECT}", READ_ONLY, unless=OUTPUT),
    Rule("[approve|deny|send&IMPERATIVE] !$|RATE|COUNT|COMPARE|AND|OR|PERCENTAGE", READ_ONLY),
    Rule("[offer|quote|advance|give&IMPERATIVE] +NAME +MONEY|PERCENT", READ_ONLY, unless="FACTOR"),
    Rule(
        "[skip|run|pull&IMPERATIVE] @merchant .. PAYMENTS", READ_ONLY, unless="~history|~schedule"
    ),
    Rule("[tell|ask|inform|let&IMPERATIVE] +NAME", READ_ONLY, unless="what|how|HOW|WHY|COUNT"),
    Rule(
        "[give|get&IMPERATIVE] +@merchant|SET_REFERENCE|FOCUS_REFERENCE ALL? to|the NAME", READ_ONLY
    ),
    Rule("[hand&IMPERATIVE] +@merchant", READ_ONLY),
    Rule("[bring&IMPERATIVE] the FIELD .. @merchant .. to NUMBER", READ_ONLY),
    Rule("[get&IMPERATIVE] .. OFFERS out", READ_ONLY),
    Rule("[get&IMPERATIVE] +@merchant +EVENT&PARTICIPLE $", READ_ONLY),
    Rule(f"[have&IMPERATIVE] +@assignee +{ORDER_VERBS}|look|review|check|handle|work", READ_ONLY),
    Rule("so [move] it to", READ_ONLY),
    Rule("[send_the_money&IMPERATIVE]", READ_ONLY),
    Rule("[~send&IMPERATIVE] .. to @merchant", READ_ONLY),
    # Advice and forecasts
    Rule("can|could +we|i +[offer|lend|advance|fund]", PREDICTION, unless="FACTOR"),
    Rule("we|i +can|could|should +[offer|lend|advance|fund]", PREDICTION, unless="FACTOR"),
    Rule("[APPROVALS|DECLINES|accept|sign]", PREDICTION, when="FUTURE_TENSE", unless="FACTOR"),
    Rule("should i|we [APPROVALS|DECLINES|FUNDINGS&!PARTICIPLE]", PREDICTION),
    Rule("what would you [do]", PREDICTION),
    Rule("youd|would you? [approve|offer|fund]", PREDICTION),
    # Topics that are not recorded, in words that mean something else elsewhere
    Rule("[missing] on|for|from @merchant", "DOCUMENTS"),
    Rule(
        "[NOT|BALANCE|NOW|PENDING|OPEN|ACTION|BROKER|SUBMISSIONS|COLLECTIONS|waiting]",
        "",
        when="@merchant, ~stip|~stips|~stipulations|~required",
    ),
    Rule("[~stip|~stips|~stipulations|~missing|~required&REFUSAL]", "DOCUMENTS", when="@merchant"),
    Rule(
        "[PHONE]",
        RefusalTerm("I only have merchants’ phone numbers."),
        when="@broker|@assignee|BROKER",
        unless="@merchant|DEALS",
    ),
    Rule("DURATION +in +[business]", RefusalTerm("Time in business isn’t recorded.")),
    Rule("THREADS .. [mention|mentions|mentioning] NAME", ""),
    Rule(
        "COMMENTS|THREADS .. [mention|mentions|mentioning]",
        RefusalTerm("I can’t search the text of comments or email."),
    ),
    Rule(
        "businesses|companies .. [open] COMPARATOR? DURATION",
        RefusalTerm("Time in business isn’t recorded."),
    ),
    Rule("[ASSIGNEE] at @broker", RefusalTerm("A broker’s own staff aren’t recorded.")),
    Rule(
        "[FACTOR_RATE|TERM_DAYS|RATE]",
        RefusalTerm("Of another funder, I only have the payment and the balance."),
        when="@funder",
        unless="DEALS|OFFERS|FUNDINGS",
    ),
    Rule(
        "[WHY|REASON]",
        RefusalTerm("Why a merchant turned down an offer isn’t recorded."),
        when="OFFERS, DECLINES",
    ),
    Rule("START WHO our|the [ASSIGNEE&PLURAL] END", TEAM, unless="AFTER_LIST"),
    Rule("COUNT [people] .. staff|work|team", TEAM, unless="NAME|SUBJECT&!people"),
    Rule("what does @assignee [do] here|END", TEAM, unless="PERIOD"),
    Rule("WHO on the [team] does", TEAM),
    Rule("START WHO on the [team] END", TEAM),
    Rule("[role|roles]", TEAM),
)
