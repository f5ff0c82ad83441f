import uuid

from django.db import models

from shiftpin.companies.models import CompanyModel, User


def build_storage_path(media_file: "MediaFile", file_name: str) -> str:
    # Each attempt gets its own path, so a retry never collides with an interrupted upload.
    return f"{media_file.company_id}/{media_file.created_at:%Y-%m}/{uuid.uuid4()}"


class MediaFile(CompanyModel):
    """An immutable file, visible to its uploader, admins and those it is shared with."""

    uploader = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    file = models.FileField(upload_to=build_storage_path)
    file_name = models.CharField(max_length=255)
    content_type = models.CharField(max_length=100)
    size_bytes = models.PositiveIntegerField()
    is_shared_with_company = models.BooleanField(default=False)
    shared_with = models.ManyToManyField(User, related_name="+")

    @property
    def is_image(self) -> bool:
        return self.content_type.startswith("image/")

    @property
    def is_profile_photo(self) -> bool:
        return self.uploader.photo_id == self.id

    def is_visible_to(self, user: User) -> bool:
        return user.company_id == self.company_id and (
            user.is_admin
            or self.is_shared_with_company
            or self.uploader_id == user.id
            or self.is_profile_photo
            or self.shared_with.contains(user)
        )
