"""IMAP and SMTP servers on loopback."""

import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from imapclient import IMAPClient

from tests.support.polling import find_free_port, wait_until

IMAP_USERNAME = "deals"
IMAP_PASSWORD = "imap-test-password"


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


class ImapServer:
    def __init__(self, port):
        self.port = port

    def build_settings(self, **overrides):
        credentials = {"username": IMAP_USERNAME, "password": IMAP_PASSWORD}
        return {"host": "127.0.0.1", "port": self.port, **credentials, **overrides}

    @contextmanager
    def open_inbox(self):
        with IMAPClient("127.0.0.1", self.port, ssl=False) as client:
            client.login(IMAP_USERNAME, IMAP_PASSWORD)
            client.select_folder("INBOX")
            yield client

    def append(self, message, received_at=None):
        with self.open_inbox() as client:
            client.append("INBOX", bytes(message), msg_time=received_at)

    def clear(self):
        with self.open_inbox() as client:
            client.delete_messages(client.search())
            client.expunge()


@contextmanager
def run_imap_server(certificate_path, port=None):
    """Run pymap with an empty inbox and a new UIDVALIDITY. It offers STARTTLS."""
    port = port or find_free_port()
    command = [
        Path(sys.executable).with_name("pymap"),
        *("--host", "127.0.0.1", "--port", str(port), "--no-service", "managesieve"),
        *("--cert", certificate_path, "--key", certificate_path),
        *("dict", "--demo-user", IMAP_USERNAME, "--demo-password", IMAP_PASSWORD),
    ]
    with subprocess.Popen(command, stderr=subprocess.DEVNULL) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield ImapServer(port)
        finally:
            process.kill()


@contextmanager
def run_silent_server():
    """Yield a listening socket that never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(60)
        yield listener
