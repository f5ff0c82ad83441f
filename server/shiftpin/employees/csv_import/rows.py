from dataclasses import dataclass, field
from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.request import Request

from shiftpin.accounts.fields import LowercaseEmailField, MobileField
from shiftpin.companies.models import Role, User
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.core.text import normalize_text
from shiftpin.employees.csv_import.cells import build_row_data, find_cell_error
from shiftpin.employees.csv_import.reader import TableRow

IMPORT_FIELDS = (
    "name",
    "email",
    "mobile",
    "role",
    "employee_number",
    "is_subcontractor",
    "subcontractor_company",
)
ROLE_BY_WORD = {
    **dict.fromkeys(("admin", "administrator", "administrador", "administradora"), Role.ADMIN),
    **dict.fromkeys(("employee", "staff", "empleado", "empleada"), Role.EMPLOYEE),
}
BOOLEAN_BY_WORD = {
    **dict.fromkeys(("yes", "y", "true", "1", "x", "si", "verdadero"), True),
    **dict.fromkeys(("no", "n", "false", "0", "falso"), False),
}


@dataclass(frozen=True)
class RowError:
    row_number: int
    attr: str | None
    detail: str


@dataclass(frozen=True)
class EmployeeRow:
    """A row's validated `values`, or its `errors`."""

    row_number: int
    values: dict[str, Any] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)


class RowSerializer(BaseModelSerializer[User]):
    email = LowercaseEmailField()
    mobile = MobileField(required=False)
    role = serializers.CharField(required=False)
    is_subcontractor = serializers.CharField(required=False)

    class Meta:
        model = User
        fields = IMPORT_FIELDS

    def validate_role(self, cell: str) -> Role:
        if (role := ROLE_BY_WORD.get(normalize_text(cell))) is None:
            raise serializers.ValidationError(_("Write “employee” or “admin”."))
        return role

    def validate_is_subcontractor(self, cell: str) -> bool:
        if (is_subcontractor := BOOLEAN_BY_WORD.get(normalize_text(cell))) is None:
            raise serializers.ValidationError(_("Write “yes” or “no”."))
        return is_subcontractor

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "subcontractor_company" in attrs:
            attrs.setdefault("is_subcontractor", True)
        return attrs


def validate_cells(data: dict[str, str]) -> None:
    errors = {
        column: [message]
        for column, cell in data.items()
        if (message := find_cell_error(column=column, cell=cell))
    }
    if errors:
        raise serializers.ValidationError(errors)


def validate_row(row: TableRow, *, serializer: RowSerializer) -> EmployeeRow:
    if row.has_extra_cells:
        detail = _("This row has more cells than there are headings.")
        return EmployeeRow(row.row_number, errors=[RowError(row.row_number, None, detail)])
    data = build_row_data(row.cell_by_column)
    try:
        validate_cells(data)
        values = serializer.run_validation(data)
    except serializers.ValidationError as error:
        errors = [
            RowError(row.row_number, attr, str(details[0]))
            for attr, details in serializers.as_serializer_error(error).items()
        ]
        return EmployeeRow(row.row_number, errors=errors)
    return EmployeeRow(row.row_number, values=values)


def validate_rows(rows: list[TableRow], *, request: Request) -> list[EmployeeRow]:
    # One serializer validates every row, since building its fields costs more than a row does.
    serializer = RowSerializer(context={"request": request})
    return [validate_row(row, serializer=serializer) for row in rows]
