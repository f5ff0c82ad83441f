from dataclasses import dataclass
from datetime import time, timedelta

from dev.demo.drawings import Scene, create_photo, draw_cables, draw_scaffold, draw_spill
from dev.demo.people import get_person
from shiftpin.companies.models import Company
from shiftpin.core.time import combine_local, get_local_today
from shiftpin.incidents.models import Incident, IncidentStatus, Severity
from shiftpin.sites.models import Site


@dataclass(frozen=True, kw_only=True)
class DemoIncident:
    site_name: str
    reporter_name: str
    days_ago: int
    local_time: time
    severity: Severity
    status: IncidentStatus
    description: str
    scene: Scene | None = None


DEMO_INCIDENTS = (
    DemoIncident(
        site_name="Maple Court",
        reporter_name="Chloe Martin",
        days_ago=1,
        local_time=time(10, 20),
        severity=Severity.HIGH,
        status=IncidentStatus.OPEN,
        description="A roof tile fell from the top lift onto the footpath. Nobody was hurt. "
        "We closed the path and stopped work on the north side.",
        scene=draw_scaffold,
    ),
    DemoIncident(
        site_name="Harbour Tower",
        reporter_name="Dan Okafor",
        days_ago=2,
        local_time=time(13, 45),
        severity=Severity.MEDIUM,
        status=IncidentStatus.INVESTIGATING,
        description="The cover of the temporary distribution board on level 4 was left off. "
        "I cordoned it off and called the electricians.",
        scene=draw_cables,
    ),
    DemoIncident(
        site_name="Riverside Depot",
        reporter_name="Kofi Mensah",
        days_ago=5,
        local_time=time(2, 10),
        severity=Severity.MEDIUM,
        status=IncidentStatus.OPEN,
        description="Found a cut in the fence behind bay 3 on patrol. Nobody was seen, "
        "and the containers are still sealed.",
    ),
    DemoIncident(
        site_name="City Clinic",
        reporter_name="Mia Lopez",
        days_ago=9,
        local_time=time(18, 30),
        severity=Severity.LOW,
        status=IncidentStatus.CLOSED,
        description="Water is leaking from the sluice room into the Ward B corridor. "
        "Mopped it and put out a sign.",
        scene=draw_spill,
    ),
    DemoIncident(
        site_name="Harbour Tower",
        reporter_name="Dan Okafor",
        days_ago=16,
        local_time=time(8, 5),
        severity=Severity.LOW,
        status=IncidentStatus.CLOSED,
        description="Cut my thumb on a metal stud. Cleaned and dressed it, and went back to work.",
    ),
)


def load_incidents(company: Company) -> None:
    today = get_local_today(company.zone_info)
    admin = get_person(company, "Sam Carter")
    for demo in DEMO_INCIDENTS:
        at = combine_local(
            today - timedelta(days=demo.days_ago), demo.local_time, company.zone_info
        )
        is_open = demo.status == IncidentStatus.OPEN
        incident = Incident.objects.create(
            company=company,
            site=Site.objects.get(company=company, name=demo.site_name),
            reporter=get_person(company, demo.reporter_name),
            at=at,
            severity=demo.severity,
            description=demo.description,
            status=demo.status,
            status_changed_at=None if is_open else at + timedelta(hours=3),
            status_changed_by=None if is_open else admin,
            created_at=at + timedelta(minutes=12),
        )
        if demo.scene:
            incident.photo_links.create(
                file=create_photo(incident.reporter, demo.scene), position=0
            )
