import socket
import time


def wait_until(get_value, timeout_seconds=30):
    """Return the first truthy result of get_value."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"No truthy result within {timeout_seconds} seconds"
        time.sleep(0.02)
    return value


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
