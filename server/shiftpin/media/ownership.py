from uuid import UUID

from django.db.models import QuerySet

from shiftpin.companies.models import User
from shiftpin.media.models import MediaFile

# Built once, because building a query costs a clock-in more than running it does.
IMAGES = MediaFile.objects.filter(content_type__startswith="image/")
IMAGE_UPLOADER_IDS = IMAGES.values_list("uploader_id", flat=True)


def get_own_images(user: User) -> QuerySet[MediaFile]:
    """Return the files that user may attach as a photo."""
    return IMAGES.filter(uploader=user)


def is_own_image(*, user_id: UUID, media_id: UUID) -> bool:
    return user_id in IMAGE_UPLOADER_IDS.filter(id=media_id)
