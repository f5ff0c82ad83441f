from django.contrib.auth.password_validation import validate_password

from shiftpin.companies.models import Company, Role, User
from shiftpin.core.transactions import write_transaction


def create_company(
    *, name: str, timezone: str, admin_name: str, admin_email: str, admin_password: str
) -> User:
    """Create an empty company and return its first admin. Raises Django's ValidationError."""
    validate_password(admin_password)
    company = Company(name=name, timezone=timezone)
    admin = User(company=company, role=Role.ADMIN, name=admin_name, email=admin_email.lower())
    admin.set_password(admin_password)
    with write_transaction():
        for record in (company, admin):
            record.full_clean()
            record.save()
    return admin
