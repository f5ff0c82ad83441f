from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.core.request_input import validate_input
from shiftpin.employees.csv_import.plan import build_import_plan
from shiftpin.employees.csv_import.reader import read_table
from shiftpin.employees.csv_import.rows import validate_rows
from shiftpin.employees.csv_import.serializers import (
    EmployeeImportResultSerializer,
    EmployeeImportSerializer,
)
from shiftpin.employees.csv_import.storage import store_import


class EmployeeImportView(APIView):
    permission_classes = (IsAdmin,)
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="importEmployees",
        request=EmployeeImportSerializer,
        responses=EmployeeImportResultSerializer,
    )
    def post(self, request: Request) -> Response:
        """Add or update employees from a CSV file, matched by email address.

        A dry run lists invalid rows in `errors`. Otherwise they cause a 400, and nothing is stored.
        """
        upload = validate_input(request, EmployeeImportSerializer)
        table = read_table(upload["file"].read())
        rows = validate_rows(table.rows, request=request)
        run_import = build_import_plan if upload["dry_run"] else store_import
        plan = run_import(rows, admin=get_request_user(request))
        result = {"plan": plan, "ignored_columns": table.ignored_columns}
        return Response(EmployeeImportResultSerializer(result).data)
