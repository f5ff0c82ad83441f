from datetime import date, time, timedelta
from uuid import uuid4

from django.utils import timezone

from dev.demo.drawings import (
    create_photo,
    create_signature,
    draw_cables,
    draw_framing,
    draw_pipes,
    draw_scaffold,
)
from dev.demo.people import get_person
from shiftpin.companies.models import Company, User
from shiftpin.core.time import combine_local, get_local_today
from shiftpin.reports.combined_reports import combine_reports
from shiftpin.reports.daily_reports import record_daily_report
from shiftpin.reports.models import DailyReport
from shiftpin.sites.models import Site

HISTORY_DAY_COUNT = 21
SATURDAY = 5

NOTES_BY_AUTHOR = {
    "Elena Petrova": (
        "Pulled the lighting circuits in the level 4 east offices.\n"
        "The ceiling grid is holding up two rooms.",
        "Fixed 40 m of cable tray along the main corridor. No delays.",
        "Terminated and labelled board DB-4A. Dead tests passed.",
    ),
    "Marcus Reid": (
        "Pressure-tested the hot and cold runs to the level 4 kitchen. No leaks.",
        "First fix in both washrooms.\nThe basin frames are due tomorrow.",
        "Cored two holes for the waste stack and fitted the fire collars.",
    ),
    "Dan Okafor": (
        "Framed meeting rooms 4.02 and 4.03. Plasterboard arrived at 10:30.",
        "Boarded one side of the corridor wall.\nThe hoist was down for an hour.",
        "Taped and filled the east offices, and cleared the waste.",
    ),
}
SCENES_BY_AUTHOR = {
    "Elena Petrova": (draw_cables,),
    "Marcus Reid": (draw_pipes,),
    "Dan Okafor": (draw_framing, draw_scaffold),
}


def create_reports(author: User, *, site: Site, report_dates: list[date]) -> None:
    notes = NOTES_BY_AUTHOR[author.name]
    photos = [create_photo(author, scene) for scene in SCENES_BY_AUTHOR[author.name]]
    signature = create_signature(author, signer_name=author.name)
    for index, report_date in enumerate(report_dates):
        variation = index + len(author.name)
        end_of_day = combine_local(
            report_date, time(15, 7 * variation % 60), site.company.zone_info
        )
        signed_at = min(end_of_day, timezone.now())
        report = DailyReport(
            company=site.company,
            site=site,
            date=report_date,
            author=author,
            notes=notes[index % len(notes)],
            headcount=3 + variation % 4,
            signature=signature,
            signed_at=signed_at,
            created_at=signed_at,
        )
        record_daily_report(report=report, photos=photos)


def load_reports(company: Company) -> None:
    """Combine every past weekday, and leave today's subcontractor reports ready to combine."""
    site = Site.objects.get(company=company, name="Harbour Tower")
    today = get_local_today(company.zone_info)
    past_dates = [today - timedelta(days=offset) for offset in range(1, HISTORY_DAY_COUNT + 1)]
    past_weekdays = [past_date for past_date in past_dates if past_date.weekday() < SATURDAY]
    for author_name in NOTES_BY_AUTHOR:
        author = get_person(company, author_name)
        report_dates = [today, *past_weekdays] if author.is_subcontractor else past_weekdays
        create_reports(author, site=site, report_dates=report_dates)

    admin = get_person(company, "Sam Carter")
    for report_date in past_weekdays:
        combined_report = combine_reports(
            combined_report_id=uuid4(), site=site, report_date=report_date, admin=admin
        )
        combined_report.created_at = combine_local(report_date, time(17), company.zone_info)
        combined_report.save()
