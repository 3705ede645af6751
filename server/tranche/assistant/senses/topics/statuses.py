"""Tells a deal's current status from its status history."""

from tranche.assistant.language.refusals import NO_HISTORY
from tranche.assistant.language.rules import Rule
from tranche.assistant.language.terms import AmbiguousTerm
from tranche.deals.models import DealStatus

WORKLOAD = "working|handling|carrying|juggling|working_on|NOW&!these_days&!nowadays"

RULES = (
    Rule(
        "[approved] +DEALS",
        "status=approved",
        unless="PERIOD|@merchant|FUNDINGS|DECLINES|RATE|DATE_UNIT, BY @assignee|ME",
    ),
    Rule(
        "are|is|whats +NOW|NOT? +[approved]",
        "status=approved",
        unless="PERIOD|@merchant|FUNDINGS|PERCENTAGE, approved BY",
    ),
    Rule(
        "are|is|whats +NOW|NOT? +[declined]",
        "status=declined",
        unless="PERIOD|@merchant|PERCENTAGE|REASON|reason=, declined BY",
    ),
    Rule("are +[funded] +NOW", "status=funded"),
    Rule("are +NOW +[funded]", "status=funded"),
    Rule(
        "[approved]",
        "status=approved",
        when="NOW",
        unless="PERIOD|@merchant|FUNDINGS, approved BY, were|was|we NOW? approved",
    ),
    Rule(
        "[offered]",
        "status=offered",
        when="DEALS|NOW|are|is|whats",
        unless="offer_status=|PERIOD|@merchant|FIGURE|HOW_MUCH|NUMBER|RANK|DATE_UNIT"
        ", we|were|been|ever|NOT offered",
    ),
    Rule(
        "[offered]", "status=offered", when="AMOUNT_REQUESTED", unless="PERIOD|AND|COMPARE|we|were"
    ),
    Rule(
        "[offered] @broker? +DEALS",
        "status=offered",
        unless="PERIOD +offered, offered DEALS +in? +PERIOD",
    ),
    Rule("are|is|among NOW? [offered]", "status=offered", unless="PERIOD|@merchant"),
    Rule("DEALS ... PERIOD that are +[offered]", "status=offered"),
    Rule("DEALS +NOW +[offered]", "status=offered"),
    Rule("[funded] ... BY DATE_UNIT SUBMISSIONS", "status=funded"),
    Rule("DEALS .. ^ [offered] END", "status=offered"),
    Rule("START [offered] ^", "status=offered"),
    Rule("POSITIONS|BANK_FIGURE AND [offered] END", "status=offered"),
    Rule("[APPROVALS&PARTICIPLE] AND|OR|^ status=offered", "status=approved"),
    Rule("at +[offer]", "status=offered"),
    # "New" is a status, or only says that the rows are recent.
    Rule("DIMENSION|WHO .. [most_new] +DEALS|SUBMISSIONS&PLURAL", "most new"),
    Rule(
        "[new] +DEALS|SUBMISSIONS .. from|SUBMISSIONS PERIOD",
        "status=new",
        when="NUMBER|RANK|FLAG",
        unless="COUNT",
    ),
    Rule("[new +BROKER]", "UNKNOWN"),
    Rule("[new] RETURNS", "since_yesterday", unless="PERIOD"),
    Rule(
        "[new]",
        "SUBMISSIONS",
        when="PERIOD|DATE_UNIT",
        unless="in|are|NOW|NOT|MOVED new, status= OR|AND new, new OR|AND status=, new .. need"
        ", new FLAG, ME +new ... from PERIOD"
        ", BANK_FIGURE MONTHS&ROLLING, SUBMISSIONS&!PLURAL ~ago|~before",
    ),
    Rule("[closed_out|close_out]", "new_status=closed", when="PERIOD"),
    Rule("we|weve [closed]", AmbiguousTerm(("funded", "moved to closed")), unless="NOT|AND|OR"),
    Rule("[closed]", "new_status=closed", when="PERIOD", unless="NOT|SUBMISSIONS|AND|OR"),
    Rule("MOVED @merchant|DEALS [to_review]", "status=in_review"),
    Rule("[MOVED status=] PERIOD .. NOW", "UNKNOWN"),
    # A status that a deal moved to is in the status history.
    Rule("[marked|marked_as|set_as|set_to]", "", when="NOW|are|is|LIST|ALL", unless="PERIOD"),
    *(
        Rule(f"STATUS_CHANGES +to|ONLY? [{event}&!INHERITED] !DEALS", f"new_status={status}")
        for event, status in (
            ("DECLINES", "declined"),
            ("APPROVALS", "approved"),
            ("FUNDINGS", "funded"),
            ("offered", "offered"),
        )
    ),
    Rule("[~to&MOVED] DEALS", "FUNDINGS"),
    *(
        rule
        for status in DealStatus
        for rule in (
            Rule(f"from +[status={status}] +to", f"previous_status={status}"),
            Rule(
                f"MOVED|put|previous_status= @merchant|DEALS|INHERITED? [status={status}]",
                f"new_status={status}",
            ),
            Rule(f"MOVED|STATUS_CHANGES .. to|into +[status={status}]", f"new_status={status}"),
            Rule(f"[status={status}]", f"new_status={status}", when="@merchant, WHEN|ALL_TIME"),
        )
    ),
    Rule(
        "[status=contracts_out]",
        "new_status=contracts_out",
        when="PERIOD",
        unless="SUBMISSIONS, from PERIOD, are|is|NOW|PERIOD status=",
    ),
    *(Rule(f"new_status= OR [status={status}]", f"new_status={status}") for status in DealStatus),
    Rule("[WHO] MOVED", "ASSIGNEE", when="new_status=, QUANTITY"),
    Rule("[MOVED]", "", when="new_status="),
    Rule("[moved|changed|move]", "STATUS_CHANGES"),
    Rule("[MOVED]", "", when="EVENT|OFFERS"),
    Rule(
        "[PAST_PERIOD]",
        NO_HISTORY,
        when="status=, was|were|had|did|as",
        unless="SUBJECT&!DEALS&!INHERITED, from PERIOD",
    ),
    Rule("ME got|have [TODAY] END", "UNDECIDED", unless="SUBJECT|VALUE|FIELD"),
    Rule(
        "[TODAY]",
        "",
        when="status=",
        unless="SUBJECT&!DEALS&!INHERITED, from TODAY, TODAY +DEALS, FOLLOW_UP",
    ),
    # An "active deal" is in the pipeline for sales, and still paying for collections.
    Rule(
        "[active|live]",
        AmbiguousTerm(("active funded", "open")),
        when="FUNDING_ACCESS, UNDERWRITER",
        unless="SUBJECT&!DEALS, FIELD|FOLLOW_UP|NAME&!@broker",
    ),
    Rule("[active|live]", "IS_ACTIVE", when="COLLECTOR", unless="SUBJECT&!DEALS&!FUNDINGS, BROKER"),
    Rule(
        "[OPEN]",
        "IS_ACTIVE",
        when="FUNDING_FIELD|#payment|#syndication|@syndicator|SYNDICATOR",
        unless="OFFERS|POSITIONS|THREADS",
    ),
    Rule("[left|remaining]", "", when="status=|NEEDS_REPLY|IS_UNREAD"),
    Rule("COUNT DEALS [left|remaining] $", "PENDING"),
    Rule(
        "!$|ME [need|needs|needing] OFFERS",
        "status=approved NOT",
        unless="VALUE|APPROVALS, i|we need",
    ),
    # A deal that needs an offer or documents has none.
    Rule(
        "!$|ME [need|needs|needing] DOCUMENTS|STATEMENTS",
        "OPEN NOT",
        unless="VALUE|APPROVALS, i|we need",
    ),
    Rule(
        "!$|ME [need|needs|needing FUNDINGS]",
        "status=contracts_out",
        unless="VALUE|APPROVALS, i|we need",
    ),
    Rule(
        "!$|ME [need|needs|needing] OFFERS|DOCUMENTS|STATEMENTS|FUNDINGS", "NOT", unless="i|we need"
    ),
    # What someone "is working on" or "has right now" is still open.
    Rule(
        f"[{WORKLOAD}]",
        "$1 OPEN",
        when="DEALS|ME|@assignee|ASSIGNEE|BROKER|IS_UNASSIGNED|AMOUNT_REQUESTED",
        unless="VALUE|PERIOD|PIPELINE|SUMMARY|@merchant|FOLLOW_UP, every DEALS, still our"
        ", SUBJECT&!DEALS, FIELD&!ASSIGNEE|BROKER|AMOUNT|AMOUNT_REQUESTED|IS_UNASSIGNED",
    ),
    Rule("[~need|~needs|~needing&IS_UNASSIGNED]", "$1 OPEN", unless="VALUE"),
    Rule("[happened] on ME|NAME DEALS", "STATUS_CHANGES", when="PERIOD"),
    # What someone "did today" is in the status history.
    Rule(
        "@assignee|ME [do|done]",
        "DECISIONS",
        when="PERIOD, COUNT",
        unless="SUBJECT&!DEALS, FIELD|VALUE",
    ),
    Rule(
        "@assignee|ME [do|done]",
        "STATUS_CHANGES",
        when="PERIOD",
        unless="SUBJECT|FIELD|VALUE|HOW|SUMMARY|HOW_MUCH",
    ),
    # The pipeline is every status side by side, and as a set of deals it is the open ones.
    Rule(
        "[PIPELINE]",
        "$1 OPEN",
        when="AGGREGATION|RANK|HOW_MUCH|FIELD|NUMBER|DEALS|WHO|value|worth&!dollar_amounts|amounts"
        "|dollars",
        unless="STATUS, !NOT status=, START DEALS +PIPELINE END",
    ),
    Rule("[PIPELINE]", "$1 BY STATUS", unless="STATUS, !NOT status="),
)
