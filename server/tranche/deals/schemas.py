from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tranche.core.money import PositiveMoney
from tranche.core.pagination import PageQuery
from tranche.core.schemas import (
    CreateModel,
    Date,
    Name,
    PastTimestamp,
    ResponseModel,
    SearchText,
    UpdateModel,
    declare_optional,
)
from tranche.deals.models import DealStatus

PhoneNumber = Annotated[
    str, StringConstraints(pattern=r"^\+?[0-9 ().-]{7,25}( ?(?i:x|ext\.?) ?[0-9]{1,6})?$")
]


class DealCreate(CreateModel):
    merchant_name: Name
    broker_id: UUID
    amount_requested: PositiveMoney
    assignee_id: UUID | None = None
    merchant_phone: PhoneNumber | None = None
    created_at: PastTimestamp | None = None


class DealUpdate(UpdateModel):
    merchant_name: Name = declare_optional()
    broker_id: UUID = declare_optional()
    amount_requested: PositiveMoney = declare_optional()
    assignee_id: UUID | None = declare_optional()
    merchant_phone: PhoneNumber | None = declare_optional()
    created_at: PastTimestamp = declare_optional()


class DealQuery(PageQuery):
    search: SearchText = ""
    status: list[DealStatus] = Field(default=[], max_length=100)
    broker_id: UUID | None = None
    assignee_id: UUID | None = None
    created_from: Date | None = Field(default=None, description="In the workspace's time zone")
    created_to: Date | None = Field(default=None, description="Inclusive")


class DealRead(ResponseModel):
    id: UUID
    workspace_id: UUID
    merchant_name: str
    merchant_phone: str | None
    broker_id: UUID
    broker_name: str
    assignee_id: UUID | None
    assignee_name: str | None
    status: DealStatus
    has_funding: bool
    amount_requested: Decimal
    created_at: datetime
    updated_at: datetime


class StatusChangeCreate(CreateModel):
    status: DealStatus
    expected_status: DealStatus
    reason: str | None = Field(default=None, max_length=1000)
    changed_at: PastTimestamp | None = Field(
        default=None, description="For an admin who imports history. Notifies nobody."
    )


class StatusChangeRead(ResponseModel):
    id: UUID
    deal_id: UUID
    actor_id: UUID
    actor_name: str
    previous_status: DealStatus
    status: DealStatus
    reason: str | None
    changed_at: datetime
