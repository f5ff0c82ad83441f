import uuid
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from shiftpin.companies.tests.clients import get_error
from shiftpin.core.errors import MEGABYTE
from shiftpin.media.models import MediaFile
from shiftpin.media.tests.factories import build_image_bytes

JPEG = build_image_bytes(size=(400, 400))
PNG = build_image_bytes(image_format="PNG")
MEDIA_ID = uuid.UUID(int=1)


def upload_file(client, content=JPEG, *, name="photo.jpg"):
    file = SimpleUploadedFile(name, content, "image/jpeg")
    return client.post("/media", {"id": MEDIA_ID, "file": file}, format="multipart")


def test_uploaded_bytes_are_served_at_the_returned_url(employee_client):
    url = upload_file(employee_client).json()["url"]

    assert employee_client.get(url).getvalue() == JPEG


def test_repeated_id_returns_the_stored_file(employee_client):
    first = upload_file(employee_client)

    second = upload_file(employee_client, PNG)

    assert (first.status_code, second.status_code) == (201, 200)
    assert second.json() == first.json()


def test_another_users_id_is_a_conflict(employee_client, other_employee_client):
    upload_file(employee_client)

    assert get_error(upload_file(other_employee_client)) == (409, "id_conflict", None)


@pytest.mark.parametrize(
    ("name", "content", "expected_type"),
    [
        pytest.param("photo.jpg", PNG, "image/png", id="png"),
        pytest.param("plan", b"%PDF-1.7", "application/pdf", id="pdf"),
        pytest.param("notes.txt", b"Gate code 12", "text/plain", id="text"),
        pytest.param("a.DOC", b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "application/msword", id="doc"),
    ],
)
def test_content_type_comes_from_the_bytes(employee_client, name, content, expected_type):
    assert upload_file(employee_client, content, name=name).json()["content_type"] == expected_type


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("photo.jpg", b"not an image"),
        ("page.html", b"<html></html>"),
        ("page.txt", b"<!DOCTYPE html>"),
        ("drawing.svg", b"<svg/>"),
        ("archive.zip", b"PK\x03\x04"),
        ("report.docx", b"not an archive"),
    ],
)
def test_unsupported_file_is_refused(employee_client, name, content):
    response = upload_file(employee_client, content, name=name)

    assert get_error(response) == (400, "unsupported_file_type", "file")


@pytest.mark.parametrize("content", [JPEG[:-500], PNG[:-20]], ids=["jpeg", "png"])
def test_truncated_image_is_refused(employee_client, content):
    assert get_error(upload_file(employee_client, content)) == (400, "invalid_image", "file")


def test_image_over_50_megapixels_is_refused(employee_client):
    output = BytesIO()
    Image.new("1", (10_000, 5_001)).save(output, "PNG")

    response = upload_file(employee_client, output.getvalue())

    assert get_error(response) == (400, "too_many_pixels", "file")


@pytest.mark.parametrize(("header", "limit_mb"), [(JPEG, 15), (b"%PDF-", 25)], ids=["jpeg", "pdf"])
def test_file_over_its_size_limit_is_refused(employee_client, header, limit_mb):
    response = upload_file(employee_client, header.ljust(limit_mb * MEGABYTE + 1))

    assert response.status_code == 413
    assert f"The limit is {limit_mb} MB." in response.json()["errors"][0]["detail"]


@pytest.mark.parametrize(
    ("name", "expected"), [("Site%20plan.jpg", "Site plan.jpg"), ("..%2Fa%0D%0Ab.jpg", "ab.jpg")]
)
def test_file_name_is_decoded_and_cleaned(employee_client, name, expected):
    assert upload_file(employee_client, name=name).json()["file_name"] == expected


def test_storage_failure_is_a_500_and_stores_no_row(employee_client, settings):
    settings.MEDIA_ROOT.write_text("A file where the directory should be")
    employee_client.raise_request_exception = False

    response = upload_file(employee_client)

    assert (response.status_code, MediaFile.objects.count()) == (500, 0)
