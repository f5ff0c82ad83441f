from typing import NamedTuple
from uuid import UUID

from django.db.models import TextField
from django.db.models.functions import Cast

from shiftpin.companies.models import Company, User


class Contact(NamedTuple):
    name: str
    mobile: str


def load_contacts(company: Company) -> dict[UUID, Contact]:
    # The cast returns the stored E.164 text, which PhoneNumberField would parse for every row.
    rows = User.objects.filter(company=company).values_list(
        "id", "name", Cast("mobile", TextField())
    )
    return {user_id: Contact(name, mobile) for user_id, name, mobile in rows}
