"""Tells a deal's regular payment and its frequency from its single payments."""

from tranche.assistant.language.rules import Rule

PAYING = "PAYMENTS|COLLECTIONS"
HABIT = "pay|pays|paying|pay_us|pays_us|paying_us|pull|pulling|debit|debiting|collect|remit"
FREQUENCIES = {"daily|dailies": "frequency=daily", "weekly": "frequency=weekly"}

RULES = (
    Rule("TERM_DAYS|FACTOR_RATE|PAYBACK AND|^ [PAYMENTS&!PLURAL]", "PAYMENT"),
    Rule("RANK INTEGER? [payer|payers]", "MERCHANT COLLECTIONS"),
    Rule("[bouncer|bouncers]", "RETURNS", unless="RANK"),
    Rule("[money_in|cash_in] NAME|DEALS|VALUE|PIPELINE", "AMOUNT"),
    Rule(
        "with|AND [daily|weekly PAYMENTS&!PLURAL?] $|on|for|each", "PAYMENT", when="#funding|#offer"
    ),
    Rule("[RETURNS last INTEGER PAYMENTS]", "at_least $3 CONSECUTIVE_RETURNS", unless="@merchant"),
    Rule("[paying]", "", when="PERCENT_PAID"),
    Rule("NOT [PAYMENTS] COLLECTIONS", ""),
    Rule("[final_payment]", "PAYOFFS", when="made|PAST_PERIOD|ROLLING"),
    Rule("[weekly] INHERITED", "frequency=weekly"),
    Rule(
        "[daily +PAYMENTS] SUM",
        "frequency=daily IS_ACTIVE FUNDINGS PAYMENT",
        unless="PERIOD|@merchant|#offer|#position",
    ),
    Rule(
        "SUM [daily +remittance|remit|pull|collections|collection]",
        "frequency=daily IS_ACTIVE FUNDINGS PAYMENT",
        unless="PERIOD|@merchant",
    ),
    Rule("DATE_UNIT .. [brought_in|bring_in|took_in] .. money|cash", "COLLECTIONS"),
    Rule("PAYMENTS .. [not settled]", "payment_status=pending"),
    Rule("[how_often] .. PAYMENTS|COLLECTIONS", "FREQUENCY", when="@merchant", unless="PERIOD"),
    Rule(f"[{PAYING}]", "", when="FREQUENCY", unless="PERIOD|RETURNS"),
    # "How much does Lakeside pay" asks for the regular payment, and not for the total so far.
    Rule(
        f"[{HABIT}]",
        "PAYMENT",
        when="@funded, HOW_MUCH|what|whats, do|does|is|are|whats",
        unless="PAST_TENSE|PERIOD|AGGREGATION|RANK|FIGURE|POSITIONS|still|left|back|VALUE|WHEN",
    ),
    Rule("[PER|a DAY|WEEK]", "", when="@merchant, PAYMENT"),
    Rule(
        f"{PAYING} COMPARATOR [INTEGER] PER|a day|week",
        "$1_dollars",
        when="DEALS|WHO",
        unless="#position",
    ),
    Rule(
        "MONEY POSTFIX? [PER|a? day|daily]",
        "PAYMENT frequency=daily IS_ACTIVE",
        unless="#offer|#position|DAILY_PAYMENT, on daily DEALS",
    ),
    Rule(
        "MONEY POSTFIX? [PER|a? week|weekly]",
        "PAYMENT frequency=weekly IS_ACTIVE",
        unless="#offer|#position",
    ),
    Rule(f"[{PAYING}] COMPARATOR? MONEY POSTFIX? PAYMENT", "FUNDINGS"),
    Rule(f"[daily|weekly|dailies {PAYING}?]", "PAYMENT", when="@merchant", unless="OR|PERIOD"),
    Rule(f"[{PAYING}]", "", when="@merchant, PAYMENT", unless="PERIOD"),
    *(
        rule
        for word, value in FREQUENCIES.items()
        for rule in (
            Rule(
                f"AGGREGATION|RANK&!COUNT [{word} PAYMENTS?]"
                " !COLLECTIONS|RETURNS|SUBMISSIONS|EVENT|AMOUNT",
                f"{value} PAYMENT",
                when="OFFERS|POSITIONS",
            ),
            Rule(
                f"AGGREGATION|RANK INTEGER? [{word} PAYMENTS?]"
                " !COLLECTIONS|RETURNS|EVENT|AMOUNT|DEALS|FIGURE",
                f"{value} IS_ACTIVE FUNDINGS PAYMENT",
                unless="OFFERS|POSITIONS|COUNT",
            ),
            Rule(
                f"[{word} PAYMENTS?] COMPARATOR NUMBER", f"{value} PAYMENT", when="OFFERS|POSITIONS"
            ),
            Rule(f"[{word} PAYMENTS?] COMPARATOR NUMBER", f"{value} FUNDINGS PAYMENT"),
            Rule(f"[{PAYING}&!PLURAL {word}]", value, unless="PERIOD"),
            Rule(f"[{word} +payment|payments|remit|remits|pull|pulls]", value, unless="PERIOD"),
            Rule(f"[{word} +pay|payer|payers|schedule]", value),
            Rule(
                f"[{word}] +OFFERS|POSITIONS|DEALS|payers|advances|ones|INHERITED",
                value,
                unless=f"{word} +OFFERS PERIOD",
            ),
            Rule(f"[{word}] +OFFERS", value, when="SORT BY FIELD"),
            Rule(f"are|is|on|OR|COMPARE|ONLY INHERITED? [{word}] $|OR|COMPARE|ONLY", value),
            Rule(f"[{word}]", value, when="AFTER_FREQUENCY"),
            Rule(f"START INHERITED [{word}] ONLY END", value),
            Rule(f"[{word}] OR|COMPARE frequency=", value),
            Rule(f"LIST [{word}] +PAYMENTS&PLURAL", value, when="SHORT_PERIOD"),
        )
    ),
    Rule(
        "[frequency=|FREQUENCY]",
        "$1 FUNDINGS",
        when="FUNDING_ACCESS",
        unless="offer_status=|#offer|#position|#funding|#payment, @merchant&!@funded",
    ),
)
