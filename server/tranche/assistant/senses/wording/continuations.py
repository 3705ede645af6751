"""Reads the fragments with which a follow-up amends the previous query."""

from tranche.assistant.language.rules import Rule

RULES = (
    Rule("[last INTEGER] ONLY? $", "last_$2_weeks", when="AFTER_WEEKS"),
    Rule("[last INTEGER] ONLY? $", "last_$2_months", when="AFTER_MONTHS"),
    Rule("DIMENSION .. RANK +[one] END", "CONTINUATION", when="AFTER_RATE"),
    Rule("START [COMPARATOR once] END", "MERCHANT $1 1", when="FOLLOW_UP"),
    Rule("START [daily +breakdown|split] END", "BY DAY"),
    Rule("START [weekly +breakdown|split] END", "BY WEEK"),
    Rule("START [monthly +breakdown|split] END", "BY MONTH"),
    Rule("START ONLY +[count] +the|those|SUBJECT", "", when="FOLLOW_UP"),
    Rule("SUBJECT +[behind +that|those|this|it]", "SET_REFERENCE", when="FOLLOW_UP"),
    Rule("[other +DIMENSION&PLURAL] END", "OTHERS", when="FOLLOW_UP"),
    Rule(
        "for|AND|CONTINUATION [last] END",
        "previous_period",
        when="AFTER_PERIOD",
        unless="AFTER_RANKING, the last",
    ),
    Rule("[chart|graph|plot]", "CONTINUATION", when="AFTER_GROUPS", unless="SUBJECT|FIELD"),
    Rule("[chart|graph|plot] it|that|them|$", "TREND", when="FOLLOW_UP", unless="SUBJECT|FIELD"),
    Rule("START [slice|cut] that|it|them? BY", ""),
    Rule("START [toss] the", "NOT", when="FOLLOW_UP"),
    Rule("START NAME +[number|numbers] END", "", when="FOLLOW_UP"),
    Rule("START [BROKER] BY BROKER END", ""),
    Rule("let me [see] SET_REFERENCE", "LIST"),
)
