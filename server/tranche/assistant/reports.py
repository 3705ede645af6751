"""The deal summary and the offer what-if, whose figures come from the features' own services."""

from dataclasses import replace
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import select

from tranche.assistant.answers import (
    Answer,
    AnswerResult,
    ColumnType,
    DisplayType,
    Outcome,
    ResultColumn,
    ResultRow,
)
from tranche.assistant.catalog.deal_fields import STATUS_CHOICES
from tranche.assistant.execution.layout import get_single_value
from tranche.assistant.query import Query
from tranche.assistant.wording.formats import (
    build_cell,
    count_noun,
    format_bold,
    format_date,
    format_value,
    join_words,
)
from tranche.core.database import RequestContext
from tranche.core.errors import InvalidFieldError
from tranche.core.pagination import PageQuery
from tranche.core.permissions import Permission
from tranche.deals.models import Deal
from tranche.deals.queries import get_deal
from tranche.funding.queries import get_funded_deal_detail
from tranche.offers import models as offer_models
from tranche.offers.schemas import OfferRead, OfferTerms
from tranche.offers.service import build_preview, list_offers
from tranche.underwriting.payment_load import PaymentLoad
from tranche.underwriting.risk_flags import RiskFlagType
from tranche.underwriting.schemas import RiskFlagRead
from tranche.underwriting.service import get_analysis, get_payment_load, load_positions

MAX_DESCRIBED_OFFER_COUNT = 3
RISK_FLAG_TEMPLATES = {
    RiskFlagType.PAYMENT_LOAD: "payment load of {value}% (limit {limit}%)",
    RiskFlagType.NSF_COUNT: "{value} NSFs in the latest 3 months (limit {limit})",
    RiskFlagType.NEGATIVE_DAYS: "{value} negative days in the latest 3 months (limit {limit})",
    RiskFlagType.POSITION_COUNT: "{value} positions (limit {limit})",
    RiskFlagType.FALLING_DEPOSITS: "deposits down {value} months in a row",
}
INVALID_TERMS = (
    f"Those terms don’t make an offer. The factor rate runs from {offer_models.MIN_FACTOR_RATE} to"
    f" {offer_models.MAX_FACTOR_RATE}, the term from {offer_models.MIN_TERM_DAYS} to"
    f" {offer_models.MAX_TERM_DAYS} banking days, and the amount must be under $100,000,000 and"
    " large enough for every payment."
)


class Metric(NamedTuple):
    label: str
    type: ColumnType
    value: Any


def build_metric_result(metrics: list[Metric], deal_id: UUID | None) -> AnswerResult:
    return AnswerResult(
        display_type=DisplayType.METRIC,
        columns=[ResultColumn(label=metric.label, type=metric.type) for metric in metrics],
        rows=[
            ResultRow(
                cells=[build_cell(metric.value, metric.type) for metric in metrics], deal_id=deal_id
            )
        ],
    )


def format_money(amount: Decimal) -> str:
    return format_value(amount, ColumnType.MONEY)


def format_percent(percent: Decimal | None) -> str:
    return format_value(percent, ColumnType.PERCENT)


async def list_merchant_deal_ids(context: RequestContext, merchant_name: str) -> list[UUID]:
    """Latest first."""
    statement = select(Deal.id).where(Deal.merchant_name == merchant_name)
    return list(await context.session.scalars(statement.order_by(Deal.created_at.desc(), Deal.id)))


def describe_risk_flag(flag: RiskFlagRead) -> str:
    value, limit = (format_value(item, ColumnType.NUMBER) for item in (flag.value, flag.limit))
    return RISK_FLAG_TEMPLATES[flag.type].format(value=value, limit=limit)


def describe_offer(offer: OfferRead) -> str:
    factor_rate = format_value(offer.factor_rate, ColumnType.FACTOR)
    terms = f"{format_money(offer.amount)} at {factor_rate} over {offer.term_days} days"
    return f"{terms} ({offer.status})"


async def add_projected_payoff(context: RequestContext, answer: Answer) -> Answer:
    """Add the Funding tab's payoff date to an answer that lists one deal's last payment."""
    deal_ids = [row.deal_id for row in answer.result.rows if row.deal_id] if answer.result else []
    if len(deal_ids) != 1:
        return answer
    payoff_date = (await get_funded_deal_detail(context, deal_ids[0])).projected_payoff_date
    if payoff_date is None:
        return answer
    text = f"Payoff is projected for {format_bold(format_date(payoff_date))}."
    return replace(answer, content=f"{answer.content} {text}")


async def summarize_funding(context: RequestContext, deal_id: UUID) -> tuple[str, list[Metric]]:
    funding = await get_funded_deal_detail(context, deal_id)
    text = f"Funded {format_money(funding.funded_amount)} on {format_date(funding.funded_at)}"
    if funding.projected_payoff_date:
        text += f", with {format_bold(format_money(funding.balance))} left"
        text += f" and payoff projected for {format_date(funding.projected_payoff_date)}."
    else:
        text += ", and paid off."
    text += f" Arrears are {format_bold(format_money(funding.arrears))}." if funding.arrears else ""
    text += " It is marked Do not debit." if funding.do_not_debit else ""
    return text, [
        Metric("Outstanding balance", ColumnType.MONEY, funding.balance),
        Metric("Paid", ColumnType.PERCENT, funding.percent_paid),
    ]


async def summarize_deal(context: RequestContext, deal_ids: list[UUID]) -> Answer:
    deal = await get_deal(context, deal_ids[0])
    analysis = await get_analysis(context, deal.id)
    positions = await load_positions(context, deal.id)
    load = await get_payment_load(context, deal.id)
    offers = (await list_offers(context, deal.id, PageQuery())).items
    status = STATUS_CHOICES[deal.status].label
    assignee = f"assigned to {deal.assignee_name}" if deal.assignee_name else "unassigned"
    lines = [
        f"{format_bold(deal.merchant_name)} is {format_bold(status.lower())}:"
        f" {format_money(deal.amount_requested)} requested through {deal.broker_name}, {assignee}."
    ]
    metrics = [
        Metric("Status", ColumnType.TEXT, status),
        Metric("Requested", ColumnType.MONEY, deal.amount_requested),
    ]
    if averages := analysis.averages:
        months = count_noun(averages.month_count, "month")
        metrics += [
            Metric("Avg monthly deposits", ColumnType.MONEY, averages.avg_monthly_deposits),
            Metric("Avg daily balance", ColumnType.MONEY, averages.avg_daily_balance),
            Metric(f"NSFs, {months}", ColumnType.NUMBER, averages.nsf_count),
            Metric(f"Negative days, {months}", ColumnType.NUMBER, averages.negative_days),
        ]
    else:
        lines.append("No complete bank statement is on file.")
    metrics.append(Metric("Positions", ColumnType.NUMBER, len(positions)))
    metrics += [Metric("Payment load", ColumnType.PERCENT, load.pct)] if positions else []
    if flags := [describe_risk_flag(flag) for flag in analysis.risk_flags]:
        lines.append(f"Risk flags: {join_words(flags)}.")
    elif averages:
        lines.append("No risk flags.")
    described = [describe_offer(offer) for offer in offers[:MAX_DESCRIBED_OFFER_COUNT]]
    described += ["earlier ones"] if len(offers) > len(described) else []
    lines.append(f"Offers: {join_words(described) or 'none'}.")
    used_permissions = context.user.permissions & {Permission.UNDERWRITE}
    if deal.has_funding and Permission.ACCESS_FUNDING in context.user.permissions:
        funding_text, funding_metrics = await summarize_funding(context, deal.id)
        lines.append(funding_text)
        metrics += funding_metrics
        used_permissions |= {Permission.ACCESS_FUNDING}
    if len(deal_ids) > 1:
        lines.append(f"This is the latest of {len(deal_ids):,} deals under that name.")
    return Answer(
        "\n".join(lines),
        Outcome.ANSWERED,
        result=build_metric_result(metrics, deal.id),
        used_permissions=used_permissions,
    )


def describe_load(merchant_name: str, existing: PaymentLoad, combined_pct: Decimal | None) -> str:
    if combined_pct is None:
        return f"{merchant_name} has no deposits on file, so the payment load is unknown."
    return (
        f"That takes the payment load of {merchant_name} from {format_percent(existing.pct)} to"
        f" {format_bold(format_percent(combined_pct))} of average monthly deposits,"
        f" {'over' if combined_pct > existing.max_pct else 'within'} your limit of"
        f" {format_percent(existing.max_pct)}. The credit decision is yours."
    )


async def preview_terms(context: RequestContext, query: Query, deal_id: UUID | None) -> Answer:
    no_load = PaymentLoad(Decimal(0), None, Decimal(0))
    existing = await get_payment_load(context, deal_id) if deal_id else no_load
    stated = query.terms.model_dump(exclude_none=True) if query.terms else {}
    try:
        # The payback is the same for any term.
        preview = build_preview(OfferTerms.model_validate({"term_days": 1} | stated), existing)
    except (ValidationError, InvalidFieldError):
        return Answer(INVALID_TERMS, Outcome.REFUSED)
    text = f"The payback is {format_bold(format_money(preview.payback_amount))}"
    metrics = [Metric("Payback", ColumnType.MONEY, preview.payback_amount)]
    if "term_days" not in stated:
        text += ". The payment depends on the term."
        return Answer(text, Outcome.ANSWERED, result=build_metric_result(metrics, deal_id))
    text += (
        f", in {count_noun(preview.payment_count, f'{preview.frequency} payment')} of"
        f" {format_bold(f'${preview.payment:,}')}"
    )
    text += (
        "."
        if preview.last_payment == preview.payment
        else f" (the last is ${preview.last_payment:,})."
    )
    label = f"{preview.frequency.capitalize()} payment"
    metrics.append(Metric(label, ColumnType.MONEY, preview.payment))
    if merchant_name := get_single_value(query, "merchant"):
        text += f" {describe_load(merchant_name, existing, preview.payment_load.pct)}"
        metrics += [
            Metric("Payment load now", ColumnType.PERCENT, existing.pct),
            Metric("With this offer", ColumnType.PERCENT, preview.payment_load.pct),
        ]
    return Answer(text, Outcome.ANSWERED, result=build_metric_result(metrics, deal_id))


async def run_deal_report(context: RequestContext, query: Query) -> Answer:
    merchant_name = get_single_value(query, "merchant")
    deal_ids = await list_merchant_deal_ids(context, merchant_name) if merchant_name else []
    if merchant_name and not deal_ids:
        return Answer(f"There is no deal for {merchant_name} any more.", Outcome.REFUSED)
    if query.terms:
        return await preview_terms(context, query, deal_ids[0] if deal_ids else None)
    return await summarize_deal(context, deal_ids)
