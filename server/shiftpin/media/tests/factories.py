from io import BytesIO

import factory
from django.core.files.base import ContentFile
from PIL import Image

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.media.models import MediaFile


def build_image_bytes(*, image_format="JPEG", size=(32, 32)):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format)
    return output.getvalue()


class MediaFileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MediaFile

    uploader = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("uploader.company")
    file = factory.LazyFunction(lambda: ContentFile(build_image_bytes(), name="photo.jpg"))
    file_name = factory.SelfAttribute("file.name")
    content_type = "image/jpeg"
    size_bytes = factory.SelfAttribute("file.size")


class PdfFileFactory(MediaFileFactory):
    file = factory.LazyFunction(lambda: ContentFile(b"%PDF-1.4\n%%EOF\n", name="document.pdf"))
    content_type = "application/pdf"
