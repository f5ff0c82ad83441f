import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.sites.models import FormVersion
from shiftpin.sites.tests.factories import FormVersionFactory, SiteFactory, build_form_field


def create_form(client, **overrides):
    return client.post(
        "/forms", {"name": "Entry check", "fields": [build_form_field()], **overrides}
    )


@pytest.fixture
def form(admin_client):
    return create_form(admin_client).json()


def test_field_defaults_to_optional_without_choices(admin_client):
    field = {"key": "notes", "label": "Notes", "type": "text"}

    form = create_form(admin_client, fields=[field]).json()

    assert form["fields"] == [{**field, "required": False, "choices": []}]


def test_employee_reads_the_edited_fields(admin_client, employee_client, form):
    admin_client.patch(f"/forms/{form['id']}", {"fields": [build_form_field(label="New")]})

    assert employee_client.get("/forms").json()["results"][0]["fields"][0]["label"] == "New"


def test_editing_fields_leaves_the_previous_version_unchanged(admin_client, form):
    admin_client.patch(f"/forms/{form['id']}", {"fields": [build_form_field(label="New")]})

    assert FormVersion.objects.get(id=form["version_id"]).fields[0]["label"] == "Question"


def test_saving_identical_fields_keeps_the_version(admin_client, form):
    response = admin_client.patch(f"/forms/{form['id']}", {"name": "New", "fields": form["fields"]})

    assert response.json()["version_id"] == form["version_id"]


def test_partial_update_requires_complete_fields(admin_client, form):
    response = admin_client.patch(f"/forms/{form['id']}", {"fields": [{"key": "a", "label": "A"}]})

    assert get_error(response) == (400, "required", "fields.0.type")


@pytest.mark.parametrize(
    ("fields", "code", "attr"),
    [
        ([], "empty", "fields"),
        ([build_form_field(key=f"key{index}") for index in range(51)], "max_length", "fields"),
        ([build_form_field(), build_form_field()], "unique", "fields"),
        ([build_form_field(type="date")], "invalid_choice", "fields.0.type"),
        ([build_form_field(type="choice", choices=["A", "A"])], "invalid", "fields.0.choices"),
    ],
)
def test_invalid_fields_are_refused(admin_client, fields, code, attr):
    assert get_error(create_form(admin_client, fields=fields)) == (400, code, attr)


def test_site_ids_attach_the_form(admin_client, company):
    site = SiteFactory(company=company)

    form = create_form(admin_client, site_ids=[site.id]).json()

    assert admin_client.get(f"/sites/{site.id}").json()["form_id"] == form["id"]


def test_archiving_detaches_the_form(admin_client, company, form):
    site = SiteFactory(company=company, form_id=form["id"])

    admin_client.patch(f"/forms/{form['id']}", {"active": False})

    assert admin_client.get(f"/sites/{site.id}").json()["form_id"] is None


def test_form_list_query_count_is_constant(admin_client, company, django_assert_num_queries):
    FormVersionFactory.create_batch(5, form__company=company)

    with django_assert_num_queries(4):
        admin_client.get("/forms")
