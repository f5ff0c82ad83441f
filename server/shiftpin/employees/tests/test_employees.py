import pytest

from shiftpin.companies.models import User
from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import PASSWORD, UserFactory
from shiftpin.notifications.models import Notification

EMPLOYEE_BODY = {"name": "Mia Lopez", "email": "mia@example.com"}


def search_names(client, search):
    return [row["name"] for row in client.get("/employees", {"search": search}).json()["results"]]


def test_new_employee_signs_in_with_the_initial_password(admin_client, anonymous_client):
    body = EMPLOYEE_BODY | {"password": PASSWORD}

    admin_client.post("/employees", body)

    assert anonymous_client.post("/auth/login", body).json()["role"] == "employee"


def test_new_employee_without_password_is_invited(admin_client):
    admin_client.post("/employees", EMPLOYEE_BODY)

    invitation = Notification.objects.get(recipient__email="mia@example.com")
    assert "Set or reset password" in invitation.body


def test_new_employee_with_password_is_not_invited(admin_client):
    admin_client.post("/employees", EMPLOYEE_BODY | {"password": PASSWORD})

    assert not Notification.objects.exists()


def test_corrected_email_is_invited_again(admin_client):
    employee_id = admin_client.post("/employees", EMPLOYEE_BODY).json()["id"]

    admin_client.patch(f"/employees/{employee_id}", {"email": "lopez@example.com"})

    assert "lopez@example.com" in Notification.objects.latest("created_at").body


def test_email_is_unique_in_any_case(admin_client, employee):
    response = admin_client.post("/employees", EMPLOYEE_BODY | {"email": employee.email.upper()})

    assert get_error(response) == (400, "unique", "email")


def test_employee_number_is_unique_in_the_company(admin_client, company):
    UserFactory(company=company, employee_number="007")

    response = admin_client.post("/employees", EMPLOYEE_BODY | {"employee_number": "007"})

    assert get_error(response) == (400, "unique", "employee_number")


def test_short_initial_password_is_refused(admin_client):
    response = admin_client.post("/employees", EMPLOYEE_BODY | {"password": "k3#x"})

    assert get_error(response) == (400, "password_too_short", "password")


def test_password_set_by_admin_revokes_the_token(admin_client, employee_client, employee):
    admin_client.patch(f"/employees/{employee.id}", {"password": "a-new-long-password"})

    assert employee_client.get("/me").status_code == 401


@pytest.mark.parametrize("attr", ["email", "password"])
def test_admin_cannot_bypass_verification_of_own_credentials(admin_client, admin, attr):
    response = admin_client.patch(f"/employees/{admin.id}", {attr: "other@example.com"})

    assert get_error(response) == (400, "invalid", attr)


@pytest.mark.parametrize("path", ["/me", "/employees/{id}"])
def test_employee_cannot_change_own_protected_fields(
    employee_client, employee, other_company_admin, path
):
    changes = {
        "role": "admin",
        "company_id": other_company_admin.company_id,
        "email": "other@example.com",
        "mobile": "+447700900123",
    }
    stored_values = User.objects.filter(id=employee.id).values(*changes)
    expected = stored_values.get()

    employee_client.patch(path.format(id=employee.id), changes)

    assert stored_values.get() == expected


@pytest.mark.parametrize("attr", ["email", "mobile", "employee_number", "last_synced_at"])
def test_private_field_is_hidden_from_other_employees(other_employee_client, employee, attr):
    assert other_employee_client.get(f"/employees/{employee.id}").json()[attr] is None


@pytest.mark.parametrize("client_name", ["admin_client", "employee_client"])
def test_email_is_visible_to_the_person_and_admins(request, employee, client_name):
    client = request.getfixturevalue(client_name)

    assert client.get(f"/employees/{employee.id}").json()["email"] == employee.email


@pytest.mark.parametrize("search", ["jose", "ÁLVAREZ", "alvarez jo", "0042", "pepe@"])
def test_admin_search_finds_employee(admin_client, company, search):
    UserFactory(
        company=company, name="José Álvarez", email="pepe@example.com", employee_number="NB-0042"
    )

    assert search_names(admin_client, search) == ["José Álvarez"]


def test_employee_search_ignores_private_fields(employee_client, other_employee):
    assert search_names(employee_client, other_employee.email) == []


def test_order_ignores_case_and_accents(admin_client, company):
    for name in ("Zoe", "Álvaro", "bea"):
        UserFactory(company=company, name=name)

    assert search_names(admin_client, "") == ["Álvaro", "bea", "Sam Carter", "Zoe"]


def test_list_query_count_is_constant(admin_client, company, django_assert_num_queries):
    UserFactory.create_batch(5, company=company)

    with django_assert_num_queries(2):
        admin_client.get("/employees")
