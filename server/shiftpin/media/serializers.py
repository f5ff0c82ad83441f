from django.urls import reverse
from rest_framework import serializers

from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.media.models import MediaFile


class MediaUploadSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    file = serializers.FileField(max_length=255)


class MediaFileSerializer(BaseModelSerializer[MediaFile]):
    url = serializers.SerializerMethodField()

    class Meta:
        model = MediaFile
        fields = ("id", "url", "file_name", "content_type", "size_bytes")
        read_only_fields = fields

    def get_url(self, media_file: MediaFile) -> str:
        path = reverse("media-detail", args=[media_file.id])
        return str(self.context["request"].build_absolute_uri(path))
