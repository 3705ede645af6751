"""Base classes and field types of request and response bodies."""

from datetime import UTC, date, datetime, timedelta
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from tranche.core.clock import get_current_time

MAX_CLOCK_SKEW = timedelta(minutes=5)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class RequestModel(BaseModel):
    """A body or query. An unknown field is refused, because ignoring it would lose input."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", str_strip_whitespace=True
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        if isinstance(value, str) and "\0" in value:
            raise PydanticCustomError("nul_character", "Text must not contain U+0000")
        return value


class CreateModel(RequestModel):
    """The body of a create. A client that supplies `id` can repeat the request safely."""

    id: UUID = Field(default_factory=uuid4)


class UpdateModel(RequestModel):
    """The body of a PATCH. Declare each field with `declare_optional()`."""

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set}

    def get_differences(self, record: object) -> dict[str, Any]:
        """Return the changes whose values differ from those of `record`."""
        changes = self.get_changes()
        return {name: value for name, value in changes.items() if value != getattr(record, name)}


def declare_optional() -> Any:
    """Let a field be absent without letting it be null."""
    return Field(default_factory=lambda: None)


def collapse_whitespace(value: str) -> str:
    return " ".join(value.split())


def reject_future_time(value: datetime) -> datetime:
    if value > get_current_time() + MAX_CLOCK_SKEW:
        raise PydanticCustomError("future_time", "The time must not be in the future")
    return value


Name = Annotated[
    str, StringConstraints(min_length=1, max_length=200), AfterValidator(collapse_whitespace)
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
SearchText = Annotated[str, StringConstraints(max_length=200)]
Date = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2199, 12, 31))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
]
PastTimestamp = Annotated[Timestamp, AfterValidator(reject_future_time)]
