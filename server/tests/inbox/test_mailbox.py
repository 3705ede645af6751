import asyncio

import pytest
from psycopg.errors import InsufficientPrivilege

from tests.support.mail import MAILBOX_ADDRESS
from tests.support.workspaces import get_error
from tranche.inbox.hosts import HostNotAllowedError, is_public_address, resolve_allowed_address

IMAP_SETTINGS = {"host": "mail.funder.test", "username": "deals", "password": "mailbox secret"}


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "0.0.0.0", "10.0.0.5", "172.16.0.1", "192.168.1.1", "100.64.0.1"),
        *("169.254.169.254", "224.0.0.1", "::1", "::", "fe80::1", "fec0::1", "fd00:ec2::254"),
        *("::ffff:10.0.0.5", "64:ff9b::a00:5", "2002:a00:5::", "::10.0.0.5"),
    ],
)
def test_a_loopback_private_or_link_local_address_is_not_public(address):
    assert not is_public_address(address)


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:2800:220:1::1"])
def test_a_global_address_is_public(address):
    assert is_public_address(address)


def test_a_host_with_one_private_address_among_public_ones_is_refused(dns_records):
    dns_records["mixed.test"] = ["93.184.216.34", "10.0.0.5"]

    with pytest.raises(HostNotAllowedError):
        asyncio.run(resolve_allowed_address("mixed.test", []))


def test_a_private_host_that_the_operator_lists_is_allowed(dns_records):
    dns_records["internal.test"] = ["10.0.0.5"]

    assert asyncio.run(resolve_allowed_address("internal.test", ["Internal.test"])) == "10.0.0.5"


@pytest.mark.parametrize("protocol", ["imap", "smtp"])
def test_saving_a_host_that_is_not_public_is_refused(inbox, dns_records, protocol):
    dns_records["unlisted.test"] = ["127.0.0.1"]
    body = {"address": MAILBOX_ADDRESS, protocol: {**IMAP_SETTINGS, "host": "unlisted.test"}}

    response = inbox.admin.put("/workspace/mailbox", json=body)

    assert get_error(response) == (422, "host_not_allowed")


def test_the_settings_default_to_tls_and_return_no_password(inbox):
    inbox.save_mailbox(imap=IMAP_SETTINGS)

    assert inbox.admin.read("/workspace/mailbox")["imap"] == {
        "host": "mail.funder.test",
        "port": 993,
        "useImplicitTls": True,
        "username": "deals",
        "lastError": None,
        "lastErrorAt": None,
    }


def test_the_password_is_stored_encrypted(inbox, owner_connection):
    inbox.save_mailbox(imap=IMAP_SETTINGS)

    query = "SELECT encrypted_password FROM mail_servers WHERE workspace_id = %s"
    [stored] = owner_connection.execute(query, [inbox.workspace.id]).fetchone()
    assert b"mailbox secret" not in stored


def test_not_even_an_admins_request_can_read_the_password_column(inbox, connect_as):
    with pytest.raises(InsufficientPrivilege), connect_as(inbox.admin) as connection:
        connection.execute("SELECT encrypted_password FROM mail_servers")


def test_a_username_without_a_password_is_refused(inbox):
    body = {"address": MAILBOX_ADDRESS, "smtp": {"host": "mail.funder.test", "username": "deals"}}

    assert inbox.admin.put("/workspace/mailbox", json=body).status_code == 422


def test_only_an_admin_can_read_or_save_the_mailbox(inbox):
    sales = inbox.workspace.get_client("sales")

    assert sales.get("/workspace/mailbox").status_code == 403
    assert sales.put("/workspace/mailbox", json={"address": MAILBOX_ADDRESS}).status_code == 403
