"""Upkeep of the task queue itself."""

from haulpost.extensions import task_queue

FAILED_TASK_RETENTION_HOURS = 72


@task_queue.periodic(cron="* * * * *")
@task_queue.task(name="retry_stalled_tasks")
async def retry_stalled_tasks(timestamp: int) -> None:
    """Requeue the tasks of a worker that died while running them."""
    for job in await task_queue.job_manager.get_stalled_jobs():
        await task_queue.job_manager.retry_job(job)


@task_queue.periodic(cron="0 9 * * *")
@task_queue.task(name="delete_failed_tasks")
async def delete_failed_tasks(timestamp: int) -> None:
    await task_queue.job_manager.delete_old_jobs(FAILED_TASK_RETENTION_HOURS, include_failed=True)
