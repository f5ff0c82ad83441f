from collections.abc import Iterator
from dataclasses import dataclass
from operator import attrgetter

from django.contrib.auth.hashers import make_password
from django.db import models
from django.utils.translation import gettext as _

from shiftpin.companies.models import User
from shiftpin.employees.csv_import.rows import EmployeeRow, RowError
from shiftpin.employees.employees import apply_changes, build_employee

# Shared by all imported users, since generating one for each row slows a large import.
UNUSABLE_PASSWORD_HASH = make_password(None)


class ImportAction(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"


@dataclass(frozen=True)
class PlannedRow:
    row_number: int
    action: ImportAction
    # Holds the row's values, unsaved.
    user: User
    changed_fields: list[str]


@dataclass(frozen=True)
class ImportPlan:
    rows: list[PlannedRow]
    errors: list[RowError]

    def get_users(self, action: ImportAction) -> list[User]:
        return [row.user for row in self.rows if row.action == action]

    @property
    def created_count(self) -> int:
        return len(self.get_users(ImportAction.CREATE))

    @property
    def updated_count(self) -> int:
        return len(self.get_users(ImportAction.UPDATE))

    @property
    def unchanged_count(self) -> int:
        return len(self.get_users(ImportAction.UNCHANGED))


def plan_row(row: EmployeeRow, *, stored_user: User | None, admin: User) -> PlannedRow:
    if stored_user is None:
        user = build_employee(admin=admin, values=row.values, password_hash=UNUSABLE_PASSWORD_HASH)
        return PlannedRow(row.row_number, ImportAction.CREATE, user, list(row.values))
    changed_fields = apply_changes(user=stored_user, values=row.values)
    action = ImportAction.UPDATE if changed_fields else ImportAction.UNCHANGED
    return PlannedRow(row.row_number, action, stored_user, changed_fields)


def find_email_errors(rows: list[EmployeeRow], *, admin: User) -> Iterator[RowError]:
    other_company_users = User.objects.exclude(company=admin.company_id).only("email")
    unavailable_emails = other_company_users.in_bulk(
        [row.values["email"] for row in rows], field_name="email"
    )
    first_row_number_by_email: dict[str, int] = {}
    for row in rows:
        email = row.values["email"]
        first_row_number = first_row_number_by_email.setdefault(email, row.row_number)
        if first_row_number != row.row_number:
            detail = _("Row %(row_number)d has the same email address.")
            yield RowError(row.row_number, "email", detail % {"row_number": first_row_number})
        elif email in unavailable_emails:
            yield RowError(row.row_number, "email", _("This email address is already in use."))


def find_employee_number_errors(
    rows: list[PlannedRow], *, stored_users: list[User]
) -> Iterator[RowError]:
    """Compare the numbers as they will be after the import, so that two people can swap theirs."""
    changed_rows = [row for row in rows if "employee_number" in row.changed_fields]
    changed_users = {row.user for row in changed_rows}
    holder_by_number = {
        user.employee_number: user for user in stored_users if user not in changed_users
    }
    for row in changed_rows:
        holder = holder_by_number.setdefault(row.user.employee_number, row.user)
        if holder != row.user:
            detail = _("%(name)s already has this employee number.") % {"name": holder.name}
            yield RowError(row.row_number, "employee_number", detail)


def find_role_errors(rows: list[PlannedRow], *, admin: User) -> Iterator[RowError]:
    # The importing admin keeps the role, so an import cannot remove the last admin.
    for row in rows:
        if row.user == admin and not row.user.is_admin:
            yield RowError(row.row_number, "role", _("You can't remove your own admin role."))


def build_import_plan(rows: list[EmployeeRow], *, admin: User) -> ImportPlan:
    """Match `rows` to the company's users by email address, without writing."""
    stored_users = list(User.objects.filter(company=admin.company_id))
    stored_user_by_email = {user.email: user for user in stored_users}
    errors = [error for row in rows for error in row.errors]
    errors += find_email_errors([row for row in rows if not row.errors], admin=admin)

    invalid_row_numbers = {error.row_number for error in errors}
    planned_rows = [
        plan_row(row, stored_user=stored_user_by_email.get(row.values["email"]), admin=admin)
        for row in rows
        if row.row_number not in invalid_row_numbers
    ]
    errors += find_employee_number_errors(planned_rows, stored_users=stored_users)
    errors += find_role_errors(planned_rows, admin=admin)

    invalid_row_numbers = {error.row_number for error in errors}
    return ImportPlan(
        rows=[row for row in planned_rows if row.row_number not in invalid_row_numbers],
        errors=sorted(errors, key=attrgetter("row_number")),
    )
