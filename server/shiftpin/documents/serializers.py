from typing import Any

from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.documents.models import SiteDocument
from shiftpin.media.deletion import delete_unused_file
from shiftpin.media.fields import OwnMediaField
from shiftpin.media.sharing import share_with_company
from shiftpin.sites.models import Site


class SiteDocumentSerializer(BaseModelSerializer[SiteDocument]):
    site_id = CompanyRelatedField[Site](source="site", queryset=Site.objects.all())
    site_name = serializers.CharField(source="site.name", read_only=True)
    file_id = OwnMediaField(source="file")
    file_name = serializers.CharField(source="file.file_name", read_only=True)
    content_type = serializers.CharField(source="file.content_type", read_only=True)
    size_bytes = serializers.IntegerField(source="file.size_bytes", read_only=True)

    class Meta:
        model = SiteDocument
        fields = (
            "id",
            "site_id",
            "site_name",
            "title",
            "file_id",
            "file_name",
            "content_type",
            "size_bytes",
            "created_at",
        )

    def update(self, instance: SiteDocument, validated_data: dict[str, Any]) -> SiteDocument:
        previous_file = instance.file
        document = super().update(instance, validated_data)
        delete_unused_file(previous_file)
        return document

    def save(self, **kwargs: Any) -> SiteDocument:
        document = super().save(**kwargs)
        share_with_company([document.file])
        return document
