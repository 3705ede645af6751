from collections.abc import Sequence

from tranche.deals.models import Deal
from tranche.underwriting.averages import compute_averages
from tranche.underwriting.models import BankAnalysis, Position, UnderwritingSummary
from tranche.underwriting.payment_load import compute_load_pct, sum_monthly_costs
from tranche.underwriting.risk_flags import (
    count_falling_months,
    count_recent_negative_days,
    count_recent_nsfs,
)


def build_summary(
    deal: Deal, months: Sequence[BankAnalysis], positions: Sequence[Position]
) -> UnderwritingSummary:
    summary = UnderwritingSummary(
        workspace_id=deal.workspace_id,
        deal_id=deal.id,
        falling_month_count=count_falling_months(months),
        position_count=len(positions),
        monthly_cost=sum_monthly_costs(positions),
    )
    if averages := compute_averages(months):
        summary.avg_monthly_deposits = averages.avg_monthly_deposits
        summary.avg_daily_balance = averages.avg_daily_balance
        summary.recent_nsf_count = count_recent_nsfs(months)
        summary.recent_negative_days = count_recent_negative_days(months)
        summary.payment_load_pct = compute_load_pct(
            summary.monthly_cost, averages.avg_monthly_deposits
        )
    return summary
