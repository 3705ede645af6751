"""Phrases that stand for several meanings. Each is read as its key."""

IDIOMS = {
    "versus previous month": "month over month, mom, month on month",
    "versus previous week": "week over week, wow, week on week",
    "versus previous quarter": "quarter over quarter, qoq, quarter on quarter",
    "versus same time last year": "year over year, yoy, year on year",
    "over 1": "multiple, several, numerous",
    "0 positions": "first|1st position",
    "exactly 1 positions": "second|2nd position, 2nds",
    "exactly 2 positions": "third|3rd position, 3rds",
    "exactly 3 positions": "fourth|4th position",
    "not stacked": "unstacked",
    "not flagged": "unflagged",
    "not funded": "unfunded",
    "not approved": "unapproved",
    "not syndicated": "unsyndicated, keep|kept entirely|all? for ourselves, keep|kept in house",
    "over 80% paid": "almost|nearly paid|done off?, close|about to paying|pay|payoff off?,"
    " almost|nearly finished|repaid|complete paying?, near|nearing|approaching payoff|end,"
    " close to being? done|finished|paid off?, home stretch, about done",
    "bounced": "not pay|clear, not go through, not make their? payment, not went|gone through",
    "active not behind": "pay|paying? on time, up to date, current on payments, caught up,"
    " in good standing, paying as agreed, on schedule,"
    " performing advances|accounts|book|portfolio, good payer, keeping up, good standing,"
    " best payer",
    "min and max": "range",
    "analyzed not flagged": "clean,"
    " pass|passes|passed|passing|clear|meet all? risk? checks|limits|guidelines|criteria,"
    " within all? limits|guidelines|policy, in box",
    "best broker": "killing|crushing it",
    "worst": "slacking, underperforming, lagging",
    "funded": "put on street|books",
    "funded amount": "money out",
    "deposits": "do|doing|make|making|gross|grossing|pull|pulling in? per|a month,"
    " do|doing|make|making monthly, earn|earning|take|taking in? a month,"
    " make|making|earn|do in month,"
    " do|doing|make|making|gross|grossing|pull|pulling in? each|every month,"
    " earn|earning|bring|bringing|take|taking in? each|every|per month",
    "we per month": "we do|make in? each|every|per|a month",
    "my queue": "need|needing my? attention, need|have to do|work|action, i need|have to look at,"
    " on my list,"
    " should i be? work|working|look|looking|focus on|at next|first?, next for me, up next for me,"
    " my next file|deal, my q, i behind on, i still? have to get through",
    "contracts out": "ready to|for be? fund|funded|funding, about to fund,"
    " close|closest to funding|closing, about to close, ready to|for wire, at|on goal line,"
    " at|on 1|one yard line, ready to close, we need|have to fund",
    "total balance": "how big is book|portfolio, book|portfolio size, size of book|portfolio,"
    " total book|portfolio, what|whats is? book at",
    "collected": "did we pull, we pulled",
    "oldest first": "oldest|old to newest|latest|new, fifo, in order they came in,"
    " in order received",
    "newest first": "newest|latest|new to oldest|old",
    "decided": "approved or declined|denied, declined|denied or approved",
    "days in status in review": "time|day spent? in review|underwriting|uw",
    "unreviewed": "not looked at, nobody looked at, no one has? looked at, not|nobody looked,"
    " no one has? reviewed",
    "deals funded": "deals did|have we do|write|done|written, deals we did|wrote,"
    " deals did|have we book|land|win|won, wins, done deals, closed won",
    "how much funded": "how much business? did|have we do|write|done|written",
    "volume funded": "volume did|have we do|write|done|written",
    "open": "we working on?, were working on, have|has|got cooking|brewing",
    "since yesterday": "overnight",
    "queue": "work on, look at next",
    "active highest percent paid": "furthest|farthest along, closest to payoff|paying off?,"
    " closest to being? paid off,"
    " closest to done|finishing|finished",
    "biggest first": "bigger|larger|higher first",
    "new deals": "new business, fresh deals|subs|submissions|files|apps|meat,"
    " deals|files are? ready for|to review, fresh applications",
    "top broker": "top|best|biggest producer, rainmaker, cash cow, go to iso|broker|shop|partner",
    "not sent lately": "gone|went|been|fallen|going quiet|dark|silent|mia, dried up,"
    " dropped|fell|fallen off radar|map, ghosted|ghosting us, stopped sending|submitting",
    "at least 100k": "6 figure, 6 figures",
    "at least 1m": "7 figure",
    "average factor rate": "average fr",
    "weighted average factor rate": "wafr",
    "how many deals": "how busy",
    "2nd": "runner up, second|2nd place, number 2",
    "sent offers": "offers out? that? are? not signed, offers out that have not been signed,"
    " offers not accepted|signed yet, offers not yet accepted|signed, out in|on offers,"
    " offers that? are? still? on table",
    "deals by status": "where is everything, where does everything stand, where are all deals",
    "at least 2 positions": "double stacked, stacked twice",
    "at least 3 positions": "triple stacked, heavily stacked",
    "highest decline rate": "junk, garbage, trash, crap, most junk|garbage|trash|crap",
    "high": "too many|much|high, excessive",
    "low": "too few|little|low|small, not enough, weak, poor",
    "most open deals per assignee": "most work, busiest underwriter|person|analyst,"
    " heaviest|biggest workload|caseload",
    "deals descending": "from more|most deals to less|least|fewest deals?",
    "by assignee": "per|by|each uw",
    "not dnd": "ok|okay|safe|clear|good|allowed to debit|pull",
    "frequency": "daily or weekly, weekly or daily, daily and|versus weekly,"
    " weekly and|versus daily",
    "average how long": "average time, typical time, mean time",
    "median how long": "median time",
    "assignee": "who desk|plate|queue",
    "decide": "say|said|saying|give|get yes or no, approve or decline|deny|reject,"
    " approving or declining",
    "active funded": "active|live contracts",
    "total amount": "what they came|come to, what that came|comes to, what they add|added up to",
    "timeline": "who did what, what was done",
    "by position count": "by number of positions, by number positions",
    "unanswered": "not heard back? from us, caught up on|with email|mail|inbox|messages,"
    " i? behind on email|inbox",
    "approval rate and conversion rate": "hit|success rate",
    "low revenue": "not make|making|earn|have enough money|revenue|sales",
    "due": "hitting",
    "pending payments": "still not cleared, not cleared yet, not yet cleared",
    "biggest advance": "biggest|largest check|cheque",
    "positions daily": "existing|other daily",
    "at least 10": "double digit",
    "over 1 returns": "repeat|chronic|frequent|serial|habitual bouncer|offender|returner|bounces",
    "when funded": "start date",
    "over 100% paid": "overpaid",
    "last pay": "stop paying",
    "highest approval rate": "cleanest|best|strongest paper|files|subs",
    "which assignee": "which uw, who|whos is? uw",
    "rejected offers": "offers we lost, lost offers, walked away from offers?",
    "most common reason": "usual|typical|normal|average reason",
    "this week": "this weak",
    "last week": "last weak",
    "total daily payment": "daily take|receivables|haul, total daily take|receivables",
    "positions": "in front of us, ahead of us",
    "comments": "people saying on|about",
    "positions balance": "outside|other balance",
    "brokers not sent": "broker|iso|shop that? have? gone|going cold|stale,"
    " broker|iso|shop that? have? sent|submitted us? nothing",
    "assigned to myself": "assigned|allocated to me, handled by me, im assigned to?,"
    " i am|was assigned to?",
    "fewest open deals per assignee": "lightest|smallest workload|caseload, lightest load",
    "broker most submissions": "biggest|top sender|submitter",
    "payments by status": "did everyone|everybody|everything pay|clear",
    "average daily balance": "average ledger, average ledger balance",
    "how are we doing this month": "how|hows is? business, state of business",
    "those with assignee": "who|whos has|got them|those|these,"
    " who are|is they|those|these assigned to",
    "how much bounced": "how much not come in",
    "how much expected margin": "how much would|will we make|earn on|off|from",
    "summary this week": "weekly recap|summary|update|numbers",
    "summary this month": "monthly recap",
    "summary today": "daily recap|summary|update, daily report, daily numbers,"
    " end of day report|recap|summary",
    "how much sent offers": "how much do we have out in|on offers",
    "which assignee most open deals": "who|whos is? carrying biggest|heaviest load",
    "when will": "how long through",
    "how many active not behind": "how many deals|accounts|advances|merchants are performing",
    "at least 1 in a row": "missed|bounced|miss|bounce last|latest payment|pull|debit,"
    " last|latest payment|pull bounced|failed",
    "brokers not sent lately": "inactive|dormant|idle broker|iso,"
    " broker|iso are|is? inactive|dormant|idle",
    "deals with deposits": "merchants|businesses averaging",
    "offers accepted": "take|takes|took|taking our offer",
    "how many in queue": "queue|backlog size|length|depth, size of queue|backlog",
    "acceptance rate": "how often do merchants|clients take|accept offers,"
    " how often are offers accepted",
    "myself or": "me or",
    "or myself": "or me",
    "myself versus": "me versus",
    "versus myself": "versus me",
    "most unanswered emails": "owe most replies|responses|answers",
    "pending offers": "waiting on|for merchant for?, sitting on offer",
    "average days in status": "average wait time?",
    "average deal size versus": "bigger|larger|smaller deals than",
    "waiting": "hanging",
}
