"""Reads verbs of request, and removes words that only decorate another."""

from tranche.assistant.language.rules import Rule

RULES = (
    Rule("[share&IMPERATIVE] +the|me|a|LIST", ""),
    Rule("[pull&IMPERATIVE] !END", ""),
    Rule("@assignee|ME [say|said|~say|~said]", "COMMENTS", unless="yes|no|NUMBER|~yes|~no"),
    Rule("[run|work|say|calculate|calc|carry&WHAT_IF]", "", unless="FACTOR, MONEY"),
    Rule("[take_on]", "SUMMARY", unless="NUMBER"),
    Rule("[handle|handles]", "ASSIGNEE", unless="NUMBER, can|could @merchant"),
    Rule("[flagged] IS_DO_NOT_DEBIT", ""),
    Rule("[big|large|huge|small|tiny|jumbo|major|whales|monster] !FIELD", "", when="MONEY"),
    Rule("[BY +the +merchant]", ""),
    Rule("[gross] +SUBJECT|FIELD", ""),
    Rule("SUBJECT|FIELD&!DEALS +[history|log|timeline]", ""),
    Rule("BROKER [~responsible]", ""),
    Rule("[side_by_side]", "", unless="NAME|VALUE, PERIOD ... PERIOD, FOLLOW_UP ... PERIOD"),
    Rule("[VAGUE]", "", when="PERIOD ... PERIOD"),
    # Requests for an overview
    Rule("[numbers]", "SUMMARY"),
    Rule("HOW|SUMMARY|hows the +[month]", "SUMMARY this_month", unless="PERIOD"),
    Rule("HOW|SUMMARY|hows the +[week]", "SUMMARY this_week", unless="PERIOD"),
    Rule("HOW|SUMMARY|hows the +[quarter]", "SUMMARY this_quarter", unless="PERIOD"),
    Rule("HOW|SUMMARY|hows the +[year]", "SUMMARY this_year", unless="PERIOD"),
)
