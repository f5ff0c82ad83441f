import re
from contextlib import chdir
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, call_command

CREATION_DATE_HEADER = re.compile(r'^"POT-Creation-Date: .*\n', re.MULTILINE)


def remove_creation_date(catalogue_path: Path) -> None:
    """Remove the header that would change on every run, which makemessages cannot omit."""
    text = catalogue_path.read_text(encoding="utf-8")
    catalogue_path.write_text(CREATION_DATE_HEADER.sub("", text), encoding="utf-8")


class Command(BaseCommand):
    help = "Merge the source's messages into each .po file and compile it. Needs GNU gettext."

    def handle(self, *args: Any, **options: Any) -> None:
        with chdir(settings.SERVER_DIRECTORY):
            call_command(
                "makemessages",
                "--all",
                "--no-location",
                "--no-obsolete",
                "--no-wrap",
                "--ignore=tests",
            )
        # compilemessages searches the working directory, which must not include .venv.
        with chdir(settings.SERVER_DIRECTORY / "locale"):
            for catalogue_path in Path().rglob("*.po"):
                remove_creation_date(catalogue_path)
            call_command("compilemessages")
