from email.headerregistry import Address

from fastapi import APIRouter, Request
from sqlalchemy import select

from dev.broker_mail import BrokerMail, encode_mail
from dev.smtp_sink import SmtpSink
from tranche.core.clock import get_current_time
from tranche.core.dependencies import AppResources
from tranche.core.errors import NotFoundError
from tranche.core.schemas import Email, RequestModel
from tranche.inbox.ingest import IncomingMail, ingest_mail
from tranche.inbox.models import Direction, EmailMessage, EmailThread
from tranche.workspaces.models import User

router = APIRouter()


class BrokerReplyCreate(RequestModel):
    email: Email
    """Of any user of the workspace."""
    text: str = "Just spoke to the owner and we have a deal. How soon can you send contracts?"


@router.post("/broker-replies")
async def receive_broker_reply(resources: AppResources, body: BrokerReplyCreate) -> dict[str, str]:
    """Have the broker answer the workspace's latest reply."""
    async with resources.database.begin_as_owner() as session:
        reply = await session.scalar(
            select(EmailMessage)
            .join(User, User.workspace_id == EmailMessage.workspace_id)
            .where(User.email == body.email, EmailMessage.direction == Direction.OUT)
            .order_by(EmailMessage.sent_at.desc())
            .limit(1)
        )
        if reply is None:
            raise NotFoundError("reply", f"the workspace of {body.email}")
        thread = await session.get_one(EmailThread, (reply.workspace_id, reply.thread_id))
    broker = Address(thread.sender_name, addr_spec=thread.sender_address)
    now = get_current_time()
    raw = encode_mail(BrokerMail(body.text), broker, reply.from_address, reply.subject, now, reply)
    mail = IncomingMail(reply.workspace_id, raw, now)
    await ingest_mail(resources.database, resources.storage, mail)
    return {"threadId": str(thread.id), "senderName": thread.sender_name}


@router.get("/sent-mail")
async def list_sent_mail(request: Request, recipient: str) -> list[str]:
    """List the text of each email that the SMTP sink received for `recipient`."""
    sink: SmtpSink = request.app.state.smtp_sink
    return [mail.message.get_content() for mail in sink.get_mail_to(recipient)]
