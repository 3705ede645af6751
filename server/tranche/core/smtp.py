from dataclasses import dataclass, field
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


def parse_smtp_url(url: AnyUrl) -> SmtpServer:
    use_implicit_tls = url.scheme == "smtps"
    return SmtpServer(
        host=(url.host or "").strip("[]"),
        port=url.port or (465 if use_implicit_tls else 587),
        use_implicit_tls=use_implicit_tls,
        username=unquote(url.username) if url.username else None,
        password=unquote(url.password) if url.password else None,
    )


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


async def send_message(
    server: SmtpServer, sender: str, recipients: list[str], content: bytes
) -> None:
    """Send over verified TLS. Only a loopback server may take plain text."""
    await aiosmtplib.send(
        content,
        sender=sender,
        recipients=recipients,
        hostname=server.host,
        port=server.port,
        username=server.username,
        password=server.password,
        use_tls=server.use_implicit_tls,
        start_tls=not server.use_implicit_tls and not is_loopback_host(server.host),
        timeout=SMTP_TIMEOUT_SECONDS,
    )
