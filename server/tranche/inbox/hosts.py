"""Keeps a workspace's mail settings from reaching into the server's own network."""

import asyncio
import socket
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

NAT64_NETWORK = ip_network("64:ff9b::/96")
RESOLVE_TIMEOUT_SECONDS = 10


class HostNotAllowedError(OSError):
    def __init__(self, host: str) -> None:
        super().__init__(f"{host} is not a public host, and MAILBOX_ALLOWED_HOSTS does not name it")


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    if isinstance(address, IPv6Address):
        if address.is_site_local:
            return False
        nat64_address = IPv4Address(address.packed[-4:]) if address in NAT64_NETWORK else None
        address = address.ipv4_mapped or address.sixtofour or nat64_address or address
    return address.is_global and not address.is_multicast and not address.is_reserved


def resolve_host(host: str) -> list[str]:
    return [str(info[4][0]) for info in socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)]


async def resolve_allowed_address(host: str, allowed_hosts: Collection[str]) -> str:
    """Return the IP address to connect to. A second lookup of `host` could give another."""
    # A stalled lookup keeps its thread, so it must not take one from the shared pool.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        async with asyncio.timeout(RESOLVE_TIMEOUT_SECONDS):
            addresses = await asyncio.wrap_future(executor.submit(resolve_host, host))
    finally:
        executor.shutdown(wait=False)
    is_listed = host in {allowed_host.lower() for allowed_host in allowed_hosts}
    if not is_listed and not all(map(is_public_address, addresses)):
        raise HostNotAllowedError(host)
    return addresses[0]
