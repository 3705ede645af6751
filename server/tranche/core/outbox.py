"""Outgoing email: stored in the transaction of its cause, and delivered by the worker."""

from datetime import datetime, timedelta

import structlog
from aiosmtplib import SMTPException
from sqlalchemy import ARRAY, Text, delete, false, select
from sqlalchemy.orm import Mapped, mapped_column

from tranche.core.clock import get_current_time
from tranche.core.database import Database
from tranche.core.models import WorkspaceRecord
from tranche.core.settings import Settings
from tranche.core.smtp import parse_smtp_url, send_message

DELIVER_MAIL_TASK = "tranche.deliver_mail"
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_DOUBLING_COUNT = 7

logger = structlog.get_logger()


class OutboxMessage(WorkspaceRecord):
    __tablename__ = "outbox_messages"

    recipients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    content: Mapped[bytes]
    is_reply: Mapped[bool] = mapped_column(default=False, server_default=false())
    """A reply has the id of its EmailMessage. The inbox delivers it, apart from sign-in mail."""
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    expires_at: Mapped[datetime]

    def schedule_retry(self) -> None:
        delay = FIRST_RETRY_DELAY * 2 ** min(self.attempt_count, MAX_DOUBLING_COUNT)
        self.attempt_count += 1
        self.next_attempt_at = get_current_time() + delay


async def deliver_due_messages(database: Database, settings: Settings) -> None:
    async with database.begin_as_owner() as session:
        await session.execute(
            delete(OutboxMessage).where(
                ~OutboxMessage.is_reply, OutboxMessage.expires_at <= get_current_time()
            )
        )
    while await deliver_next_message(database, settings):
        pass


async def deliver_next_message(database: Database, settings: Settings) -> bool:
    """Return False when none is due. The row stays locked during the send, and a crash frees it."""
    async with database.begin_as_owner() as session:
        message = await session.scalar(
            select(OutboxMessage)
            .where(~OutboxMessage.is_reply, OutboxMessage.next_attempt_at <= get_current_time())
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message is None:
            return False
        server = parse_smtp_url(settings.smtp_url)
        try:
            await send_message(
                server, settings.mail_from.email, message.recipients, message.content
            )
        except (SMTPException, OSError, ValueError) as error:
            logger.warning("mail_not_delivered", id=str(message.id), error=type(error).__name__)
            message.schedule_retry()
        else:
            await session.delete(message)
        return True
