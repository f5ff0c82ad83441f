from typing import Any

from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.incidents.incidents import record_incident
from shiftpin.incidents.models import Incident, IncidentStatus
from shiftpin.media.fields import OwnMediaField
from shiftpin.media.links import MAX_LINK_COUNT
from shiftpin.sites.models import Site


class IncidentSerializer(BaseModelSerializer[Incident]):
    id = serializers.UUIDField()
    site_id = CompanyRelatedField[Site](source="site", queryset=Site.objects.all())
    site_name = serializers.CharField(source="site.name", read_only=True)
    reporter_id = serializers.UUIDField(read_only=True)
    reporter_name = serializers.CharField(source="reporter.name", read_only=True)
    photo_ids = OwnMediaField(
        source="photos", images_only=True, many=True, max_length=MAX_LINK_COUNT, required=False
    )
    status_changed_by_name = serializers.CharField(
        source="status_changed_by.name", read_only=True, allow_null=True
    )

    class Meta:
        model = Incident
        fields = (
            "id",
            "site_id",
            "site_name",
            "reporter_id",
            "reporter_name",
            "at",
            "severity",
            "description",
            "photo_ids",
            "status",
            "status_changed_at",
            "status_changed_by_name",
            "created_at",
        )
        read_only_fields = ("status", "status_changed_at")

    def create(self, validated_data: dict[str, Any]) -> Incident:
        photos = validated_data.pop("photos", [])
        incident = Incident(**validated_data)
        record_incident(incident=incident, photos=photos)
        return incident


class IncidentStatusSerializer(serializers.Serializer[None]):
    status = serializers.ChoiceField(choices=IncidentStatus.choices)
