from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from django.db import models

from shiftpin.companies.models import Company, User
from shiftpin.core.time import get_local_date
from shiftpin.notifications.outbox import NotificationDraft, render_text
from shiftpin.scheduling.models import Shift


class ReminderKind(models.TextChoices):
    TASK = "task"
    SHIFT = "shift"
    CLOCK_OUT = "clock_out"


@dataclass(frozen=True, kw_only=True)
class Reminder:
    """A notification that is due at `at`, and no longer applies from `obsolete_at` on."""

    kind: ReminderKind
    at: datetime
    obsolete_at: datetime
    draft: NotificationDraft
    shift: Shift | None = None
    task_item_ids: list[UUID] = field(default_factory=list)

    @property
    def reminder_key(self) -> str:
        """Unique for each user. It includes the time, so a moved shift gets a new reminder."""
        subject = f"{self.kind}:{self.shift.id}" if self.shift else self.kind
        return f"{subject}:{self.at.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"

    @property
    def title(self) -> str:
        return render_text(self.draft.title, self.draft.params)

    @property
    def body(self) -> str:
        return render_text(self.draft.body, self.draft.params)


@dataclass(frozen=True, kw_only=True)
class ReminderWindow:
    """Selects the reminders with `start` < at <= `end`, of `user` or else the whole company."""

    company: Company
    start: datetime
    end: datetime
    user: User | None = None

    def __contains__(self, instant: datetime) -> bool:
        return self.start < instant <= self.end

    def get_dates(self) -> list[date]:
        start_date = get_local_date(self.start, self.company.zone_info)
        day_count = (get_local_date(self.end, self.company.zone_info) - start_date).days + 1
        return [start_date + timedelta(days=offset) for offset in range(day_count)]

    def build_user_filter(self, user_field: str) -> models.Q:
        condition = models.Q(company=self.company) & models.Q((f"{user_field}__active", True))
        return condition & models.Q((user_field, self.user)) if self.user else condition
