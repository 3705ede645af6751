"""Reads negations, and removes the part that a correction rejects."""

from tranche.assistant.language.rules import Rule

RULES = (
    # Negative questions ask the same as positive ones: "didn't we fund Tony's"
    Rule("START +[didnt|havent|hasnt|isnt|wasnt|arent|werent|doesnt] +we|there|NAME", ""),
    Rule(
        "START +[no] +DEALS|EVENT|RETURNS&PLURAL",
        "",
        unless="FOLLOW_UP, SUBJECT ... SUBJECT|DIMENSION|VALUE|FIELD",
    ),
    Rule("START [no] $|ONLY|CONTINUATION", "CONTINUATION"),
    Rule("START AND? [now] !END", "CONTINUATION", when="FOLLOW_UP"),
    # The reach of a negation
    Rule("[besides] NAME|VALUE", "NOT"),
    Rule(
        "ALL|EVERYONE|PER|WHO|any DEALS|BROKER|SUBJECT? [+but] +NAME|VALUE|PARTICIPLE|the|for|from",
        "NOT",
    ),
    Rule("[NAME NOT SENT] $", "$2 $1"),
    Rule("NOT [ALL_TIME|ALL]", ""),
    Rule("[NAME NOT] $", "$2 $1"),
    Rule("NOT [single]", ""),
    Rule("THREADS .. [NOT THREADS&reply|response|answer]", "NEEDS_REPLY"),
    # The part that a correction rejects: "counts, not dollars", "Keystone instead of Atlas"
    Rule("[NOT BY? AMOUNT|AGGREGATION] $", ""),
    Rule("[not_count] $", ""),
    Rule("SUBJECT ... [not +SUBJECT&PLURAL] END", ""),
    Rule("[instead_of|rather_than BY? NAME|FIELD|SUBJECT|PERIOD|VALUE] $", "CONTINUATION"),
    Rule("PERIOD $ [not PERIOD] $", ""),
    Rule("START AND|CONTINUATION? [ALL BROKER|ASSIGNEE] NOW? END", "EVERYONE", when="FOLLOW_UP"),
)
