from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.employees.csv_import.plan import ImportAction, ImportPlan, build_import_plan
from shiftpin.employees.csv_import.rows import IMPORT_FIELDS, EmployeeRow, RowError
from shiftpin.employees.employees import enforce_admin_rules, lock_company
from shiftpin.employees.invitations import send_invitations
from shiftpin.notifications.live_updates import publish_resource_change


def build_validation_error(errors: list[RowError]) -> ValidationError:
    return ValidationError(
        {
            f"rows.{error.row_number}.{error.attr or 'cells'}": _("Row %(row_number)d: %(detail)s")
            % {"row_number": error.row_number, "detail": error.detail}
            for error in errors
        },
        code="invalid_row",
    )


@write_transaction()
def store_import(rows: list[EmployeeRow], *, admin: User) -> ImportPlan:
    """Store every row, or raise ValidationError and store none."""
    lock_company(admin.company)
    plan = build_import_plan(rows, admin=admin)
    if plan.errors:
        raise build_validation_error(plan.errors)
    new_users = plan.get_users(ImportAction.CREATE)
    # An upsert is linear in the row count, unlike the CASE expressions of bulk_update.
    User.objects.bulk_create(
        [*new_users, *plan.get_users(ImportAction.UPDATE)],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*IMPORT_FIELDS, "normalized_name", "updated_at"],
    )
    enforce_admin_rules(admin.company)
    send_invitations(new_users)
    publish_resource_change(
        company_id=admin.company_id, resources=["employees", "me", "licences", "sites"]
    )
    return plan
