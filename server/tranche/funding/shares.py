"""Divides a deal's amounts among its participants and the company. No I/O."""

from collections.abc import Sequence
from decimal import ROUND_DOWN, Decimal

from tranche.core.money import CENT
from tranche.funding.models import FundedDeal, Syndication

FULL_SHARE_PCT = Decimal(100)


def allocate_amount(amount: Decimal, share_pcts: Sequence[Decimal]) -> list[Decimal]:
    """Split `amount` by the largest remainder method. `share_pcts` must sum to 100.

    Rounding each part by itself could exceed `amount`, or leave a cent to a share of 0%.
    """
    exact_parts = [amount * share_pct / FULL_SHARE_PCT for share_pct in share_pcts]
    parts = [exact_part.quantize(CENT, ROUND_DOWN) for exact_part in exact_parts]
    remaining_cent_count = int(abs(amount - sum(parts)) / CENT)
    indexes = sorted(range(len(parts)), key=lambda index: -abs(exact_parts[index] - parts[index]))
    for index in indexes[:remaining_cent_count]:
        parts[index] += CENT.copy_sign(amount)
    return parts


def compute_company_share_pct(syndications: Sequence[Syndication]) -> Decimal:
    return FULL_SHARE_PCT - sum((item.share_pct for item in syndications), Decimal("0.0000"))


def update_amounts(funded_deal: FundedDeal, syndications: Sequence[Syndication]) -> None:
    share_pcts = [item.share_pct for item in syndications]
    share_pcts.append(compute_company_share_pct(syndications))
    invested_parts = allocate_amount(funded_deal.funded_amount, share_pcts)
    collected_parts = allocate_amount(funded_deal.collected_amount, share_pcts)
    outstanding_parts = allocate_amount(funded_deal.balance, share_pcts)
    for index, syndication in enumerate(syndications):
        syndication.invested_amount = invested_parts[index]
        syndication.collected_amount = collected_parts[index]
        syndication.outstanding_amount = outstanding_parts[index]
