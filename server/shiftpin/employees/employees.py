from collections.abc import Mapping
from typing import Any

from django.contrib.auth.hashers import make_password
from django.utils.translation import gettext as _

from shiftpin.accounts.passwords import replace_password
from shiftpin.accounts.tokens import revoke_token
from shiftpin.companies.models import Company, Role, User
from shiftpin.core.errors import ConflictError
from shiftpin.core.transactions import write_transaction
from shiftpin.employees.invitations import send_invitations
from shiftpin.scheduling.shifts import cancel_future_shifts
from shiftpin.sites.models import Site


def lock_company(company: Company) -> None:
    """Serialize changes to a company's users, so that uniqueness and admin checks cannot race."""
    Company.objects.select_for_update(no_key=True).get(id=company.id)


def build_employee(*, admin: User, values: Mapping[str, Any], password_hash: str) -> User:
    return User(company=admin.company, language=admin.language, password=password_hash, **values)


def apply_changes(*, user: User, values: Mapping[str, Any]) -> list[str]:
    """Assign `values` to `user` without saving, and return the names of the changed fields."""
    changed_fields = [name for name, value in values.items() if getattr(user, name) != value]
    for name in changed_fields:
        setattr(user, name, values[name])
    return changed_fields


def enforce_admin_rules(company: Company) -> None:
    """Require an active admin, and remove everyone else from the sites that they manage."""
    admins = User.objects.filter(company=company, role=Role.ADMIN, active=True)
    if not admins.exists():
        raise ConflictError(
            _("The company needs an admin. Make someone else an admin first."), code="last_admin"
        )
    Site.managers.through.objects.filter(site__company=company).exclude(user__in=admins).delete()


@write_transaction()
def create_employee(*, admin: User, values: Mapping[str, Any], password: str | None) -> User:
    user = build_employee(admin=admin, values=values, password_hash=make_password(password))
    user.save()
    send_invitations([user])
    return user


@write_transaction()
def update_employee(*, user: User, values: Mapping[str, Any], password: str | None) -> None:
    changed_fields = apply_changes(user=user, values=values)
    user.save()
    enforce_admin_rules(user.company)
    if password:
        replace_password(user=user, password=password)
    if not user.active:
        revoke_token(user)
        cancel_future_shifts(user=user)
    if "email" in changed_fields:
        send_invitations([user])
