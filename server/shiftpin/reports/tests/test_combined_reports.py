from uuid import uuid4

from shiftpin.companies.tests.clients import get_error
from shiftpin.media.tests.factories import PdfFileFactory
from shiftpin.reports.tests.factories import DailyReportFactory, SubcontractorFactory

DATE = "2026-12-07"


def combine_reports(client, site, **overrides):
    return client.post(
        "/combined-reports", {"id": uuid4(), "site_id": site.id, "date": DATE, **overrides}
    )


def get_combine_status(client, site):
    return client.get("/daily-reports/combine-status", {"site_id": site.id, "date": DATE})


def list_missing_subcontractors(client, site):
    rows = get_combine_status(client, site).json()["missing_subcontractors"]
    return [(row["subcontractor_company"], row["last_report_date"]) for row in rows]


def test_combine_takes_only_subcontractor_reports_of_the_site_and_date(
    company, admin_client, employee, site
):
    reports = DailyReportFactory.create_batch(2, site=site)
    DailyReportFactory(site=site, author=employee)
    DailyReportFactory(site=site, date="2026-12-08")
    DailyReportFactory(site__company=company)

    response = combine_reports(admin_client, site)

    assert response.json()["report_ids"] == [str(report.id) for report in reports]


def test_later_combine_makes_a_numbered_supplement(admin_client, site):
    DailyReportFactory(site=site)
    combine_reports(admin_client, site)
    late_report = DailyReportFactory(site=site)

    supplement = combine_reports(admin_client, site).json()

    assert (supplement["supplement_number"], supplement["report_ids"]) == (1, [str(late_report.id)])


def test_combine_with_nothing_new_is_refused(admin_client, site):
    DailyReportFactory(site=site)
    combine_reports(admin_client, site)

    assert get_error(combine_reports(admin_client, site)) == (409, "nothing_to_combine", None)


def test_replayed_combine_returns_the_stored_record(admin_client, site):
    DailyReportFactory(site=site)
    combined_report = combine_reports(admin_client, site).json()
    DailyReportFactory(site=site)

    response = combine_reports(admin_client, site, id=combined_report["id"])

    assert (response.status_code, response.json()) == (200, combined_report)


def test_combined_report_without_a_pdf_keeps_its_reports(admin_client, site):
    DailyReportFactory(site=site, notes="Second fix")
    combine_reports(admin_client, site)

    [combined_report] = get_combine_status(admin_client, site).json()["combined_reports"]

    assert combined_report["pdf_id"] is None
    assert [report["notes"] for report in combined_report["reports"]] == ["Second fix"]


def test_pdf_is_attached_afterwards(admin, admin_client, site):
    DailyReportFactory(site=site)
    path = f"/combined-reports/{combine_reports(admin_client, site).json()['id']}"
    pdf = PdfFileFactory(uploader=admin)

    admin_client.patch(path, {"pdf_id": pdf.id})

    assert admin_client.get(path).json()["pdf_id"] == str(pdf.id)


def test_employee_cannot_combine(employee_client, site):
    assert combine_reports(employee_client, site).status_code == 403


def test_employee_cannot_read_combine_status(employee_client, site):
    assert get_combine_status(employee_client, site).status_code == 403


def test_combine_status_hides_another_companys_site(other_company_admin_client, site):
    assert get_combine_status(other_company_admin_client, site).status_code == 404


def test_missing_subcontractors_list_recent_reporters_first(company, admin_client, site):
    SubcontractorFactory(company=company, subcontractor_company="Apex Roofing")
    DailyReportFactory(site=site, date="2026-12-04", author__subcontractor_company="Reid Plumbing")

    assert list_missing_subcontractors(admin_client, site) == [
        ("Reid Plumbing", "2026-12-04"),
        ("Apex Roofing", None),
    ]


def test_one_report_covers_every_lead_of_a_subcontractor(company, admin_client, site):
    SubcontractorFactory(company=company, subcontractor_company="Reid Plumbing")
    DailyReportFactory(site=site, author__subcontractor_company="Reid Plumbing")

    assert list_missing_subcontractors(admin_client, site) == []
