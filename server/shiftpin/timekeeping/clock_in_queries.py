"""The three reads of a clock-in to a shift, in SQL that SQLite and PostgreSQL share.

A whole crew clocks in within the same minute. Compiling these queries with the ORM took a third
of each request.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import connection

from shiftpin.sites.models import Site
from shiftpin.timekeeping.models import RefusalCode, TimeEntryStatus


def fetch_column(sql: str, params: list[Any]) -> list[Any]:
    with connection.cursor() as cursor:
        cursor.execute(sql, params)
        return [value for (value,) in cursor.fetchall()]


def is_own_photo(*, photo_id: UUID, user_id: UUID) -> bool:
    content_types = fetch_column(
        "SELECT content_type FROM media_mediafile WHERE id = %s AND uploader_id = %s",
        [photo_id.hex, user_id.hex],
    )
    return any(content_type.startswith("image/") for content_type in content_types)


def find_shift_site_and_job_id(*, shift_id: UUID, user_id: UUID) -> tuple[Site, UUID | None] | None:
    """Return None unless the shift is the user's, and is or was published."""
    sites: Any = Site.objects.raw(
        """
        SELECT site.id, site.lat, site.lng, site.radius_m, shift.job_id
        FROM scheduling_shift AS shift JOIN sites_site AS site ON site.id = shift.site_id
        WHERE shift.id = %s AND shift.user_id = %s AND shift.status <> 'draft'
        """,
        [shift_id.hex, user_id.hex],
    )
    for site in sites:
        return site, UUID(str(site.job_id)) if site.job_id else None
    return None


def find_clock_in_refusal(*, user_id: UUID, at: datetime) -> RefusalCode | None:
    database_at = connection.ops.adapt_datetimefield_value(at)
    statuses = fetch_column(
        """
        SELECT status FROM timekeeping_timeentry WHERE user_id = %s AND "end" IS NULL
        UNION ALL
        SELECT status FROM timekeeping_timeentry
        WHERE user_id = %s AND "end" > %s AND start <= %s AND status <> 'rejected'
        """,
        [user_id.hex, user_id.hex, database_at, database_at],
    )
    if TimeEntryStatus.OPEN in statuses:
        return RefusalCode.ALREADY_CLOCKED_IN
    return RefusalCode.ENTRY_OVERLAP if statuses else None
