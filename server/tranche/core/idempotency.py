"""Makes a create with a client-generated id safe to repeat."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped

from tranche.core.database import RequestContext
from tranche.core.dependencies import Context, get_resources
from tranche.core.errors import ConflictError
from tranche.core.models import WorkspaceRecord
from tranche.core.schemas import CreateModel
from tranche.core.tokens import compute_keyed_hash


class CreateRequest(WorkspaceRecord):
    __tablename__ = "create_requests"

    request_hash: Mapped[bytes]


@dataclass(frozen=True)
class IdempotencyGuard:
    context: RequestContext
    request: Request
    response: Response

    async def claim_id(self, body: CreateModel) -> bool:
        """Return True for a new `body.id`. For a repeat, set status 200 and return False.

        A concurrent repeat waits on the primary key until the first transaction ends.
        """
        if "id" not in body.model_fields_set:
            return True
        user = self.context.user
        # The dump masks a password, and the key keeps the stored hash from revealing it.
        secrets = [value.get_secret_value() for _, value in body if isinstance(value, SecretStr)]
        content = body.model_dump_json(exclude_defaults=True)
        request_text = f"{user.id} {self.request.url.path} {content} {secrets}"
        settings = (await get_resources(self.request)).settings
        request_hash = compute_keyed_hash(settings.secret_key, "create-request", request_text)
        inserted_id = await self.context.session.scalar(
            insert(CreateRequest)
            .values(workspace_id=user.workspace_id, id=body.id, request_hash=request_hash)
            .on_conflict_do_nothing()
            .returning(CreateRequest.id)
        )
        if inserted_id is not None:
            return True
        first_request = await self.context.get_record(CreateRequest, body.id)
        if first_request.request_hash != request_hash:
            raise ConflictError("id_conflict", f"The id {body.id} was used with other content.")
        self.response.status_code = HTTPStatus.OK
        return False


async def get_idempotency_guard(
    context: Context, request: Request, response: Response
) -> IdempotencyGuard:
    return IdempotencyGuard(context, request, response)


Idempotency = Annotated[IdempotencyGuard, Depends(get_idempotency_guard, scope="function")]


def describe_repeat_response(model: type[Any]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` of a create route."""
    return {200: {"model": model, "description": "The record that an earlier request created"}}
