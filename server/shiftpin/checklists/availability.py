from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from shiftpin.checklists.models import TaskItem
from shiftpin.companies.models import Company, User
from shiftpin.core.time import get_day_bounds, get_local_date
from shiftpin.leave.approved_leave import get_approved_leave_dates
from shiftpin.scheduling.models import Shift


@dataclass(frozen=True, kw_only=True)
class Availability:
    """Who is rostered, on leave or deactivated within a range of dates."""

    user_ids_by_site_and_date: dict[tuple[UUID | None, date], set[UUID]]
    leave_dates: set[tuple[UUID, date]]
    inactive_user_ids: set[UUID]

    def get_rostered_user_ids(self, *, site_id: UUID | None, shift_date: date) -> set[UUID]:
        return self.user_ids_by_site_and_date.get((site_id, shift_date), set())

    def is_assignee_available(self, item: TaskItem) -> bool:
        rostered_user_ids = self.get_rostered_user_ids(site_id=item.site_id, shift_date=item.due_on)
        if item.follows_roster and item.assignee_id not in rostered_user_ids:
            return False
        is_away = (
            item.assignee_id in self.inactive_user_ids
            or (item.assignee_id, item.due_on) in self.leave_dates
        )
        # A one-off task for a named person stays open until that person returns.
        return not (is_away and (item.is_repeating or item.follows_roster))


def load_availability(*, company: Company, start_date: date, end_date: date) -> Availability:
    zone = company.zone_info
    shifts = Shift.objects.published().filter(
        company=company,
        start__gte=get_day_bounds(start_date, zone)[0],
        start__lt=get_day_bounds(end_date, zone)[1],
    )
    user_ids_by_site_and_date: dict[tuple[UUID | None, date], set[UUID]] = defaultdict(set)
    for user_id, site_id, start in shifts.values_list("user_id", "site_id", "start"):
        # Like a time entry, a night shift belongs to the day on which it starts.
        user_ids_by_site_and_date[site_id, get_local_date(start, zone)].add(user_id)
    inactive_users = User.objects.filter(company=company, active=False)
    return Availability(
        user_ids_by_site_and_date=user_ids_by_site_and_date,
        leave_dates=get_approved_leave_dates(
            company_id=company.id, start_date=start_date, end_date=end_date
        ),
        inactive_user_ids=set(inactive_users.values_list("id", flat=True)),
    )
