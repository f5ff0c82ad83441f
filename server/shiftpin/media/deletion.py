from contextlib import suppress

from django.db import transaction
from django.db.models import ProtectedError

from shiftpin.core.transactions import write_transaction
from shiftpin.media.models import MediaFile


@write_transaction()
def delete_unused_file(media_file: MediaFile) -> None:
    """Delete `media_file` unless a record refers to it; a shared file is readable until then."""
    with suppress(ProtectedError):
        media_file.delete()
        transaction.on_commit(lambda: media_file.file.delete(save=False), robust=True)
