"""Runs an import in a process of its own, at a low priority and with bounded memory and time.

In a worker's thread it would hold the interpreter lock, which every other request needs.
"""

import multiprocessing
import os
import resource
import signal
import sys
from collections.abc import Callable, Iterator
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from contextlib import contextmanager
from typing import TypeVar

from klimis.imports.errors import FileTooComplexError
from klimis.limits import MEGABYTE

MAX_MEMORY_BYTES = 320 * MEGABYTE
MAX_PARSING_CPU_SECONDS = 25.0
NICENESS = 10
PRELOADED_MODULES = ["klimis.metadata", "klimis.imports.jobs"]

ResultT = TypeVar("ResultT")

# Children are forked from a process that has imported the code, but has no threads or connections.
PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
PROCESS_CONTEXT.set_forkserver_preload(PRELOADED_MODULES)


def restrict_process() -> None:
    os.nice(NICENESS)
    if sys.platform == "linux":  # macOS does not enforce the limit.
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))


def run_in_child_process(function: Callable[[], ResultT]) -> ResultT:
    with ProcessPoolExecutor(1, PROCESS_CONTEXT, initializer=restrict_process) as executor:
        try:
            return executor.submit(function).result()
        except (MemoryError, BrokenProcessPool) as error:
            raise FileTooComplexError from error


@contextmanager
def limit_cpu_time(seconds: float) -> Iterator[None]:
    """Raise FileTooComplexError inside the block once it has used `seconds` of processor time."""

    def raise_timeout(*_signal_arguments: object) -> None:
        raise FileTooComplexError

    signal.signal(signal.SIGPROF, raise_timeout)
    signal.setitimer(signal.ITIMER_PROF, seconds)
    try:
        yield
    finally:
        signal.setitimer(signal.ITIMER_PROF, 0)
