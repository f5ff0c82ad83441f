"""Schemathesis sends valid and invalid input. FUZZ_EXAMPLE_COUNT makes a run longer."""

import os

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from shiftpin.companies.tests.clients import get_token
from tests.routes.operations import OPENAPI_DOCUMENT, OPERATIONS, build_value
from tests.routes.records import find_colleague_record_id

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_schema():
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.app = WSGIHandler()
    # As in Django's test client: closing the connection would end the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield schema
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def insert_demo_references(case, operation):
    """Replace random ids, which would end nearly every request at its first lookup."""
    if not isinstance(case.body, dict):
        return
    for name, schema in operation.body_schema["properties"].items():
        if name.endswith(("_id", "_ids")) and case.body.get(name):
            case.body[name] = build_value(name, schema)


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_response_matches_the_schema_and_is_no_server_error(api_schema, admin, employee, operation):
    tokens = [get_token(admin), get_token(employee)]
    api_operation = api_schema[operation.path][operation.method]
    record_id = operation.has_record_id and find_colleague_record_id(
        operation, admin=admin, employee=employee
    )

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(api_operation.as_strategy() | api_operation.as_strategy(GenerationMode.NEGATIVE))
    def check_case(case):
        if case.meta.generation.mode == GenerationMode.POSITIVE:
            insert_demo_references(case, operation)
        if record_id:
            case.path_parameters["id"] = str(record_id)
        for token in tokens:
            with transaction.atomic():
                case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)
                transaction.set_rollback(True)

    check_case()
