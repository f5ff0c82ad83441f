import json
from datetime import timedelta
from pathlib import Path

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from shiftpin.companies.models import Company, Role, User

DEMO_LOGINS = json.loads((Path(__file__).parent.parent / "demo_logins.json").read_text())

ADMIN_NAMES = ("Sam Carter", "Ruth Adeyemi")
SUBCONTRACTOR_COMPANY_BY_NAME = {
    "Elena Petrova": "Brightline Electrical",
    "Marcus Reid": "Reid Plumbing",
}
EMPLOYEE_NAMES = (
    "Dan Okafor",
    "Priya Shah",
    "Tom Berg",
    "Mia Lopez",
    "Aisha Khan",
    "Ben Walsh",
    "Carlos Mendes",
    "Chloe Martin",
    "Dev Patel",
    "Ewa Kowalska",
    "Femi Balogun",
    "Grace Liu",
    "Hassan Ali",
    "Ivy Thompson",
    "Jack Murphy",
    "Kofi Mensah",
    "Lucy Grant",
    "Mateo Rossi",
    "Nadia Haddad",
    "Owen Price",
    "Zoe Campbell",
)


def get_person(company: Company, name: str) -> User:
    return User.objects.select_related("company").get(company=company, name=name)


def load_people(company: Company) -> None:
    """Create 25 people. Each signs in as <first name>@northside.example with the demo password."""
    password_hash = make_password(DEMO_LOGINS[0]["password"])
    names = (*ADMIN_NAMES, *EMPLOYEE_NAMES, *SUBCONTRACTOR_COMPANY_BY_NAME)
    User.objects.bulk_create(
        User(
            company=company,
            name=name,
            email=f"{name.split()[0].lower()}@northside.example",
            password=password_hash,
            role=Role.ADMIN if name in ADMIN_NAMES else Role.EMPLOYEE,
            # 020 7946 0xxx is reserved for fiction.
            mobile=f"+442079460{100 + index}",
            employee_number=f"NB-{101 + index}",
            is_subcontractor=name in SUBCONTRACTOR_COMPANY_BY_NAME,
            subcontractor_company=SUBCONTRACTOR_COMPANY_BY_NAME.get(name, ""),
            created_at=company.created_at,
            last_synced_at=timezone.now() - timedelta(minutes=3 * index),
        )
        for index, name in enumerate(names)
    )
