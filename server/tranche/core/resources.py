from dataclasses import dataclass

from celery import Celery
from obstore.store import ObjectStore

from tranche.core.database import Database
from tranche.core.settings import Settings


@dataclass(frozen=True, slots=True)
class Resources:
    """What an API process opens once and shares between its requests."""

    settings: Settings
    database: Database
    storage: ObjectStore
    task_queue: Celery
