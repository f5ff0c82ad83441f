from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from dev.demo.documents import load_documents
from dev.demo.incidents import load_incidents
from dev.demo.leave import load_leave
from dev.demo.licences import load_licences
from dev.demo.people import DEMO_LOGINS, load_people
from dev.demo.posts import load_posts
from dev.demo.reports import load_reports
from dev.demo.shifts import load_shifts, refresh_shifts
from dev.demo.sites import load_sites
from dev.demo.tasks import load_tasks
from dev.demo.time_entries import load_time_entries
from shiftpin.companies.models import Company, User
from shiftpin.core.transactions import write_transaction

# A loader can read what the loaders before it have created.
LOADERS = (
    load_people,
    load_sites,
    load_licences,
    load_leave,
    load_shifts,
    load_time_entries,
    load_tasks,
    load_incidents,
    load_reports,
    load_documents,
    load_posts,
)


class Command(BaseCommand):
    help = "Create the demo company; if it exists, only make sure that a shift is ready."

    def handle(self, *args: Any, **options: Any) -> None:
        with write_transaction():
            demo_emails = [login["email"] for login in DEMO_LOGINS]
            if demo_user := User.objects.filter(email__in=demo_emails).first():
                refresh_shifts(demo_user.company)
                self.stdout.write("The demo data is already loaded.")
                return
            company = Company.objects.create(
                name="Northside Builders",
                timezone="Europe/London",
                created_at=timezone.now() - timedelta(days=90),
            )
            for load_area in LOADERS:
                load_area(company)
        self.stdout.write(f"Loaded the demo company {company.name}.")
