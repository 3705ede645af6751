"""Phrases for fields and values whose meaning depends on the subject."""

from tranche.assistant.catalog.deal_fields import OPEN_STATUSES
from tranche.assistant.language.terms import (
    AmbiguousTerm,
    FieldTerm,
    Term,
    ValueTerm,
)
from tranche.assistant.query import Filter, Operator

AMOUNT = "amount"
"""Stands for the main dollar amount of whichever subject the question has."""
ELAPSED_TIME = "elapsed_time"
"""Stands for "how long", until a rule says from which event to which."""


def build_value(**values_by_field: str) -> ValueTerm:
    return ValueTerm(
        tuple(
            Filter(field=name, values=tuple(values.split()))
            for name, values in values_by_field.items()
        )
    )


def build_reason(*keywords: str) -> ValueTerm:
    """The reason for a decline is free text, so it is searched by keyword."""
    return ValueTerm((Filter(field="reason", operator=Operator.CONTAINS, values=keywords),))


OPEN = build_value(
    status=" ".join(OPEN_STATUSES), offer_status="sent", is_active="true", needs_reply="true"
)
UNDECIDED = build_value(status="new in_review")
PENDING = build_value(
    status="new in_review", offer_status="sent", payment_status="pending", needs_reply="true"
)
SCHEDULED = build_value(payment_status="scheduled")
UPCOMING = build_value(payment_status="scheduled pending")
INSUFFICIENT_FUNDS = build_value(return_code="R01 R09")
SENT = build_value(offer_status="sent")
ISSUED = ValueTerm((Filter(field="offer_status", operator=Operator.NOT_IN, values=("draft",)),))
NAMED_VALUES = {
    "OPEN": OPEN,
    "UNDECIDED": UNDECIDED,
    "PENDING": PENDING,
    "SCHEDULED": SCHEDULED,
    "UPCOMING": UPCOMING,
    "INSUFFICIENT_FUNDS": INSUFFICIENT_FUNDS,
    "SENT": SENT,
    "ISSUED": ISSUED,
    "NSF_REASON": build_reason("NSF", "insufficient funds"),
    "POSITION_REASON": build_reason("position", "stack"),
    "REVENUE_REASON": build_reason("revenue", "deposit"),
    "NEGATIVE_DAY_REASON": build_reason("negative"),
    "BALANCE_REASON": build_reason("balance"),
}

GENERIC_FIELDS: dict[Term, str] = {
    FieldTerm(AMOUNT): "amount, volume, size, dollar amount|volume|value?, value, worth, money,"
    " ticket size?, capital, cash, paper, dough, bread, cheddar, moolah, coin, loot,"
    " dollar figure|terms|total, monetary value|amount, quantum, notional, check size,"
    " sum of money, dollarwise, funds",
    FieldTerm("day"): "day, daily, day by|over day, day to day, day wise, daywise, datewise,"
    " date wise",
    FieldTerm("week"): "week, weekly, week by week, week to week, weekwise",
    FieldTerm(
        "month"
    ): "month, monthly, month by|to month, monthwise, one month at time, monthly cohort|vintage,"
    " by vintage|cohort",
    FieldTerm("quarter"): "quarter, quarterly, quarter by|to quarter",
    FieldTerm("year"): "year, yearly, annual, annually, year by|to year",
    FieldTerm(ELAPSED_TIME): "how long|fast|quickly|quick, how many days, how much time, how soon,"
    " number of days, length|amount of time, elapsed time, gap, lag, lead time",
}

VALUES: dict[Term, str] = {
    OPEN: "open, active, live, in progress|play|flight|process|works, ongoing, on books|board,"
    " alive, in hopper, in motion, underway, unresolved, not finished, in force, on go",
    UNDECIDED: "undecided, backlog, waiting on|for review|decision|underwriting|approval,"
    " need|needing|waiting to be? reviewed, to review|underwrite, queue, plate, desk, workload,"
    " to do list?, todo, worklist, undecisioned, caseload, docket, worklog, awaiting underwriter,"
    " pending of|for decision|review, waiting on|for|to get? decision|verdict,"
    " waiting to be? decided|underwritten|decisioned, left to review|underwrite|decide,"
    " yet to be? reviewed|decided|underwritten,"
    " need|needing|have to be? review|decide|underwrite|decided|underwritten,"
    " require|requiring review|decision,"
    " waiting to be? checked|looked|seen|evaluated|assessed|processed at?, thinking about,"
    " considering, have to revise, on deck, still deciding on?,"
    " pending|awaiting|needing review|decision|underwriting|approval,"
    " need review|decision|underwriting, that|which|still need approval,"
    " pending|awaiting credit review|decision",
    PENDING: "pending, processing",
    build_value(payment_status="pending"): "in transit, unsettled, uncleared,"
    " awaiting settlement|clearance, waiting to clear|settle, in process of collection",
    SCHEDULED: "scheduled",
    UPCOMING: "upcoming, expected, expect, expecting, coming up|due, anticipated, anticipate,"
    " forthcoming, slated, on tap, teed up, falling due, future, projected",
    SENT: "sent|send|sending|sends out|in|over|us?, out, went|go|gone out, issued, extended,"
    " presented, delivered, put forward, forwarded, shipped, floated, sent|send|sending our way,"
    " sent|send|sending to us",
    INSUFFICIENT_FUNDS: "insufficient|uncollected funds, insufficient, not enough money|funds,"
    " lack of funds|money, no funds, insufficient balance",
    build_value(return_code="R08"): "stop|stopped pay|payment, payment stopped|stop, stoppay,"
    " stopped|blocked their? payment, put stop on",
    build_value(return_code="R02"): "closed bank? account, account is|was? closed,"
    " close|closed|shut their bank? account, account that|thats has? been closed, account closure,"
    " bank account is|was? closed",
    build_value(return_code="R16"): "frozen bank? account?, account is|was? frozen",
    build_value(return_code="R03 R04"): "invalid|bad|wrong account number?, no such account",
    build_value(return_code="R05 R07 R10 R29"): "unauthorized, not authorized, unauth",
    build_value(return_code="R07"): "revoked|revoke their? authorization?, authorization revoked",
    build_value(is_unlinked="false"): "linked|attached|tied|matched to deal",
    build_value(is_unread="false"): "read, opened",
    AmbiguousTerm(("in arrears", "in returns")): "in? default, defaulted, defaulting,"
    " non performing, nonperforming, in trouble, in collections status?, troubled, distressed,"
    " impaired, struggling, gone|going|went bad|south|sour, npl, npa",
    AmbiguousTerm(("in arrears", "flagged")): "at risk, in red",
    AmbiguousTerm(("fund", "move to closed")): "close",
}
