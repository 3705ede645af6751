from decimal import Decimal
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, SecretStr, StringConstraints
from pydantic_core import PydanticCustomError

from tranche.core.pagination import PageQuery
from tranche.core.permissions import Permission, Role
from tranche.core.schemas import (
    CreateModel,
    Email,
    Name,
    RequestModel,
    ResponseModel,
    SearchText,
    UpdateModel,
    declare_optional,
)

MAX_PASSWORD_LENGTH = 256

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name == "localtime" or name not in get_time_zone_names():
        raise PydanticCustomError("unknown_time_zone", "Expected an IANA name: America/Chicago")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Domain = Annotated[
    str, StringConstraints(to_lower=True, max_length=253, pattern=r"^([\w-]+\.)+[\w-]+$")
]
NewPassword = Annotated[SecretStr, Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
RiskLimit = Annotated[int, Field(ge=0, le=1000)]


class WorkspaceCreate(RequestModel):
    name: Name
    funding_enabled: bool
    admin_email: Email
    admin_name: Name
    admin_password: NewPassword | None = None


class WorkspaceUpdate(UpdateModel):
    name: Name = declare_optional()
    funding_enabled: bool = declare_optional()
    time_zone: TimeZoneName = declare_optional()
    google_domain: Domain | None = declare_optional()
    max_payment_load_pct: Annotated[Decimal, Field(gt=0, le=100, decimal_places=2)] = (
        declare_optional()
    )
    max_nsf_count: RiskLimit = declare_optional()
    max_negative_days: RiskLimit = declare_optional()
    max_position_count: RiskLimit = declare_optional()


class WorkspaceRead(ResponseModel):
    id: UUID
    name: str
    funding_enabled: bool
    time_zone: str
    google_domain: str | None
    max_payment_load_pct: Decimal
    max_nsf_count: int
    max_negative_days: int
    max_position_count: int


class UserCreate(CreateModel):
    email: Email
    name: Name
    role: Role
    active: bool = True
    password: NewPassword | None = None


class UserUpdate(UpdateModel):
    email: Email = declare_optional()
    name: Name = declare_optional()
    role: Role = declare_optional()
    active: bool = declare_optional()
    password: NewPassword = declare_optional()


class UserQuery(PageQuery):
    search: SearchText = ""
    active: bool | None = None


class UserRead(ResponseModel):
    id: UUID
    workspace_id: UUID
    email: str
    name: str
    role: Role
    active: bool


class Profile(ResponseModel):
    user: UserRead
    workspace: WorkspaceRead
    permissions: list[Permission]
