"""Reads the fragments with which a follow-up amends the previous query."""

from tranche.assistant.language.rules import Rule

RULES = (
    # Another period
    Rule("[last INTEGER] ONLY? $", "last_$2_weeks", when="AFTER_WEEKS"),
    Rule("[last INTEGER] ONLY? $", "last_$2_months", when="AFTER_MONTHS"),
    Rule(
        "for|AND|CONTINUATION [last] END",
        "previous_period",
        when="AFTER_PERIOD",
        unless="AFTER_RANKING, the last",
    ),
    Rule(
        "START AND|CONTINUATION? [next|this_one] END",
        "UNKNOWN",
        when="AFTER_PERIOD",
        unless="AFTER_RANKING",
    ),
    Rule("START PERIOD +[numbers|figures] END", "", when="AFTER_PERIOD"),
    # Another grouping
    Rule("START [spread it|that|them out] BY|PER", "CONTINUATION"),
    Rule("START [daily +breakdown|split] END", "BY DAY"),
    Rule("START [weekly +breakdown|split] END", "BY WEEK"),
    Rule("START [monthly +breakdown|split] END", "BY MONTH"),
    Rule("[chart|graph|plot]", "CONTINUATION", when="AFTER_GROUPS", unless="SUBJECT|FIELD"),
    Rule("[chart|graph|plot] it|that|them|$", "TREND", when="FOLLOW_UP", unless="SUBJECT|FIELD"),
    Rule("START [DIMENSION +breakdown|split] END", "BY $1", when="FOLLOW_UP"),
    Rule("it [changed|moved] DATE_UNIT|TREND", "", when="AFTER_RATE|AFTER_MEAN"),
    Rule("START [slice|cut] that|it|them? BY", ""),
    Rule("START [BROKER] BY BROKER END", ""),
    Rule("START [ASSIGNEE] BY ASSIGNEE END", ""),
    # Another condition
    Rule("START [COMPARATOR once] END", "MERCHANT $1 1", when="FOLLOW_UP"),
    Rule("START ONLY +[count] +the|those|SUBJECT", "", when="FOLLOW_UP"),
    Rule("START [count] ONLY", "", when="FOLLOW_UP"),
    Rule("[other +DIMENSION&PLURAL] END", "OTHERS", when="FOLLOW_UP"),
    Rule("START [toss] the", "NOT", when="FOLLOW_UP"),
    Rule("START NOT [WHO WHO?]", "", when="FOLLOW_UP"),
    Rule("START [any AMOUNT] END", "UNKNOWN"),
    Rule("NAME +[paper]", "", when="FOLLOW_UP"),
    Rule("START ONLY? [INTEGER] POSTFIX END", "$1 POSITIONS", when="AFTER_STACKED"),
    Rule("which_one is [weekly] END", "frequency=weekly"),
    Rule("which_one is [daily] END", "frequency=daily"),
    Rule("START NAME +[number|numbers] END", "", when="AFTER_NAME"),
    Rule("START NAME [next] END", "CONTINUATION", when="FOLLOW_UP"),
    Rule("START [nothing|none] ^ ... PERIOD", "CONTINUATION", when="AFTER_PERIOD"),
    Rule("START [~bump|~bumped&WHAT_IF] NUMBER END", "CONTINUATION", unless="AFTER_WHAT_IF"),
    # Another figure
    Rule("START AND|CONTINUATION? [max|maximum] END", "MAXIMUM", when="AFTER_MEAN"),
    Rule("START AND|CONTINUATION? [min|minimum] END", "MINIMUM", when="AFTER_MEAN"),
    Rule("HOW_MUCH [came_back] END", "COLLECTED", when="AFTER_SYNDICATIONS"),
    Rule("START [that happened] WHEN", "STATUS_CHANGES", when="AFTER_MERCHANT"),
    Rule("START WHEN [did_that happen] END", "STATUS_CHANGES", when="AFTER_MERCHANT&AFTER_DEALS"),
    Rule("START COUNT [to go] END", "PAYMENTS_LEFT", when="AFTER_PAYMENTS&AFTER_MERCHANT"),
    Rule("START what [rate] SET_REFERENCE END", "UNKNOWN", when="AFTER_DECISION"),
    Rule("START [WHO are they with] END", "POSITIONS", when="AFTER_POSITIONS&AFTER_MERCHANT"),
    Rule("START [same terms] for|on @merchant END", "CONTINUATION", when="AFTER_WHAT_IF"),
    # Another order
    Rule("DIMENSION .. RANK +[one] END", "CONTINUATION", when="AFTER_RATE"),
    Rule("SORT [BY it|that]", "", when="FOLLOW_UP"),
    Rule("the top|first [one&NUMBER] END", "SET_REFERENCE", when="AFTER_LIST"),
    Rule("START which [SENT] QUANTITY END", "", when="AFTER_GROUPS"),
    Rule("[by] FACTOR_RATE|PAYMENT instead", "SORT BY", when="AFTER_RANKING&AFTER_LIST"),
    # The rows behind a figure
    Rule(
        "START [details|more_details|detail] END",
        "LIST SET_REFERENCE",
        when="FOLLOW_UP",
        unless="AFTER_MERCHANT|AFTER_ONE_ROW",
    ),
    Rule("SUBJECT +[behind +that|those|this|it]", "LIST SET_REFERENCE", when="FOLLOW_UP"),
    Rule("let me [see] SET_REFERENCE", "LIST"),
    Rule("START [show] the SUBJECT END", "LIST", when="AFTER_GROUPS"),
    Rule("START [open] the RANK|ORDINAL", "UNKNOWN", when="FOLLOW_UP"),
    Rule("START [deal BY deal]", "LIST", when="FOLLOW_UP"),
)
