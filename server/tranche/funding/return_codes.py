"""What an ACH return code means, and what the Nacha rules allow after it."""

from datetime import timedelta
from enum import StrEnum
from typing import NamedTuple

MAX_RETRY_COUNT = 2
RETRY_PERIOD = timedelta(days=180)


class NextStep(StrEnum):
    RETRY = "retry"
    REMEDY_ACCOUNT = "remedy_account"
    CORRECT_DETAILS = "correct_details"
    OBTAIN_AUTHORIZATION = "obtain_authorization"
    ASK_BANK = "ask_bank"
    """The code is not in RETURN_CODES."""
    AWAIT_RETRY = "await_retry"
    AWAIT_RELEASE = "await_release"
    """The code allows a retry, but another return has marked the deal "Do not debit"."""
    COLLECT_OTHERWISE = "collect_otherwise"
    """MAX_RETRY_COUNT or RETRY_PERIOD is used up."""
    NONE = "none"
    """The amount was recovered."""


class ReturnCode(NamedTuple):
    reason: str | None
    next_step: NextStep


RETURN_CODES = {
    "R01": ReturnCode("Insufficient funds", NextStep.RETRY),
    "R02": ReturnCode("Account closed", NextStep.REMEDY_ACCOUNT),
    "R03": ReturnCode("No such account", NextStep.CORRECT_DETAILS),
    "R04": ReturnCode("Invalid account number", NextStep.CORRECT_DETAILS),
    "R05": ReturnCode("Not authorized", NextStep.OBTAIN_AUTHORIZATION),
    "R07": ReturnCode("Authorization revoked", NextStep.OBTAIN_AUTHORIZATION),
    "R08": ReturnCode("Payment stopped", NextStep.OBTAIN_AUTHORIZATION),
    "R09": ReturnCode("Uncollected funds", NextStep.RETRY),
    "R10": ReturnCode("Not authorized", NextStep.OBTAIN_AUTHORIZATION),
    "R16": ReturnCode("Account frozen", NextStep.REMEDY_ACCOUNT),
    "R20": ReturnCode("Not a transaction account", NextStep.REMEDY_ACCOUNT),
    "R29": ReturnCode("Not authorized", NextStep.OBTAIN_AUTHORIZATION),
}
UNKNOWN_RETURN_CODE = ReturnCode(None, NextStep.ASK_BANK)


def get_return_code(code: str | None) -> ReturnCode:
    return RETURN_CODES.get(code or "", UNKNOWN_RETURN_CODE)


def is_retryable(code: str | None) -> bool:
    return get_return_code(code).next_step == NextStep.RETRY
