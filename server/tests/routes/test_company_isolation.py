import pytest
from django.apps import apps

from shiftpin.companies.models import CompanyModel, User
from tests.routes.operations import (
    COLLECTION_READS,
    OPERATIONS,
    RECORD_OPERATIONS,
    find_demo_id,
)
from tests.routes.records import (
    find_colleague_record_id,
    find_identifiers,
    get_contact_details,
    get_ids,
)

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
REFERENCE_FIELDS = [
    (operation, field_name)
    for operation in OPERATIONS
    for field_name in operation.body_schema["properties"]
    if field_name.endswith(("_id", "_ids")) and not operation.has_record_id
]
REFERENCE_FILTERS = [
    (operation, parameter["name"])
    for operation in COLLECTION_READS
    for parameter in operation.query_parameters
    if parameter["name"].endswith("_id")
]


@pytest.fixture(scope="module")
def demo_identifiers(demo_media_root):
    models = [model for model in apps.get_models() if issubclass(model, CompanyModel)]
    id_sets = [get_ids(model.objects.all()) for model in models]
    return get_contact_details(User.objects.all()).union(*id_sets)


@pytest.mark.parametrize("operation", RECORD_OPERATIONS, ids=str)
def test_record_of_another_company_is_not_found(
    other_company_admin_client, admin, employee, operation
):
    record_id = find_colleague_record_id(operation, admin=admin, employee=employee)

    response = operation.send_request(other_company_admin_client, record_id=record_id)

    assert response.status_code == 404
    assert response.json() == operation.send_request(other_company_admin_client).json()


@pytest.mark.parametrize("operation", COLLECTION_READS, ids=str)
def test_collection_holds_nothing_of_another_company(
    other_company_admin_client, demo_identifiers, operation
):
    response = operation.send_request(other_company_admin_client)

    assert find_identifiers(response) & demo_identifiers == set()


@pytest.mark.parametrize(("operation", "name"), REFERENCE_FILTERS, ids=str)
def test_filter_treats_an_id_of_another_company_as_unknown(
    other_company_admin_client, operation, name
):
    expected = operation.send_request(other_company_admin_client, query={name: UNKNOWN_ID})

    response = operation.send_request(other_company_admin_client, query={name: find_demo_id(name)})

    assert response.getvalue() == expected.getvalue()


@pytest.mark.parametrize(("operation", "field_name"), REFERENCE_FIELDS, ids=str)
def test_field_treats_an_id_of_another_company_as_unknown(
    other_company_admin_client, operation, field_name
):
    def send_reference(record_id):
        body = {field_name: [record_id] if field_name.endswith("_ids") else record_id}
        return operation.send_request(other_company_admin_client, body=body)

    response = send_reference(find_demo_id(field_name))

    assert response.status_code == 400
    assert response.json() == send_reference(UNKNOWN_ID).json()
