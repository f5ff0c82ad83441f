import random
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from django.utils import timezone

from dev.demo.drawings import create_photo, draw_scaffold
from dev.demo.people import get_person
from dev.demo.shifts import HISTORY_DAY_COUNT, READY_EMPLOYEE_NAME, WEEKDAYS
from shiftpin.checklists.availability import Availability, load_availability
from shiftpin.checklists.models import (
    ChecklistDefinition,
    ChecklistEvent,
    ChecklistItem,
    TaskAssignment,
    TaskItem,
    TaskTemplate,
)
from shiftpin.checklists.planning import LOOKAHEAD_DAYS, Schedule, build_missing_items
from shiftpin.checklists.progress import refresh_progress
from shiftpin.checklists.task_items import create_task_items
from shiftpin.companies.models import Company, User
from shiftpin.core.time import combine_local, get_local_today
from shiftpin.media.models import MediaFile
from shiftpin.sites.models import Site

EVERY_DAY = tuple(range(7))
TICK_INTERVAL = timedelta(minutes=6)
PHOTO_TEXTS = {"Check scaffold tags", "Clear the walkways", "Photograph the loaded van"}
NOTES_BY_TEXT = {
    "Test the emergency lights": "Stair B is dim",
    "Refill soap and hand gel": "Last box of gel opened",
}


@dataclass(frozen=True, kw_only=True)
class DemoTask:
    title: str
    description: str = ""
    texts: tuple[str, ...] = ()
    names: tuple[str, ...] = ()
    site_name: str | None = None
    repeat_weekdays: tuple[int, ...] = ()
    due_in_days: int = -HISTORY_DAY_COUNT
    reminder_time: time
    # For a one-off task; the ticks of a repeating task are random.
    tick_count: int = 0


DEMO_TASKS = (
    DemoTask(
        title="Site opening checks",
        texts=(
            "Unlock gates and check fencing",
            "Check scaffold tags",
            "Test the emergency lights",
            "Restock the first aid kit",
            "Clear the walkways",
            "Sign in the first delivery",
        ),
        site_name="Harbour Tower",
        repeat_weekdays=EVERY_DAY,
        reminder_time=time(7, 15),
    ),
    DemoTask(
        title="Ward cleaning round",
        description="Use the blue trolley on the wards and the red one in the washrooms.",
        texts=(
            "Wipe door handles and rails",
            "Mop wards A and B",
            "Refill soap and hand gel",
            "Take out the clinical waste",
        ),
        site_name="City Clinic",
        repeat_weekdays=EVERY_DAY,
        reminder_time=time(14, 30),
    ),
    DemoTask(
        title="Forklift pre-use check",
        texts=("Check tyres and forks", "Test the horn and lights", "Look for hydraulic leaks"),
        names=("Dev Patel", "Jack Murphy"),
        site_name="Riverside Depot",
        repeat_weekdays=WEEKDAYS,
        reminder_time=time(6, 45),
    ),
    DemoTask(
        title="Return the hired lift",
        description="The hire company charges for every extra day.",
        names=(READY_EMPLOYEE_NAME,),
        due_in_days=-1,
        reminder_time=time(12),
    ),
    DemoTask(
        title="Fire door round",
        texts=tuple(f"Level {level} doors close and latch" for level in range(1, 9)),
        names=("Tom Berg",),
        site_name="Harbour Tower",
        due_in_days=-2,
        reminder_time=time(22, 30),
        tick_count=3,
    ),
    DemoTask(
        title="Van stock count",
        texts=("Count fixings and sealant", "List any missing tools", "Photograph the loaded van"),
        names=("Owen Price", "Mateo Rossi"),
        due_in_days=0,
        reminder_time=time(14),
    ),
    DemoTask(
        title="Inspect your harness",
        texts=("Check the webbing and stitching", "Check the buckles", "Note the serial number"),
        names=(READY_EMPLOYEE_NAME, "Priya Shah", "Chloe Martin", "Ivy Thompson"),
        due_in_days=4,
        reminder_time=time(12),
    ),
)

TEXTS_BY_TEMPLATE_TITLE = {
    "Site closing checks": (
        "Lock the tool store",
        "Switch off temporary power",
        "Clear the walkways",
        "Lock the gates and set the alarm",
    ),
    "Night patrol": ("Walk the perimeter", "Check the fire exits", "Log parked vehicles"),
}


def build_definitions(texts: Sequence[str]) -> list[ChecklistDefinition]:
    return [ChecklistDefinition(text=text, requires_photo=text in PHOTO_TEXTS) for text in texts]


def create_schedule(company: Company, task: DemoTask, *, today: date) -> Schedule:
    due_on = today + timedelta(days=task.due_in_days)
    assignment = TaskAssignment.objects.create(
        company=company,
        title=task.title,
        description=task.description,
        checklist=build_definitions(task.texts),
        due_on=due_on,
        reminder_time=task.reminder_time,
        repeat_weekdays=list(task.repeat_weekdays),
        site=Site.objects.filter(company=company, name=task.site_name).first(),
        created_by=get_person(company, "Sam Carter"),
    )
    assignees = User.objects.filter(company=company, name__in=task.names)
    assignment.assignees.set(assignees)
    dates = (today + timedelta(days=days) for days in range(task.due_in_days, LOOKAHEAD_DAYS + 1))
    return Schedule(
        assignment=assignment,
        named_user_ids={assignee.id for assignee in assignees},
        due_dates=[day for day in dates if day.weekday() in task.repeat_weekdays] or [due_on],
    )


@dataclass(frozen=True, kw_only=True)
class DemoTaskLoader:
    company: Company
    today: date
    availability: Availability
    generator: random.Random
    photos_by_uploader: dict[User, MediaFile]

    def choose_tick_count(self, task: DemoTask, task_item: TaskItem) -> int:
        if not task_item.is_repeating:
            return task.tick_count
        if task_item.due_on > self.today:
            return 0
        if task_item.due_on == self.today and task_item.assignee.name == READY_EMPLOYEE_NAME:
            return task_item.item_count // 2
        is_finished = self.generator.random() < (0.6 if task_item.due_on == self.today else 0.88)
        return (
            task_item.item_count if is_finished else self.generator.randrange(task_item.item_count)
        )

    def get_photo(self, uploader: User) -> MediaFile:
        if uploader not in self.photos_by_uploader:
            self.photos_by_uploader[uploader] = create_photo(uploader, draw_scaffold)
        return self.photos_by_uploader[uploader]

    def build_tick(self, item: ChecklistItem, *, at: datetime) -> ChecklistEvent:
        assignee = item.task_item.assignee
        has_note = assignee.name == READY_EMPLOYEE_NAME or self.generator.random() < 0.15
        return ChecklistEvent(
            company=self.company,
            checklist_item=item,
            user=assignee,
            done=True,
            at=at,
            note=NOTES_BY_TEXT.get(item.text, "") if has_note else "",
            photo=self.get_photo(assignee) if item.requires_photo else None,
        )

    def build_ticks(self, task: DemoTask, task_item: TaskItem) -> list[ChecklistEvent]:
        reminder_at = combine_local(task_item.due_on, task.reminder_time, self.company.zone_info)
        start = min(reminder_at, timezone.now() - timedelta(hours=1))
        start += timedelta(minutes=self.generator.randrange(-15, 15))
        return [
            self.build_tick(item, at=start + item.position * TICK_INTERVAL)
            for item in task_item.checklist[: self.choose_tick_count(task, task_item)]
        ]

    def load_task(self, task: DemoTask) -> None:
        schedule = create_schedule(self.company, task, today=self.today)
        create_task_items(
            list(
                build_missing_items(
                    schedule=schedule, stored_items=[], availability=self.availability
                )
            )
        )
        task_items = TaskItem.objects.filter(assignment=schedule.assignment)
        ordered_items = task_items.order_by("due_on", "assignee__name")
        events = ChecklistEvent.objects.bulk_create(
            event
            for task_item in ordered_items.prefetch_related("assignee", "checklist_items")
            for event in self.build_ticks(task, task_item)
        )
        ChecklistItem.objects.bulk_update(
            [ChecklistItem(id=event.checklist_item_id, latest_event=event) for event in events],
            ["latest_event"],
        )
        refresh_progress(task_items)


def load_tasks(company: Company) -> None:
    today = get_local_today(company.zone_info)
    loader = DemoTaskLoader(
        company=company,
        today=today,
        availability=load_availability(
            company=company,
            start_date=today - timedelta(days=HISTORY_DAY_COUNT),
            end_date=today + timedelta(days=LOOKAHEAD_DAYS),
        ),
        generator=random.Random(0),
        photos_by_uploader={},
    )
    for task in DEMO_TASKS:
        loader.load_task(task)
    TaskTemplate.objects.bulk_create(
        TaskTemplate(company=company, title=title, checklist=build_definitions(texts))
        for title, texts in TEXTS_BY_TEMPLATE_TITLE.items()
    )
