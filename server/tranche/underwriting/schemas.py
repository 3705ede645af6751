from datetime import date
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, field_validator
from pydantic_core import PydanticCustomError

from tranche.core.money import Money, PositiveMoney, SignedMoney
from tranche.core.pagination import Page
from tranche.core.schemas import Date, Name, RequestModel, ResponseModel
from tranche.underwriting.models import PaymentFrequency
from tranche.underwriting.risk_flags import RiskFlagType

MAX_MONTH_COUNT = 120
MAX_POSITION_COUNT = 30


def complete_month_text(value: Any) -> Any:
    is_year_and_month = isinstance(value, str) and len(value) == len("YYYY-MM")
    return f"{value}-01" if is_year_and_month else value


Month = Annotated[
    Date, BeforeValidator(complete_month_text), AfterValidator(lambda day: day.replace(day=1))
]


class MonthWrite(RequestModel):
    month: Month = Field(description="YYYY-MM, or any date in the month")
    deposits: Money
    avg_daily_balance: SignedMoney
    nsf_count: int = Field(ge=0, le=10_000)
    negative_days: int = Field(ge=0, le=31)
    is_partial: bool = False


class AnalysisWrite(RequestModel):
    months: list[MonthWrite] = Field(max_length=MAX_MONTH_COUNT)

    @field_validator("months")
    @classmethod
    def reject_duplicate_month(cls, months: list[MonthWrite]) -> list[MonthWrite]:
        if len({item.month for item in months}) < len(months):
            raise PydanticCustomError("duplicate_month", "Each month must appear once")
        return months


class MonthRead(ResponseModel):
    month: date
    deposits: Decimal
    avg_daily_balance: Decimal
    nsf_count: int
    negative_days: int
    is_partial: bool


class AveragesRead(ResponseModel):
    """Averages and totals over the latest `monthCount` complete months, up to six."""

    month_count: int
    avg_monthly_deposits: Decimal
    avg_daily_balance: Decimal
    nsf_count: int
    negative_days: int


class RiskFlagRead(ResponseModel):
    """`value` exceeds `limit`. Both are percentages for payment_load, and counts otherwise."""

    type: RiskFlagType
    value: Decimal
    limit: Decimal


class AnalysisRead(ResponseModel):
    deal_id: UUID
    months: list[MonthRead] = Field(description="Oldest first")
    averages: AveragesRead | None
    risk_flags: list[RiskFlagRead]


class PaymentLoadRead(ResponseModel):
    monthly_cost: Decimal
    avg_monthly_deposits: Decimal | None
    pct: Decimal | None = Field(description="Null when the deal has no deposits on file")
    max_pct: Decimal
    is_over_limit: bool


class PositionWrite(RequestModel):
    funder_name: Name
    payment: PositiveMoney
    frequency: PaymentFrequency
    est_balance: Money


class PositionsWrite(RequestModel):
    items: list[PositionWrite] = Field(max_length=MAX_POSITION_COUNT)


class PositionRead(ResponseModel):
    id: UUID
    deal_id: UUID
    ordinal: int
    funder_name: str
    payment: Decimal
    frequency: PaymentFrequency
    est_balance: Decimal


class PositionPage(Page[PositionRead]):
    payment_load: PaymentLoadRead
