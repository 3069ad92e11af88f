import time

from tests.support.loopback import TIMEOUT_SECONDS

POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
