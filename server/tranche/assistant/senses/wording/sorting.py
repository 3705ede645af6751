"""Reads the clause that says how to sort a list."""

from tranche.assistant.language.rules import Rule

GROUPED = "BY|PER DIMENSION|DATE_UNIT, AFTER_GROUPS"
KEY_END = "ASCENDING|DESCENDING? $"
DEAL_LIST = "DEALS|FUNDINGS|IS_RENEWAL_READY|IS_STACKED|status=|AFTER_DEALS|AFTER_FUNDING"
# As a sort key, a noun for a deal's own rows stands for their number or total.
DEAL_FIGURES = {
    "COUNT? POSITIONS&PLURAL COUNT?": "POSITION_COUNT",
    "COUNT OFFERS": "OFFER_COUNT",
    "OFFERS COUNT": "OFFER_COUNT",
    "COUNT? RETURNS COUNT?": "RETURN_COUNT",
    "AMOUNT? COLLECTIONS&~collected|~collections": "COLLECTED",
}
# A deal's own totals are of all time, and are no totals of a group.
OTHER_ROWS = (
    "BROKER|ASSIGNEE|SYNDICATOR|FUNDER|@syndicator|DATE_UNIT|AFTER_GROUPS|AFTER_POSITIONS"
    "|AFTER_SYNDICATIONS, PERIOD DEALS, merchants ... PERIOD, merchants BY COUNT? #payment"
    ", #payment|#offer|#position .. DEALS"
)

RULES = (
    Rule("[beginning|start|starting with] RANK", "SORT"),
    Rule("RANK ... [first|1st] $|AND|ONLY", "SORT"),
    Rule("RANK ... [on|at|up the? top] $", "SORT"),
    Rule("NUMBER|VALUE|FLAG|NAME SUBJECT? +[first] END", "UNKNOWN", when="AFTER_LIST"),
    # Dates run forward, and names from A to Z.
    Rule("DEALS|EVENT .. [SORT arrival|submission|receipt]", "oldest SORT"),
    Rule("in [PAYMENTS? WHEN order] $", "oldest SORT"),
    Rule("[SORT? alphabetical|alphabetically order?]", "SORT BY MERCHANT", unless=GROUPED),
    Rule("[SORT? a to z]", "SORT BY MERCHANT", unless=GROUPED),
    # The key is a figure, and no condition.
    Rule("BY [HOW far? ARREARS FOCUS_REFERENCE?]", "ARREARS"),
    Rule("BY [UPCOMING payoff WHEN?] $", "FINAL_DUE_ON ASCENDING"),
    Rule("[RECENCY&LOWEST payoff WHEN?] SORT", "lowest FINAL_DUE_ON"),
    Rule("[recently] UPDATED_DEALS first END", "latest"),
    Rule("[recently] UPDATED_DEALS ... top INTEGER END", "latest"),
    Rule("latest|RECENCY UPDATED_DEALS [first] END", "SORT"),
    Rule("SIZE&HIGHEST [IS_STACKED] DEALS", "POSITION_COUNT", when="heaviest|deepest"),
    Rule("[first in first SENT] END", "oldest SORT"),
    Rule("BY [amount FUNDINGS&!PLURAL] $", "FUNDED_AMOUNT"),
    *(
        Rule(pattern, figure, when="SORT|RANK|ASCENDING|DESCENDING", unless=OTHER_ROWS)
        for noun, figure in DEAL_FIGURES.items()
        for pattern in (
            f"{DEAL_LIST} ... BY [{noun}] {KEY_END}",
            f"{DEAL_LIST} ... RANK [{noun}] SORT",
        )
    ),
    Rule(
        "FUNDINGS|ARREARS|IS_RENEWAL_READY|AFTER_FUNDING ... BY|RANK [PAYMENTS&!PLURAL]"
        f" SORT? {KEY_END}",
        "PAYMENT FUNDINGS",
        unless=f"{OTHER_ROWS}, POSITIONS|@merchant",
    ),
    Rule("OFFERS ... BY|RANK [PAYMENTS&!PLURAL AMOUNT?] SORT|ASCENDING|DESCENDING|$", "PAYMENT"),
    Rule("LENGTH in [STATUS]", "WAITING_DAYS"),
    Rule("[top] IS_STACKED&PLURAL", "most POSITION_COUNT DEALS"),
    Rule("[RANK +MONTH] SORT", "$1", when="@merchant, NUMBER"),
    Rule(
        "SUBJECT&PLURAL ... NUMBER|VALUE|ARREARS ... ^ [BY] FIGURE END",
        "SORT BY",
        unless="RANK|SORT|AGGREGATION|HOW_MUCH|PERCENTAGE",
    ),
)
