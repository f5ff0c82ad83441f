from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext_lazy as _

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.users import get_request_user
from shiftpin.media.models import MediaFile
from shiftpin.media.ownership import get_own_images

PHOTO_ERROR_MESSAGES = {"does_not_exist": _("This photo can't be found. Add it again.")}


class OwnMediaField(CompanyRelatedField[MediaFile]):
    """The id of a file that the caller uploaded."""

    default_error_messages = {"does_not_exist": _("This file can't be found. Add it again.")}

    def __init__(self, *, images_only: bool = False, **kwargs: Any) -> None:
        if images_only:
            kwargs.setdefault("error_messages", PHOTO_ERROR_MESSAGES)
        super().__init__(**kwargs)
        self.images_only = images_only

    def get_queryset(self) -> QuerySet[MediaFile]:
        user = get_request_user(self.context["request"])
        return get_own_images(user) if self.images_only else MediaFile.objects.filter(uploader=user)
