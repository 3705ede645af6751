"""Keeps Python's cycle collector from pausing a busy API process."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager

# Above the objects that concurrent requests hold, which reference counting frees anyway.
ALLOCATION_THRESHOLD = 20_000


@contextmanager
def tune_garbage_collector() -> Iterator[None]:
    """Collect less often, and skip the modules and schemas that live as long as the process."""
    initial_thresholds = gc.get_threshold()
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*initial_thresholds)
        gc.unfreeze()
