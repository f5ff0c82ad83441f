from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Max

from shiftpin.companies.models import User
from shiftpin.reports.models import DailyReport
from shiftpin.sites.models import Site

LAST_REPORT_LOOKBACK = timedelta(days=30)


@dataclass(frozen=True)
class MissingSubcontractor:
    user_id: UUID
    user_name: str
    subcontractor_company: str
    last_report_date: date | None


def get_subcontractor_company(user: User) -> str:
    """Return "" for direct staff; a subcontractor with no company trades under their own name."""
    if not user.is_subcontractor:
        return ""
    return user.subcontractor_company or user.name


def find_missing_subcontractors(*, site: Site, report_date: date) -> list[MissingSubcontractor]:
    """Return the active leads whose company has no report, most recent reporters first."""
    recent_reports = DailyReport.objects.filter(
        company_id=site.company_id,
        site=site,
        date__range=(report_date - LAST_REPORT_LOOKBACK, report_date),
    )
    last_date_by_company = dict(
        recent_reports.values_list("subcontractor_company").annotate(Max("date"))
    )
    leads = User.objects.filter(company_id=site.company_id, is_subcontractor=True, active=True)
    missing = []
    for lead in leads.order_by("subcontractor_company", "name"):
        company_name = get_subcontractor_company(lead)
        last_date = last_date_by_company.get(company_name)
        if last_date != report_date:
            missing.append(MissingSubcontractor(lead.id, lead.name, company_name, last_date))
    return sorted(missing, key=lambda row: row.last_report_date or date.min, reverse=True)
