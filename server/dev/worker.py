"""The production worker, on the filesystem broker."""

from dev.environment import use_filesystem_broker
from tranche import worker

app = use_filesystem_broker(worker.app, worker.settings.database_url)
