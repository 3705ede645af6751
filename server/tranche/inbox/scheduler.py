"""Runs a job for many workspaces at once, inside one worker process.

Each workspace waits only on its own mail server. However many servers stall, they occupy one
worker process for each kind of job, which leaves the others free for sign-in codes.
"""

import asyncio
import time
from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import Select, func, select

from tranche.core.database import Database

CHECK_INTERVAL_SECONDS = 0.5
# A run ends even under constant load, so that the worker can shut down.
MAX_RUN_SECONDS = 300

WorkspaceJob = Callable[[UUID], Coroutine[Any, Any, None]]

logger = structlog.get_logger()


async def run_logging_errors(job_name: str, job: WorkspaceJob, workspace_id: UUID) -> bool:
    """Return whether the job succeeded."""
    try:
        await job(workspace_id)
    except Exception:
        logger.exception("workspace_job_failed", job=job_name, workspace_id=str(workspace_id))
        return False
    return True


async def run_due_jobs(
    database: Database, job_name: str, due_workspace_ids: Select[UUID], job: WorkspaceJob
) -> None:
    """Run `job` for each due workspace until none is due, unless another process is doing so.

    PostgreSQL releases the lock when the process dies, and the next run takes over.
    """
    async with database.begin_as_owner() as session, asyncio.TaskGroup() as task_group:
        lock_key = func.hashtextextended(job_name, 0)
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            return
        deadline = time.monotonic() + MAX_RUN_SECONDS
        tasks: dict[UUID, asyncio.Task[bool]] = {}
        while time.monotonic() < deadline:
            # A failed job stays in `tasks`, so that only the next run repeats it.
            tasks = {
                id_: task for id_, task in tasks.items() if not (task.done() and task.result())
            }
            for workspace_id in set(await session.scalars(due_workspace_ids)) - tasks.keys():
                run = run_logging_errors(job_name, job, workspace_id)
                tasks[workspace_id] = task_group.create_task(run)
            running = [task for task in tasks.values() if not task.done()]
            if not running:
                return
            await asyncio.wait(running, timeout=CHECK_INTERVAL_SECONDS)
