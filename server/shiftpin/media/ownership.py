from django.db.models import QuerySet

from shiftpin.companies.models import User
from shiftpin.media.models import MediaFile


def get_own_images(user: User) -> QuerySet[MediaFile]:
    """Return the files that user may attach as a photo."""
    return MediaFile.objects.filter(uploader=user, content_type__startswith="image/")
