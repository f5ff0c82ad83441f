import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.employees.tasks import send_due_licence_notices
from shiftpin.employees.tests.factories import LicenceFactory
from shiftpin.media.tests.factories import MediaFileFactory
from shiftpin.notifications.models import Notification

STATUS_CASES = [
    ("2027-05-31", "expired"),
    ("2027-06-01", "expiring"),
    ("2027-07-01", "expiring"),
    ("2027-07-02", "valid"),
]
# Already 1 June in the company's time zone.
STATUS_INSTANT = "2027-05-31T23:30Z"


@pytest.fixture
def licence(employee):
    return LicenceFactory(user=employee)


@pytest.fixture
def scan(admin_client, admin, licence):
    media_file = MediaFileFactory(uploader=admin)
    admin_client.patch(f"/licences/{licence.id}", {"scan_id": media_file.id})
    return media_file


def send_notices_on(time_machine, *dates):
    for date in dates:
        time_machine.move_to(f"{date}T09:00Z")
        send_due_licence_notices()


def list_notice_titles(user):
    return list(user.notifications.order_by("created_at").values_list("title", flat=True))


@pytest.mark.parametrize(("expires_on", "status"), STATUS_CASES)
def test_status_uses_the_company_date(admin_client, employee, time_machine, expires_on, status):
    time_machine.move_to(STATUS_INSTANT)
    body = {"user_id": employee.id, "title": "First aid", "expires_on": expires_on}

    assert admin_client.post("/licences", body).json()["status"] == status


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({"status": "expired"}, ["2027-05-31"]),
        ({"status": "expiring"}, ["2027-06-01", "2027-07-01"]),
        ({"status": "valid"}, ["2027-07-02"]),
        ({"expires_before": "2027-07-01"}, ["2027-05-31", "2027-06-01"]),
    ],
)
def test_list_filters_by_expiry(admin_client, employee, time_machine, filters, expected):
    time_machine.move_to(STATUS_INSTANT)
    for expires_on, _ in STATUS_CASES:
        LicenceFactory(user=employee, expires_on=expires_on)

    rows = admin_client.get("/licences", filters).json()["results"]

    assert [row["expires_on"] for row in rows] == expected


def test_holder_cannot_extend_own_licence(employee_client, licence):
    response = employee_client.patch(f"/licences/{licence.id}", {"expires_on": "2040-01-01"})

    assert response.status_code == 403


def test_licence_cannot_change_holder(admin_client, other_employee, licence):
    response = admin_client.patch(f"/licences/{licence.id}", {"user_id": other_employee.id})

    assert get_error(response) == (400, "invalid", "user_id")


@pytest.mark.parametrize(
    ("client_name", "status_code"), [("employee_client", 200), ("other_employee_client", 404)]
)
def test_scan_is_shared_only_with_the_holder(request, scan, client_name, status_code):
    client = request.getfixturevalue(client_name)

    assert client.get(f"/media/{scan.id}").status_code == status_code


@pytest.mark.usefixtures("scan")
def test_other_employee_reads_the_licence_without_its_scan(other_employee_client, licence):
    row = other_employee_client.get(f"/licences/{licence.id}").json()

    assert (row["number"], row["scan_id"]) == ("FA-001", None)


def test_list_query_count_is_constant(admin_client, admin, django_assert_num_queries):
    LicenceFactory.create_batch(
        5, user__company=admin.company, scan=MediaFileFactory(uploader=admin)
    )

    with django_assert_num_queries(2):
        admin_client.get("/licences")


def test_no_notice_is_sent_31_days_ahead(licence, time_machine):
    send_notices_on(time_machine, "2027-05-30")

    assert list_notice_titles(licence.user) == []


def test_notices_are_sent_30_and_7_days_ahead_and_on_expiry(licence, time_machine):
    june_dates = [f"2027-06-{day:02d}" for day in range(1, 31)]

    send_notices_on(time_machine, "2027-05-31", *june_dates, "2027-07-01")

    sent_dates = [str(notice.created_at.date()) for notice in licence.user.notifications.all()]
    assert sorted(sent_dates) == ["2027-05-31", "2027-06-23", "2027-06-30"]


@pytest.mark.usefixtures("other_employee", "other_company_admin")
def test_notice_reaches_the_holder_and_admins(licence, admin, time_machine):
    send_notices_on(time_machine, "2027-06-23")

    assert {notice.recipient for notice in Notification.objects.all()} == {licence.user, admin}


def test_only_the_latest_notice_is_sent_after_downtime(licence, time_machine):
    send_notices_on(time_machine, "2027-07-02")

    assert list_notice_titles(licence.user) == ["First aid expired on Wed 30 Jun"]


def test_no_notice_is_sent_at_night(licence, time_machine):
    time_machine.move_to("2027-06-30T06:59Z")

    send_due_licence_notices()

    assert list_notice_titles(licence.user) == []


def test_renewed_licence_is_announced_again(admin_client, licence, time_machine):
    send_notices_on(time_machine, "2027-06-30")
    admin_client.patch(f"/licences/{licence.id}", {"expires_on": "2028-06-30"})

    send_notices_on(time_machine, "2028-06-30")

    assert list_notice_titles(licence.user) == ["First aid expires today"] * 2


def test_inactive_holder_causes_no_notice(admin, time_machine):
    LicenceFactory(user__company=admin.company, user__active=False)

    send_notices_on(time_machine, "2027-06-30")

    assert list_notice_titles(admin) == []
