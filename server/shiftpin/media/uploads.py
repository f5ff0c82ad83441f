import re
import uuid
from urllib.parse import unquote

from django.core.files import File
from django.db import IntegrityError

from shiftpin.companies.models import User
from shiftpin.core.transactions import write_transaction
from shiftpin.media.content_types import detect_content_type
from shiftpin.media.models import MediaFile


def clean_file_name(uploaded_name: str) -> str:
    # React Native's FormData percent-encodes the name.
    base_name = re.split(r"[/\\]", unquote(uploaded_name))[-1]
    return "".join(character for character in base_name if character.isprintable())


def store_media_file(
    *, uploader: User, file: "File[bytes]", media_id: uuid.UUID | None = None
) -> MediaFile:
    media_file = MediaFile(
        id=media_id or uuid.uuid4(),
        company_id=uploader.company_id,
        uploader=uploader,
        file_name=clean_file_name(file.name or ""),
        content_type=detect_content_type(file),
        size_bytes=file.size,
    )
    # The file is stored first: a crash in between leaves an unused file, never a row without one.
    media_file.file.save("upload", file, save=False)
    try:
        with write_transaction():
            media_file.save(force_insert=True)
    except IntegrityError:
        media_file.file.delete(save=False)
        raise
    return media_file
