import os
from contextlib import suppress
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
        available_name = self.get_available_name(name or content.name, max_length)
        try:
            stored_name = super().save(available_name, content, max_length)
        except OSError:
            # Each retry on a full disk would otherwise leave another partial file.
            with suppress(OSError):
                self.delete(available_name)
            raise
        path = Path(self.path(stored_name))
        flush_to_disk(path)
        flush_to_disk(path.parent)
        return stored_name
