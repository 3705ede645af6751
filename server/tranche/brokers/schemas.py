from uuid import UUID

from tranche.core.pagination import PageQuery
from tranche.core.schemas import (
    CreateModel,
    Email,
    Name,
    ResponseModel,
    SearchText,
    UpdateModel,
    declare_optional,
)


class BrokerCreate(CreateModel):
    name: Name
    email: Email


class BrokerUpdate(UpdateModel):
    name: Name = declare_optional()
    email: Email = declare_optional()


class BrokerQuery(PageQuery):
    search: SearchText = ""


class BrokerRead(ResponseModel):
    id: UUID
    workspace_id: UUID
    name: str
    email: str
