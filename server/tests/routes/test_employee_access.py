import pytest
from django.apps import apps

from shiftpin.companies.models import User
from shiftpin.media.models import MediaFile
from shiftpin.scheduling.models import Shift
from tests.routes.operations import COLLECTION_READS, PRIVATE_OPERATIONS, RECORD_OPERATIONS
from tests.routes.records import (
    exclude_own_records,
    find_colleague_record_id,
    find_identifiers,
    get_contact_details,
    get_ids,
)

# Every other write, including a new one, must be for admins only.
EMPLOYEE_WRITES = {
    "changePassword",
    "confirmEmailChange",
    "confirmMobileChange",
    "createAcknowledgement",
    "createActivityEvent",
    "createChecklistEvent",
    "createClockEvent",
    "createDailyReport",
    "createIncident",
    "createLeaveRequest",
    "createLocationSamples",
    "createTimeEntry",
    "registerDevice",
    "requestEmailChange",
    "requestMobileChange",
    "signOut",
    "updateMe",
    "updateTimeEntry",
    "uploadMedia",
    "withdrawLeaveRequest",
}
PERSONAL_MODEL_LABELS = (
    "checklists.ChecklistEvent",
    "checklists.TaskItem",
    "incidents.Incident",
    "leave.LeaveRequest",
    "posts.Acknowledgement",
    "reports.DailyReport",
    "scheduling.Shift",
    "timekeeping.ActivityEvent",
    "timekeeping.ClockEvent",
    "timekeeping.TimeEntry",
)
ADMIN_MODEL_LABELS = ("checklists.TaskTemplate", "reports.CombinedReport", "timekeeping.Alert")

WRITES = [operation for operation in PRIVATE_OPERATIONS if operation.method != "get"]
RECORD_READS = [operation for operation in RECORD_OPERATIONS if operation.method == "get"]
RECORD_WRITES = [operation for operation in RECORD_OPERATIONS if operation.method != "get"]


@pytest.fixture
def hidden_identifiers(employee):
    """The ids and contact details that no response to `employee` may hold."""
    private_media = MediaFile.objects.filter(is_shared_with_company=False)
    querysets = [
        *(
            exclude_own_records(apps.get_model(label).objects.all(), employee)
            for label in PERSONAL_MODEL_LABELS
        ),
        *(apps.get_model(label).objects.all() for label in ADMIN_MODEL_LABELS),
        private_media.exclude(uploader=employee).exclude(shared_with=employee),
        Shift.objects.filter(status=Shift.Status.DRAFT),
    ]
    colleagues = User.objects.exclude(id=employee.id)
    return get_contact_details(colleagues).union(*map(get_ids, querysets))


@pytest.mark.parametrize("operation", WRITES, ids=str)
def test_write_is_forbidden_unless_it_is_for_employees(employee_client, employee, operation):
    response = operation.send_request(employee_client, body={"user_id": employee.id})

    assert (response.status_code == 403) == (str(operation) not in EMPLOYEE_WRITES)


@pytest.mark.parametrize("operation", RECORD_WRITES, ids=str)
def test_record_of_a_colleague_cannot_be_changed(employee_client, admin, employee, operation):
    record_id = find_colleague_record_id(operation, admin=admin, employee=employee)

    assert operation.send_request(employee_client, record_id=record_id).status_code in {403, 404}


@pytest.mark.parametrize("operation", COLLECTION_READS, ids=str)
def test_collection_holds_nothing_private(employee_client, hidden_identifiers, operation):
    response = operation.send_request(employee_client)

    assert find_identifiers(response) & hidden_identifiers == set()


@pytest.mark.parametrize("operation", RECORD_READS, ids=str)
def test_record_of_a_colleague_shows_nothing_private(
    employee_client, admin, employee, hidden_identifiers, operation
):
    record_id = find_colleague_record_id(operation, admin=admin, employee=employee)

    response = operation.send_request(employee_client, record_id=record_id)

    assert find_identifiers(response) & hidden_identifiers == set()
