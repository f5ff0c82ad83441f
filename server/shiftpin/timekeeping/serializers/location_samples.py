from rest_framework import serializers

from shiftpin.core.serializers import BaseModelSerializer, FiniteFloatField
from shiftpin.timekeeping.models import LocationSample

MAX_BATCH_SIZE = 500


class LocationSampleSerializer(BaseModelSerializer[LocationSample]):
    id = serializers.UUIDField()
    in_event_id = serializers.UUIDField(write_only=True)
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lng = FiniteFloatField(min_value=-180, max_value=180)
    accuracy_m = FiniteFloatField(min_value=0)

    class Meta:
        model = LocationSample
        read_only_fields = ("distance_m", "inside_fence")
        fields = (
            *("id", "in_event_id", "at", "lat", "lng", "accuracy_m", "is_mocked"),
            *read_only_fields,
        )


class LocationSampleBatchSerializer(serializers.Serializer[LocationSample]):
    samples: serializers.ListSerializer[LocationSample] = serializers.ListSerializer(
        child=LocationSampleSerializer(),
        allow_empty=False,
        max_length=MAX_BATCH_SIZE,
        write_only=True,
    )
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        read_only=True,
        help_text="Every id received, including those of samples discarded as outside work time.",
    )
