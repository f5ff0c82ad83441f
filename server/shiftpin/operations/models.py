from django.db import models


class WorkerHeartbeat(models.Model):
    """The last time that a worker on this host ran a task."""

    hostname = models.CharField(primary_key=True, max_length=255)
    last_seen_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.hostname
