"""Reads everyday verbs, such as "go out" and "take in", by who does them and to what."""

from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import AmbiguousTerm

GO_OUT = "go_out|goes_out|went_out|gone_out|going_out"
COME_IN = "come_in|comes_in|came_in|coming_in"
TAKE_IN = "take_in|takes_in|took_in|taken_in|taking_in|bring_in|brings_in|brought_in|bringing_in"
CASH = "money|cash|funds"
OTHER_ROWS = "SUBJECT&!DEALS|SUBMISSIONS|COLLECTIONS"

RULES = (
    Rule("[STATUS] .. went_through|go_through|gone_through", "STATUS_CHANGES"),
    Rule("STATUS_CHANGES .. [went_through|go_through|gone_through]", ""),
    Rule("START [what] has|have @merchant paid|paid_us", "HOW_MUCH"),
    Rule("PAYMENTS .. [OPEN NOT ARREARS] for PERIOD", ""),
    Rule("[outstanding] +offer_status=draft", ""),
    Rule("START WHO [brought_in] @merchant END", "SUBMISSIONS"),
    Rule("anything [new_with NSF_COUNT|NEGATIVE_DAYS] END", "status=new $2 over 0"),
    Rule("[estimated_payoff] WHEN", "MATURITIES"),
    Rule("RETURNS INTEGER [times] CONSECUTIVE_RETURNS", ""),
    Rule("PAYMENT_LOAD +[PERCENTAGE]", ""),
    Rule("PAYMENTS ... [NOT cleared]", "payment_status=scheduled,pending,returned"),
    Rule("THREADS [owed]", "NEEDS_REPLY"),
    # Money goes out to a merchant when we fund, and out of its account when it pays.
    Rule(f"PAYMENTS .. [{GO_OUT}] of DEALS", "UPCOMING"),
    Rule("PAYMENTS .. coming|come|comes +[out]", ""),
    Rule("we [take_out] of @merchant", "PAYMENT"),
    Rule("offer_status=draft .. [waiting to go_out]", ""),
    Rule("offer_status=draft .. to +[SENT]", ""),
    Rule(f"THREADS .. [{GO_OUT}]", "UNKNOWN"),
    Rule(f"OFFERS .. [{GO_OUT}]", "ISSUED", unless="NOT|NOW"),
    Rule(
        f"[{GO_OUT}]",
        "FUNDINGS",
        when=f"HOW_MUCH|DEALS|{CASH}",
        unless=f"{OTHER_ROWS}, FUNDER|@funder|FUTURE_TENSE|FUTURE_PERIOD|FOLLOW_UP|FACTOR"
        "|offer_status=draft, contract|contracts, PER|a DAY",
    ),
    Rule(f"DEALS .. get|got|gets|gotten QUANTITY [{CASH}]", "FUNDINGS $1"),
    Rule(f"DEALS|@merchant .. get|got|gets|gotten its|their [{CASH}]", "FUNDINGS"),
    Rule(f"we .. [put {CASH} into]", "FUNDINGS"),
    Rule("we .. [put_into] a|one|1 DEALS", "FUNDINGS AMOUNT"),
    Rule("DEALS [got|get] COMPARATOR MONEY from us", "FUNDINGS"),
    Rule(f"HOW_MUCH {CASH}? NOW +[out]", "BALANCE", unless="OFFERS"),
    Rule(f"{CASH} .. [left_to] FUNDINGS", "UNKNOWN"),
    Rule("[left_to] PAYMENTS|COLLECTIONS PERIOD&!PAST_PERIOD", "UPCOMING"),
    Rule("[left_to_collect] PERIOD&!PAST_PERIOD", "UPCOMING PAYMENTS"),
    Rule("we [due to get_back]", "BALANCE", unless="PERIOD"),
    Rule("[put_into] @broker DEALS", "FUNDINGS"),
    Rule("[how_many_days] was @merchant FUNDINGS for", "TERM_DAYS"),
    Rule("PAYMENTS .. [going out for collection]", ""),
    # What comes in is a collection, a submission or an investment.
    Rule(
        f"HOW_MUCH .. [{COME_IN}]",
        "COLLECTIONS",
        when="@funded|@syndicator|FUNDINGS|merchants",
        unless="#payment|AMOUNT_REQUESTED",
    ),
    Rule(
        f"HOW_MUCH has|have|did? [{COME_IN}]",
        AmbiguousTerm(("was collected", "was requested")),
        when="FUNDING_ACCESS&UNDERWRITER, PERIOD",
        unless="NAME|DEALS|FIELD|FOLLOW_UP|FUTURE_TENSE|FUTURE_PERIOD|UPCOMING"
        ", SUBJECT ... SUBJECT",
    ),
    Rule(f"SYNDICATOR|@syndicator [{COME_IN}] on", "SYNDICATIONS"),
    Rule("SYNDICATOR .. QUANTITY [money_in]", "INVESTED"),
    Rule(
        "[come_back|came_back] to @syndicator|SYNDICATOR|them",
        "COLLECTED",
        when="@syndicator|SYNDICATOR|AFTER_SYNDICATIONS",
    ),
    Rule("[come_back] for IS_RENEWAL_READY", ""),
    Rule("@syndicator .. [waiting to get_back]", "BALANCE"),
    Rule(
        "HOW_MUCH .. we|weve [taken_in|took_in|get_in|got_in]",
        "COLLECTIONS",
        unless="AMOUNT_REQUESTED",
    ),
    Rule("WHO [came_in] on it|@funded", "SYNDICATOR", when="FUNDING_ACCESS"),
    Rule("[BY email]", "THREADS", when=COME_IN),
    Rule("[came_into|come_into] the THREADS", ""),
    Rule("we [get|got] ONE_DAY END", "SUBMISSIONS", unless="HOW_MUCH|COLLECTOR|SUBJECT|NAME"),
    # What a merchant takes in, or puts in the bank, is its deposits.
    Rule(
        f"DEALS|WHO|@merchant .. [{TAKE_IN}]",
        "DEPOSITS",
        unless=f"we +{TAKE_IN}, OFFERS, BROKER|@broker|DEALS&PLURAL&!merchants|businesses"
        f", WHO .. {TAKE_IN} .. DEALS|SUBMISSIONS&!{TAKE_IN}",
    ),
    Rule("DEPOSITS&REWRITTEN QUANTITY [each|PER|a MONTH]", ""),
    Rule("[put_in the bank]", "DEPOSITS"),
    Rule(
        "keep|keeps|kept|have|has|hold|holds .. in the [bank]",
        "DAILY_BALANCE",
        unless="BANK_FIGURE|we",
    ),
    Rule("[how_low] .. BALANCE|BANK_FIGURE", "lowest"),
    # A merchant or an investor takes what it is offered.
    Rule("DEALS|WHO [took|taken] an|our|the OFFERS", "offer_status=accepted"),
    Rule("SYNDICATOR|@syndicator has|have? [taken]", ""),
    Rule("[taken|took money] from @funder", "POSITIONS"),
    Rule("@merchant .. [looking] to get", "AMOUNT_REQUESTED"),
    Rule("OFFERS WHO [took]", "offer_status=accepted"),
    Rule("[take_on alone]", "NOT IS_SYNDICATED"),
    Rule("FUNDINGS [on our own]", "NOT IS_SYNDICATED"),
    # Debits that are set, or that may be pulled
    Rule(
        "[set_to|set] PERIOD|PAYMENTS|COLLECTIONS|UPCOMING|come|coming",
        "UPCOMING",
        when="PAYMENTS|COLLECTIONS",
        unless="UPCOMING",
    ),
    Rule("[set_to] UPCOMING", ""),
    Rule("should|can we [NOT pulling|pull|debit|debiting]", "IS_DO_NOT_DEBIT"),
    Rule("okay|ok|safe to [pulling|debiting] @merchant", "IS_DO_NOT_DEBIT"),
    Rule("[paying] +DEALS", "IS_ACTIVE", unless="RANK"),
    Rule("NOW [being paid]", "IS_ACTIVE"),
    Rule("take to [pay_off] @merchant", "BALANCE"),
    Rule("been [paying] LENGTH", "UNKNOWN"),
    Rule("PAYMENTS|COLLECTIONS [BY the WEEK]", "frequency=weekly", when="DEALS|WHO|POSITIONS"),
    Rule("[pay|pays|paid] frequency=weekly&REWRITTEN", ""),
    # Particles
    Rule("START +[go over] !NUMBER", ""),
    Rule("SENT|looking .. [over] $|@merchant", ""),
    Rule("[pull SET_REFERENCE up]", "LIST $2"),
    Rule("[fall|falls] between", ""),
    Rule("DECLINES .. [came down to]", "REASON"),
    Rule("START [go back] one|1|a", "UNKNOWN"),
    Rule("[go_back] to PERIOD", "CONTINUATION"),
    Rule("went|go|gone on to an [OFFERS]", "HAS_OFFERS"),
    Rule("[stack] NAME up against", ""),
    Rule("START [cut] me", ""),
    Rule("get|got to [contracts]", "SUMMARY", when="@merchant"),
    Rule("[turned|turn|turning +into]", "have"),
)
