import uuid
from datetime import date
from typing import Self, TypedDict

from django.db import models
from django.db.models import F, Q

from shiftpin.companies.models import CompanyModel, User
from shiftpin.media.models import MediaFile
from shiftpin.sites.models import Site

MAX_TITLE_LENGTH = 200
MAX_ITEM_TEXT_LENGTH = 300


class ChecklistDefinition(TypedDict):
    text: str
    requires_photo: bool


class TaskContent(CompanyModel):
    """The fields that a template passes to an assignment, and an assignment to its task items."""

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    description = models.TextField(max_length=2000, blank=True)
    reminder_time = models.TimeField(null=True, blank=True)
    repeat_weekdays = models.JSONField(default=list, blank=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title


class TaskTemplate(TaskContent):
    checklist = models.JSONField(default=list, blank=True)


class TaskAssignmentQuerySet(models.QuerySet["TaskAssignment"]):
    def due_from(self, start_date: date) -> Self:
        """Select the running assignments that can have a due date on or after `start_date`."""
        is_one_off = Q(repeat_weekdays=[])
        has_not_ended = Q(end_date=None) | Q(end_date__gte=start_date)
        return self.filter(
            (is_one_off & Q(due_on__gte=start_date)) | (~is_one_off & has_not_ended),
            stopped_at=None,
        )


class TaskAssignment(TaskContent):
    checklist = models.JSONField(default=list, blank=True)
    due_on = models.DateField(help_text="The due date, or the first date of a repeating task.")
    end_date = models.DateField(null=True, blank=True)
    site = models.ForeignKey(
        Site, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    assignees = models.ManyToManyField(User, blank=True, related_name="+")
    created_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    stopped_at = models.DateTimeField(null=True, editable=False)

    objects = TaskAssignmentQuerySet.as_manager()

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=Q(end_date=None) | Q(end_date__gte=F("due_on")),
                name="task_assignment_ends_after_start",
            ),
        )
        indexes = (models.Index(fields=["company", "created_at"]),)

    @property
    def is_repeating(self) -> bool:
        return bool(self.repeat_weekdays)

    def get_checklist_definitions(self) -> list[ChecklistDefinition]:
        definitions: list[ChecklistDefinition] = self.checklist
        return definitions or [ChecklistDefinition(text=self.title, requires_photo=False)]


class TaskStatus(models.TextChoices):
    TODO = "todo"
    DONE = "done"


class TaskState(models.TextChoices):
    """A task item's status combined with its due date."""

    TODO = "todo"
    DONE = "done"
    OVERDUE = "overdue"
    MISSED = "missed"


def build_state_condition(state: str, *, today: date) -> Q:
    is_past_due = Q(status=TaskStatus.TODO, due_on__lt=today)
    conditions: dict[str, Q] = {
        TaskState.TODO: Q(status=TaskStatus.TODO, due_on__gte=today),
        TaskState.DONE: Q(status=TaskStatus.DONE),
        TaskState.OVERDUE: is_past_due & Q(is_repeating=False),
        TaskState.MISSED: is_past_due & Q(is_repeating=True),
    }
    return conditions[state]


class TaskItemQuerySet(models.QuerySet["TaskItem"]):
    def active(self) -> Self:
        return self.filter(is_cancelled=False)

    def unfinished(self) -> Self:
        return self.active().filter(status=TaskStatus.TODO)


class TaskItem(TaskContent):
    """One assignee's copy of an assignment for one due date.

    It is cancelled, never deleted, because a phone may hold unsent ticks for it.
    """

    assignment = models.ForeignKey(
        TaskAssignment, on_delete=models.PROTECT, related_name="task_items", db_index=False
    )
    assignee = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    due_on = models.DateField()
    site = models.ForeignKey(
        Site, null=True, on_delete=models.PROTECT, related_name="+", db_index=False
    )
    is_repeating = models.BooleanField()
    follows_roster = models.BooleanField()
    is_cancelled = models.BooleanField(default=False)
    has_events = models.BooleanField(default=False)
    status = models.CharField(max_length=8, choices=TaskStatus.choices, default=TaskStatus.TODO)
    item_count = models.PositiveSmallIntegerField()
    done_count = models.PositiveSmallIntegerField(default=0)
    completed_at = models.DateTimeField(null=True)

    objects = TaskItemQuerySet.as_manager()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["assignment", "due_on", "assignee"], name="one_task_item_per_due_date"
            ),
        )
        indexes = (
            models.Index(fields=["company", "due_on"]),
            models.Index(fields=["company", "assignee", "due_on"]),
            # Overdue one-offs have no lower date bound, so their index excludes the repeats.
            models.Index(
                fields=["company", "status", "due_on"],
                condition=Q(is_repeating=False),
                name="task_item_one_off_status",
            ),
        )

    @property
    def checklist(self) -> list["ChecklistItem"]:
        return [item for item in self.checklist_items.all() if not item.is_replaced]

    @property
    def replaced_checklist(self) -> list["ChecklistItem"]:
        """The items that an edit removed or reworded, and that were ticked in their old wording."""
        return [item for item in self.checklist_items.all() if item.is_replaced and item.done]


class ChecklistItem(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    task_item = models.ForeignKey(
        TaskItem, on_delete=models.CASCADE, related_name="checklist_items"
    )
    position = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=MAX_ITEM_TEXT_LENGTH)
    requires_photo = models.BooleanField()
    is_replaced = models.BooleanField(default=False)
    latest_event = models.ForeignKey(
        "ChecklistEvent", null=True, on_delete=models.PROTECT, related_name="+"
    )

    class Meta:
        ordering = ("position",)

    def __str__(self) -> str:
        return self.text

    @property
    def done(self) -> bool:
        return self.latest_event is not None and self.latest_event.done


class ChecklistEvent(CompanyModel):
    """A tick or untick. It is immutable."""

    checklist_item = models.ForeignKey(
        ChecklistItem, on_delete=models.PROTECT, related_name="events"
    )
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    done = models.BooleanField()
    at = models.DateTimeField()
    note = models.TextField(max_length=1000, blank=True)
    photo = models.ForeignKey(MediaFile, null=True, on_delete=models.PROTECT, related_name="+")
