import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.sites.recipients import get_site_admins
from shiftpin.sites.tests.factories import FormFactory, JobFactory, JobTaskFactory, SiteFactory

SITE_BODY = {"name": "Harbour Tower", "lat": 51.48, "lng": 0, "radius_m": 100}


def list_names(client, path, **filters):
    return [row["name"] for row in client.get(path, filters).json()["results"]]


def test_admin_creates_site_with_manager_and_form(admin_client, admin):
    references = {
        "manager_ids": [str(admin.id)],
        "form_id": str(FormFactory(company=admin.company).id),
    }

    site = admin_client.post("/sites", SITE_BODY | references).json()

    assert site == {"id": site["id"], "active": True, **SITE_BODY, **references}


@pytest.mark.parametrize(
    ("attr", "value"),
    [
        ("lat", 91),
        ("lat", "NaN"),
        ("lng", -181),
        ("radius_m", 24),
        ("radius_m", 2001),
        ("name", " "),
    ],
)
def test_invalid_site_value_is_refused_by_name(admin_client, attr, value):
    status_code, _, error_attr = get_error(admin_client.post("/sites", SITE_BODY | {attr: value}))

    assert (status_code, error_attr) == (400, attr)


@pytest.mark.parametrize("radius_m", [25, 2000])
def test_radius_limits_are_inclusive(admin_client, radius_m):
    assert admin_client.post("/sites", SITE_BODY | {"radius_m": radius_m}).status_code == 201


@pytest.mark.parametrize("fixture_name", ["employee", "other_company_admin"])
def test_manager_must_be_an_admin_of_the_company(request, admin_client, fixture_name):
    user = request.getfixturevalue(fixture_name)

    response = admin_client.post("/sites", SITE_BODY | {"manager_ids": [user.id]})

    assert get_error(response) == (400, "does_not_exist", "manager_ids")


def test_active_filter_omits_archived_site(admin_client, company):
    SiteFactory(company=company, name="Open")
    site = SiteFactory(company=company, name="Finished")

    admin_client.patch(f"/sites/{site.id}", {"active": False})

    assert list_names(admin_client, "/sites", active=True) == ["Open"]


def test_site_cannot_be_deleted(admin_client, company):
    assert admin_client.delete(f"/sites/{SiteFactory(company=company).id}").status_code == 405


def test_site_list_query_count_is_constant(admin_client, admin, django_assert_num_queries):
    admin.managed_sites.set(SiteFactory.create_batch(5, company=admin.company))

    with django_assert_num_queries(3):
        admin_client.get("/sites")


def test_jobs_filter_by_site(employee_client, company):
    job = JobFactory(site__company=company, name="Fit-out")
    JobFactory(site__company=company)

    assert list_names(employee_client, "/jobs", site_id=job.site_id) == ["Fit-out"]


def test_job_tasks_filter_by_site(employee_client, company):
    task = JobTaskFactory(job__site__company=company, name="Framing")
    JobTaskFactory(job__site__company=company)

    assert list_names(employee_client, "/job-tasks", site_id=task.job.site_id) == ["Framing"]


def test_job_cannot_use_another_companys_site(admin_client):
    response = admin_client.post("/jobs", {"site_id": SiteFactory().id, "name": "Fit-out"})

    assert get_error(response) == (400, "does_not_exist", "site_id")


def test_job_cannot_change_site(admin_client, company):
    job = JobFactory(site__company=company)

    response = admin_client.patch(f"/jobs/{job.id}", {"site_id": SiteFactory(company=company).id})

    assert get_error(response) == (400, "invalid", "site_id")


def test_job_task_cannot_change_job(admin_client, company):
    task = JobTaskFactory(job__site__company=company)
    other_job = JobFactory(site=task.job.site)

    response = admin_client.patch(f"/job-tasks/{task.id}", {"job_id": other_job.id})

    assert get_error(response) == (400, "invalid", "job_id")


def test_site_admins_are_its_managers(admin):
    site = SiteFactory(company=admin.company)
    manager = AdminFactory(company=admin.company)
    site.managers.add(manager)

    assert get_site_admins(site) == [manager]


def test_site_admins_are_all_admins_when_no_manager_is_active(admin):
    site = SiteFactory(company=admin.company)
    site.managers.add(AdminFactory(company=admin.company, active=False))

    assert get_site_admins(site) == [admin]
