"""A workspace's mailbox settings."""

from base64 import urlsafe_b64encode
from contextlib import suppress
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from tranche.core.clock import get_current_time
from tranche.core.database import RequestContext
from tranche.core.errors import InvalidFieldError, NotFoundError
from tranche.core.settings import Settings
from tranche.core.tokens import compute_keyed_hash
from tranche.inbox.hosts import HostNotAllowedError, resolve_allowed_address
from tranche.inbox.models import Mailbox, MailProtocol, MailServer
from tranche.inbox.schemas import MailboxRead, MailboxUpdate, MailServerUpdate

DEFAULT_PORTS = {MailProtocol.IMAP: 993, MailProtocol.SMTP: 587}
IMPLICIT_TLS_PORTS = (993, 465)
MAX_ERROR_LENGTH = 500


def create_cipher(settings: Settings, workspace_id: UUID) -> Fernet:
    key = compute_keyed_hash(settings.secret_key, "mailbox-password", str(workspace_id))
    return Fernet(urlsafe_b64encode(key))


def decrypt_password(settings: Settings, server: MailServer) -> str | None:
    if server.encrypted_password is None:
        return None
    try:
        cipher = create_cipher(settings, server.workspace_id)
        return cipher.decrypt(server.encrypted_password).decode()
    except InvalidToken:
        raise PermissionError("SECRET_KEY changed: save the mailbox's password again") from None


def list_servers(body: MailboxUpdate) -> list[tuple[MailProtocol, MailServerUpdate]]:
    servers = [(MailProtocol.IMAP, body.imap), (MailProtocol.SMTP, body.smtp)]
    return [(protocol, server) for protocol, server in servers if server]


async def check_hosts(settings: Settings, body: MailboxUpdate) -> None:
    """Refuse a private host early. The worker checks again, and reports one that has no address."""
    for protocol, server in list_servers(body):
        with suppress(OSError, UnicodeError):
            try:
                await resolve_allowed_address(server.host, settings.mailbox_allowed_hosts)
            except HostNotAllowedError as error:
                field = f"{protocol}.host"
                raise InvalidFieldError(field, "host_not_allowed", str(error)) from None


def build_server(
    settings: Settings, workspace_id: UUID, protocol: MailProtocol, body: MailServerUpdate
) -> MailServer:
    port = body.port or DEFAULT_PORTS[protocol]
    password = body.password.get_secret_value().encode() if body.password else None
    return MailServer(
        workspace_id=workspace_id,
        protocol=protocol,
        host=body.host,
        port=port,
        use_implicit_tls=(
            port in IMPLICIT_TLS_PORTS if body.use_implicit_tls is None else body.use_implicit_tls
        ),
        username=body.username,
        encrypted_password=password and create_cipher(settings, workspace_id).encrypt(password),
    )


async def save_mailbox(context: RequestContext, settings: Settings, body: MailboxUpdate) -> None:
    session, workspace_id = context.session, context.user.workspace_id
    mailbox = await session.get(Mailbox, workspace_id, with_for_update=True)
    mailbox = mailbox or Mailbox(workspace_id=workspace_id)
    previous_account = await session.execute(
        select(MailServer.host, MailServer.username).where(MailServer.protocol == MailProtocol.IMAP)
    )
    # A new password keeps the polling state, so that mail from the outage arrives as unread.
    if body.imap and previous_account.first() != (body.imap.host, body.imap.username):
        mailbox.connected_at = get_current_time()
        mailbox.uid_validity = mailbox.last_polled_at = None
        mailbox.last_uid = 0
    mailbox.address = body.address
    mailbox.next_poll_at = get_current_time() if body.imap else None
    session.add(mailbox)
    await session.flush()
    await session.execute(delete(MailServer))
    session.add_all(build_server(settings, workspace_id, *server) for server in list_servers(body))


async def get_mailbox(context: RequestContext) -> MailboxRead:
    mailbox = await context.session.get(Mailbox, context.user.workspace_id)
    if mailbox is None:
        raise NotFoundError("Mailbox", "this workspace")
    servers = {row.protocol: row for row in await context.session.scalars(select(MailServer))}
    return MailboxRead.model_validate(
        {
            "address": mailbox.address,
            "imap": servers.get(MailProtocol.IMAP),
            "smtp": servers.get(MailProtocol.SMTP),
            "last_polled_at": mailbox.last_polled_at,
        }
    )


async def find_mailbox_address(session: AsyncSession, workspace_id: UUID) -> str | None:
    return await session.scalar(select(Mailbox.address).where(Mailbox.workspace_id == workspace_id))


async def find_server(
    owner_session: AsyncSession, workspace_id: UUID, protocol: MailProtocol
) -> MailServer | None:
    options = [undefer(MailServer.encrypted_password)]
    return await owner_session.get(MailServer, (workspace_id, protocol), options=options)


async def record_server_error(
    owner_session: AsyncSession, server: MailServer, error: Exception | None
) -> None:
    """Keep the outcome of the latest attempt for the admin. None clears the error."""
    description = f"{type(error).__name__}: {error}".removesuffix(": ")[:MAX_ERROR_LENGTH]
    printable = "".join(filter(str.isprintable, description))
    await owner_session.execute(
        update(MailServer)
        .filter_by(workspace_id=server.workspace_id, protocol=server.protocol, host=server.host)
        .values(
            last_error=printable if error else None,
            last_error_at=get_current_time() if error else None,
        )
    )
