import asyncio
import socket
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.policy import SMTP, SMTPUTF8, EmailPolicy
from ipaddress import ip_address
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class SmtpServer:
    host: str
    port: int
    use_implicit_tls: bool
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    ip_address: str | None = None
    """Where to connect, so that `host` is not resolved again after it was checked."""


def parse_smtp_url(url: AnyUrl) -> SmtpServer:
    use_implicit_tls = url.scheme == "smtps"
    return SmtpServer(
        host=(url.host or "").strip("[]"),
        port=url.port or (465 if use_implicit_tls else 587),
        use_implicit_tls=use_implicit_tls,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
    )


def select_mail_policy(*addresses: str) -> "EmailPolicy[EmailMessage]":
    """An internationalized address has no ASCII form, so its headers must be raw UTF-8."""
    return SMTP if all(address.isascii() for address in addresses) else SMTPUTF8


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


async def open_socket(address: str, port: int) -> socket.socket:
    sock = socket.socket(socket.AF_INET6 if ":" in address else socket.AF_INET)
    sock.setblocking(False)
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await asyncio.get_running_loop().sock_connect(sock, (address, port))
    except BaseException:
        sock.close()
        raise
    return sock


async def send_message(
    server: SmtpServer, sender: str, recipients: list[str], content: bytes
) -> dict[str, int]:
    """Send over verified TLS. Only a loopback server may take plain text.

    Return the SMTP code of each recipient that the server refused while it accepted others.
    """
    sock = await open_socket(server.ip_address, server.port) if server.ip_address else None
    refusals, _ = await aiosmtplib.send(
        content,
        sender=sender,
        recipients=recipients,
        mail_options=[] if content.isascii() else ["SMTPUTF8"],
        hostname=server.host,
        port=None if sock else server.port,
        sock=sock,
        username=server.username,
        password=server.password,
        use_tls=server.use_implicit_tls,
        start_tls=not server.use_implicit_tls and not is_loopback_host(server.host),
        timeout=SMTP_TIMEOUT_SECONDS,
    )
    return {address: response.code for address, response in refusals.items()}
