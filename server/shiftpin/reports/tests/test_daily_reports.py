from uuid import uuid4

import pytest
from django.core.files.base import ContentFile

from shiftpin.companies.tests.clients import build_client, get_error
from shiftpin.media.tests.factories import MediaFileFactory, build_image_bytes
from shiftpin.media.tests.signatures import SignatureFactory
from shiftpin.reports.models import DailyReport
from shiftpin.reports.tests.factories import DailyReportFactory, SubcontractorFactory


def submit_report(author, site, **overrides):
    payload = {
        "id": uuid4(),
        "site_id": site.id,
        "date": "2026-12-07",
        "notes": "First fix complete",
        "headcount": 4,
        "signature_id": SignatureFactory(uploader=author).id,
        **overrides,
    }
    return build_client(author).post("/daily-reports", payload)


def test_replayed_report_is_stored_once(employee, site):
    report_id = uuid4()

    statuses = [submit_report(employee, site, id=report_id).status_code for _ in range(2)]

    assert (statuses, DailyReport.objects.count()) == ([201, 200], 1)


def test_report_keeps_the_time_at_which_it_was_signed_offline(employee, site):
    response = submit_report(employee, site, signed_at="2026-12-07T16:30:00Z")

    assert response.json()["signed_at"] == "2026-12-07T16:30:00Z"


def test_photos_keep_their_order(employee, site):
    photo_ids = [str(photo.id) for photo in MediaFileFactory.create_batch(4, uploader=employee)]
    photo_ids.reverse()

    assert submit_report(employee, site, photo_ids=photo_ids).json()["photo_ids"] == photo_ids


def test_zero_headcount_is_accepted(employee, site):
    assert submit_report(employee, site, headcount=0).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"headcount": -1}, (400, "min_value", "headcount")),
        ({"headcount": 10_000}, (400, "max_value", "headcount")),
        ({"notes": "x" * 20_001}, (400, "max_length", "notes")),
        ({"signature_id": None}, (400, "null", "signature_id")),
    ],
)
def test_invalid_input_names_its_field(employee, site, overrides, expected_error):
    assert get_error(submit_report(employee, site, **overrides)) == expected_error


@pytest.mark.parametrize(
    ("size", "expected_code"),
    [((60, 20), "blank_signature"), ((3000, 2001), "signature_too_large")],
)
def test_unusable_signature_image_is_refused(employee, site, size, expected_code):
    file = ContentFile(build_image_bytes(image_format="PNG", size=size), name="signature.png")
    signature = SignatureFactory(uploader=employee, file=file)

    response = submit_report(employee, site, signature_id=signature.id)

    assert get_error(response) == (400, expected_code, "signature_id")


def test_pdf_id_must_name_a_pdf(employee, site):
    response = submit_report(employee, site, pdf_id=MediaFileFactory(uploader=employee).id)

    assert get_error(response) == (400, "invalid", "pdf_id")


def test_employee_cannot_claim_to_be_a_subcontractor(employee, site):
    assert submit_report(employee, site, is_subcontractor=True).json()["is_subcontractor"] is False


def test_profile_edit_does_not_change_a_signed_report(company, admin_client, site):
    lead = SubcontractorFactory(company=company, name="Elena", subcontractor_company="Brightline")
    report_id = submit_report(lead, site).json()["id"]

    lead.name, lead.subcontractor_company = "Marcus", "Reid Plumbing"
    lead.save()

    report = admin_client.get(f"/daily-reports/{report_id}").json()
    assert (report["author_name"], report["subcontractor_company"]) == ("Elena", "Brightline")


def test_subcontractor_without_a_company_reports_under_own_name(company, site):
    lead = SubcontractorFactory(company=company, name="Elena", subcontractor_company="")

    assert submit_report(lead, site).json()["subcontractor_company"] == "Elena"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_signed_report_cannot_be_changed(admin_client, site, method):
    report = DailyReportFactory(site=site)

    assert admin_client.generic(method, f"/daily-reports/{report.id}").status_code == 405


def test_employee_lists_only_own_reports(employee, employee_client, site):
    report = DailyReportFactory(site=site, author=employee)
    DailyReportFactory(site=site)

    rows = employee_client.get("/daily-reports").json()["results"]

    assert [row["id"] for row in rows] == [str(report.id)]
