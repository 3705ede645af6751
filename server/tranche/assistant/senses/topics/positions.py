"""Settles words about other funders' advances."""

from tranche.assistant.language.rules import Rule

ADVANCE = "advance|advances|mca|mcas|loan|loans"
OTHER_FUNDER = "FUNDER|@funder"
PAYING = "COLLECTIONS|PAYMENTS"

RULES = (
    Rule("@funder [weekly] END", "frequency=weekly POSITIONS", unless="HOW_MUCH|AGGREGATION"),
    Rule(
        "DEALS|WHO [~owe|~owes|paying|pay] @funder !COMPARATOR|NUMBER|RANK",
        "",
        unless="HOW_MUCH|SUM|RANK",
    ),
    Rule("POSITIONS|IS_STACKED WHO|FUNDER? [other_than|besides] @funder", "UNKNOWN", when="DEALS"),
    Rule("[open] +with @funder", "POSITIONS"),
    Rule("[position|positions]", "SYNDICATIONS", when="@syndicator"),
    Rule("[paying|pay|pays out]", "POSITIONS", when="@merchant", unless="@funded"),
    Rule("[IS_STACKED]", "POSITIONS", when="@merchant|FUNDER"),
    Rule("[exactly? INTEGER] POSITIONS", "", when="@merchant, WHO"),
    Rule(f"[{ADVANCE}]", "POSITIONS", when="@merchant", unless="@funded"),
    Rule(f"[{ADVANCE}]", "POSITIONS", when=f"{OTHER_FUNDER}|else|elsewhere|already"),
    Rule(f"have|has|with|carrying|carry COMPARATOR? INTEGER POSTFIX? [{ADVANCE}]", "POSITIONS"),
    Rule("[FUNDINGS]", "POSITIONS", when=f"@merchant, {OTHER_FUNDER}|else"),
    Rule(
        "[debt]", "BALANCE", when="@funded|COLLECTOR, FUNDING_ACCESS", unless="@merchant&!@funded"
    ),
    Rule(f"[{PAYING}|~owe|~owes]", "POSITIONS", when="@merchant, WHO", unless="@funded, AND"),
    Rule(f"[{PAYING}|~owe|~owes]", "POSITIONS", when="@merchant, else"),
    Rule(
        "DEALS|WHO .. [~owe|~owes|~owing] COMPARATOR MONEY .. FUNDER|POSITIONS", "POSITION_BALANCE"
    ),
    Rule("[~owe|~owes|~owing] FUNDER COMPARATOR MONEY", "POSITION_BALANCE"),
    Rule("DEALS|WHO .. [~owe|~owes|~owing] QUANTITY to FUNDER", "POSITION_BALANCE"),
    Rule("DEALS|WHO .. [~owe|~owes|~owing] FUNDER QUANTITY", "POSITION_BALANCE"),
    Rule("DEALS BY|with RANK? SUM POSITIONS [BALANCE]", "POSITION_BALANCE"),
    Rule("DEALS .. POSITIONS [SUM] COMPARATOR MONEY", "POSITION_BALANCE"),
    Rule("[FUNDER|POSITIONS|SUM]", "", when="POSITION_BALANCE"),
    Rule("FUNDER [DEPOSITS] END", "MONTHLY_COST", when="@merchant, HOW_MUCH"),
    Rule(
        "[~other&FUNDER]",
        "POSITIONS",
        when="SUM|HOW_MUCH|NUMBER|RANK",
        unless="BY|PER|which|what|RANK FUNDER",
    ),
    Rule(f"[{OTHER_FUNDER}]", "$1 POSITIONS", when=f"{PAYING}|BALANCE|DAY", unless="POSITIONS"),
    Rule("POSITIONS .. [paid daily]", "frequency=daily"),
    Rule("POSITIONS .. [paid weekly]", "frequency=weekly"),
    Rule("POSITIONS .. frequency= COMPARATOR [NUMBER] $", "$1 PAYMENT"),
    Rule("[dailies]", "frequency=daily", unless="SUM|HOW_MUCH"),
    Rule("[weeklies|weeklys]", "frequency=weekly"),
    Rule("NUMBER POSTFIX? [PER|a WEEK]", "PAYMENT frequency=weekly", when="POSITIONS"),
    Rule("NUMBER POSTFIX? ^? [PER|a? day]", "DAILY_PAYMENT", when="POSITIONS"),
    Rule("daily|weekly +[POSITIONS] COMPARATOR NUMBER $|VALUE|NAME|PARTICIPLE|DEALS", "$1 PAYMENT"),
    Rule(
        "[POSITION_COUNT]",
        "COUNT POSITIONS",
        when="FUNDER|FREQUENCY|daily|weekly|@funder",
        unless="DEALS|AVERAGE ... POSITION_COUNT, POSITION_COUNT !BY|PER|AND ... DEALS|AVERAGE",
    ),
    Rule("[PER? MONTH]", "MONTHLY_COST", when="POSITIONS", unless="DEPOSITS, BY MONTH"),
    Rule(f"[POSITIONS|{PAYING}|SUM|cost]", "", when="MONTHLY_COST"),
    Rule("[PER|a DAY]", "DAILY_PAYMENT", when="POSITIONS|POSITION_COUNT"),
    Rule("[daily|weekly] +POSITIONS", "frequency=daily", when="daily +POSITIONS"),
    Rule(
        "[daily|dailies]",
        "DAILY_PAYMENT",
        when="POSITIONS|POSITION_COUNT",
        unless="are|pay|OR|COMPARE daily",
    ),
    Rule(
        "[daily|dailies]", "DAILY_PAYMENT", when="@merchant", unless="@funded, OFFERS|would|will|OR"
    ),
    Rule("RANK [PAYMENTS]", "DAILY_PAYMENT", when="DAILY_PAYMENT"),
    Rule(f"[{PAYING}]", "", when="DAILY_PAYMENT"),
    Rule("[COLLECTIONS]", "DAILY_PAYMENT", when="POSITIONS", unless="weekly|daily|PERIOD"),
    Rule("OFFERS .. with [PAYMENTS] COMPARATOR MONEY|INTEGER", "PAYMENT"),
    Rule("AVERAGE [PAYMENTS&!PLURAL] .. OFFERS", "PAYMENT"),
    Rule("BALANCE [any DEALS&!PLURAL] .. @funder", ""),
    Rule("[PAYMENTS]", "PAYMENT", when="POSITIONS|OFFERS", unless="PERIOD, daily|weekly +PAYMENTS"),
    Rule("[IS_STACKED] COMPARATOR? INTEGER !FIELD|SUBJECT", "POSITION_COUNT"),
    Rule(
        "QUANTITY [IS_STACKED]",
        "POSITION_COUNT",
        unless="BROKER|ASSIGNEE, IS_STACKED +DEALS|AMOUNT ... WHO",
    ),
    Rule("INTEGER POSTFIX? [FUNDER]", "POSITION_COUNT", unless="RANK"),
    Rule(
        "AVERAGE [COUNT? POSITIONS&PLURAL] !FIGURE", "POSITION_COUNT", unless="FIGURE .. POSITIONS"
    ),
    Rule("[COUNT POSITIONS]", "POSITION_COUNT", when="AVERAGE", unless="AND"),
    Rule("[COUNT] NSF_COUNT|NEGATIVE_DAYS", "", when="AVERAGE", unless="AND"),
    Rule("DEALS|WHO|VALUE .. QUANTITY [POSITIONS|FUNDER&PLURAL]", "POSITION_COUNT"),
    Rule("BY [POSITIONS&PLURAL]", "POSITION_COUNT", unless="FUNDER"),
    Rule("DEALS|FUNDINGS .. have|has|with|NOT [FUNDER]", "IS_STACKED", unless="RANK|NAME"),
)
