import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager

from dev.environment import SERVER_DIRECTORY

WORKER_ARGUMENTS = "-m celery --quiet -A dev.worker worker --beat --pool threads --concurrency 4"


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
