from collections.abc import Sequence

from shiftpin.core.transactions import write_transaction
from shiftpin.media.models import MediaFile
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.reports.models import DailyReport, DailyReportPhoto
from shiftpin.reports.subcontractors import get_subcontractor_company


@write_transaction()
def record_daily_report(*, report: DailyReport, photos: Sequence[MediaFile]) -> None:
    report.author_name = report.author.name
    report.is_subcontractor = report.author.is_subcontractor
    report.subcontractor_company = get_subcontractor_company(report.author)
    report.save(force_insert=True)
    DailyReportPhoto.objects.bulk_create(
        DailyReportPhoto(report=report, file=photo, position=position)
        for position, photo in enumerate(photos)
    )
    publish_resource_change(
        company_id=report.company_id, resources=["daily-reports"], user_ids=[report.author_id]
    )
