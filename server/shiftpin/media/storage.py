import os
from pathlib import Path
from typing import IO, Any

from django.core.files.storage import FileSystemStorage


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DurableFileSystemStorage(FileSystemStorage):
    """Flushes a file before its upload is acknowledged, since the phone then deletes its copy."""

    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        stored_name = super().save(name, content, max_length)
        path = Path(self.path(stored_name))
        flush_to_disk(path)
        flush_to_disk(path.parent)
        return stored_name
