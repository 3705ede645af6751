"""Questions to offer the user."""

from tranche.core.permissions import Permission


def list_starter_questions(permissions: frozenset[Permission]) -> list[str]:
    if Permission.ACCESS_FUNDING in permissions:
        questions = ["Returned payments this week", "Who is ready for renewal?"]
    elif Permission.UNDERWRITE in permissions:
        questions = ["What’s in my queue?", "Deals in review for over 3 days"]
    else:
        questions = ["Which brokers are waiting on a reply?", "Pipeline by status"]
    return [
        "Approvals this week",
        "Highest offer this month",
        "Best brokers by approval rate",
        *questions,
    ]
