import threading
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

from django.db import connection, transaction

# SQLite's busy handler sleeps and retries, which starves some writers for seconds.
# Threads that queue on a lock get the database as soon as it is free.
_sqlite_write_lock = threading.RLock()


@contextmanager
def write_transaction() -> Iterator[None]:
    """Run a block, or a decorated function, in a transaction that writes."""
    with ExitStack() as lock_scope:
        if connection.vendor == "sqlite":
            lock_scope.enter_context(_sqlite_write_lock)
        with transaction.atomic():
            # Registered first, so that the other on_commit callbacks run without the lock.
            transaction.on_commit(lock_scope.close)
            yield
