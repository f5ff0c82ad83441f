from unittest.mock import patch

import pytest

from shiftpin.companies.models import User
from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import PASSWORD, UserFactory
from shiftpin.employees.tests.imports import import_file, preview_file
from shiftpin.notifications.models import Notification

TWO_EMPLOYEES = "name,email,mobile\nZoe Lee,zoe@example.com,07700 900123\nAl Fox,al@example.com,\n"


def get_counts(result):
    return result["created_count"], result["updated_count"], result["unchanged_count"]


def list_errors(client, content):
    return [
        (error["row_number"], error["attr"]) for error in preview_file(client, content)["errors"]
    ]


@pytest.fixture
def stored_user(company):
    return UserFactory(company=company, name="Zoe", email="zoe@example.com", employee_number="7")


@pytest.mark.usefixtures("stored_user")
def test_preview_lists_what_will_change(admin_client):
    rows = preview_file(admin_client, TWO_EMPLOYEES)["rows"]

    assert [(row["name"], row["action"], row["changed_fields"]) for row in rows] == [
        ("Zoe Lee", "update", ["name", "mobile"]),
        ("Al Fox", "create", ["name", "email"]),
    ]


def test_preview_stores_nothing(admin_client, admin):
    preview_file(admin_client, TWO_EMPLOYEES)

    assert list(User.objects.all()) == [admin]


@pytest.mark.parametrize(("dry_run", "event_count"), [(True, 0), (False, 1)])
def test_only_a_stored_import_publishes_a_change(
    admin_client, django_capture_on_commit_callbacks, dry_run, event_count
):
    with (
        patch("shiftpin.notifications.live_updates.broadcast_event") as broadcast_event,
        django_capture_on_commit_callbacks(execute=True),
    ):
        import_file(admin_client, TWO_EMPLOYEES, dry_run=dry_run)

    assert broadcast_event.call_count == event_count


def test_second_import_changes_nothing(admin_client):
    results = [import_file(admin_client, TWO_EMPLOYEES).json() for _ in range(2)]

    assert [get_counts(result) for result in results] == [(2, 0, 0), (0, 0, 2)]


@pytest.mark.usefixtures("stored_user")
def test_only_new_employees_are_invited(admin_client):
    import_file(admin_client, TWO_EMPLOYEES)

    assert Notification.objects.get().recipient.email == "al@example.com"


def test_invalid_row_prevents_the_whole_import(admin_client, admin):
    response = import_file(admin_client, TWO_EMPLOYEES + "Bo Day,not-an-address,\n")

    assert get_error(response) == (400, "invalid_row", "rows.4.email")
    assert list(User.objects.all()) == [admin]


def test_blank_cell_keeps_the_stored_value(admin_client, stored_user):
    import_file(admin_client, "name,email,employee number\nZoe Lee,zoe@example.com,")

    stored_user.refresh_from_db()
    assert (stored_user.name, stored_user.employee_number) == ("Zoe Lee", "7")


def test_update_keeps_the_password(admin_client, stored_user):
    import_file(admin_client, TWO_EMPLOYEES)

    stored_user.refresh_from_db()
    assert stored_user.check_password(PASSWORD)


@pytest.mark.usefixtures("stored_user")
def test_updated_name_is_searchable(admin_client):
    import_file(admin_client, TWO_EMPLOYEES)

    assert admin_client.get("/employees?search=lee").json()["results"][0]["name"] == "Zoe Lee"


def test_import_does_not_reactivate(admin_client, company):
    user = UserFactory(company=company, email="zoe@example.com", active=False)

    import_file(admin_client, TWO_EMPLOYEES)

    assert admin_client.get(f"/employees/{user.id}").json()["active"] is False


def test_subcontractor_company_sets_the_flag(admin_client):
    import_file(admin_client, "name,email,subcontractor company\nZoe,zoe@example.com,Lee Ltd")

    assert User.objects.get(email="zoe@example.com").is_subcontractor is True


@pytest.mark.parametrize(
    ("row", "attr"),
    [
        (",zoe@example.com", "name"),
        ("Zoe,", "email"),
        ("Zoe,zoe@example.com,4.477E+11", "mobile"),
        ("Zoe,zoe@example.com,,owner", "role"),
        ("Zoe,zoe@example.com,,,maybe", "is_subcontractor"),
        ("Zo\0e,zoe@example.com", "name"),
        ("Zoe,zoe@example.com,,,,extra", None),
    ],
)
def test_invalid_cell_is_reported_with_its_column(admin_client, row, attr):
    assert list_errors(admin_client, f"name,email,mobile,role,subcontractor\n{row}") == [(2, attr)]


def test_repeated_email_is_reported(admin_client):
    assert list_errors(admin_client, TWO_EMPLOYEES + "Zoe,ZOE@example.com,") == [(4, "email")]


def test_another_companys_user_is_not_matched(admin_client, other_company_admin):
    content = f"name,email\nZoe,{other_company_admin.email}"

    assert list_errors(admin_client, content) == [(2, "email")]


@pytest.mark.usefixtures("stored_user")
def test_taken_employee_number_is_reported(admin_client):
    content = "name,email,employee number\nAl,al@example.com,7"

    assert list_errors(admin_client, content) == [(2, "employee_number")]


@pytest.mark.usefixtures("stored_user")
def test_employee_number_released_by_a_later_row_is_accepted(admin_client):
    content = "name,email,employee number\nAl,al@example.com,7\nZoe,zoe@example.com,8"

    assert list_errors(admin_client, content) == []


def test_admin_cannot_demote_self(admin_client, admin):
    content = f"name,email,role\nSam,{admin.email},Employee"

    assert list_errors(admin_client, content) == [(2, "role")]
