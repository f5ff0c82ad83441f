from typing import TypeVar

from django.db import models

from shiftpin.media.models import MediaFile

LinkT = TypeVar("LinkT", bound="MediaLink")

MAX_LINK_COUNT = 20


class MediaLinkManager(models.Manager[LinkT]):
    def get_queryset(self) -> models.QuerySet[LinkT]:
        # Prefetching `file` instead would exceed SQLite's expression depth above 1,000 files.
        return super().get_queryset().select_related("file")


class MediaLink(models.Model):
    """One of a record's photos or attachments, which keep the order in which they were added."""

    file = models.ForeignKey(MediaFile, on_delete=models.PROTECT, related_name="+")
    position = models.PositiveSmallIntegerField()

    objects = MediaLinkManager()

    class Meta:
        abstract = True
        ordering = ("position",)
