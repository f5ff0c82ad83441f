from django.db import models

from shiftpin.media.models import MediaFile

MAX_LINK_COUNT = 20


class MediaLink(models.Model):
    """One of a record's photos or attachments, which keep the order in which they were added."""

    file = models.ForeignKey(MediaFile, on_delete=models.PROTECT, related_name="+")
    position = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True
        ordering = ("position",)
