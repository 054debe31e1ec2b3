import time
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

TIMEOUT_SECONDS = 60


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for {TIMEOUT_SECONDS} s")
        time.sleep(0.02)


def map_in_parallel(function, arguments):
    with ThreadPoolExecutor(max_workers=8) as executor:
        return list(executor.map(function, arguments))
