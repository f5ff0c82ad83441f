from io import BytesIO

import factory
from django.core.files.base import ContentFile
from PIL import Image, ImageDraw

from shiftpin.media.tests.factories import MediaFileFactory


def build_signature_file():
    image = Image.new("RGB", (60, 20), "white")
    ImageDraw.Draw(image).line([(5, 15), (30, 5), (55, 15)], fill="black")
    output = BytesIO()
    image.save(output, "PNG")
    return ContentFile(output.getvalue(), name="signature.png")


class SignatureFactory(MediaFileFactory):
    file = factory.LazyFunction(build_signature_file)
    content_type = "image/png"
