import os
from getpass import getpass
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from shiftpin.companies.provisioning import create_company


def prompt_for_password() -> str:
    password = getpass("Admin password: ")
    if password != getpass("Admin password (again): "):
        raise CommandError("The passwords do not match.")
    return password


class Command(BaseCommand):
    help = "Create an empty company and its first admin. Reads ADMIN_PASSWORD, or prompts for it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--timezone", required=True, help="IANA name, such as Europe/London")
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--admin-email", required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            admin = create_company(
                name=options["name"],
                timezone=options["timezone"],
                admin_name=options["admin_name"],
                admin_email=options["admin_email"],
                admin_password=os.environ.get("ADMIN_PASSWORD") or prompt_for_password(),
            )
        except ValidationError as error:
            raise CommandError(str(error)) from error
        self.stdout.write(f"Created {admin.company.name}. Sign in as {admin.email}.")
