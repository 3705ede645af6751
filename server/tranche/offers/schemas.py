from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, WithJsonSchema

from tranche.core.money import PositiveMoney
from tranche.core.schemas import (
    CreateModel,
    PastTimestamp,
    RequestModel,
    ResponseModel,
    UpdateModel,
    declare_optional,
)
from tranche.offers.models import (
    MAX_FACTOR_RATE,
    MAX_TERM_DAYS,
    MIN_FACTOR_RATE,
    MIN_TERM_DAYS,
    OfferStatus,
)
from tranche.underwriting.models import PaymentFrequency
from tranche.underwriting.schemas import PaymentLoadRead

FactorRate = Annotated[
    Decimal,
    Field(ge=MIN_FACTOR_RATE, le=MAX_FACTOR_RATE, decimal_places=4),
    AfterValidator(lambda rate: rate.quantize(Decimal("0.0001"))),
    WithJsonSchema(
        {
            "type": "string",
            "description": f"From {MIN_FACTOR_RATE} to {MAX_FACTOR_RATE}",
            "examples": ["1.35"],
        }
    ),
]
TermDays = Annotated[int, Field(ge=MIN_TERM_DAYS, le=MAX_TERM_DAYS, description="Banking days")]


class OfferTerms(RequestModel):
    amount: PositiveMoney
    factor_rate: FactorRate
    term_days: TermDays
    frequency: PaymentFrequency = PaymentFrequency.DAILY


class OfferCreate(OfferTerms, CreateModel):
    status: OfferStatus = OfferStatus.DRAFT
    created_at: PastTimestamp | None = None


class OfferUpdate(UpdateModel):
    amount: PositiveMoney = declare_optional()
    factor_rate: FactorRate = declare_optional()
    term_days: TermDays = declare_optional()
    frequency: PaymentFrequency = declare_optional()
    status: OfferStatus = declare_optional()
    created_at: PastTimestamp = declare_optional()


class OfferTermsRead(ResponseModel):
    amount: Decimal
    factor_rate: Decimal
    term_days: int
    frequency: PaymentFrequency


class OfferPreview(OfferTermsRead):
    payback_amount: Decimal
    payment_count: int
    payment: Decimal
    last_payment: Decimal
    payment_load: PaymentLoadRead = Field(description="Of the existing positions and this offer")
    existing_load_pct: Decimal | None = Field(description="Of the existing positions alone")


class StoredOffer(OfferTermsRead):
    id: UUID
    deal_id: UUID
    status: OfferStatus
    created_at: datetime


class OfferRead(OfferPreview, StoredOffer):
    pass
