from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from shiftpin.operations.backups import BackupError, create_backup, get_database_path


class Command(BaseCommand):
    help = "Back up the SQLite database and the media files. The server can keep running."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_directory", type=Path)

    def handle(self, *args: Any, output_directory: Path, **options: Any) -> None:
        try:
            result = create_backup(
                database_path=get_database_path(), output_directory=output_directory
            )
        except BackupError as error:
            raise CommandError(error) from error
        self.stdout.write(f"Wrote {result.database_path}")
        if result.missing_media_names:
            raise CommandError(f"Missing from storage: {', '.join(result.missing_media_names)}")
