import sys
import threading
from typing import Any

from celery.beat import Scheduler, Service
from django.core.management.base import BaseCommand

from config.celery import create_celery_app


class Command(BaseCommand):
    help = "Run the Celery worker and its scheduler in one process."

    def handle(self, *args: Any, **options: Any) -> None:
        app = create_celery_app()
        # `celery worker --beat` forks the scheduler, and the memory:// broker is per process.
        scheduler = Service(app, scheduler_cls=Scheduler)
        threading.Thread(target=scheduler.start, name="beat", daemon=True).start()
        worker = app.Worker(pool_cls="threads", quiet=True, redirect_stdouts=False)
        self.stdout.write(f"Running {len(app.conf.beat_schedule)} periodic tasks.")
        worker.start()
        sys.exit(worker.exitcode)
