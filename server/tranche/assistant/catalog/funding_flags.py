"""Conditions that a funding meets. Reading any of them needs funding access."""

from functools import partial

from tranche.assistant.catalog.definitions import Entity, Field, FieldType
from tranche.assistant.catalog.subqueries import has_row
from tranche.funding import expressions
from tranche.funding.models import FundedDeal, Syndication

funding_flag = partial(Field, entity=Entity.FUNDING, type=FieldType.FLAG)

FUNDING_FLAGS = (
    funding_flag(
        "is_active",
        label="with a balance left",
        negated_label="that are paid off",
        expression=expressions.IS_ACTIVE,
        companions=("balance",),
        synonyms="still paying, still has|have balance",
    ),
    funding_flag(
        "has_returns",
        label="with a returned payment",
        negated_label="with no returned payment",
        expression=FundedDeal.last_returned_on.is_not(None),
        companions=("return_count",),
    ),
    funding_flag(
        "is_in_returns",
        label="in Returns",
        negated_label="not in Returns",
        expression=lambda scope: expressions.match_in_returns(scope.today),
        companions=("arrears", "consecutive_returns"),
        note="A deal is in Returns while it has a returned payment and arrears.",
        synonyms="in returns status?",
    ),
    funding_flag(
        "is_renewal_ready",
        label="ready for renewal",
        negated_label="not ready for renewal",
        expression=lambda scope: expressions.match_renewal_ready(scope.today),
        companions=("percent_paid", "balance"),
        note="Renewal ready is at least 50% paid, with a balance left and no return in 30 days.",
        synonyms="renewal|refi|renew ready|eligible|candidate|opportunity|prospect?, renewable,"
        " ready|eligible|up|due|qualify|qualified|candidate for|to renewal|renew|refi,"
        " ripe|good|prime|eligibility for renewal|refi, can|could we|i? be? renew|renewed|refi,"
        " reup|reload|refinance|topup ready|eligible|candidate?, re up ready|eligible|candidate?,"
        " ready|eligible|up|due|ripe|qualify|candidate for|to more money|funding,"
        " ready|eligible|up|due|ripe|qualify for|to re up,"
        " ready|eligible|up|due|ripe|qualify for|to reup|refinance|refinancing|reload,"
        " ready|eligible|qualify for another|second advance|loan,"
        " renewal eligibility|pipeline|list|target, eligible",
    ),
    funding_flag(
        "is_do_not_debit",
        label="marked Do not debit",
        negated_label="not marked Do not debit",
        expression=FundedDeal.do_not_debit,
        companions=("balance",),
        synonyms="do not debit, not debit|pull, dnd, can|should we|i not debit|pull,"
        " not be? debited|pulled, no debit|pull, debit|ach block|blocked|hold,"
        " blocked from debit|debiting, not allowed to debit|pull, not pull from, not debiting,"
        " not supposed to debit|pull, no longer allowed to debit|pull, no longer debit|pull",
    ),
    funding_flag(
        "is_syndicated",
        label="that are syndicated",
        negated_label="that are not syndicated",
        expression=has_row(Syndication),
    ),
)
