from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(functions):
    """Call each function in its own thread at the same moment, and return the results in order."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))
