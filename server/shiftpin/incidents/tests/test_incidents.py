from uuid import uuid4

import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.incidents.models import Incident, IncidentPhoto
from shiftpin.incidents.tests.factories import IncidentFactory
from shiftpin.media.models import MediaFile
from shiftpin.media.tests.factories import MediaFileFactory
from shiftpin.sites.tests.factories import SiteFactory


@pytest.fixture
def site(company):
    return SiteFactory(company=company, name="Harbour Tower")


def build_payload(site, **overrides):
    return {
        "id": uuid4(),
        "site_id": site.id,
        "at": "2026-12-07T09:00:00Z",
        "severity": "low",
        "description": "Loose cable on level 4",
        **overrides,
    }


def list_ids(client, **filters):
    return [row["id"] for row in client.get("/incidents", filters).json()["results"]]


def test_new_incident_is_open_whatever_status_is_sent(employee_client, site):
    response = employee_client.post("/incidents", build_payload(site, status="closed"))

    assert (response.status_code, response.json()["status"]) == (201, "open")


def test_photos_keep_their_order(employee, employee_client, site):
    photo_ids = [str(photo.id) for photo in MediaFileFactory.create_batch(4, uploader=employee)]
    photo_ids.reverse()

    response = employee_client.post("/incidents", build_payload(site, photo_ids=photo_ids))

    assert response.json()["photo_ids"] == photo_ids


def test_replayed_incident_is_stored_and_notified_once(admin, employee_client, site):
    payload = build_payload(site)

    statuses = [employee_client.post("/incidents", payload).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert (Incident.objects.count(), admin.notifications.count()) == (1, 1)


def test_queued_incident_is_accepted_after_its_site_is_archived(company, employee_client):
    site = SiteFactory(company=company, active=False)

    assert employee_client.post("/incidents", build_payload(site)).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"description": " "}, (400, "blank", "description")),
        ({"description": "x" * 10_001}, (400, "max_length", "description")),
        ({"severity": "critical"}, (400, "invalid_choice", "severity")),
        ({"photo_ids": [uuid4()] * 21}, (400, "max_length", "photo_ids")),
    ],
)
def test_invalid_input_names_its_field(employee_client, site, overrides, expected_error):
    response = employee_client.post("/incidents", build_payload(site, **overrides))

    assert get_error(response) == expected_error


def test_photo_of_another_user_is_refused(employee_client, other_employee, site):
    photo = MediaFileFactory(uploader=other_employee)

    response = employee_client.post("/incidents", build_payload(site, photo_ids=[photo.id]))

    assert get_error(response) == (400, "does_not_exist", "photo_ids")


@pytest.mark.parametrize(
    ("severity", "expected_fallback"),
    [("low", "email"), ("medium", "email"), ("high", "sms_and_email")],
)
def test_only_high_severity_falls_back_to_sms(
    admin, employee_client, site, severity, expected_fallback
):
    employee_client.post("/incidents", build_payload(site, severity=severity))

    assert admin.notifications.get().fallback == expected_fallback


def test_notification_quotes_the_description_literally(admin, employee_client, site):
    employee_client.post("/incidents", build_payload(site, description="<img src=x> 100%(site)s"))

    notification = admin.notifications.get()
    assert notification.title == "Low severity incident at Harbour Tower"
    assert notification.body == "Dan Okafor, Mon 7 Dec 09:00: <img src=x> 100%(site)s"


def test_only_site_managers_are_notified(company, admin, employee_client, site):
    manager = AdminFactory(company=company)
    site.managers.add(manager)

    employee_client.post("/incidents", build_payload(site))

    assert (manager.notifications.count(), admin.notifications.count()) == (1, 0)


def test_reporter_sees_status_change(admin_client, employee, employee_client):
    incident = IncidentFactory(reporter=employee)

    admin_client.patch(f"/incidents/{incident.id}", {"status": "investigating"})

    row = employee_client.get(f"/incidents/{incident.id}").json()
    assert (row["status"], row["status_changed_by_name"]) == ("investigating", "Sam Carter")


def test_repeated_status_change_notifies_reporter_once(admin_client, employee, site):
    incident = IncidentFactory(reporter=employee, site=site)

    for _ in range(2):
        admin_client.patch(f"/incidents/{incident.id}", {"status": "closed"})

    assert employee.notifications.get().title == "Your incident at Harbour Tower is now closed"


def test_employee_cannot_change_status(employee, employee_client):
    incident = IncidentFactory(reporter=employee)

    response = employee_client.patch(f"/incidents/{incident.id}", {"status": "closed"})

    assert response.status_code == 403


def test_admin_cannot_change_description(admin_client, employee):
    incident = IncidentFactory(reporter=employee)

    response = admin_client.patch(
        f"/incidents/{incident.id}", {"status": "closed", "description": "Nothing"}
    )

    assert response.json()["description"] == "Loose cable on level 4"


def test_employee_lists_only_own_incidents(employee, employee_client, other_employee):
    incident = IncidentFactory(reporter=employee)
    IncidentFactory(reporter=other_employee)

    assert list_ids(employee_client) == [str(incident.id)]


@pytest.mark.parametrize("field_name", ["site_id", "status", "severity"])
def test_list_filters(admin_client, employee, field_name):
    incident = IncidentFactory(reporter=employee, status="closed", severity="high")
    IncidentFactory(reporter=employee)

    incident_ids = list_ids(admin_client, **{field_name: getattr(incident, field_name)})

    assert incident_ids == [str(incident.id)]


def test_page_can_hold_more_than_1000_photos(employee, employee_client, site):
    incidents = IncidentFactory.create_batch(51, reporter=employee, site=site)
    photos = MediaFile.objects.bulk_create(
        MediaFile(company=site.company, uploader=employee, size_bytes=0) for _ in range(1020)
    )
    IncidentPhoto.objects.bulk_create(
        IncidentPhoto(incident=incidents[index // 20], file=photo, position=index % 20)
        for index, photo in enumerate(photos)
    )

    rows = employee_client.get("/incidents").json()["results"]

    assert sum(len(row["photo_ids"]) for row in rows) == 1020
