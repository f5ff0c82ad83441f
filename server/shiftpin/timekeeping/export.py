"""Streams the payroll CSV, so that memory use does not grow with the number of rows."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import Count, QuerySet, Sum

from shiftpin.timekeeping.models import TimeEntry
from shiftpin.timekeeping.summary import get_task_allocations

Row = Sequence[object]

# Without a byte order mark, Excel reads UTF-8 as a legacy encoding and garbles accents.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")
CHUNK_SIZE_CHARACTERS = 64 * 1024
MINUTE_COLUMNS = ("minutes", "break_minutes", "paid_minutes", "paid_hours")


class ExportGrouping(models.TextChoices):
    ENTRY = "entry"
    EMPLOYEE = "employee"
    JOB = "job"


def format_hours(minutes: int) -> str:
    return f"{minutes / 60:.2f}"


def escape_formula(value: object) -> object:
    """Prefix text that a spreadsheet would run as a formula with an apostrophe."""
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def generate_entry_rows(entries: QuerySet[TimeEntry], zone: ZoneInfo) -> Iterator[Row]:
    yield (
        *("employee_number", "employee_name", "work_date", "start", "end"),
        *MINUTE_COLUMNS,
        *("site", "job", "task", "status", "flags", "entry_id"),
    )
    rows = entries.order_by("work_date", "start", "id").values_list(
        *("id", "user__employee_number", "user__name", "work_date", "start", "end"),
        *("minutes", "break_minutes", "paid_minutes"),
        *("site__name", "job__name", "task__name", "status", "flag_values"),
        named=True,
    )
    for row in rows.iterator():
        yield (
            row.user__employee_number,
            row.user__name,
            row.work_date,
            row.start.astimezone(zone).isoformat(timespec="seconds"),
            row.end.astimezone(zone).isoformat(timespec="seconds"),
            row.minutes,
            row.break_minutes,
            row.paid_minutes,
            format_hours(row.paid_minutes),
            row.site__name,
            row.job__name,
            row.task__name,
            row.status,
            " ".join(sorted(row.flag_values)),
            row.id,
        )


def generate_employee_rows(entries: QuerySet[TimeEntry]) -> Iterator[Row]:
    yield ("employee_number", "employee_name", "entry_count", *MINUTE_COLUMNS)
    rows = (
        entries.values_list("user_id", "user__employee_number", "user__name")
        .annotate(Count("id"), Sum("minutes"), Sum("break_minutes"), Sum("paid_minutes"))
        .order_by("user__name", "user_id")
    )
    for _user_id, *cells, paid_minutes in rows:
        yield (*cells, paid_minutes, format_hours(paid_minutes))


def generate_job_rows(entries: QuerySet[TimeEntry]) -> Iterator[Row]:
    yield ("site", "job", "paid_minutes", "paid_hours")
    rows = (
        get_task_allocations(entries)
        .values_list("time_entry__site_id", "job_id", "time_entry__site__name", "job__name")
        .annotate(Sum("paid_minutes"))
        .order_by("time_entry__site__name", "job__name")
    )
    for _site_id, _job_id, site_name, job_name, paid_minutes in rows:
        yield (site_name, job_name, paid_minutes, format_hours(paid_minutes))


def generate_csv_chunks(rows: Iterable[Row]) -> Iterator[str]:
    buffer = io.StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    for row in rows:
        writer.writerow(map(escape_formula, row))
        if buffer.tell() >= CHUNK_SIZE_CHARACTERS:
            yield buffer.getvalue()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue()


def export_entries(entries: QuerySet[TimeEntry], *, group_by: str, zone: ZoneInfo) -> Iterator[str]:
    """Return the CSV of entries, each of which must be submitted or approved."""
    if group_by == ExportGrouping.EMPLOYEE:
        return generate_csv_chunks(generate_employee_rows(entries))
    if group_by == ExportGrouping.JOB:
        return generate_csv_chunks(generate_job_rows(entries))
    return generate_csv_chunks(generate_entry_rows(entries, zone))
