from datetime import datetime
from typing import Self
from uuid import UUID

from django.db import models
from django.db.models import F, Q

from shiftpin.companies.models import CompanyModel, User
from shiftpin.media.links import MediaLink
from shiftpin.media.models import MediaFile
from shiftpin.scheduling.models import Shift
from shiftpin.sites.models import FormVersion, Job, JobTask, Site
from shiftpin.timekeeping.flags import Flag, FlagValues, merge_flag_values

MAX_TEXT_LENGTH = 1000

# Foreign keys that no query starts from set db_index=False: each index slows every clock-in.


class FlaggedModel(CompanyModel):
    flag_values = models.JSONField(default=dict)

    class Meta:
        abstract = True

    @property
    def flags(self) -> list[str]:
        return [flag for flag in Flag.values if flag in self.flag_values]


class JobAndTaskModel(models.Model):
    job = models.ForeignKey(Job, models.PROTECT, null=True, related_name="+", db_index=False)
    task = models.ForeignKey(JobTask, models.PROTECT, null=True, related_name="+", db_index=False)

    class Meta:
        abstract = True


class TimeEntryStatus(models.TextChoices):
    OPEN = "open"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"


class TimeEntryQuerySet(models.QuerySet["TimeEntry"]):
    def counted(self) -> Self:
        """Return the entries that count for totals and for overlap."""
        return self.exclude(status=TimeEntryStatus.REJECTED)

    def attended(self) -> Self:
        """Return the entries that prove attendance: a rejected one does if it was clocked."""
        return self.exclude(status=TimeEntryStatus.REJECTED, in_event__isnull=True)

    def ending_after(
        self, *, user_id: UUID | models.OuterRef, instant: datetime | models.OuterRef
    ) -> Self:
        """Return the user's entries that are open or that end after instant."""
        # SQLite uses the (user, end) index for an OR only if each side names the user.
        is_open = Q(user_id=user_id, end__isnull=True)
        return self.filter(is_open | Q(user_id=user_id, end__gt=instant))

    def overlapping(
        self,
        *,
        user_id: UUID | models.OuterRef,
        start: datetime | models.OuterRef,
        end: datetime | models.OuterRef,
    ) -> Self:
        return self.ending_after(user_id=user_id, instant=start).filter(start__lt=end)


class TimeEntry(FlaggedModel, JobAndTaskModel):
    """Worked time, reviewed for pay. Its minutes are 0 while it is open."""

    user = models.ForeignKey(User, models.PROTECT, related_name="time_entries", db_index=False)
    site = models.ForeignKey(Site, models.PROTECT, related_name="+", db_index=False)
    shift = models.ForeignKey(Shift, models.PROTECT, null=True, related_name="time_entries")
    # An entry is inserted before its in_event. SQLite then searches every column that refers to
    # a ClockEvent, so without these two indexes each clock-in would scan the whole table.
    in_event = models.ForeignKey("ClockEvent", models.PROTECT, null=True, related_name="+")
    out_event = models.ForeignKey("ClockEvent", models.PROTECT, null=True, related_name="+")
    start = models.DateTimeField()
    end = models.DateTimeField(null=True)
    work_date = models.DateField()
    status = models.CharField(max_length=16, choices=TimeEntryStatus.choices)
    minutes = models.PositiveIntegerField(default=0)
    break_minutes = models.PositiveIntegerField(default=0)
    paid_minutes = models.PositiveIntegerField(default=0)
    flagged = models.BooleanField(default=False)
    edited_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    edit_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    review_comment = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)

    objects = TimeEntryQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["user"], condition=Q(status="open"), name="time_entry_one_open_per_user"
            ),
            # end equals start when a clock-out ran backwards.
            models.CheckConstraint(
                condition=Q(status="open", end__isnull=True)
                | (~Q(status="open") & Q(end__isnull=False, end__gte=F("start"))),
                name="time_entry_end_matches_status",
            ),
            models.CheckConstraint(
                condition=Q(paid_minutes=F("minutes") - F("break_minutes")),
                name="time_entry_paid_minutes_exclude_breaks",
            ),
        )
        indexes = (
            models.Index(fields=["company", "work_date", "start"]),
            models.Index(fields=["company", "status", "work_date", "start"]),
            models.Index(fields=["user", "company", "work_date", "start"]),
            models.Index(fields=["user", "end"]),
            models.Index(fields=["site", "start"]),
        )

    def __str__(self) -> str:
        return f"{self.status} entry from {self.start}"

    def add_flags(self, flag_values: FlagValues) -> None:
        self.flag_values = merge_flag_values(self.flag_values, flag_values)
        self.flagged = bool(self.flag_values)

    def remove_flag(self, flag: Flag) -> None:
        self.flag_values = {key: value for key, value in self.flag_values.items() if key != flag}
        self.flagged = bool(self.flag_values)

    def mark_edited(self, *, editor: User, edit_reason: str) -> None:
        self.edited_by = editor
        self.edit_reason = edit_reason
        self.add_flags({Flag.EDITED: None})


class ClockEventType(models.TextChoices):
    IN = "in"
    OUT = "out"


class RefusalCode(models.TextChoices):
    ALREADY_CLOCKED_IN = "already_clocked_in"
    ENTRY_OVERLAP = "entry_overlap"
    CLOCK_IN_REFUSED = "clock_in_refused"


class ClockEvent(FlaggedModel, JobAndTaskModel):
    """A clock-in or clock-out. Only time_entry, refusal_code and dismissed ever change."""

    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    type = models.CharField(max_length=8, choices=ClockEventType.choices)
    site = models.ForeignKey(Site, models.PROTECT, related_name="+", db_index=False)
    shift = models.ForeignKey(Shift, models.PROTECT, null=True, related_name="+")
    in_event = models.ForeignKey("self", models.PROTECT, null=True, related_name="out_events")
    at = models.DateTimeField()
    device_time = models.DateTimeField()
    received_at = models.DateTimeField()
    photo = models.ForeignKey(MediaFile, models.PROTECT, related_name="+", db_index=False)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    is_mocked = models.BooleanField(default=False)
    distance_m = models.FloatField(null=True)
    inside_fence = models.BooleanField(null=True)
    geofence = models.JSONField(help_text="The site's lat, lng and radius_m on arrival.")
    form_version = models.ForeignKey(
        FormVersion, models.PROTECT, null=True, related_name="+", db_index=False
    )
    form_answers = models.JSONField(default=list)
    note = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    reported_end = models.DateTimeField(null=True)
    edit_reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    time_entry = models.ForeignKey(
        TimeEntry, models.PROTECT, null=True, related_name="clock_events"
    )
    refusal_code = models.CharField(max_length=32, choices=RefusalCode.choices, blank=True)
    dismissed = models.BooleanField(default=False)

    class Meta:
        indexes = (
            models.Index(
                fields=["company", "at", "id"],
                condition=Q(time_entry__isnull=True),
                name="clock_event_refused",
            ),
        )

    def __str__(self) -> str:
        return f"Clock-{self.type} at {self.at}"


class FormAnswerPhoto(MediaLink):
    """Protects from deletion a photo that a clock event's form_answers names only by id."""

    clock_event = models.ForeignKey(ClockEvent, models.PROTECT, related_name="+")

    def __str__(self) -> str:
        return str(self.file_id)


class ActivityKind(models.TextChoices):
    WORK = "work"
    BREAK = "break"


class ActivityEvent(CompanyModel, JobAndTaskModel):
    """The start of a break or of work. Work without a job resumes the previous job and task."""

    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    time_entry = models.ForeignKey(TimeEntry, models.PROTECT, related_name="activity_events")
    kind = models.CharField(max_length=8, choices=ActivityKind.choices)
    at = models.DateTimeField()

    class Meta:
        ordering = ("at", "created_at")

    def __str__(self) -> str:
        return f"{self.kind} at {self.at}"


class LocationSample(models.Model):
    id = models.UUIDField(primary_key=True)
    time_entry = models.ForeignKey(TimeEntry, models.PROTECT, related_name="location_samples")
    at = models.DateTimeField()
    lat = models.FloatField()
    lng = models.FloatField()
    accuracy_m = models.FloatField()
    is_mocked = models.BooleanField(default=False)
    distance_m = models.FloatField()
    inside_fence = models.BooleanField(null=True, help_text="Null if too coarse to tell.")

    class Meta:
        ordering = ("at",)

    def __str__(self) -> str:
        return f"{self.lat}, {self.lng} at {self.at}"


class TaskAllocation(JobAndTaskModel):
    """The share of a closed entry's paid minutes that one job and task took."""

    time_entry = models.ForeignKey(TimeEntry, models.PROTECT, related_name="task_allocations")
    paid_minutes = models.PositiveIntegerField()

    class Meta:
        ordering = ("id",)

    def __str__(self) -> str:
        return f"{self.paid_minutes} minutes of time_entry_id={self.time_entry_id}"


class RevisionAction(models.TextChoices):
    ADDED = "added"
    CLOCKED_OUT = "clocked_out"
    CLOSED = "closed"
    EDITED = "edited"
    APPROVED = "approved"
    REJECTED = "rejected"
    REOPENED = "reopened"


class TimeEntryRevision(CompanyModel):
    time_entry = models.ForeignKey(TimeEntry, models.PROTECT, related_name="revisions")
    action = models.CharField(max_length=16, choices=RevisionAction.choices)
    author = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    old_values = models.JSONField(null=True)
    new_values = models.JSONField()


class AlertKind(models.TextChoices):
    OUTSIDE_FENCE = "outside_fence"
    LEFT_SITE = "left_site"
    MISSED_CLOCK = "missed_clock"


class Alert(CompanyModel):
    """An attendance problem. A missed clock-in has a shift; every other alert has an entry."""

    kind = models.CharField(max_length=16, choices=AlertKind.choices)
    cause_id = models.UUIDField(help_text="The event, sample, shift or entry that raised it.")
    user = models.ForeignKey(User, models.PROTECT, related_name="alerts")
    site = models.ForeignKey(Site, models.PROTECT, related_name="+", db_index=False)
    shift = models.ForeignKey(Shift, models.PROTECT, null=True, related_name="alerts")
    time_entry = models.ForeignKey(TimeEntry, models.PROTECT, null=True, related_name="alerts")
    clock_event = models.ForeignKey(ClockEvent, models.PROTECT, null=True, related_name="+")
    at = models.DateTimeField()
    distance_m = models.FloatField(null=True)
    read = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["kind", "cause_id"], name="alert_one_per_cause"),
        )
        indexes = (
            models.Index(fields=["company", "at", "id"]),
            models.Index(
                fields=["company", "at", "id"], condition=Q(read=False), name="alert_unread"
            ),
            # For a count, SQLite prefers the narrowest index, even one that covers read alerts.
            models.Index(fields=["company"], condition=Q(read=False), name="alert_unread_count"),
        )
