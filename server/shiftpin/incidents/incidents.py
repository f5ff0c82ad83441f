from collections.abc import Sequence

from django.utils import timezone
from django.utils.text import Truncator
from django.utils.translation import gettext_lazy as _

from shiftpin.companies.models import User
from shiftpin.core.time import format_local_datetime
from shiftpin.core.transactions import write_transaction
from shiftpin.incidents.models import Incident, IncidentPhoto, IncidentStatus, Severity
from shiftpin.media.models import MediaFile
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.notifications.outbox import Fallback, NotificationDraft, create_notifications
from shiftpin.sites.recipients import get_site_admins

EXCERPT_LENGTH = 140


def publish_incident_change(incident: Incident) -> None:
    publish_resource_change(
        company_id=incident.company_id, resources=["incidents"], user_ids=[incident.reporter_id]
    )


def notify_site_admins(incident: Incident) -> None:
    params = {
        "severity": Severity(incident.severity).label,
        "site": incident.site.name,
        "name": incident.reporter.name,
        "time": format_local_datetime(incident.at, incident.company.zone_info),
        "excerpt": Truncator(incident.description).chars(EXCERPT_LENGTH),
    }
    is_high_severity = incident.severity == Severity.HIGH
    create_notifications(
        NotificationDraft(
            recipient=admin,
            kind="incident",
            title=_("%(severity)s incident at %(site)s"),
            body=_("%(name)s, %(time)s: %(excerpt)s"),
            params=params,
            deep_link=f"/incidents/{incident.id}",
            fallback=Fallback.SMS_AND_EMAIL if is_high_severity else Fallback.EMAIL,
        )
        for admin in get_site_admins(incident.site)
        if admin != incident.reporter
    )


def notify_reporter(incident: Incident) -> None:
    draft = NotificationDraft(
        recipient=incident.reporter,
        kind="incident_status",
        title=_("Your incident at %(site)s is now %(status)s"),
        body=Truncator(incident.description).chars(EXCERPT_LENGTH),
        params={"site": incident.site.name, "status": IncidentStatus(incident.status).label},
        deep_link=f"/incidents/{incident.id}",
    )
    create_notifications([draft])


@write_transaction()
def record_incident(*, incident: Incident, photos: Sequence[MediaFile]) -> None:
    incident.save(force_insert=True)
    IncidentPhoto.objects.bulk_create(
        IncidentPhoto(incident=incident, file=photo, position=position)
        for position, photo in enumerate(photos)
    )
    notify_site_admins(incident)
    publish_incident_change(incident)


@write_transaction()
def change_incident_status(*, incident: Incident, status: str, admin: User) -> None:
    if status == incident.status:
        return
    incident.status = status
    incident.status_changed_at = timezone.now()
    incident.status_changed_by = admin
    incident.save()
    if admin != incident.reporter:
        notify_reporter(incident)
    publish_incident_change(incident)
