"""A mailbox with a conversation about each recent deal, ingested as real MIME."""

from email.headerregistry import Address

from sqlalchemy import select

from dev.broker_mail import BrokerMail, encode_mail
from dev.seed.accounts import SeedWorkspace
from dev.seed.conversations import DealFile, write_conversation
from tranche.brokers.models import Broker
from tranche.core.clock import get_current_time
from tranche.core.permissions import Role
from tranche.deals.models import Deal, DealStatus
from tranche.inbox.ingest import IncomingMail, ingest_mail
from tranche.inbox.mailbox import save_mailbox
from tranche.inbox.models import DeliveryStatus, EmailMessage
from tranche.inbox.replies import create_reply
from tranche.inbox.schemas import MailboxUpdate, ReplyCreate, ThreadUpdate
from tranche.inbox.threads import update_thread
from tranche.offers.models import Offer, OfferStatus
from tranche.underwriting.models import BankAnalysis

CONVERSATION_COUNT = 14
UNREAD_COUNT = 3
CONTACT_NAMES = {
    "priya": "Priya Nair",
    "lena": "Lena Cho",
    "tom": "Tom Whitaker",
    "andre": "Andre Bishop",
    "carla": "Carla Mendez",
    "sam": "Sam Okoye",
    "joyce": "Joyce Tran",
    "malik": "Malik Rahman",
}


async def seed_inbox(workspace: SeedWorkspace) -> None:
    address = f"deals@{workspace.definition.domain}"
    async with workspace.begin_as(workspace.get_user(Role.ADMIN)) as context:
        await save_mailbox(context, workspace.resources.settings, MailboxUpdate(address=address))
    for index, deal in enumerate(workspace.deals[:CONVERSATION_COUNT]):
        file = await load_deal_file(workspace, deal)
        await seed_conversation(workspace, address, file, is_unread=index < UNREAD_COUNT)


async def load_deal_file(workspace: SeedWorkspace, deal: Deal) -> DealFile:
    async with workspace.begin_as(workspace.get_user(Role.ADMIN)) as context:
        broker = await context.get_record(Broker, deal.broker_id)
        months = await context.session.scalars(
            select(BankAnalysis).filter_by(deal_id=deal.id).order_by(BankAnalysis.month)
        )
        offer = await context.session.scalar(
            select(Offer).where(Offer.deal_id == deal.id, Offer.status != OfferStatus.DRAFT)
        )
    name = CONTACT_NAMES.get(broker.email.partition("@")[0], broker.name)
    return DealFile(deal, Address(name, addr_spec=broker.email), list(months), offer)


async def seed_conversation(
    workspace: SeedWorkspace, address: str, file: DealFile, *, is_unread: bool
) -> None:
    resources, deal = workspace.resources, file.deal
    conversation = write_conversation(file)
    author = workspace.get_user(workspace.random.choice((Role.ADMIN, Role.SALES)))
    interval = (get_current_time() - deal.created_at) / (len(conversation.messages) + 0.3)
    latest: EmailMessage | None = None
    for step, message in enumerate(conversation.messages, start=1):
        sent_at = deal.created_at + interval * step
        if isinstance(message, BrokerMail):
            raw = encode_mail(message, file.broker, address, conversation.subject, sent_at, latest)
            mail = IncomingMail(deal.workspace_id, raw, sent_at, is_history=True)
            result = await ingest_mail(resources.database, resources.storage, mail)
            async with workspace.begin_as(author) as context:
                latest = await context.get_record(EmailMessage, result.message_id)
        elif latest:
            async with workspace.begin_as(author) as context:
                body = ReplyCreate(body=message)
                latest = await create_reply(context, resources.settings, latest.thread_id, body)
            # A request cannot change a message's time.
            async with resources.database.begin_as_owner() as session:
                session.add(latest)
                latest.sent_at, latest.delivery_status = sent_at, DeliveryStatus.SENT
    if latest:
        # A new submission is left for the user to link.
        deal_id = None if deal.status is DealStatus.NEW else deal.id
        async with workspace.begin_as(author) as context:
            changes = ThreadUpdate(deal_id=deal_id, unread=is_unread)
            await update_thread(context, latest.thread_id, changes)
