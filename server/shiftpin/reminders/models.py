from django.db import models


class DispatchCursor(models.Model):
    """A single row: every reminder up to `dispatched_until` has been sent or skipped.

    Without it, a reminder that a phone has already shown would be sent again once that phone
    signs out and its registration is deleted.
    """

    SINGLETON_ID = 1

    dispatched_until = models.DateTimeField()

    def __str__(self) -> str:
        return self.dispatched_until.isoformat()
