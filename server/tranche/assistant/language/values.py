"""Phrases for fields and values whose meaning depends on the subject."""

from tranche.assistant.catalog.deal_fields import OPEN_STATUSES
from tranche.assistant.language.terms import (
    AmbiguousTerm,
    FieldTerm,
    Term,
    ValueTerm,
)

AMOUNT = "amount"
"""Stands for the main dollar amount of whichever subject the question has."""


def build_value(**values_by_field: str) -> ValueTerm:
    return ValueTerm(
        tuple(
            Filter(field=name, values=tuple(values.split()))
            for name, values in values_by_field.items()
        )
    )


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

GENERIC_FIELDS: dict[Term, str] = {
    FieldTerm(AMOUNT): "amount, volume, size, dollar amount|volume|value?, value, worth, money,"
    " ticket size?, capital, cash, paper",
    FieldTerm("day"): "day, daily, day by|over day",
    FieldTerm("week"): "week, weekly, week by week",
    FieldTerm("month"): "month, monthly, month by|to month",
    FieldTerm("quarter"): "quarter, quarterly",
    FieldTerm("year"): "year, yearly, annual, annually",
    FieldTerm("duration"): "how long|fast|quickly|quick, how many days",
}

VALUES: dict[Term, str] = {
    OPEN: "open, active, live, in progress|play|flight|process|works, ongoing, on books|board",
    UNDECIDED: "undecided, backlog,"
    " pending|awaiting|need|needing review|decision|underwriting|approval,"
    " waiting on|for review|decision|underwriting|approval, need|needing|waiting to be? reviewed,"
    " to review|underwrite, queue, plate, desk, workload, to do list?, todo, worklist",
    PENDING: "pending, processing, in transit",
    SCHEDULED: "scheduled",
    UPCOMING: "upcoming, expected, expect, expecting, coming up|due",
    SENT: "sent|send|sending|sends out|in|over|us?, out, went|go|gone out, issued, extended",
    INSUFFICIENT_FUNDS: "insufficient|uncollected funds, insufficient",
    build_value(return_code="R08"): "stop|stopped pay|payment, payment stopped|stop, stoppay",
    build_value(return_code="R02"): "closed bank? account, account is|was? closed,"
    " closed their bank? account",
    build_value(return_code="R16"): "frozen bank? account?, account is|was? frozen",
    build_value(return_code="R03 R04"): "invalid|bad|wrong account number?, no such account",
    build_value(return_code="R05 R07 R10 R29"): "unauthorized, not authorized, unauth",
    build_value(return_code="R07"): "revoked authorization?, authorization revoked",
    AmbiguousTerm(("in arrears", "in returns")): "in? default, defaulted, defaulting,"
    " non performing, nonperforming, in trouble, in collections status?",
    AmbiguousTerm(("fund", "move to closed")): "close",
}
