"""A short discussion of each deal that has been looked at."""

from dev.seed.accounts import SeedWorkspace
from tranche.activity.models import Comment
from tranche.core.permissions import Role
from tranche.deals.models import Deal, DealStatus
from tranche.offers.models import Offer
from tranche.underwriting.models import UnderwritingSummary
from tranche.workspaces.models import User


def describe_findings(summary: UnderwritingSummary) -> str:
    deposits = f"Deposits average ${summary.avg_monthly_deposits:,.0f} a month"
    if summary.recent_nsf_count:
        return f"{deposits}. Can you ask the broker what caused the recent NSF activity?"
    if summary.position_count:
        return f"{deposits}. Can you get a current balance letter for the existing funding?"
    return f"{deposits}, with no NSFs and no other funders. Can you confirm the use of funds?"


def describe_answer(summary: UnderwritingSummary) -> str:
    if summary.recent_nsf_count:
        return "the broker says it came from a payroll mix-up, and that it’s sorted out."
    if summary.position_count:
        return "the broker asked for it this morning and expects it by tomorrow."
    return "it’s for inventory and a second location, according to the broker."


def build_discussion(
    workspace: SeedWorkspace, deal: Deal, summary: UnderwritingSummary, offers: list[Offer]
) -> list[Comment]:
    if deal.status == DealStatus.NEW:
        return []
    assignee = next(user for user in workspace.users if user.id == deal.assignee_id)
    sales = workspace.get_user(Role.SALES)
    messages: list[tuple[User, User | None, str]] = [
        (assignee, sales, describe_findings(summary)),
        (sales, assignee, describe_answer(summary)),
    ]
    if offers:
        messages.append(
            (assignee, None, "Thanks. That works for me, so I’m putting terms together.")
        )

    interval = (deal.updated_at - deal.created_at) / (len(messages) + 1)
    return [
        Comment(
            workspace_id=deal.workspace_id,
            deal_id=deal.id,
            author_id=author.id,
            body=f"@{mentioned.name} {text}" if mentioned else text,
            mentions=[mentioned.id] if mentioned else [],
            created_at=deal.created_at + interval * step,
        )
        for step, (author, mentioned, text) in enumerate(messages, start=1)
    ]
