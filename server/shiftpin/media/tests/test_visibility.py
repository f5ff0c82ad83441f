import pytest

from shiftpin.companies.tests.clients import build_client
from shiftpin.companies.tests.factories import UserFactory
from shiftpin.media.sharing import share_with_company, share_with_user
from shiftpin.media.tests.factories import MediaFileFactory


@pytest.fixture
def photo(employee):
    return MediaFileFactory(uploader=employee)


def get_download_status(user, media_file):
    headers = {"Accept": "image/*"}
    return build_client(user).get(f"/media/{media_file.id}", headers=headers).status_code


@pytest.mark.parametrize(
    ("caller", "expected_status"),
    [("employee", 200), ("admin", 200), ("other_employee", 404), ("other_company_admin", 404)],
)
def test_file_is_private_to_its_uploader_and_admins(request, photo, caller, expected_status):
    assert get_download_status(request.getfixturevalue(caller), photo) == expected_status


@pytest.mark.parametrize(
    ("caller", "expected_status"), [("other_employee", 200), ("other_company_admin", 404)]
)
def test_company_sharing_stays_within_the_company(request, photo, caller, expected_status):
    share_with_company([photo])

    assert get_download_status(request.getfixturevalue(caller), photo) == expected_status


def test_user_sharing_admits_only_that_user(photo, company, other_employee):
    share_with_user([photo], user=other_employee)

    assert get_download_status(other_employee, photo) == 200
    assert get_download_status(UserFactory(company=company), photo) == 404
