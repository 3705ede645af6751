"""Saves an attachment to the documents of its thread's deal."""

import re
from uuid import UUID, uuid5

from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError
from tranche.core.events import RecordType, publish_record_change
from tranche.core.search import build_search_text
from tranche.documents.models import Document, DocumentKind
from tranche.documents.schemas import DocumentCreate
from tranche.documents.service import add_document
from tranche.inbox.models import EmailAttachment, EmailMessage, EmailThread

NAME_PATTERNS = {
    DocumentKind.STATEMENT: re.compile(r" (statement|stmt|mtd\b|bank\b)"),
    DocumentKind.APPLICATION: re.compile(r" (application|app\b)"),
    DocumentKind.CONTRACT: re.compile(r" (contract|agreement)"),
}


def infer_document_kind(file_name: str) -> DocumentKind:
    words = build_search_text(re.sub(r"[\W_]+", " ", file_name))
    matches = (kind for kind, pattern in NAME_PATTERNS.items() if pattern.search(words))
    return next(matches, DocumentKind.OTHER)


async def save_attachment(context: RequestContext, attachment_id: UUID) -> tuple[Document, bool]:
    """Return the document, and whether it is new. Saving to the same deal again adds nothing."""
    attachment = await context.get_record(EmailAttachment, attachment_id, lock=True)
    message = await context.get_record(EmailMessage, attachment.message_id)
    thread = await context.get_record(EmailThread, message.thread_id)
    if thread.deal_id is None:
        raise ConflictError("thread_not_linked", f"The thread {thread.id} has no dealId.")
    attachment.saved_deal_id = thread.deal_id
    await publish_record_change(context.session, thread.workspace_id, RecordType.THREAD, thread.id)
    document_id = uuid5(attachment.id, str(thread.deal_id))
    if document := await context.find_record(Document, document_id):
        return document, False
    body = DocumentCreate(
        id=document_id,
        name=attachment.name,
        kind=infer_document_kind(attachment.name),
        content_type=attachment.content_type,
        size_bytes=attachment.size_bytes,
    )
    return await add_document(context, thread.deal_id, body, attachment.storage_path), True
