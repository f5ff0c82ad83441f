from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from shiftpin.operations.backups import BackupError, get_database_path, restore_backup


class Command(BaseCommand):
    help = "Restore a snapshot that create_backup wrote into an empty DATA_DIRECTORY."
    # A system check can open the database, which would create the file.
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("snapshot_path", type=Path)

    def handle(self, *args: Any, snapshot_path: Path, **options: Any) -> None:
        try:
            result = restore_backup(snapshot_path=snapshot_path, database_path=get_database_path())
        except BackupError as error:
            raise CommandError(error) from error
        self.stdout.write(f"Restored {result.database_path}")
        if result.missing_media_names:
            raise CommandError(f"Missing from the backup: {', '.join(result.missing_media_names)}")
