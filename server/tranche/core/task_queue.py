import structlog
from celery import Celery
from kombu.exceptions import OperationalError

logger = structlog.get_logger()


def create_task_queue(broker_url: str) -> Celery:
    task_queue = Celery("tranche", broker=broker_url, set_as_current=False)
    task_queue.conf.update(task_ignore_result=True, broker_connection_retry_on_startup=True)
    return task_queue


def enqueue_task(task_queue: Celery, task_name: str) -> None:
    """Start a periodic task early. This blocks, so run it as a FastAPI background task."""
    try:
        with task_queue.connection_for_write(transport_options={"max_retries": 0}) as connection:
            task_queue.send_task(task_name, connection=connection, retry=False)
    except OperationalError:
        logger.warning("task_broker_unavailable", task_name=task_name)
