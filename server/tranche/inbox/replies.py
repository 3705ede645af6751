"""Stores a user's reply, and puts it in the outbox."""

from datetime import timedelta
from email.utils import make_msgid
from uuid import UUID

from anyascii import anyascii
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import ConflictError, InvalidFieldError
from tranche.core.outbox import OutboxMessage
from tranche.core.settings import Settings
from tranche.deals.models import Deal
from tranche.deals.participants import add_participants
from tranche.inbox import composition
from tranche.inbox.mailbox import find_mailbox_address
from tranche.inbox.models import DeliveryStatus, Direction, EmailMessage, EmailThread, MessageKind
from tranche.inbox.parsing.message import limit_references
from tranche.inbox.schemas import ReplyCreate, ReplyPreview
from tranche.inbox.summary import summarize_thread
from tranche.inbox.threads import add_message

# After this long, a user should hear that the broker has no answer, and can choose to resend.
DELIVERY_TIMEOUT = timedelta(hours=6)


async def find_answerable_message(context: RequestContext, thread_id: UUID) -> EmailMessage | None:
    """Return the last incoming regular message, or else the last automatic reply."""
    for kind in (MessageKind.REGULAR, MessageKind.AUTO_REPLY):
        message = await context.session.scalar(
            select(EmailMessage)
            .filter_by(thread_id=thread_id, direction=Direction.IN, kind=kind)
            .order_by(EmailMessage.sent_at.desc(), EmailMessage.id.desc())
            .limit(1)
        )
        if message:
            return message
    return None


async def get_own_address(context: RequestContext, settings: Settings) -> str:
    address = await find_mailbox_address(context.session, context.user.workspace_id)
    return address or settings.mail_from.email


async def preview_reply(
    context: RequestContext, settings: Settings, answered: EmailMessage | None
) -> ReplyPreview | None:
    if answered is None:
        return None
    own_addresses = {await get_own_address(context, settings), settings.mail_from.email}
    recipients = composition.resolve_recipients(answered, own_addresses)
    if not recipients.to:
        return None
    return ReplyPreview(
        in_reply_to_id=answered.id,
        to=recipients.to,
        cc=recipients.cc,
        quoted_text=composition.quote_message(answered, context.user.time_zone),
    )


async def find_answered_message(
    context: RequestContext, thread_id: UUID, message_id: UUID | None
) -> EmailMessage | None:
    if message_id is None:
        return await find_answerable_message(context, thread_id)
    message = await context.find_record(EmailMessage, message_id)
    if message is None or message.thread_id != thread_id:
        raise InvalidFieldError(
            "inReplyToId", "unknown_message", f"The thread has no message with the id {message_id}"
        )
    return message


async def create_reply(
    context: RequestContext, settings: Settings, thread_id: UUID, body: ReplyCreate
) -> EmailMessage:
    """Store the reply as sending. `queue_reply` hands it to the worker."""
    thread = await context.get_record(EmailThread, thread_id, lock=True)
    answered = await find_answered_message(context, thread_id, body.in_reply_to_id)
    preview = await preview_reply(context, settings, answered)
    if answered is None or preview is None:
        raise InvalidFieldError("inReplyToId", "no_recipient", "There is no address to reply to")
    own_address = await get_own_address(context, settings)
    reply = EmailMessage(
        id=body.id,
        direction=Direction.OUT,
        kind=MessageKind.REGULAR,
        internet_message_id=make_msgid(domain=anyascii(own_address.rpartition("@")[2])),
        reference_ids=limit_references(
            list(filter(None, [*answered.reference_ids, answered.internet_message_id]))
        ),
        subject=composition.build_reply_subject(answered.subject or thread.subject),
        from_name=context.user.name,
        from_address=own_address,
        to_addresses=preview.to,
        cc_addresses=preview.cc,
        reply_to_addresses=[],
        body=body.body,
        new_text=body.body,
        quoted_text=preview.quoted_text,
        author_id=context.user.id,
        delivery_status=DeliveryStatus.SENDING,
        failed_addresses=[],
        sent_at=max(get_current_time(), thread.last_at + timedelta(milliseconds=1)),
    )
    await add_message(context.session, thread, reply)
    if thread.deal_id:
        deal = await context.get_record(Deal, thread.deal_id)
        await add_participants(context.session, deal, [context.user.id])
    thread.unread = False
    await summarize_thread(context.session, thread)
    return reply


def queue_reply(context: RequestContext, reply: EmailMessage) -> None:
    context.session.add(
        OutboxMessage(
            workspace_id=reply.workspace_id,
            id=reply.id,
            is_reply=True,
            recipients=reply.failed_addresses or [*reply.to_addresses, *reply.cc_addresses],
            content=composition.encode_reply(reply),
            expires_at=get_current_time() + DELIVERY_TIMEOUT,
        )
    )


async def resend_reply(context: RequestContext, message_id: UUID) -> None:
    """Send a failed reply to the recipients that it missed. Repeating this changes nothing."""
    reply = await context.get_record(EmailMessage, message_id)
    if reply.direction is Direction.IN:
        raise ConflictError("not_a_reply", f"The message {message_id} is incoming.")
    thread = await context.get_record(EmailThread, reply.thread_id, lock=True)
    await context.session.refresh(reply)
    if reply.delivery_status is not DeliveryStatus.FAILED:
        return
    try:
        async with context.session.begin_nested():
            queue_reply(context, reply)
    except IntegrityError:
        # One recipient bounced while the outbox still holds the reply for another.
        raise ConflictError("still_sending", f"The reply {message_id} is in the outbox.") from None
    reply.delivery_status = DeliveryStatus.SENDING
    reply.delivery_error = None
    reply.failed_addresses = []
    await summarize_thread(context.session, thread)
