import gzip
from pathlib import Path
from typing import Any

from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from rest_framework import status
from rest_framework.test import APIClient

from dev.api_scenario import PASSWORD, ApiScenario
from shiftpin.accounts.tokens import issue_token
from shiftpin.companies.models import User
from shiftpin.companies.provisioning import create_company


def send_request(
    user: User,
    request_line: str,
    *,
    file: tuple[str, bytes] | None = None,
    expect_conflict: bool = False,
    **fields: object,
) -> Any:
    method, path = request_line.split()
    client = APIClient(
        headers={"Authorization": f"Bearer {issue_token(user)}", "Host": "localhost"}
    )
    if file:
        fields["file"] = SimpleUploadedFile(*file)
    response = getattr(client, method.lower())(path, fields, format="multipart" if file else "json")
    is_expected_conflict = expect_conflict and response.status_code == status.HTTP_409_CONFLICT
    if not (status.is_success(response.status_code) or is_expected_conflict):
        raise CommandError(f"{request_line} returned {response.status_code}: {response.text}")
    return response.json() if response.get("Content-Type") == "application/json" else None


class Command(BaseCommand):
    help = "Fill an empty SQLite database through the API, and write it as a gzipped SQL dump."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_path", type=Path)

    def handle(self, *args: Any, output_path: Path, **options: Any) -> None:
        if connection.vendor != "sqlite" or connection.introspection.table_names():
            raise CommandError("DATA_DIRECTORY must be empty, and DATABASE_URL must be unset")
        call_command("migrate", verbosity=0)
        admin = create_company(
            name="Released",
            timezone="Europe/London",
            admin_name="Admin",
            admin_email="admin@example.com",
            admin_password=PASSWORD,
        )
        ApiScenario(send_request, admin=admin).run_steps()
        dump = "\n".join(connection.connection.iterdump())
        output_path.write_bytes(gzip.compress(dump.encode(), mtime=0))
        self.stdout.write(f"Wrote {output_path}")
