"""Tells a rate of the catalog from a percentage of other rows."""

from tranche.assistant.language.rules import Rule

RATES = {"APPROVALS": "APPROVAL_RATE", "DECLINES": "DECLINE_RATE", "RETURNS": "RETURN_RATE"}

RULES = (
    *(
        rule
        for subject, rate in RATES.items()
        for rule in (
            Rule(f"PERCENT +[{subject}]", rate),
            Rule(f"[{subject}] COMPARATOR PERCENT !COLLECTIONS|PAYOFFS|PERCENT_PAID", rate),
            Rule(
                f"[PERCENTAGE INHERITED&{subject} PAYMENTS|DEALS|SUBMISSIONS|DECISIONS?] END", rate
            ),
            Rule(
                f"[INHERITED&{subject} PERCENTAGE PAYMENTS|DEALS|SUBMISSIONS|DECISIONS?] END", rate
            ),
        )
    ),
    Rule("[how_often APPROVALS DEALS?]", "APPROVAL_RATE"),
    Rule("[how_often DECLINES DEALS?]", "DECLINE_RATE"),
    Rule("[how_often OFFERS offer_status=accepted]", "ACCEPTANCE_RATE"),
    Rule("[how_often] INHERITED APPROVALS", "APPROVAL_RATE"),
    Rule("APPROVAL_RATE INHERITED [APPROVALS]", ""),
    Rule("[how_often] NAME? DEALS offer_status=accepted OFFERS", "ACCEPTANCE_RATE"),
    Rule("ACCEPTANCE_RATE NAME? [DEALS offer_status=accepted]", ""),
    Rule("[APPROVALS] .. QUANTITY ^? BY PERCENTAGE", "APPROVAL_RATE"),
    Rule("[DECLINES] .. QUANTITY ^? BY PERCENTAGE", "DECLINE_RATE"),
    Rule("[COLLECTIONS] .. QUANTITY ^? BY PERCENTAGE", "PERCENT_PAID"),
    Rule("RATE|PERCENT_PAID .. QUANTITY ^? [BY PERCENTAGE]", ""),
    Rule("QUANTITY [paid] DEALS", "PERCENT_PAID"),
    Rule("QUALITY .. at getting DEALS? [APPROVALS]", "APPROVAL_RATE"),
    Rule("[APPROVALS&!PLURAL] more_often|less_often|most_often|least_often", "APPROVAL_RATE"),
    Rule("INHERITED&APPROVALS as [rate]", "APPROVAL_RATE"),
    Rule("INHERITED&DECLINES as [rate]", "DECLINE_RATE"),
    Rule("INHERITED&RETURNS as [rate]", "RETURN_RATE"),
    Rule("[INHERITED]", "", when="as RATE"),
    Rule("[RATE&!RETURN_RATE]", "UNKNOWN", when="@merchant"),
    Rule("[APPROVALS] .. percent_wise|in_percent_terms", "APPROVAL_RATE", unless="WHO APPROVALS"),
    Rule("[PERCENTAGE]", "", when="RATE", unless="PERCENTAGE of"),
    Rule("[PERCENTAGE] @merchant PAYMENT_LOAD", ""),
    Rule("SYNDICATIONS&!PLURAL +[PERCENTAGE]", "SHARE", when="RANK|AVERAGE"),
    Rule("[PERCENTAGE APPROVALS DEALS? fund|funds]", "PULL_THROUGH"),
    Rule("[CONVERSION_RATE]", "PULL_THROUGH", when="APPROVALS"),
    Rule("[FUNDINGS]", "", when="PULL_THROUGH|CONVERSION_RATE", unless="AND|ELAPSED_TIME"),
    Rule(
        "[APPROVALS|DECLINES&!INHERITED]",
        "UNKNOWN",
        when="APPROVAL_RATE|DECLINE_RATE",
        unless="AND|COMPARE|NUMBER, ^ SUBJECT $",
    ),
    Rule("[PERCENTAGE] .. DEPOSITS .. POSITIONS|FUNDER|advance|mca", "PAYMENT_LOAD"),
    Rule("[HOW_MUCH] of @merchant DEPOSITS .. POSITIONS|FUNDER", "PAYMENT_LOAD"),
    Rule("PERCENT [of DEPOSITS]", "PAYMENT_LOAD $2", when="POSITIONS|FUNDER|advance|advances|mca"),
    Rule("PAYMENT_LOAD .. [DEPOSITS MOVED|COLLECTIONS? POSITIONS|FUNDER|FUNDINGS PAYMENTS?]", ""),
    Rule(
        "[PERCENT]",
        "$1 SHARE",
        when="@syndicator|SYNDICATOR|participations|syndications",
        unless="FIGURE|COLLECTIONS|PAYOFFS",
    ),
    Rule("@syndicator +[PERCENTAGE] on|in", "SHARE"),
    Rule("@broker|@assignee|ME +[SHARE]", "PERCENTAGE"),
    Rule(
        "[share] +of NAME|PERIOD|VALUE|FLAG? SUBJECT|AMOUNT|FOCUS_REFERENCE|its|ALL",
        "PERCENTAGE",
        unless="@merchant|@syndicator|SYNDICATOR",
    ),
    Rule("[PERCENTAGE OFFERS offer_status=accepted] PERIOD", "ACCEPTANCE_RATE"),
    Rule(
        "[PERCENTAGE DEALS|SUBMISSIONS? APPROVALS&PARTICIPLE|approve]",
        "APPROVAL_RATE",
        unless="PERIOD|FOLLOW_UP|AMOUNT, of +approved",
    ),
    Rule(
        "[PERCENTAGE DEALS|SUBMISSIONS? DECLINES&PARTICIPLE|decline]",
        "DECLINE_RATE",
        unless="PERIOD|FOLLOW_UP|AMOUNT, of +declined",
    ),
    Rule("[SUM? ARREARS PERCENTAGE SUM? BALANCE|rtr]", "ARREARS_SHARE"),
    Rule("[PERCENTAGE SUM? BALANCE ARREARS]", "ARREARS_SHARE"),
    Rule("[COLLECTIONS PERCENTAGE SUM? PAYBACK]", "COLLECTED_SHARE"),
    Rule("[PERCENTAGE|HOW_MUCH of? SUM? PAYBACK COLLECTIONS]", "COLLECTED_SHARE", unless="NAME"),
    Rule("[HOW_MUCH of SUM? BALANCE ARREARS]", "SUM ARREARS"),
    Rule("[PERCENTAGE of book|portfolio COLLECTIONS|PAYOFFS&~back]", "COLLECTED_SHARE"),
    Rule("[offer_status=accepted PERCENTAGE] $", "ACCEPTANCE_RATE"),
    Rule("[HOW_MUCH of portfolio|book ARREARS]", "SUM ARREARS"),
    Rule("[HOW_MUCH of book|portfolio] @broker", "PERCENTAGE BALANCE"),
    Rule("[HOW_MUCH of funding] @broker", "PERCENTAGE FUNDINGS AMOUNT"),
    Rule("[HOW_MUCH] of .. BALANCE|PAYBACK|AMOUNT .. COLLECTIONS", "UNKNOWN", unless="@merchant"),
    Rule("[PAYMENTS]", "SETTLED_PAYMENTS", when="PERCENTAGE, RETURNS|COLLECTIONS"),
    Rule("PERCENTAGE .. [OFFERS] .. offer_status=accepted|DECLINES", "ISSUED_OFFERS"),
    # "How many offers, and how many were accepted" asks for a part and its base.
    Rule("COUNT .. [OFFERS] ... COUNT INHERITED? offer_status=accepted $", "ISSUED_OFFERS"),
    Rule(
        "COUNT .. SUBJECT ... [AND COUNT] FLAG|VALUE&!status= $",
        "PERCENTAGE",
        unless="VALUE ... AND",
    ),
    Rule("PERCENTAGE ... [COUNT|AVERAGE]", "", unless="FIGURE"),
)
