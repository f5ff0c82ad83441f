import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.documents.tests.factories import SiteDocumentFactory
from shiftpin.media.tests.factories import PdfFileFactory
from shiftpin.sites.tests.factories import SiteFactory


@pytest.fixture
def site(company):
    return SiteFactory(company=company)


def attach_document(client, *, site, file):
    return client.post(
        "/site-documents", {"site_id": site.id, "title": "Fire plan", "file_id": file.id}
    )


def test_employee_can_download_attached_file(admin, admin_client, employee_client, site):
    file = PdfFileFactory(uploader=admin)

    attach_document(admin_client, site=site, file=file)

    assert employee_client.get(f"/media/{file.id}").status_code == 200


def test_employee_cannot_attach_a_document(employee, employee_client, site):
    response = attach_document(employee_client, site=site, file=PdfFileFactory(uploader=employee))

    assert response.status_code == 403


def test_admin_cannot_publish_an_employees_file(admin_client, employee, site):
    response = attach_document(admin_client, site=site, file=PdfFileFactory(uploader=employee))

    assert get_error(response) == (400, "does_not_exist", "file_id")


def test_row_describes_its_file(employee_client, site):
    SiteDocumentFactory(site=site)

    [row] = employee_client.get("/site-documents").json()["results"]

    assert (row["file_name"], row["content_type"], row["size_bytes"]) == (
        "document.pdf",
        "application/pdf",
        15,
    )


def test_documents_of_a_site_are_listed_by_title(company, employee_client, site):
    SiteDocumentFactory(site=site, title="Site rules")
    SiteDocumentFactory(site=site, title="Fire plan")
    SiteDocumentFactory(site__company=company, title="Patrol route")

    rows = employee_client.get("/site-documents", {"site_id": site.id}).json()["results"]

    assert [row["title"] for row in rows] == ["Fire plan", "Site rules"]


def test_removed_document_cannot_be_downloaded(admin_client, employee_client, site):
    document = SiteDocumentFactory(site=site)

    admin_client.delete(f"/site-documents/{document.id}")

    assert employee_client.get(f"/media/{document.file_id}").status_code == 404


def test_replaced_file_cannot_be_downloaded(admin, admin_client, employee_client, site):
    document = SiteDocumentFactory(site=site)
    new_file = PdfFileFactory(uploader=admin)

    admin_client.patch(f"/site-documents/{document.id}", {"file_id": new_file.id})

    assert employee_client.get(f"/media/{document.file_id}").status_code == 404


def test_renamed_document_keeps_its_file(admin_client, employee_client, site):
    document = SiteDocumentFactory(site=site)

    admin_client.patch(f"/site-documents/{document.id}", {"title": "Evacuation plan"})

    assert employee_client.get(f"/media/{document.file_id}").status_code == 200


def test_removal_keeps_a_file_that_another_document_uses(admin_client, employee_client, site):
    document = SiteDocumentFactory(site=site)
    SiteDocumentFactory(site=site, file=document.file)

    response = admin_client.delete(f"/site-documents/{document.id}")

    assert response.status_code == 204
    assert employee_client.get(f"/media/{document.file_id}").status_code == 200
