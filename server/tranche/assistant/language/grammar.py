"""Phrases that shape a query."""

from tranche.assistant.language.terms import (
    AggregationTerm,
    ComparatorTerm,
    Cue,
    RankBasis,
    RankTerm,
    Term,
)
from tranche.assistant.query import Aggregation, Operator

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
