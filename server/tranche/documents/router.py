from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import StreamingResponse

from tranche.core.dependencies import AppResources, Context, SignInId
from tranche.core.errors import ApiError
from tranche.core.idempotency import IdempotencyGuard, describe_repeat_response
from tranche.core.pagination import Page, PageQuery
from tranche.core.permissions import Permission
from tranche.core.storage import (
    DOWNLOAD_RESPONSES,
    build_download_response,
    delete_file,
    store_file,
)
from tranche.deals.models import Deal
from tranche.documents import service, uploads
from tranche.documents.models import Document
from tranche.documents.schemas import DocumentRead

router = APIRouter(tags=["documents"])


@router.get("/deals/{deal_id}/documents")
async def list_documents(
    context: Context, deal_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[DocumentRead]:
    return await service.list_documents(context, deal_id, query)


@router.post(
    "/deals/{deal_id}/documents",
    status_code=201,
    responses=describe_repeat_response(DocumentRead),
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": uploads.UPLOAD_SCHEMA}},
        }
    },
)
async def upload_document(
    resources: AppResources,
    sign_in_id: SignInId,
    request: Request,
    response: Response,
    deal_id: UUID,
) -> DocumentRead:
    # Access is checked before the body is read, and no transaction is open during the transfer.
    async with resources.database.begin_request(sign_in_id) as context:
        context.user.require_permission(Permission.MANAGE_DEALS)
        deal = await context.get_record(Deal, deal_id)

    storage_path = service.generate_storage_path(deal.workspace_id)
    async with request.form(max_files=1, max_fields=10) as form:
        file = uploads.get_uploaded_file(form)
        body = await uploads.describe_upload(form, file)
        await store_file(resources.storage, storage_path, file.file)

    try:
        async with resources.database.begin_request(sign_in_id) as context:
            context.user.require_permission(Permission.MANAGE_DEALS)
            if await IdempotencyGuard(context, request, response).claim_id(body):
                await service.add_document(context, deal_id, body, storage_path)
            document = await context.get_record(Document, body.id)
    except ApiError:
        await delete_file(resources.storage, storage_path)
        raise
    if document.storage_path != storage_path:
        await delete_file(resources.storage, storage_path)
    return DocumentRead.model_validate(document)


@router.get(
    "/documents/{document_id}/content",
    response_class=StreamingResponse,
    responses=DOWNLOAD_RESPONSES,
)
async def download_document(
    resources: AppResources, sign_in_id: SignInId, document_id: UUID
) -> StreamingResponse:
    async with resources.database.begin_request(sign_in_id) as context:
        document = await context.get_record(Document, document_id)
    return await build_download_response(
        resources.storage, document.storage_path, document.name, document.content_type
    )
