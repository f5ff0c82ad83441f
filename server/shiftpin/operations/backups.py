"""Backups of the SQLite database and the media files that it refers to."""

import shutil
import sqlite3
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import connection
from django.utils import timezone

from shiftpin.media.models import MediaFile
from shiftpin.media.storage import flush_to_disk


class BackupError(Exception):
    pass


@dataclass(frozen=True)
class CopyResult:
    database_path: Path
    missing_media_names: list[str]


def get_database_path() -> Path:
    if connection.vendor != "sqlite":
        raise BackupError("DATABASE_URL does not name a SQLite database; use pg_dump instead")
    return Path(connection.settings_dict["NAME"])


def open_read_only(database_path: Path) -> closing[sqlite3.Connection]:
    return closing(sqlite3.connect(f"{database_path.resolve().as_uri()}?mode=ro", uri=True))


def get_partial_path(path: Path) -> Path:
    return path.with_name(f"{path.name}.partial")


def complete_partial_file(path: Path) -> None:
    """Give a finished file its name, so that an interrupted copy never looks complete."""
    flush_to_disk(get_partial_path(path))
    get_partial_path(path).replace(path)


def copy_database(*, source_path: Path, target_path: Path) -> list[str]:
    """Copy one consistent state of a database that may be in use; return its media names."""
    target_path.unlink(missing_ok=True)
    try:
        with open_read_only(source_path) as source:
            source.execute("VACUUM INTO ?", [str(target_path)])
        with open_read_only(target_path) as target:
            (check_result,) = target.execute("PRAGMA quick_check(1)").fetchone()
            rows = target.execute(f"SELECT file FROM {MediaFile._meta.db_table}").fetchall()
    except sqlite3.DatabaseError as error:
        raise BackupError(f"Cannot copy {source_path}: {error}") from error
    if check_result != "ok":
        raise BackupError(f"{source_path} is corrupt: {check_result}")
    return [name for (name,) in rows]


def export_media_file(name: str, *, target_path: Path) -> None:
    target_path.parent.mkdir(parents=True, exist_ok=True)
    with default_storage.open(name) as source, get_partial_path(target_path).open("wb") as target:
        shutil.copyfileobj(source, target)
    complete_partial_file(target_path)


def create_backup(*, database_path: Path, output_directory: Path) -> CopyResult:
    """Add a database snapshot to `output_directory`, with the media files not yet there."""
    output_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    snapshot_path = output_directory / f"shiftpin-{timezone.now():%Y%m%dT%H%M%SZ}.sqlite3"
    names = copy_database(source_path=database_path, target_path=get_partial_path(snapshot_path))
    missing_names = []
    # A file is immutable and is stored before its row, so later uploads cannot affect the copy.
    for name in names:
        target_path = output_directory / "media" / name
        if target_path.exists():
            continue
        if default_storage.exists(name):
            export_media_file(name, target_path=target_path)
        else:
            missing_names.append(name)
    complete_partial_file(snapshot_path)
    return CopyResult(snapshot_path, missing_names)


def restore_backup(*, snapshot_path: Path, database_path: Path) -> CopyResult:
    # SQLite would apply a leftover write-ahead log to the restored file.
    for path in (database_path, Path(f"{database_path}-wal")):
        if path.exists():
            raise BackupError(f"{path} exists; restore into an empty DATA_DIRECTORY")
    names = copy_database(source_path=snapshot_path, target_path=get_partial_path(database_path))
    missing_names = []
    for name in names:
        source_path = snapshot_path.parent / "media" / name
        if not source_path.exists():
            missing_names.append(name)
            continue
        # An interrupted restore can leave a truncated file, which save() would not overwrite.
        default_storage.delete(name)
        with source_path.open("rb") as source:
            default_storage.save(name, File(source))
    complete_partial_file(database_path)
    return CopyResult(database_path, missing_names)
