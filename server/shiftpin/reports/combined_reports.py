from datetime import date
from uuid import UUID

from django.utils.translation import gettext as _

from shiftpin.companies.models import User
from shiftpin.core.errors import ConflictError
from shiftpin.core.transactions import write_transaction
from shiftpin.media.models import MediaFile
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.reports.models import CombinedReport, DailyReport
from shiftpin.sites.models import Site


@write_transaction()
def combine_reports(
    *, combined_report_id: UUID, site: Site, report_date: date, admin: User
) -> CombinedReport:
    """Take every subcontractor report of `site` and `report_date` that is not yet combined."""
    # The site's row lock makes a concurrent call wait, and then see these reports as combined.
    Site.objects.select_for_update(no_key=True).get(id=site.id)
    reports = list(
        DailyReport.objects.filter(
            company_id=site.company_id,
            site=site,
            date=report_date,
            is_subcontractor=True,
            combined_into=None,
        )
    )
    if not reports:
        raise ConflictError(
            _("There are no new subcontractor reports to combine for this site and date."),
            code="nothing_to_combine",
        )
    combined_report = CombinedReport.objects.create(
        id=combined_report_id,
        company_id=site.company_id,
        site=site,
        date=report_date,
        supplement_number=CombinedReport.objects.filter(site=site, date=report_date).count(),
        created_by=admin,
    )
    combined_report.reports.add(*reports)
    publish_resource_change(
        company_id=site.company_id,
        resources=["combined-reports", "daily-reports"],
        user_ids=[report.author_id for report in reports],
    )
    return combined_report


@write_transaction()
def attach_pdf(*, combined_report: CombinedReport, pdf: MediaFile) -> None:
    combined_report.pdf = pdf
    combined_report.save()
    publish_resource_change(
        company_id=combined_report.company_id, resources=["combined-reports"], user_ids=[]
    )
