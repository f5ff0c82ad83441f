from typing import Any

from django.utils.translation import gettext_lazy as _
from PIL import Image

from shiftpin.media.fields import OwnMediaField
from shiftpin.media.models import MediaFile

# Larger than any phone or tablet screen; it bounds the time spent decoding inside a transaction.
MAX_PIXEL_COUNT = 6_000_000

ERROR_MESSAGES = {
    "does_not_exist": _("This signature can't be found. Sign again."),
    "blank_signature": _("The signature is empty. Sign again."),
    "signature_too_large": _("The signature image is too large. The limit is 6 megapixels."),
}


class SignatureField(OwnMediaField):
    """The id of an image that the caller uploaded, with something drawn on it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(images_only=True, error_messages=ERROR_MESSAGES, **kwargs)

    def to_internal_value(self, data: Any) -> MediaFile:
        signature = super().to_internal_value(data)
        with signature.file.open("rb") as file, Image.open(file) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                self.fail("signature_too_large")
            has_one_color = image.convert("RGBA").getcolors(maxcolors=1) is not None
        if has_one_color:
            self.fail("blank_signature")
        return signature
