"""Settles whether a word groups the rows, ranks them, or is shown for each of them."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import AmbiguousTerm

PARTY = "BROKER|ASSIGNEE|SYNDICATOR|FUNDER"
MEASURED = "AGGREGATION|HOW_MUCH|RATE|PERCENTAGE"
CHILD = "#payment|#offer|#thread|#document|#comment|#status_change"
GROUPED = "BY|PER DIMENSION|DATE_UNIT"
NUMERIC_GROUP = "TERM_DAYS|FACTOR_RATE|POSITION_COUNT|NSF_COUNT|NEGATIVE_DAYS"
# With no other predicate, such a verb is the question: "which deals did we put back".
LIGHT_VERBS = (
    "make|made|go|goes|went|gone|going|put|keep|kept|give|gave|given|wrote|write|done|back|off|away"
    "|down|use|used|manage|managed|processed|secured|found|stay|stayed|told|said|saw"
)

RULES = (
    # Only "list" and "which" insist on rows.
    Rule("[show|display|see|view|find|pull_up|bring_up] !INHERITED|ALL|VALUE|END", ""),
    Rule(
        "[LIST] INHERITED? ONLY|BY|PER|PERIOD|NAME|ALL|RANK|DIMENSION|DATE_UNIT",
        "",
        when="AFTER_GROUPS",
        unless="LIST&which DEALS",
    ),
    Rule(
        "[STATEMENTS&INHERITED]",
        "DEALS",
        when="@merchant, AVERAGE DEPOSITS|DAILY_BALANCE END",
        unless="AFTER_PERIOD",
    ),
    # A deal's deposits and daily balance are averages already.
    Rule(
        "[AVERAGE]",
        "",
        when="DEPOSITS|DAILY_BALANCE, @merchant|RANK|SORT",
        unless="BROKER|ASSIGNEE|STATEMENTS&!INHERITED",
    ),
    Rule(
        "START INHERITED? [what|whats] NOW? VALUE",
        "LIST",
        when="FOLLOW_UP",
        unless="AGGREGATION|FIGURE",
    ),
    Rule(
        "[stand|stands|~stand]",
        "BY STATUS",
        when="where|~where, DEALS&PLURAL",
        unless="STATUS|@merchant",
    ),
    Rule("[count|number] +AMOUNT|BALANCE", "$1 AND"),
    Rule("START INHERITED [with] FIGURE !COMPARATOR|NUMBER", "LIST", when="AFTER_LIST"),
    Rule("ALL [INTEGER] $", ""),
    Rule(
        "LIST|ALL|ONLY|START|the INHERITED? [INTEGER] VALUE|FLAG|PARTICIPLE|PERIOD|NAME?"
        " +DEALS|EVENT|OFFERS|THREADS|DIMENSION&PLURAL",
        "top $1",
        when="RANK",
        unless="RANK INTEGER, INTEGER RANK",
    ),
    Rule(
        "START INHERITED? LIST|ONLY|CONTINUATION? INHERITED? [INTEGER] DEALS? $",
        "top $1",
        when="AFTER_RANKING",
    ),
    Rule("[next] RANK|INHERITED|$", "2nd", when="AFTER_RANKING"),
    Rule("[first|top] INHERITED", "1st", when="AFTER_RANKING&AFTER_LIST", unless="NUMBER"),
    Rule("[next]", "UNKNOWN", unless="PAYMENTS|MATURITIES"),
    Rule("[last] $", "lowest", when="AFTER_GROUPS", unless="RANK .. RANK, SUBJECT&!INHERITED"),
    Rule("[first] $", "highest", when="AFTER_GROUPS", unless="RANK .. RANK, SUBJECT&!INHERITED"),
    Rule("[SIZE&HIGHEST DEALS? last] $", "ASCENDING"),
    Rule("RANK ... [last] $", "UNKNOWN"),
    Rule("[min +max]", "$1 AND $2"),
    Rule("[SIZE&LOWEST] AND|COMPARE|^ SIZE&HIGHEST", "MINIMUM"),
    Rule("[SIZE&HIGHEST] AND|COMPARE|^ SIZE&LOWEST", "MAXIMUM"),
    Rule(
        "AGGREGATION AND|COMPARE|^ [SIZE&HIGHEST]",
        "MAXIMUM",
        unless=f"{PARTY} ... AGGREGATION, SUM|COUNT",
    ),
    Rule(
        "AGGREGATION AND|COMPARE|^ [SIZE&LOWEST]",
        "MINIMUM",
        unless=f"{PARTY} ... AGGREGATION, SUM|COUNT",
    ),
    Rule(
        "SUBJECT&PLURAL .. [RECENCY +SUBJECT&!PLURAL] SUBMISSIONS? PERIOD",
        "$2",
        when="THREADS|UPDATED_DEALS",
    ),
    Rule("SUBJECT&PLURAL|whose .. [RECENCY +SUBJECT&!PLURAL] PERIOD", "UNKNOWN"),
    Rule("[RECENCY] .. each|EVERYONE", "UNKNOWN"),
    Rule("each|EVERYONE .. [RECENCY]", "UNKNOWN"),
    Rule("AVERAGE [COUNT? STATEMENTS] PER DEALS", "STATEMENT_COUNT"),
    Rule("AVERAGE [COLLECTIONS] PER DEALS", "COLLECTED", unless="PERIOD"),
    # "Each" and "per deal"
    Rule(
        "[PER] VALUE|FLAG|ARREARS|EVENT? COMPARATOR? INTEGER?"
        " DEALS|SUBMISSIONS|OFFERS|FUNDINGS&!PLURAL",
        "",
        when="AVERAGE|MEDIAN",
        unless=f"{CHILD}&PLURAL",
    ),
    Rule("[COUNT? OFFERS&PLURAL PER] EVENT? DEALS", "OFFER_COUNT", when="AVERAGE"),
    Rule("[COUNT? RETURNS&PLURAL PER] EVENT? DEALS", "RETURN_COUNT", when="AVERAGE"),
    Rule("[each] $|FIELD", "", when="AFTER_GROUPS"),
    Rule("[each|every] SUBJECT|INHERITED|$|one", "LIST", unless=f"COUNT, {CHILD} ... each DEALS"),
    Rule("[each] !DIMENSION|DATE_UNIT|SUBJECT|RANK", "LIST", unless="COUNT"),
    Rule("BY|PER [DEALS&!PLURAL&!INHERITED] !FIELD|COUNT", "MERCHANT"),
    Rule(
        "START [PER INHERITED] END",
        AmbiguousTerm(("by broker", "by month", "by week", "by status")),
    ),
    Rule(
        f"[BY] {NUMERIC_GROUP}",
        "PER",
        when=f"{MEASURED}|PER|POSITION_COUNT",
        unless="RANK|SORT|ASCENDING|DESCENDING|DIMENSION|LIST",
    ),
    Rule(
        "[~common|~frequent|~often|~popular|~used&QUANTITY] TERM_DAYS|FACTOR_RATE", "$1 COUNT PER"
    ),
    Rule(
        "[chart|graph|plot]",
        "TREND",
        when="SUBJECT|BANK_FIGURE|RATE",
        unless="DIMENSION|DATE_UNIT|PIPELINE|COMPARE|FOLLOW_UP|POSITIONS",
    ),
    Rule("[DAY] !PERIOD", "$1 recently", when="AVERAGE", unless="PERIOD|RANK|FOLLOW_UP"),
    Rule(
        "[DATE_UNIT&PLURAL]",
        "UNKNOWN",
        unless="RANK, BY|PER|which|what|any DATE_UNIT, DATE_UNIT where|with|that",
    ),
    Rule(
        "[DEALS] BY|with RANK? SUM? AMOUNT? RETURNS|COLLECTIONS",
        "MERCHANT",
        when="RANK|SORT, AMOUNT|PERIOD",
        unless="BY collected END",
    ),
    Rule(f"[DEALS] BY {CHILD}&PLURAL", "MERCHANT", when="RANK|SORT"),
    Rule(f"[DEALS] BY COUNT|SUM {CHILD}|#syndication", "MERCHANT", when="RANK|SORT"),
    Rule("which [DEALS] COLLECTIONS&!PLURAL COMPARATOR MONEY", "MERCHANT", when="PERIOD"),
    Rule("INTEGER [DEALS] QUANTITY SYNDICATOR? AMOUNT? INVESTED", "MERCHANT"),
    Rule("MERCHANT QUANTITY [SYNDICATOR] AMOUNT|INVESTED", ""),
    Rule("[DEALS] COMPARE RETURNS ^? @merchant OR @merchant", "RETURN_COUNT"),
    Rule("RETURN_COUNT COMPARE [RETURNS]", ""),
    Rule("[DEALS] with COMPARATOR MONEY +in +#payment", "MERCHANT"),
    Rule(f"INHERITED&{CHILD} LIST? [DEALS] QUANTITY $", "MERCHANT"),
    Rule(
        "RANK INTEGER? BY [AMOUNT? COLLECTIONS]",
        "COLLECTED",
        unless="DIMENSION|DATE_UNIT|PERIOD|PAYMENTS|AFTER_GROUPS",
    ),
    # Superlatives among groups
    Rule(f"DEALS .. [QUANTITY] VALUE? {CHILD}", "$1 COUNT"),
    Rule("[DEALS] .. QUANTITY COUNT", "MERCHANT", unless=f"{PARTY}|DATE_UNIT .. DEALS"),
    Rule(f"[DEALS] {CHILD} QUANTITY !FIELD", "MERCHANT", unless=f"{PARTY}|DATE_UNIT .. DEALS"),
    Rule(f"[DEALS] .. {CHILD} PERIOD? COMPARATOR? INTEGER", "MERCHANT", when="PERIOD"),
    Rule(f"[DEALS] .. INTEGER POSTFIX? {CHILD}", "MERCHANT", when="PERIOD", unless="RANK"),
    Rule(
        "START [COMPARATOR|INTEGER] INTEGER|POSTFIX? RETURNS|OFFERS",
        "MERCHANT $1",
        when="PERIOD",
        unless="RANK|DIMENSION",
    ),
    Rule(
        "[QUANTITY] VALUE|FLAG|PARTICIPLE? SUBJECT&PLURAL&!collections|receipts !FIGURE",
        "$1 COUNT",
        when="DIMENSION|DATE_UNIT|AFTER_GROUPS",
        unless="COUNT|FIGURE",
    ),
    Rule(
        "SUBJECT&PLURAL BY|PER DIMENSION|DATE_UNIT [with] AGGREGATION|FIGURE",
        "COUNT AND",
        unless="COUNT|NUMBER|RANK, AGGREGATION ... with",
    ),
    Rule("PER [DEALS&!PLURAL] +DIMENSION", ""),
    Rule("[PER DECLINES&!PLURAL] +DIMENSION", "$2 $1"),
    Rule("[BY] our|the DEALS&PLURAL", ""),
    Rule("BY [DEALS&PLURAL]", "COUNT $1", unless="COUNT|FIGURE"),
    Rule(
        "[SIZE|QUALITY&HIGHEST] VALUE|PARTICIPLE? +SUBJECT&!PLURAL PERIOD? BY|PER"
        " DIMENSION|DATE_UNIT",
        "MAXIMUM",
    ),
    Rule(
        "[SIZE&LOWEST] VALUE|PARTICIPLE? +SUBJECT&!PLURAL PERIOD? BY|PER DIMENSION|DATE_UNIT",
        "MINIMUM",
    ),
    Rule(
        "[SIZE&HIGHEST] FIGURE|SUBJECT&!PLURAL",
        "MAXIMUM",
        when="PER DIMENSION|DATE_UNIT",
        unless="AGGREGATION|RATE|which|INTEGER",
    ),
    Rule(
        "[SIZE&LOWEST] FIGURE|SUBJECT&!PLURAL",
        "MINIMUM",
        when="PER DIMENSION|DATE_UNIT",
        unless="AGGREGATION|RATE|which|INTEGER",
    ),
    Rule(f"[max|maximum] FIGURE|SUBJECT .. {GROUPED}", "MAXIMUM", unless="AGGREGATION|RATE"),
    Rule(f"[min|minimum] FIGURE|SUBJECT .. {GROUPED}", "MINIMUM", unless="AGGREGATION|RATE"),
    Rule(f"[RANK +SUBJECT] {GROUPED}", "UNKNOWN", unless="QUANTITY"),
    Rule(f"{PARTY} .. [SIZE] +SUBJECT&PLURAL", "$1 AVERAGE", unless="AGGREGATION|INTEGER"),
    Rule(f"{PARTY} .. [QUALITY +SUBJECT&PLURAL]", "UNKNOWN"),
    Rule(
        "[DIMENSION|DATE_UNIT] .. RANK&!QUANTITY VALUE|PARTICIPLE? +SUBJECT&!PLURAL&!PARTICIPLE"
        " !FIELD|AGGREGATION",
        "COLUMN $1",
        unless=GROUPED,
    ),
    Rule("SIZE FIGURE +[any|a|an +DIMENSION&!PLURAL]", "COLUMN $2", unless="AGGREGATION|RATE"),
    Rule(
        "!COLUMN [DIMENSION] ... LENGTH|RECENCY",
        "COLUMN $1",
        unless=f"AVERAGE|DAYS_TO_DECISION|DAYS_TO_APPROVAL|DAYS_TO_FUNDING|TERM_DAYS, {GROUPED}",
    ),
    Rule("[DIMENSION] .. SIZE request|ask|single", "COLUMN $1", unless=f"AGGREGATION, {GROUPED}"),
    Rule("[SUM] .. INTEGER RANK", "UNKNOWN", unless="DIMENSION|DATE_UNIT"),
    Rule("[SUM] .. RANK INTEGER", "UNKNOWN", unless="DIMENSION|DATE_UNIT"),
    Rule("MOVED|STATUS_CHANGES +[STATUS&!PLURAL]", "", unless="BY|PER"),
    # A field is a column when the question is about single rows.
    Rule("SORT INHERITED? [BY DIMENSION]", "COLUMN $2", unless=f"{MEASURED}|AFTER_GROUPS"),
    Rule(
        "!BY|PER|COUNT|COLUMN [DIMENSION|FLAG]",
        "COLUMN $1",
        when="@merchant",
        unless="RANK .. DIMENSION",
    ),
    Rule(
        "!BY|PER|COUNT|COLUMN [DIMENSION]",
        "COLUMN $1",
        when="AFTER_LIST",
        unless=f"{MEASURED}|RANK|INTEGER|MONEY",
    ),
    Rule(
        "SUBJECT|VALUE|NUMBER|FLAG ... AND|with|their|including|showing LIST? [DIMENSION]",
        "COLUMN $1",
        unless=f"{MEASURED}, {GROUPED}, DIMENSION ... SUBJECT",
    ),
    Rule(
        "!BY|PER|COUNT|COLUMN [BROKER]",
        "COLUMN $1",
        when="THREADS|NEEDS_REPLY|IS_UNREAD",
        unless=f"{MEASURED}|RANK|NUMBER",
    ),
    Rule("!COLUMN [PHONE]", "COLUMN $1"),
    Rule("COUNT .. [the +BROKER&!PLURAL]", "UNKNOWN", unless="BY|PER|AND"),
    # "Summit today" asks for an overview, where "anything from Summit today" asks for a list.
    Rule(
        "[@broker]",
        "$1 SUMMARY",
        unless="SUBJECT|VALUE|FIELD|RANK|NOT|NUMBER|LIST|ALL"
        ", from|anything|something|stuff|have|got",
    ),
    Rule(
        "[DEALS|SUBMISSIONS]", "", when="@broker, HOW|how_are|how_is", unless="VALUE|FIELD|COMPARE"
    ),
    Rule(
        f"[{LIGHT_VERBS}] $|PERIOD|NAME",
        "UNKNOWN",
        when="DEALS",
        unless="VALUE|PIPELINE|SUMMARY|NUMBER|PERCENTAGE, SUBJECT&!DEALS, FIELD&!AMOUNT",
    ),
    Rule("[because|else|despite]", "UNKNOWN", unless="POSITIONS, reason=|return_code="),
)
