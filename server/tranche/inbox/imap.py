"""A read-only IMAP connection to one inbox. It sets no flag on the company's mail."""

import asyncio
import socket
import ssl
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import Any, TypeVar

from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientError

from tranche.core.smtp import is_loopback_host
from tranche.inbox.models import MailServer
from tranche.inbox.parsing.mime import MAX_MESSAGE_BYTES

IMAP_TIMEOUT_SECONDS = 20

ResultT = TypeVar("ResultT")


class FixedHostnameContext(ssl.SSLContext):
    """Verifies the certificate for `hostname`, while the client connects to an IP address."""

    hostname: str

    def wrap_socket(self, sock: socket.socket, *args: Any, **options: Any) -> ssl.SSLSocket:
        return super().wrap_socket(sock, *args, **{**options, "server_hostname": self.hostname})


@dataclass(frozen=True)
class FetchedMail:
    raw: bytes
    """Only the header section, if `is_too_large`."""
    received_at: datetime
    is_too_large: bool


class ImapConnection:
    """IMAPClient blocks, so each connection has a thread that no other mailbox waits for."""

    def __init__(self) -> None:
        self.executor = ThreadPoolExecutor(max_workers=1)
        self.client: Any = None

    async def run_in_thread(self, function: Callable[[], ResultT]) -> ResultT:
        return await asyncio.wrap_future(self.executor.submit(function))

    async def open_inbox(self, server: MailServer, ip_address: str, password: str | None) -> int:
        """Return the inbox's UIDVALIDITY. Only a loopback server may take plain text."""

        def select_inbox() -> int:
            context = FixedHostnameContext(ssl.PROTOCOL_TLS_CLIENT)
            context.hostname = server.host
            context.load_default_certs()
            self.client = IMAPClient(
                ip_address,
                server.port,
                ssl=server.use_implicit_tls,
                ssl_context=context,
                timeout=IMAP_TIMEOUT_SECONDS,
            )
            self.client.normalise_times = False
            if not server.use_implicit_tls and not is_loopback_host(server.host):
                self.client.starttls(context)
            self.client.login(server.username, password)
            return int(self.client.select_folder("INBOX", readonly=True)[b"UIDVALIDITY"])

        return await self.run_in_thread(select_inbox)

    async def list_uids(self, after_uid: int, since: date) -> list[int]:
        criteria = ["UID", f"{after_uid + 1}:*", "SINCE", since]
        uids: list[int] = await self.run_in_thread(lambda: self.client.search(criteria))
        # The range "n:*" always includes the last message, even if its UID is below n.
        return sorted(uid for uid in uids if uid > after_uid)

    async def fetch_mail(self, uid: int) -> FetchedMail | None:
        """Return None for a message that was deleted meanwhile."""

        def fetch_message() -> FetchedMail | None:
            metadata = self.client.fetch([uid], ["RFC822.SIZE", "INTERNALDATE"]).get(uid)
            if not metadata:
                return None
            is_too_large = metadata[b"RFC822.SIZE"] > MAX_MESSAGE_BYTES
            section = "HEADER" if is_too_large else ""
            response = self.client.fetch([uid], [f"BODY.PEEK[{section}]"]).get(uid, {})
            raw = response.get(f"BODY[{section}]".encode())
            received_at = metadata.get(b"INTERNALDATE") or datetime.now(UTC)
            return FetchedMail(raw, received_at.astimezone(UTC), is_too_large) if raw else None

        return await self.run_in_thread(fetch_message)

    async def log_out(self) -> None:
        with suppress(OSError, IMAPClientError):
            await self.run_in_thread(self.client.logout)

    def close(self) -> None:
        """Also ends a call that still blocks the thread after a timeout."""
        with suppress(OSError):
            if self.client:
                self.client.socket().shutdown(socket.SHUT_RDWR)
        self.executor.submit(self.release_client)
        self.executor.shutdown(wait=False)

    def release_client(self) -> None:
        with suppress(OSError):
            if self.client:
                self.client.shutdown()
