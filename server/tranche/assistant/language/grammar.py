"""Phrases that shape a query, and values whose field depends on the subject."""

from tranche.assistant.catalog.deal_fields import OPEN_STATUSES
from tranche.assistant.language.terms import (
    AggregationTerm,
    AmbiguousTerm,
    ComparatorTerm,
    Cue,
    FieldTerm,
    RankBasis,
    RankTerm,
    Term,
    ValueTerm,
)
from tranche.assistant.query import Aggregation, Filter, Operator

AMOUNT = "amount"
"""Stands for the main dollar amount of whichever subject the question has."""


def build_value(**values_by_field: str) -> ValueTerm:
    return ValueTerm(
        tuple(
            Filter(field=name, values=tuple(values.split()))
            for name, values in values_by_field.items()
        )
    )


OPEN = build_value(
    status=" ".join(OPEN_STATUSES), offer_status="sent", is_active="true", needs_reply="true"
)
UNDECIDED = build_value(status="new in_review")
PENDING = build_value(
    status="new in_review", offer_status="sent", payment_status="pending", needs_reply="true"
)
SCHEDULED = build_value(payment_status="scheduled")
UPCOMING = build_value(payment_status="scheduled pending")
INSUFFICIENT_FUNDS = build_value(return_code="R01 R09")
SENT = build_value(offer_status="sent")

CUES: dict[Term, str] = {
    Cue.AND: "and, plus, as well as, along with",
    Cue.OR: "or, nor",
    Cue.NOT: "not, no, non, never, without, except for?, excluding, exclude, excl, other than,"
    " besides, apart|aside from, minus, isnt, arent, wasnt, werent, didnt, dont, doesnt, hasnt,"
    " havent, hadnt, missing, lacking, nothing, none, leave|take|leaving out, ignoring,"
    " outside of?,"
    " yet to, not counting|including, anyone|everyone|everything|anything|all but, neither",
    Cue.BY: "by, based on, according to, in terms of",
    Cue.PER: "per, each, every, break|broken|broke it|that|them|this|those? down|out by?,"
    " breakdown|breakout by|of?, split by?, group|grouped by, distribution, mix",
    Cue.SORT: "sort|sorted|order|ordered|rank|ranked|ranking|rankings, leaderboard, in order of?",
    Cue.ASCENDING: "ascending, asc, low|lowest|smallest to high|highest|largest|biggest",
    Cue.DESCENDING: "descending, desc, high|highest|largest|biggest to low|lowest|smallest",
    Cue.LIST: "list, which, show, display, name, pull|bring up, find, see, view, what ones",
    Cue.ALL: "all, everything, whole, entire, full",
    Cue.HOW_MUCH: "how much|big|large",
    Cue.SHARE: "percent, what share|portion|fraction|proportion",
    Cue.COMPARE: "versus, compare|compared|comparing|comparison to|with?, against, relative to,"
    " stack up against|to?, up or down from?, better or worse than?, more or less|fewer than?,"
    " up|down from, ahead of, difference between?, side by side, more, fewer, less, better, worse,"
    " higher, lower, bigger, larger, smaller, growth, grow, grew, growing, increased, decreased",
    Cue.TREND: "trend, trending, trended, over time",
    Cue.WHO: "who, anyone, anybody, someone, somebody",
    Cue.EVERYONE: "everyone, everybody, overall, company wide, across board",
    Cue.WHEN: "when, what date, date",
    Cue.WHY: "why, how come",
    Cue.ME: "my, mine, myself, to|by me, i, ive",
    Cue.NOW: "now, right now, currently, current, still, at moment, at this point|time, atm, rn,"
    " presently,"
    " as of now|today, these days",
    Cue.MOVED: "moved|move|went|go|gone|changed|entered|put|switched|got|sent to|into, moved,"
    " entered,"
    " marked|set as|to?, changed, made|make it to, reached, reach, advanced|progressed|pushed to",
    Cue.SUMMARY: "rundown, run down, summary, summarize, summarise, overview, recap, snapshot,"
    " scorecard, score|report card, doing, performing, performance, performer, performed, stats,"
    " statistics, metrics, kpi, numbers on|for, details, info, information, story, scoop, lowdown,"
    " skinny, profile, tell me more? about, tell me more, more on|about|details|info,"
    " update|brief|catch|fill me? in|up? on, going on, happening,"
    " happened, what deal with|on, up with, look|looking|looks like?, stand,"
    " where are|is we? at|on|with?,"
    " latest on|with, situation, look up|into|at, lookup, check on, how is|are, activity",
    Cue.HOW: "how",
    Cue.PIPELINE: "pipeline, funnel, pipe",
    Cue.WHAT_IF: "what if, if, afford, handle, support, carry, take on, suppose, say, run, price,"
    " calculate, calc, scenario, work, swing",
    Cue.CONTINUATION: "what|how about, same thing|question? for|but?, instead, also, again,"
    " make it,"
    " what of, too, try",
    Cue.ONLY: "only, just, filter|narrow|limit it|that? down? to?",
    Cue.SET_REFERENCE: "those, these, them, in there, of that, ones, that list,"
    " is|was|does|did that",
    Cue.FOCUS_REFERENCE: "they, their, theyre, theyve, it, he, she, his, her, him,"
    " this|that one|deal|merchant|file|broker|iso|guy, these|those guys",
    Cue.ACTION: "pause, resume, delete, remove, erase, create, add, edit, modify, update, change,"
    " assign, reassign, mark, move, cancel, call, text, remind, reply, respond, forward, write,"
    " wire, refund, retry, resubmit, rerun, suspend, freeze, stop, set, schedule, archive, invite,"
    " deactivate, export, print, notify, drop, raise, increase, reduce, waive, link, flag",
}

OPERATIONS: dict[Term, str] = {
    AggregationTerm(Aggregation.COUNT): "how many, count, number of?, no of, tally, units, hm",
    AggregationTerm(
        Aggregation.SUM
    ): "total, sum, totaling, combined, altogether, add|added up to?,"
    " in total|all, aggregate, cumulative, all together",
    AggregationTerm(Aggregation.AVERAGE): "average, mean, typical, typically, usual, usually,"
    " averaging, averaged",
    AggregationTerm(Aggregation.MEDIAN): "median",
    RankTerm(RankBasis.SIZE, True): "biggest, largest, highest, max, maximum, greatest, heaviest,"
    " fattest, priciest, most expensive, high, big, large, huge, heavy, lot of, ton of",
    RankTerm(
        RankBasis.SIZE, False
    ): "smallest, lowest, min, minimum, cheapest, tiniest, low, small",
    RankTerm(RankBasis.QUANTITY, True): "most, most common|frequent|often, busiest, most active,"
    " main, mostly",
    RankTerm(RankBasis.QUANTITY, False): "least, fewest, least active|common, quietest",
    RankTerm(RankBasis.QUALITY, True): "top, best, strongest, leading, lead in, fastest, quickest,"
    " number 1|one",
    RankTerm(RankBasis.QUALITY, False): "worst, bottom, weakest, slowest, poorest",
    RankTerm(
        RankBasis.RECENCY, True
    ): "latest, newest, most? recent, most recently, last, freshest",
    RankTerm(RankBasis.RECENCY, False): "oldest, earliest, first, next",
    RankTerm(RankBasis.DURATION, True): "longest, furthest, farthest, stalest",
    RankTerm(RankBasis.DURATION, False): "shortest",
    ComparatorTerm(Operator.GREATER): ">, over, above, exceeding, exceed, north of, past, beyond,"
    " more|greater|bigger|larger|higher|longer|older than|then, in excess of",
    ComparatorTerm(Operator.AT_LEAST): ">=, at least, atleast, no less|fewer than, minimum of,"
    " at or above|over",
    ComparatorTerm(Operator.LESS): "<, under, below, south of,"
    " less|fewer|smaller|lower|shorter|newer than|then",
    ComparatorTerm(Operator.AT_MOST): "<=, at most, up to, no more than, maximum of,"
    " at or below|under",
    ComparatorTerm(Operator.IN): "=, exactly, equal to?",
    ComparatorTerm(Operator.BETWEEN): "between",
    ComparatorTerm(Operator.AT_LEAST, is_postfix=True): "or|and more|above|over|up|higher|greater,"
    " or longer|bigger|larger|better|older",
    ComparatorTerm(
        Operator.AT_MOST, is_postfix=True
    ): "or|and less|fewer|under|below|lower|smaller, or shorter",
}

GENERIC_FIELDS: dict[Term, str] = {
    FieldTerm(AMOUNT): "amount, volume, size, dollar amount|volume|value?, value, worth, money,"
    " ticket size?, capital, cash, paper",
    FieldTerm("day"): "day, daily, day by|over day",
    FieldTerm("week"): "week, weekly, week by week",
    FieldTerm("month"): "month, monthly, month by|to month",
    FieldTerm("quarter"): "quarter, quarterly",
    FieldTerm("year"): "year, yearly, annual, annually",
    FieldTerm("duration"): "how long|fast|quickly|quick, how many days",
}

VALUES: dict[Term, str] = {
    OPEN: "open, active, live, in progress|play|flight|process|works, ongoing, on books|board",
    UNDECIDED: "undecided, backlog,"
    " pending|awaiting|need|needing review|decision|underwriting|approval,"
    " waiting on|for review|decision|underwriting|approval, need|needing|waiting to be? reviewed,"
    " to review|underwrite, queue, plate, desk, workload, to do list?, todo, worklist",
    PENDING: "pending, processing, in transit",
    SCHEDULED: "scheduled",
    UPCOMING: "upcoming, expected, expect, expecting, coming up|due",
    SENT: "sent|send|sending|sends out|in|over|us?, out, went|go|gone out, issued, extended",
    INSUFFICIENT_FUNDS: "insufficient|uncollected funds, insufficient",
    build_value(return_code="R08"): "stop|stopped pay|payment, payment stopped|stop, stoppay",
    build_value(return_code="R02"): "closed bank? account, account is|was? closed,"
    " closed their bank? account",
    build_value(return_code="R16"): "frozen bank? account?, account is|was? frozen",
    build_value(return_code="R03 R04"): "invalid|bad|wrong account number?, no such account",
    build_value(return_code="R05 R07 R10 R29"): "unauthorized, not authorized, unauth",
    build_value(return_code="R07"): "revoked authorization?, authorization revoked",
    AmbiguousTerm(("in arrears", "in returns")): "in? default, defaulted, defaulting,"
    " non performing, nonperforming, in trouble, in collections status?",
    AmbiguousTerm(("fund", "move to closed")): "close",
}

# Idioms are read as the words on the right.
IDIOMS = {
    "month over month, mom": "this month versus last month",
    "week over week, wow": "this week versus last week",
    "quarter over quarter, qoq": "this quarter versus last quarter",
    "year over year, yoy": "this year versus last year",
    "stale, gone cold|quiet": "open idle over 7 days",
    "multiple, several": "over 1",
    "first|1st position": "0 positions",
    "second|2nd position, 2nds": "exactly 1 positions",
    "third|3rd position, 3rds": "exactly 2 positions",
    "fourth|4th position": "exactly 3 positions",
    "unstacked": "not stacked",
    "unfunded": "not funded",
    "unapproved": "not approved",
    "unsyndicated": "not syndicated",
    "almost|nearly paid|done off?, close|about to paying|pay|payoff off?": "over 80% paid",
    "didnt|not pay|clear, didnt|not go through": "bounced",
    "pay|paying? on time, up to date, current on payments, caught up,"
    " in good standing": "active not behind",
    "range": "min and max",
    "clean": "with bank analysis not flagged",
    "killing|crushing it": "best broker",
    "slacking, underperforming, lagging": "worst",
    "put on street|books": "funded",
    "do|doing|make|making|gross|grossing|pull|pulling in? per|a month,"
    " do|doing|make|making monthly": "deposits",
    "need|needing my? attention, need|have to do|work|action, on my list": "my queue",
    "ready to|for be? fund|funded|funding, about to fund": "contracts out",
    "how big is book|portfolio, book|portfolio size, size of book|portfolio": "total balance",
    "we bring|brought|take|took in, did we pull, we pulled": "collected",
    "oldest to newest|latest": "oldest first",
    "newest|latest to oldest": "newest first",
    "approved or declined|denied, declined|denied or approved": "decided",
    "time|day spent? in review|underwriting|uw": "days in status in review",
    "havent|not been? looked at, nobody has? looked at": "unreviewed",
    "deals did|have we do|write|done|written, deals we did|wrote": "deals funded",
    "how much business? did|have we do|write|done|written": "how much funded",
    "volume did|have we do|write|done|written": "volume funded",
    "we working on?, were working on": "open",
    "overnight": "since yesterday",
    "work on, look at next": "queue",
    "closest to payoff|paying off?, closest to being? paid off": "active highest percent paid",
    "bigger|larger|higher first": "biggest first",
    "new business": "new deals",
    "top|best|biggest producer": "top broker",
}
