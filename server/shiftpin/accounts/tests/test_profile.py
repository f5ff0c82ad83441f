from shiftpin.companies.tests.clients import get_error
from shiftpin.media.tests.factories import MediaFileFactory, PdfFileFactory


def test_employee_changes_language(employee_client):
    assert employee_client.patch("/me", {"language": "es"}).json()["language"] == "es"


def test_employee_cannot_change_own_role(employee_client):
    assert employee_client.patch("/me", {"role": "admin"}).json()["role"] == "employee"


def test_profile_photo_is_shared_with_the_company(employee_client, employee, other_employee_client):
    photo = MediaFileFactory(uploader=employee)

    employee_client.patch("/me", {"photo_id": photo.id})

    assert other_employee_client.get(f"/media/{photo.id}").status_code == 200


def test_removed_profile_photo_is_not_shared(employee_client, employee, other_employee_client):
    photo = MediaFileFactory(uploader=employee)
    employee_client.patch("/me", {"photo_id": photo.id})

    employee_client.patch("/me", {"photo_id": None})

    assert other_employee_client.get(f"/media/{photo.id}").status_code == 404


def test_another_users_upload_cannot_be_attached(admin_client, employee):
    response = admin_client.patch("/me", {"photo_id": MediaFileFactory(uploader=employee).id})

    assert get_error(response) == (400, "does_not_exist", "photo_id")


def test_profile_photo_must_be_an_image(employee_client, employee):
    response = employee_client.patch("/me", {"photo_id": PdfFileFactory(uploader=employee).id})

    assert get_error(response) == (400, "does_not_exist", "photo_id")
