from datetime import date, timedelta

from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from shiftpin.companies.models import Company, Role, User
from shiftpin.core.time import format_day
from shiftpin.core.transactions import write_transaction
from shiftpin.employees.models import EXPIRING_PERIOD, Licence
from shiftpin.notifications.outbox import NotificationDraft, create_notifications

NOTICE_DAYS_AHEAD = (EXPIRING_PERIOD.days, 7, 0)
FIRST_NOTICE_HOUR = 8
# Covers downtime on the expiry date, without announcing old licences that are entered as history.
MAX_NOTICE_DELAY = timedelta(days=7)


def build_notice(*, licence: Licence, recipient: User, today: date) -> NotificationDraft:
    if licence.expires_on > today:
        title = _("%(title)s expires on %(date)s")
    elif licence.expires_on == today:
        title = _("%(title)s expires today")
    else:
        title = _("%(title)s expired on %(date)s")
    is_holder = recipient.id == licence.user_id
    return NotificationDraft(
        recipient=recipient,
        kind="licence_expiry",
        title=title,
        body=_("Renew it, then show your manager.") if is_holder else _("%(name)s must renew it."),
        params={
            "title": licence.title,
            "date": format_day(licence.expires_on),
            "name": licence.user.name,
        },
        deep_link=f"/employees/{licence.user_id}",
    )


@write_transaction()
def send_licence_notices(company: Company) -> None:
    """Notify the holder and the admins once for each of NOTICE_DAYS_AHEAD."""
    local_now = timezone.now().astimezone(company.zone_info)
    if local_now.hour < FIRST_NOTICE_HOUR:
        return
    today = local_now.date()
    licences = Licence.objects.filter(
        company=company,
        user__active=True,
        expires_on__range=(today - MAX_NOTICE_DELAY, today + EXPIRING_PERIOD),
    )
    admins = list(User.objects.filter(company=company, role=Role.ADMIN, active=True))
    for licence in licences.select_related("user").select_for_update(of=("self",)):
        remaining_days = (licence.expires_on - today).days
        days_ahead = min(days for days in NOTICE_DAYS_AHEAD if days >= remaining_days)
        if licence.notified_days_ahead == days_ahead:
            continue
        create_notifications(
            build_notice(licence=licence, recipient=recipient, today=today)
            for recipient in {licence.user, *admins}
        )
        licence.notified_days_ahead = days_ahead
        licence.save(update_fields=["notified_days_ahead"])
