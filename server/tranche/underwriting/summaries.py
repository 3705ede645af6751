from collections.abc import Sequence

from tranche.deals.models import Deal
from tranche.underwriting.averages import compute_averages, select_latest_months
from tranche.underwriting.models import BankAnalysis, Position, UnderwritingSummary
from tranche.underwriting.payment_load import compute_load_pct, sum_monthly_costs
from tranche.underwriting.risk_flags import RECENT_MONTH_COUNT, count_falling_months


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
        recent_months = select_latest_months(months, RECENT_MONTH_COUNT)
        summary.avg_monthly_deposits = averages.avg_monthly_deposits
        summary.avg_daily_balance = averages.avg_daily_balance
        summary.recent_nsf_count = sum(month.nsf_count for month in recent_months)
        summary.recent_negative_days = sum(month.negative_days for month in recent_months)
        summary.payment_load_pct = compute_load_pct(
            summary.monthly_cost, averages.avg_monthly_deposits
        )
    return summary
