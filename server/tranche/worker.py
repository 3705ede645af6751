"""The worker process: `celery -A tranche.worker worker --beat`."""

import asyncio
from collections.abc import Awaitable, Callable

import structlog
from celery.signals import setup_logging

from tranche.auth.google.service import delete_expired_google_rows
from tranche.auth.rate_limits import delete_expired_events
from tranche.core.database import Database, open_database
from tranche.core.logs import configure_logging
from tranche.core.model_registry import import_models
from tranche.core.outbox import DELIVER_MAIL_TASK, deliver_due_messages
from tranche.core.settings import Settings, load_settings
from tranche.core.task_queue import create_task_queue
from tranche.inbox.delivery import DELIVER_REPLIES_TASK, deliver_due_replies
from tranche.inbox.polling import POLL_MAILBOXES_TASK, poll_due_mailboxes

logger = structlog.get_logger()

import_models()
settings = load_settings(Settings)
app = create_task_queue(settings.celery_broker_url)
app.conf.worker_redirect_stdouts = False
# Stalled mail servers can occupy two processes. A machine with few cores still needs one for codes.
app.conf.worker_concurrency = 4
# By default the worker and beat give up after 100 attempts, which take under an hour.
app.conf.broker_connection_max_retries = None
# A task carries no data and beat repeats it, so none needs redelivery. With the emulation on, a
# worker that loses Redis while it holds a prefetched task exits: kombu 5.7 raises AttributeError
# when it restores the task through the closed connection.
app.conf.broker_transport_options = {"ack_emulation": False}


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(settings.log_level)


def run_with_database(job: Callable[[Database], Awaitable[None]]) -> None:
    async def run_job() -> None:
        async with open_database(settings.database_url) as database:
            await job(database)

    try:
        asyncio.run(run_job())
    except Exception:
        # Celery would log the exception's message, which can quote a row. Beat repeats the task.
        logger.exception("task_failed")


@app.task(name=DELIVER_MAIL_TASK)
def deliver_mail() -> None:
    run_with_database(lambda database: deliver_due_messages(database, settings))


@app.task(name=DELIVER_REPLIES_TASK)
def deliver_replies() -> None:
    run_with_database(lambda database: deliver_due_replies(database, settings))


@app.task(name=POLL_MAILBOXES_TASK)
def poll_mailboxes() -> None:
    run_with_database(lambda database: poll_due_mailboxes(database, settings))


@app.task(name="tranche.delete_expired_rows")
def delete_expired_rows() -> None:
    async def delete_rows(database: Database) -> None:
        async with database.begin_as_owner() as session:
            await delete_expired_events(session)
            await delete_expired_google_rows(session)

    run_with_database(delete_rows)


def schedule_task(task_name: str, interval_seconds: int) -> None:
    # An occurrence expires when the next is due, so that an outage leaves no backlog.
    app.add_periodic_task(
        interval_seconds, app.signature(task_name), name=task_name, expires=interval_seconds
    )


schedule_task(deliver_mail.name, 10)
schedule_task(deliver_replies.name, 10)
schedule_task(poll_mailboxes.name, 10)
schedule_task(delete_expired_rows.name, 3600)
