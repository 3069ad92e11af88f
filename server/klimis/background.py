"""Runs recurring jobs in threads of their own, so that they never occupy a request's thread."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Event, Thread

from klimis.logs import log_exception

SHUTDOWN_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Job:
    """Every server process runs each job, and can be killed during any step."""

    # Does one unit of work, and returns whether to run again at once.
    run_step: Callable[[], bool]
    poll_interval_seconds: float


def repeat_job(job: Job, stop_event: Event) -> None:
    while not stop_event.is_set():
        try:
            has_more_work = job.run_step()
        except Exception as error:
            log_exception("background job failed", error)
            has_more_work = False
        if not has_more_work:
            stop_event.wait(job.poll_interval_seconds)


@contextmanager
def run_jobs(jobs: Iterable[Job]) -> Iterator[None]:
    """Repeat each of `jobs` until the block exits."""
    stop_event = Event()
    threads = [Thread(target=repeat_job, args=(job, stop_event), daemon=True) for job in jobs]
    for thread in threads:
        thread.start()
    try:
        yield
    finally:
        stop_event.set()
        for thread in threads:
            thread.join(SHUTDOWN_TIMEOUT_SECONDS)
