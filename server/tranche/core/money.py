"""Dollar amounts: parsing, limits and rounding."""

import re
from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Any

from pydantic import AfterValidator, BeforeValidator, Field, WithJsonSchema
from pydantic_core import PydanticCustomError

CENT = Decimal("0.01")
MONEY_LIMIT = Decimal(100_000_000)
MULTIPLIERS = {"": 1, "k": 1_000, "m": 1_000_000, "mm": 1_000_000}
AMOUNT_PATTERN = re.compile(
    r"(?P<sign>-?)\$?\s*(?P<number>(\d{1,3}(,\d{3}){1,5}|\d{1,18})(\.\d{0,8})?|\.\d{1,8})"
    r"\s*(?P<suffix>k|mm?|)"
)


def round_to_cent(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)


def parse_amount(text: str) -> Decimal | None:
    """Read "60k", "60,000" or "$60,000.00". Return None for any other form, such as "60,00"."""
    match = AMOUNT_PATTERN.fullmatch(text.strip().lower())
    if match is None:
        return None
    return Decimal(match["sign"] + match["number"].replace(",", "")) * MULTIPLIERS[match["suffix"]]


def validate_amount_text(value: Any) -> Any:
    if not isinstance(value, str):
        return value
    amount = parse_amount(value)
    if amount is None:
        raise PydanticCustomError("invalid_amount", "Expected an amount such as 60000.00 or 60k")
    return amount


def reject_negative_amount(amount: Decimal) -> Decimal:
    if amount < 0:
        raise PydanticCustomError("negative_amount", "The amount must not be negative")
    return amount


def reject_zero_amount(amount: Decimal) -> Decimal:
    if amount == 0:
        raise PydanticCustomError("zero_amount", "The amount must be greater than 0")
    return amount


SignedMoney = Annotated[
    Decimal,
    Field(gt=-MONEY_LIMIT, lt=MONEY_LIMIT, decimal_places=2),
    BeforeValidator(validate_amount_text),
    AfterValidator(round_to_cent),
    WithJsonSchema({"type": "string", "examples": ["60000.00"]}),
]
Money = Annotated[SignedMoney, AfterValidator(reject_negative_amount)]
PositiveMoney = Annotated[Money, AfterValidator(reject_zero_amount)]
