"""An SMTP server on loopback that keeps what it receives in memory."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

CODE_PATTERN = re.compile(r"sign-in code is (\d{6})")


@dataclass(frozen=True)
class ReceivedMail:
    recipients: list[str]
    message: EmailMessage

    def find_code(self) -> str | None:
        match = CODE_PATTERN.search(self.message.as_string())
        return match[1] if match else None


@dataclass
class SmtpSink:
    print_codes: bool
    received: list[ReceivedMail] = field(default_factory=list)
    refusals: dict[str, str] = field(default_factory=dict)
    """The SMTP response to give for a recipient, in place of accepting it."""

    async def handle_RCPT(  # noqa: N802
        self, _: SMTP, __: Session, envelope: Envelope, address: str, ___: list[str]
    ) -> str:
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _: SMTP, __: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(envelope.rcpt_tos, message)
        self.received.append(mail)
        if self.print_codes and (code := mail.find_code()):
            print(f"Sign-in code for {mail.recipients[0]}: {code}", flush=True)
        return "250 OK"

    def get_mail_to(self, recipient: str) -> list[ReceivedMail]:
        return [mail for mail in self.received if recipient in mail.recipients]


@contextmanager
def run_smtp_sink(
    port: int, *, print_codes: bool = False, **smtp_options: Any
) -> Iterator[SmtpSink]:
    sink = SmtpSink(print_codes)
    controller = Controller(sink, hostname="127.0.0.1", port=port, ready_timeout=30, **smtp_options)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
