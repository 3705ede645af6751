import re
from datetime import UTC, date, datetime
from decimal import Decimal
from random import Random

from dev.seed.documents import build_deposits_page, build_summary_page
from dev.seed.pdf import render_pdf
from tranche.deals.models import Deal
from tranche.underwriting.models import BankAnalysis

DEAL = Deal(created_at=datetime(2026, 7, 9, tzinfo=UTC))
MONTH = BankAnalysis(
    month=date(2026, 6, 1),
    deposits=Decimal("101700.01"),
    avg_daily_balance=Decimal(7240),
    nsf_count=3,
    negative_days=2,
    is_partial=False,
)


def test_statement_shows_the_figures_of_the_analysis():
    content = render_pdf("Bank", "Merchant", [build_summary_page(MONTH, [])])

    assert re.findall(rb"\((\$?[\d,.]+)\) Tj", content) == [
        b"$101,700.01",
        b"$7,240.00",
        b"3",
        b"2",
    ]


def test_listed_deposits_sum_to_the_deposits_of_the_month():
    page = build_deposits_page(Random(0), DEAL, MONTH)

    assert sum(Decimal(re.sub("[$,]", "", amount)) for *_, amount in page.rows) == MONTH.deposits
