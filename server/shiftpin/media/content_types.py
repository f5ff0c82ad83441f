"""Detects an upload's type from its bytes; the type that the client declares is not trusted."""

import re
from pathlib import PurePath

from django.core.files import File
from django.utils.translation import gettext as _
from PIL import Image, UnidentifiedImageError
from rest_framework.exceptions import ValidationError

from shiftpin.core.errors import MEGABYTE, PayloadTooLargeError

MAX_IMAGE_BYTES = 15 * MEGABYTE
MAX_IMAGE_MEGAPIXELS = 50
MAX_DOCUMENT_BYTES = 25 * MEGABYTE
HEADER_BYTES = 2048

IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
OPEN_XML_PREFIX = "application/vnd.openxmlformats-officedocument"
OFFICE_TYPES = {
    ".docx": (ZIP_SIGNATURE, f"{OPEN_XML_PREFIX}.wordprocessingml.document"),
    ".xlsx": (ZIP_SIGNATURE, f"{OPEN_XML_PREFIX}.spreadsheetml.sheet"),
    ".pptx": (ZIP_SIGNATURE, f"{OPEN_XML_PREFIX}.presentationml.presentation"),
    ".doc": (OLE_SIGNATURE, "application/msword"),
    ".xls": (OLE_SIGNATURE, "application/vnd.ms-excel"),
    ".ppt": (OLE_SIGNATURE, "application/vnd.ms-powerpoint"),
}
TEXT_TYPES = {".txt": "text/plain", ".csv": "text/csv"}
BINARY_OR_MARKUP = re.compile(rb"\x00|<(!doctype|html|svg|script|\?xml)", re.IGNORECASE)


def build_pixel_limit_error() -> ValidationError:
    message = _("This image is too large. The limit is %(limit)d megapixels.")
    return ValidationError(
        {"file": message % {"limit": MAX_IMAGE_MEGAPIXELS}}, code="too_many_pixels"
    )


def detect_image_type(file: "File[bytes]") -> str | None:
    try:
        image = Image.open(file, formats=IMAGE_FORMATS)
        if file.size > MAX_IMAGE_BYTES:
            raise PayloadTooLargeError(limit_bytes=MAX_IMAGE_BYTES)
        if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
            raise build_pixel_limit_error()
        # Some cameras write MPO, a JPEG with extra frames.
        if image.format in {"JPEG", "MPO"}:
            # verify() does not read JPEG data. A decode at 1/8 scale finds truncation cheaply.
            image.draft("L", (1, 1))
            image.load()
            return "image/jpeg"
        image.verify()
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise ValidationError(
            {"file": _("This image is damaged. Take or choose it again.")}, code="invalid_image"
        ) from error
    return f"image/{str(image.format).lower()}"


def detect_document_type(*, header: bytes, extension: str) -> str | None:
    if header.startswith(b"%PDF-"):
        return "application/pdf"
    if extension in OFFICE_TYPES:
        signature, content_type = OFFICE_TYPES[extension]
        return content_type if header.startswith(signature) else None
    return None if BINARY_OR_MARKUP.search(header) else TEXT_TYPES.get(extension)


def detect_content_type(file: "File[bytes]") -> str:
    """Return the MIME type of `file`, or raise an API error if it is unsupported or too large."""
    if file.size > MAX_DOCUMENT_BYTES:
        raise PayloadTooLargeError(limit_bytes=MAX_DOCUMENT_BYTES)
    file.seek(0)
    header = file.read(HEADER_BYTES)
    extension = PurePath(file.name or "").suffix.lower()
    content_type = detect_image_type(file) or detect_document_type(
        header=header, extension=extension
    )
    if content_type is None:
        raise ValidationError(
            {"file": _("Choose a photo, or a PDF, text or Office file.")},
            code="unsupported_file_type",
        )
    return content_type
