"""The Celery application: one beat entry for each function that `periodic_task` registers."""

import threading
from collections.abc import Callable
from datetime import UTC, datetime
from functools import wraps

from celery import Celery
from django.utils.module_loading import autodiscover_modules

from shiftpin.core.periodic_tasks import interval_seconds_by_task

MIN_EXPIRY_SECONDS = 30


def prevent_overlap(function: Callable[[], object]) -> Callable[[], None]:
    """Skip a call while the last one runs, so that a slow task cannot occupy every thread."""
    lock = threading.Lock()

    @wraps(function)
    def run_exclusively() -> None:
        if not lock.acquire(blocking=False):
            return
        try:
            function()
        finally:
            lock.release()

    return run_exclusively


def create_celery_app() -> Celery:
    app = Celery("shiftpin")
    app.config_from_object("django.conf:settings", namespace="CELERY")
    autodiscover_modules("tasks")
    app.conf.worker_concurrency = len(interval_seconds_by_task)
    app.conf.beat_schedule = {
        f"{function.__module__}.{function.__name__}": {
            "task": app.task(prevent_overlap(function)).name,
            "schedule": interval_seconds,
            # Every task is due at start-up, so an hourly one catches up after downtime.
            "last_run_at": datetime.fromtimestamp(0, UTC),
            "options": {"expires": max(interval_seconds, MIN_EXPIRY_SECONDS)},
        }
        for function, interval_seconds in interval_seconds_by_task.items()
    }
    return app
