from shiftpin.companies.models import Company
from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.employees.licence_notices import send_licence_notices


@periodic_task(interval_seconds=15 * 60)
def send_due_licence_notices() -> None:
    for company in Company.objects.all():
        send_licence_notices(company)
