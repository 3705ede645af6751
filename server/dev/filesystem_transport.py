"""kombu's filesystem transport, with atomic writes.

The original creates a message's file before it writes the content. A worker that reads the file
in between fails to decode it, and exits.
"""

import time
from pathlib import Path
from typing import Any
from uuid import uuid4

from kombu.transport import filesystem
from kombu.utils.json import dumps


class AtomicChannel(filesystem.Channel):
    # kombu's two base classes give the second parameter different names.
    def _put(self, queue: str, payload: Any, **_: Any) -> None:  # type: ignore[override]
        path = Path(self.data_folder_out, f"{time.time_ns()}_{uuid4()}.{queue}.msg")
        partial_path = path.with_suffix(".partial")
        partial_path.write_text(dumps(payload), encoding="utf-8")
        partial_path.rename(path)


class AtomicTransport(filesystem.Transport):
    Channel = AtomicChannel
