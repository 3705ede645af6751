from uuid import UUID, uuid4

from sqlalchemy import select

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.pagination import Page, PageQuery, fetch_page
from tranche.deals.models import Deal
from tranche.deals.service import mark_deal_updated
from tranche.documents.models import Document
from tranche.documents.schemas import DocumentCreate, DocumentRead


def generate_storage_path(workspace_id: UUID) -> str:
    return f"{workspace_id}/documents/{uuid4()}"


async def list_documents(
    context: RequestContext, deal_id: UUID, query: PageQuery
) -> Page[DocumentRead]:
    """Newest first."""
    await context.get_record(Deal, deal_id)
    statement = select(*Document.__table__.columns).where(Document.deal_id == deal_id)
    sort_columns = (Document.uploaded_at, Document.id)
    return await fetch_page(
        context.session, statement, query, DocumentRead, sort_columns, descending=True
    )


async def add_document(
    context: RequestContext, deal_id: UUID, body: DocumentCreate, storage_path: str
) -> Document:
    """Add the file that is already stored at `storage_path` to a deal."""
    deal = await context.get_record(Deal, deal_id, lock=True)
    document = Document(
        **body.model_dump(exclude={"sha256"}),
        workspace_id=deal.workspace_id,
        deal_id=deal.id,
        storage_path=storage_path,
        uploaded_at=get_current_time(),
    )
    context.session.add(document)
    await mark_deal_updated(context.session, deal, document.uploaded_at)
    return document
