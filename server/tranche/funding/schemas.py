from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    StringConstraints,
    WithJsonSchema,
    field_validator,
)
from pydantic_core import PydanticCustomError

from tranche.core.money import PositiveMoney
from tranche.core.pagination import Page, PageQuery
from tranche.core.schemas import (
    CreateModel,
    Date,
    Name,
    PastTimestamp,
    RequestModel,
    ResponseModel,
    SearchText,
)
from tranche.funding.models import PaymentStatus
from tranche.funding.return_codes import NextStep
from tranche.funding.shares import FULL_SHARE_PCT
from tranche.underwriting.models import PaymentFrequency

MAX_PARTICIPANT_COUNT = 100


def remove_percent_sign(value: Any) -> Any:
    return value.strip().removesuffix("%").strip() if isinstance(value, str) else value


ReturnCodeText = Annotated[
    str, StringConstraints(pattern=r"^[Rr][0-9]{2}$"), AfterValidator(str.upper)
]
SharePct = Annotated[
    Decimal,
    Field(gt=0, le=FULL_SHARE_PCT, decimal_places=4),
    BeforeValidator(remove_percent_sign),
    AfterValidator(lambda share_pct: round(share_pct, 4)),
    WithJsonSchema({"type": "string", "examples": ["12.5"]}),
]


class FundingCreate(CreateModel):
    offer_id: UUID
    funded_at: Date
    changed_at: PastTimestamp | None = Field(
        default=None,
        description="The time of the status change, for an admin who imports history.",
    )


class FundingFilter(StrEnum):
    ACTIVE = "active"
    RETURNS = "returns"
    RENEWAL_READY = "renewal_ready"
    PAID_OFF = "paid_off"


class FundedDealQuery(PageQuery):
    search: SearchText = ""
    funding_filter: FundingFilter | None = None


class FundedDealRead(ResponseModel):
    deal_id: UUID
    offer_id: UUID
    merchant_name: str
    merchant_phone: str | None
    funded_at: date
    funded_amount: Decimal
    factor_rate: Decimal
    term_days: int
    frequency: PaymentFrequency
    payback_amount: Decimal
    payment_amount: Decimal
    payment_count: int
    collected_amount: Decimal
    balance: Decimal = Field(description="Negative when overpaid")
    percent_paid: Decimal = Field(description="Rounded down to two decimals")
    arrears: Decimal
    paid_off_on: date | None
    in_returns: bool
    do_not_debit: bool
    consecutive_returns: int
    return_code: str | None = Field(description="The code behind doNotDebit, or else the latest")
    renewal_ready: bool


class NextPayment(ResponseModel):
    id: UUID
    due_date: date
    amount: Decimal


class FundedDealDetail(FundedDealRead):
    return_reason: str | None
    next_payment: NextPayment | None
    projected_payoff_date: date | None


class FundingSummary(ResponseModel):
    month: date = Field(description="The first day of the workspace's current month")
    outstanding: Decimal
    collected_this_month: Decimal
    returned_this_month: Decimal
    returned_count_this_month: int
    funded_deal_count: int
    in_returns_count: int


class PaymentUpdate(RequestModel):
    status: PaymentStatus
    return_code: ReturnCodeText | None = None
    effective_date: Date | None = Field(default=None, description="Defaults to today")


class PaymentCreate(CreateModel, PaymentUpdate):
    amount: PositiveMoney
    due_date: Date
    original_payment_id: UUID | None = Field(
        default=None,
        description="A returned payment. For a returned retry, the first return is stored.",
    )


class PaymentQuery(PageQuery):
    status: list[PaymentStatus] = Field(default=[], max_length=100)
    order: Literal["asc", "desc"] = Field(default="asc", description="By due date")
    around_payment_id: UUID | None = Field(
        default=None, description="Start the first page a few rows before this payment"
    )


class ReturnDetails(ResponseModel):
    reason: str | None = Field(description="Null for a code that the server does not know")
    next_step: NextStep
    remaining_retry_count: int
    retry_deadline: date | None


class PaymentColumns(ResponseModel):
    id: UUID
    deal_id: UUID
    number: int
    is_extra: bool
    original_payment_id: UUID | None
    due_date: date
    amount: Decimal
    status: PaymentStatus
    return_code: str | None
    cleared_at: datetime | None
    returned_at: datetime | None


class PaymentRead(PaymentColumns):
    is_due: bool = Field(description="Scheduled, on a deal that has a balance left")
    is_overdue: bool
    return_details: ReturnDetails | None


class PaymentPage(Page[PaymentRead]):
    skipped_count: int = Field(description="The rows that aroundPaymentId left before this page")


class PaymentChangeRead(ResponseModel):
    id: UUID
    actor_id: UUID
    actor_name: str
    previous_status: PaymentStatus | None
    status: PaymentStatus
    effective_date: date
    changed_at: datetime


class PaymentDetail(PaymentRead):
    changes: list[PaymentChangeRead] = Field(description="Oldest first")


class SyndicationWrite(RequestModel):
    participant_name: Name
    share_pct: SharePct


class SyndicationsUpdate(RequestModel):
    items: list[SyndicationWrite] = Field(max_length=MAX_PARTICIPANT_COUNT)

    @field_validator("items")
    @classmethod
    def check_items(cls, items: list[SyndicationWrite]) -> list[SyndicationWrite]:
        if sum(item.share_pct for item in items) > FULL_SHARE_PCT:
            raise PydanticCustomError("shares_exceed_total", "sharePct must total at most 100")
        if len({item.participant_name.casefold() for item in items}) < len(items):
            raise PydanticCustomError("duplicate_participant", "A participantName is repeated")
        return items


class ShareRead(ResponseModel):
    share_pct: Decimal
    invested_amount: Decimal
    collected_amount: Decimal
    outstanding_amount: Decimal


class SyndicationRead(ShareRead):
    id: UUID
    deal_id: UUID
    participant_name: str


class SyndicationList(Page[SyndicationRead]):
    company: ShareRead = Field(description="What the participants do not hold")
