import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from types import FrameType

import uvicorn

from dev.environment import SERVER_DIRECTORY

WORKER_ARGUMENTS = "-m celery --quiet -A dev.worker worker --beat --pool threads --concurrency 4"


class GracefulServer(uvicorn.Server):
    """Ctrl-C arrives from both the terminal and npm. uvicorn would abort at the second signal."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


@contextmanager
def run_worker(environment: Mapping[str, str] | None = None) -> Iterator[None]:
    """Run the Celery worker and beat for the length of the block."""
    with subprocess.Popen(
        [sys.executable, *WORKER_ARGUMENTS.split()], cwd=SERVER_DIRECTORY, env=environment
    ) as process:
        try:
            yield
        finally:
            process.terminate()
