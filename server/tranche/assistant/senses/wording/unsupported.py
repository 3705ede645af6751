"""Marks words as unknown where their usual meaning would give a wrong answer."""

from tranche.assistant.language.rules import Rule

UNRECORDED_NOUNS = (
    "team|teams|boss|manager|managers|meeting|meetings|report|reports|office|offices|event|events"
    "|category|categories|question|questions|kinds|minutes|department|departments|records|items"
)

RULES = (
    # Conditions that no query can state
    Rule("SUBJECT .. [both] in? PERIOD AND PERIOD", "UNKNOWN", unless="AGGREGATION"),
    Rule(
        "[both] .. VALUE|DECLINES .. AND .. VALUE|DECLINES&!PLURAL",
        "UNKNOWN",
        unless="AGGREGATION|FIGURE|OFFERS",
    ),
    Rule("[same] +BROKER|ASSIGNEE|REASON|FIGURE", "UNKNOWN"),
    Rule("[gap] between .. FIGURE", "UNKNOWN"),
    Rule("FIGURE AND FIGURE [both] COMPARATOR", "UNKNOWN"),
    Rule("POSITIONS [totaling|totalling] COMPARATOR MONEY", "UNKNOWN"),
    Rule("whose [first PAYMENTS]", "UNKNOWN"),
    Rule("[fully|entirely|completely] SYNDICATIONS", "UNKNOWN"),
    Rule("START [out of COUNT] END", "UNKNOWN"),
    # Recurring days
    Rule("on +a +[weekend]", "UNKNOWN"),
    Rule("[on_the_day]", "UNKNOWN"),
    Rule("on +a +[ONE_DAY]", "UNKNOWN"),
    Rule("on +[ONE_DAY&PLURAL] $", "UNKNOWN"),
    # Things that are not recorded
    Rule("[opened]", "UNKNOWN", unless="THREADS|FOLLOW_UP"),
    Rule("[tagged]", "UNKNOWN"),
    Rule("SUBJECT +[behind] +NAME|the", "UNKNOWN"),
    Rule("COUNT|AVERAGE [employees]", "UNKNOWN"),
    Rule("[asking] +you", "UNKNOWN"),
    Rule(f"what|which|COUNT|RANK|any +[{UNRECORDED_NOUNS}] +!SUBJECT|FIELD", "UNKNOWN"),
    Rule("[limit|limits&ONLY] $", "UNKNOWN"),
    Rule("[underwriting +team|staff|department]", "UNKNOWN"),
    # Adverbs that change their verb
    Rule("[off|away]", "UNKNOWN", unless="AFTER_WHAT_IF"),
    Rule("[stayed|stay|kept|left out]", "UNKNOWN", when="@syndicator"),
    Rule("[happy] .. BROKER|DEALS|NAME", "UNKNOWN", when="how happy"),
    Rule("FUNDER .. @broker [SENT] .. to $", "UNKNOWN"),
    Rule("START WHO our [QUALITY] END", "UNKNOWN", unless="FOLLOW_UP"),
    Rule("got there [first]", "UNKNOWN"),
    Rule("NOT [SET_REFERENCE] END", "UNKNOWN"),
    Rule("[exclusive]", "UNKNOWN"),
)
