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
    Cue.AND: "and, plus, as well as, along with, together with, in addition to, alongside",
    Cue.OR: "or",
    Cue.NOT: "not, no, non, without, except for?, excluding, exclude, excl, other than, besides,"
    " apart|aside from, minus, missing, lacking, nothing, none, leave|take|leaving out, ignoring,"
    " outside of?, yet to, not|without counting|including,"
    " anyone|everyone|everything|anything|all but,"
    " neither, nobody, no one, omit|omitting|skip|skipping|hide, leaving|setting aside, barring,"
    " sans, lack, absent, with exception of, not any, yet to be?, failed to, instead of,"
    " rather than, forget about?, ignore, not include|count, without no, net of, nor, other then",
    Cue.BY: "by, based on, according to, in terms of, measured by, as measured by, on basis of,"
    " judged by, judging by, going by",
    Cue.PER: "per, each, every, break|broken|broke it|that|them|this|those? down|out by?,"
    " breakdown|breakout by|of?, split by?, group|grouped by?,"
    " split it|that|them|this|those up|out?, break|broken down|out into|per,"
    " group it|that|them|this|those by, composition by|of?, stratification by?, allocation by,"
    " distributed, divide|divided up? among|between|across, spread across, apiece,"
    " split|splitting|divided|divide|separated it|that|them|this|those? up|out? by,"
    " segmented|segment|sliced|bucketed|stratified|stratify it|that|them|this|those? by,"
    " disaggregated|disaggregate|categorized|organized by, cut it|that|this by",
    Cue.SORT: "sort|sorted|order|ordered|rank|ranked|ranking|rankings, leaderboard, in order of?,"
    " arrange, arranged, league table, stack rank|ranked, reorder, resort, line up",
    Cue.ASCENDING: "ascending, asc, low|lowest|smallest to high|highest|largest|biggest,"
    " least|fewest|worst|small to most|best|big, increasing order, bottom up",
    Cue.DESCENDING: "descending, desc, high|highest|largest|biggest to low|lowest|smallest,"
    " hi to low, most|best|big to least|fewest|worst|small, decreasing order, top down,"
    " top to bottom, from more to less, to least|lowest|smallest|fewest|worst",
    Cue.LIST: "list, which, show, display, name, pull|bring up, find, see, view, what ones,"
    " lay out, listing, list out, rattle off, spit out, run off, which|what one, show to me,"
    " schedule of,"
    " bring me, write down",
    Cue.ALL: "all, everything, whole, entire, full, complete list|set, every one, every 1,"
    " rest of them",
    Cue.HOW_MUCH: "how much|big|large, how much more|else|further",
    Cue.PERCENTAGE: "percent, what share|portion|fraction|proportion,"
    " proportion|fraction|portion of,"
    " what part|slice|chunk of, how much percent, how many percent, out of every? 10|100,"
    " as percent|share|proportion|fraction|portion of?, concentration, mix, distribution,"
    " market|wallet share, in percent terms?, percent wise, percent of total, share of total",
    Cue.COMPARE: "versus, compare|compared|comparing|comparison to|with?, against, relative to,"
    " stack up against|to?, up or down from?, better or worse than?, more or less|fewer than?,"
    " up|down from, ahead of, difference between?, side by side, head to head,"
    " more|less often|frequently, cheaper, pricier, more, fewer, less, better, worse,"
    " higher, lower, bigger, larger, smaller, growth, grow, grew, growing, increased, decreased,"
    " as opposed|compared to|with, in comparison to|with, contrast with?,"
    " measure|measures up to|against?, stacks up, variance to|from|versus?, delta, vis a vis,"
    " next to, beside, improved, improve, improving, decrease, gone|went|go|going up or down,"
    " higher or lower than?, busier than?, slower than, faster than, ahead or behind, outpacing,"
    " outperforming, beating, percent change|growth|increase|decrease in?, growth rate, increase,"
    " gone|went up|down, dropped off?, stacking|stacks|stacked up against|to",
    Cue.TREND: "trend, trending, trended, over time, trajectory, evolution, evolved, progression,"
    " time series, trendline, trend line, going|heading|ticking up|down, picking up,"
    " slowing down?, speeding up, increasing, decreasing, rising, on rise",
    Cue.WHO: "who, anyone, anybody, someone, somebody",
    Cue.EVERYONE: "everyone, everybody, overall, company wide, across board",
    Cue.OTHERS: "others, rest, everyone|everybody else, other|remaining ones, all others",
    Cue.WHEN: "when, what date, date, what time, how long ago",
    Cue.WHY: "why, how come, what for, for what|which reason|motive, what went wrong with?,"
    " what was wrong with",
    Cue.ME: "my, mine, myself, to|by me, i, ive, for myself, on me, my name on it|them?,"
    " under my name, with me",
    Cue.NOW: "now, right now, currently, current, still, at moment, at this point|time, atm, rn,"
    " presently, as of now|today, these days, at present, at present time, as it|things stand,"
    " as we speak, nowadays, at this moment|stage, for moment, in this moment, as at today,"
    " at minute, right this minute|second|moment",
    Cue.MOVED: "moved|move|went|go|gone|changed|entered|put|switched|got|sent to|into, moved,"
    " entered, marked|set as|to?, changed, made|make it to, reached, reach,"
    " advanced|progressed|pushed to,"
    " moving|move|transitioned|flipped|bumped|promoted|shifted|progressed to|into, transitioned,"
    " flipped, move, mark, come|came|coming|landed|placed|kicked into",
    Cue.SUMMARY: "highlights, key? facts, looked like, evaluate, assess, rundown, run down,"
    " summary, summarize, summarise, overview, recap, snapshot,"
    " scorecard, score|report card, doing, performing, performance, performer, performed, stats,"
    " statistics, metrics, kpi, numbers on|for, details, info, information, story, scoop, lowdown,"
    " skinny, profile, tell me more? about, tell me more, more on|about|details|info,"
    " update|brief|catch|fill me? in|up? on, going on, happening, happened, what deal with|on,"
    " up with, look|looking|looks like?, stand, where are|is we? at|on|with?, latest on|with,"
    " situation, look up|into|at, lookup, check on, how is|are, activity, deets, dirt, tea, gist,"
    " tldr, synopsis, briefing, debrief, dashboard, background on, everything about|on, all about,"
    " low down, download on, read on, word on, status update|report on|for, progress on|with,"
    " news on|about|from, any? updates on|for, track record, faring, holding up, shaping up,"
    " coming along, getting on|along, cooking|shaking|popping|good|new with, sup with, stood,"
    " standing, where things|do stand, key|headline numbers|figures|metrics, vitals, health,"
    " overall picture, full picture|story, deep dive on|into?, breakdown on, any good,"
    " what do we|you know about, what do we have on, review of|on, assessment of, productivity,"
    " update, we get|got done, accomplish, what did|have we do|done,"
    " catching|filling|briefing|updating me|us in|up? on, up to speed on,"
    " what|whats is? wrong with, kpis, any word on, bring me|us up to date|speed on",
    Cue.HOW: "how, how bad|good|badly|high|low|healthy|strong|heavy|serious|severe",
    Cue.PIPELINE: "pipeline, funnel, pipe",
    Cue.WHAT_IF: "what if, if, afford, handle, support, carry, take on, suppose, say, run, price,"
    " calculate, calc, scenario, work, swing, assuming, supposing, hypothetically, imagine, model,"
    " cost, room for, on top of, after adding, stretched it? out? to, simulate, structure,"
    " price|pencil out, mock up, run numbers on|for?, crunch numbers on|for?,"
    " math on|for, do math on|for?, stomach, absorb, sustain, cover, amortize, feasible, doable,"
    " affordable, fit, bump|bumped it? up? to?, stretch it? out? to, extend it? to, shorten it? to",
    Cue.CONTINUATION: "what|how about, same thing|question? for|but?, instead, also, again,"
    " make it, what of, too, try, no? i mean|meant, same for|with|but, same again, same, do same,"
    " do it|that again? for|by, rather, switch|swap|widen|expand it|that? to, change it|that to,"
    " make that,"
    " redo it|that?, this time, as well, likewise, similarly, ditto, scratch that, how bout, wb,"
    " wbu,"
    " hb, repeat it|that",
    Cue.ONLY: "only, just, filter|narrow|limit it|that? down? to?, solely, exclusively, strictly,"
    " restricted|restrict|limited|filtered|narrowed it|that? to, keep only, focus on, focusing on,"
    " zoom|drill in|down|into on|to?, cut it|that down to, alone",
    Cue.SET_REFERENCE: "those, these, them, in there, of that, ones, that list,"
    " is|was|does|did that, of which, thereof, from that,"
    " that group|set|batch|bunch|number|total|amount|figure, in that, among them, em, out of that,"
    " of this, one",
    Cue.FOCUS_REFERENCE: "they, their, its, theyre, theyve, it, he, she, his, her, him,"
    " this|that one|deal|merchant|file|broker|iso|guy, these|those guys,"
    " this|that company|business|client|customer|shop|account|application|applicant,"
    " same merchant|deal|broker|iso, theyd, theyll, hes, shes",
    Cue.ACTION: "pause, resume, delete, remove, erase, create, add, edit, modify, reassign,"
    " cancel, call, text, remind, forward, write, refund, retry, resubmit, rerun, suspend, freeze,"
    " archive, invite, deactivate, export, print, notify, drop, raise, reduce, waive, link, bump,"
    " extend, restructure, defer, postpone, reschedule, reverse, void, reopen, restart, transfer,"
    " attach, rename, merge, escalate, ping, nudge, chase, contact, unassign, disable, enable,"
    " reset, block, undo, revoke, rescind, resend, counter, stop, set, open a new,"
    " need to be marked|moved|changed, leave note|comment, generate|produce|prepare contract|offer",
}

OPERATIONS: dict[Term, str] = {
    AggregationTerm(Aggregation.COUNT): "how many, count, number of?, no of, tally, units, hm,"
    " quantity of?, headcount, how often, how many times, number of times, unit count|volume,"
    " frequency of, amount of times, tally up, count up",
    AggregationTerm(
        Aggregation.SUM
    ): "total, sum, totaling, combined, altogether, add|added up to?, in total|all, aggregate,"
    " cumulative, all together, totalling, totaled, totalled, summed, sum up, grand total,"
    " sum total, adds up to?, come|comes to in total, amount to, tot|total it|them|that|those? up,"
    " add it|them|em|that|those up, in aggregate, accumulated, does it|that come to,"
    " comes|come out to",
    AggregationTerm(Aggregation.AVERAGE): "average, mean, typical, typically, usual, usually,"
    " averaging, averaged, on average, normal, normally, medium,"
    " simple|arithmetic|unweighted average|mean, tend|tends to, average|averages|averaged out to?",
    AggregationTerm(
        Aggregation.WEIGHTED_AVERAGE
    ): "dollar|volume|size|amount? weighted average|mean?, wtd average, blended average?, wavg, wa",
    AggregationTerm(Aggregation.MEDIAN): "median",
    RankTerm(RankBasis.SIZE, True): "biggest, largest, highest, max, maximum, greatest, heaviest,"
    " fattest, priciest, most expensive, high, big, large, huge, heavy, lot of, ton of, peak,"
    " steepest, chunkiest, juiciest, beefiest, richest, hugest, whale, monster, jumbo, deepest,"
    " most|more high|big|large, more higher|bigger, most highest|biggest, most valuable,"
    " most sizable, major",
    RankTerm(
        RankBasis.SIZE, False
    ): "smallest, lowest, min, minimum, cheapest, tiniest, low, small, littlest, lightest,"
    " thinnest, skinniest, least expensive, most|more low|small, more lower|smaller, tiny,"
    " slimmest, thin",
    RankTerm(RankBasis.QUANTITY, True): "most, most common|frequent|often, busiest, most active,"
    " main, mostly, most frequently|commonly|popular|prolific|productive|used|cited, commonest,"
    " primary, dominant, predominant, majority of?, bulk of, lions share of?, common, frequent",
    RankTerm(RankBasis.QUANTITY, False): "least, fewest, least active|common, quietest,"
    " least often|frequent|frequently|busy|productive, rarest",
    RankTerm(
        RankBasis.QUALITY, True
    ): "top, best, strongest, leading, led, lead in, fastest, quickest,"
    " number 1|one, top dog, mvp, star, winning, winner, leader, in lead,"
    " most successful|effective, healthiest, top|best performing, speediest, hottest,"
    " most|more good, king of?, goto",
    RankTerm(RankBasis.QUALITY, False): "worst, bottom, weakest, slowest, poorest,"
    " worst|lowest|poorest performing, least successful|effective, dead last, crappiest, lousiest,"
    " laggard, most|more bad, dead weight",
    RankTerm(
        RankBasis.RECENCY, True
    ): "latest, newest, most? recent, most recently, last, freshest, youngest,"
    " most|more new|recent, very last",
    RankTerm(RankBasis.RECENCY, False): "oldest, earliest, first, next, very first, most|more old,"
    " soonest, chronological|chronologically",
    RankTerm(RankBasis.LENGTH, True): "longest, furthest, farthest, stalest, most|more long,"
    " lengthiest, most time",
    RankTerm(RankBasis.LENGTH, False): "shortest",
    ComparatorTerm(Operator.GREATER): ">, over, above, exceeding, exceed, north of, past, beyond,"
    " more|greater|bigger|larger|higher|longer|older than|then, in excess of, more of|that|then,"
    " superior to, exceeded, surpassing, surpass, topping, topped, beat, upwards|upward of,"
    " greater of, gt,"
    " bigger of, more big|high|large|old|long than|that|of",
    ComparatorTerm(Operator.AT_LEAST): ">=, at least, atleast, no less|fewer than, minimum of,"
    " at or above|over, greater|more|higher than or equal to?,"
    " equal to? or greater|more|higher than, starting at, gte, not less than",
    ComparatorTerm(Operator.LESS): "<, under, below, south of,"
    " less|fewer|smaller|lower|shorter|newer than|then, less of|that, inferior to, beneath,"
    " shy|short of, lt, younger|cheaper than, lesser than, fewer of,"
    " more small|low|short than|that|of",
    ComparatorTerm(Operator.AT_MOST): "<=, at most, up to, no more than, maximum of,"
    " at or below|under, less|fewer|lower than or equal to?, not more than, not exceeding,"
    " capped at, lte",
    ComparatorTerm(Operator.IN): "=, exactly, equal to?",
    ComparatorTerm(Operator.BETWEEN): "between, ranging from|between, in range of?",
    ComparatorTerm(Operator.AT_LEAST, is_postfix=True): "or|and more|above|over|up|higher|greater,"
    " or longer|bigger|larger|better|older, or later|deeper|worse|beyond",
    ComparatorTerm(
        Operator.AT_MOST, is_postfix=True
    ): "or|and less|fewer|under|below|lower|smaller, or shorter",
}
