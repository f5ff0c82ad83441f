from collections.abc import Iterator
from contextlib import contextmanager
from time import monotonic, sleep

MIN_DURATION_SECONDS = 0.25


@contextmanager
def enforce_minimum_duration() -> Iterator[None]:
    """Make a block, or a decorated function, take at least MIN_DURATION_SECONDS.

    An address with an account causes other database writes than one without. Without the
    minimum, the response time would reveal which of the two a request named.
    """
    deadline = monotonic() + MIN_DURATION_SECONDS
    try:
        yield
    finally:
        sleep(max(deadline - monotonic(), 0))
