"""Reads everyday phrases for thresholds, ranges and ranks."""

from tranche.assistant.language.rules import Rule

RULES = (
    # Comparators
    Rule("[after] COMPARATOR DURATION", ""),
    Rule("status= STATUS? [older_than] DURATION", "over", when="STATUS"),
    Rule("[after] DURATION", "over", when="status="),
    Rule("[crossed|reached|hit|passed] PERCENT", "at_least"),
    Rule("[halfway point|mark]", "at_least 50%"),
    Rule("[INTEGER] SUBJECT|FIELD ONLY $", "exactly $1", unless="COMPARATOR|RANK|AND|OR"),
    Rule("[COMPARE SUBJECT|FIELD than] NUMBER", "$2 over"),
    Rule("[min|minimum] +NUMBER", "at_least"),
    Rule("[max|maximum] +NUMBER", "at_most"),
    Rule("[sub] +MONEY|FACTOR|PERCENT|DURATION", "under"),
    Rule("MONEY|DURATION +[max|maximum|tops] $", "or_less"),
    Rule("MONEY|DURATION +[min|minimum] $", "or_more"),
    Rule("[1|one OR 2]", "between 1 AND 2"),
    Rule("[2 OR 3]", "between 2 AND 3"),
    Rule("[INTEGER POSTFIX|plus +hour|hours|day|days|week|weeks|month|months]", "$2 $1_$3"),
    Rule("[plus DURATION]", "at_least $2", unless="NUMBER plus"),
    Rule("ONLY ever had [one|INTEGER] SUBJECT", "exactly $1"),
    Rule("gone [a week] IDLE_DAYS", "over 7_days"),
    Rule("[still_have_a_balance] COMPARATOR", "BALANCE"),
    # Ranges
    Rule("min AND max ... [min AND max] END", ""),
    Rule("[FIGURE min AND max]", "$2 $3 $4 $1"),
    Rule("from [MONEY up_to MONEY]", "between $1 AND $3"),
    # Superlatives
    Rule("with us [LENGTH]", "oldest"),
    Rule("which|what [DURATION]", "top $1", when="RANK"),
    Rule("[how_high] did|have we", "highest"),
    Rule("[thinnest|thin balance|balances]", "$1 DAILY_BALANCE"),
    Rule("[most +recently]", "latest"),
    Rule("START [record] OFFERS|EVENT&!PLURAL", "biggest"),
    Rule("[cheapest|cheaper money?]", "lowest FACTOR_RATE", unless="FIGURE&!AMOUNT, COMPARATOR"),
    Rule(
        "[priciest|pricier|most_expensive money?]",
        "highest FACTOR_RATE",
        unless="FIGURE&!AMOUNT, DEALS ... MONEY, AFTER_LIST&!AFTER_OFFERS|AFTER_FUNDING",
    ),
    Rule("[slowest] +DATE_UNIT", "fewest"),
    Rule("[SIZE ticket?] +SUBJECT&PLURAL COMPARATOR MONEY", "", when="small|big|large"),
    Rule("[LENGTH waiting INTEGER] in", "top $3 $1 $2"),
    Rule("[low|high] $", "", when="DECLINES .. because"),
    # A superlative that sorts, and does not select: "oldest first"
    # Dates and trends
    Rule("how .. SUBJECT|COUNT has|have [moved|changed]", "TREND", unless="PERIOD ... PERIOD"),
    Rule(
        "HOW|SUMMARY|how has|have .. SUBJECT|FIELD .. [changed|moved]",
        "TREND",
        unless="PERIOD ... PERIOD",
    ),
    Rule(
        "[change|changed|different|alongside] from|with? PERIOD",
        "versus",
        when="FOLLOW_UP",
        unless="what|DEALS|status",
    ),
    Rule("[last|latest|most_recent INTEGER STATEMENTS]", "last_$2_months", when="BANK_FIGURE"),
    Rule("[INTEGER latest|most_recent STATEMENTS]", "last_$1_months", when="BANK_FIGURE"),
    Rule("[each|every STATEMENTS&!PLURAL]", "BY MONTH", when="BANK_FIGURE"),
    Rule("single +[month]", "STATEMENTS", when="BANK_FIGURE"),
    Rule("[how_many_days ago]", "WHEN"),
    Rule("[each] +of MONTHS&ROLLING", "BY MONTH"),
    Rule("NOT [recent SUBJECT]", "$2 recently"),
    Rule("TREND [OR falling|declining|dropping|shrinking|down]", ""),
    Rule("BANK_FIGURE [go|went down|up PERIOD]", "$3 COMPARE previous_period", when="@merchant"),
    Rule("SUBJECT&PLURAL getting [bigger|larger|smaller]", "AVERAGE AMOUNT"),
    Rule("[from here on]", "UPCOMING"),
)
