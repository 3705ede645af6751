import socket
import time

assigned_ports = set()


def wait_until(get_value, timeout_seconds=30):
    """Return the first truthy result of get_value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No truthy result within {timeout_seconds} seconds"
        time.sleep(0.02)
    return value


def find_free_port():
    """The kernel can offer a port again before its first user binds it, so skip repeats."""
    while True:
        with socket.create_server(("127.0.0.1", 0)) as listener:
            port = listener.getsockname()[1]
        if port not in assigned_ports:
            assigned_ports.add(port)
            return port
