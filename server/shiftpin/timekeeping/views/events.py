from django.db import IntegrityError
from django.db.models import Prefetch
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.idempotency import IdempotentCreateMixin, find_replayed_record
from shiftpin.timekeeping.clock_event_references import resolve_references
from shiftpin.timekeeping.clock_events import (
    dismiss_refused_event,
    record_clock_event,
    reevaluate_refused_event,
)
from shiftpin.timekeeping.clock_in_lookup import build_refusal_error
from shiftpin.timekeeping.location_samples import SubmittedReading, record_location_samples
from shiftpin.timekeeping.models import ActivityEvent, ClockEvent, ClockEventType, LocationSample
from shiftpin.timekeeping.serializers.activity_events import ActivityEventSerializer
from shiftpin.timekeeping.serializers.clock_events import (
    ClockEventInputSerializer,
    ClockEventSerializer,
    RefusedClockEventSerializer,
)
from shiftpin.timekeeping.serializers.location_samples import LocationSampleBatchSerializer

# Building a serializer's fields took a quarter of each clock-in. These two are given no data,
# instance or context, so they hold no state and every request can share them.
EVENT_INPUT_SERIALIZER = ClockEventInputSerializer()
EVENT_SERIALIZER = ClockEventSerializer()


def parse_clock_event(request: Request) -> ClockEvent:
    user = get_request_user(request)
    values = EVENT_INPUT_SERIALIZER.run_validation(request.data)
    answers = values.pop("form_answers", {})
    event = ClockEvent(company_id=user.company_id, user=user, received_at=timezone.now(), **values)
    resolve_references(event, answers=answers)
    return event


def build_event_response(event: ClockEvent, *, status_code: int) -> Response:
    if event.refusal_code:
        raise build_refusal_error(event.refusal_code)
    return Response(EVENT_SERIALIZER.to_representation(event), status=status_code)


def build_replay_response(stored_event: ClockEvent) -> Response:
    if stored_event.time_entry_id:
        return build_event_response(stored_event, status_code=status.HTTP_200_OK)
    reevaluate_refused_event(stored_event)
    return build_event_response(stored_event, status_code=status.HTTP_201_CREATED)


class ClockEventViewSet(mixins.RetrieveModelMixin, CompanyScopedViewSet[ClockEvent]):
    queryset = ClockEvent.objects.all()
    serializer_class = ClockEventSerializer
    owner_field = "user"

    # IdempotentCreateMixin would roll back a refused event, which must stay stored.
    @extend_schema(
        request=ClockEventInputSerializer,
        responses={200: ClockEventSerializer, 201: ClockEventSerializer},
    )
    def create(self, request: Request) -> Response:
        try:
            event = parse_clock_event(request)
            record_clock_event(event)
        except (IntegrityError, ValidationError):
            # A repeated id always fails here, so a first attempt needs no lookup.
            stored_event = find_replayed_record(ClockEvent, request=request, creator_field="user")
            if stored_event is None:
                raise
            return build_replay_response(stored_event)
        return build_event_response(event, status_code=status.HTTP_201_CREATED)


class RefusedClockEventViewSet(mixins.ListModelMixin, CompanyScopedViewSet[ClockEvent]):
    """Clock-ins that have no entry, each with its clock-outs."""

    queryset = (
        ClockEvent.objects.filter(time_entry__isnull=True, type=ClockEventType.IN, dismissed=False)
        .select_related("user", "site")
        .prefetch_related(Prefetch("out_events", ClockEvent.objects.order_by("at")))
    )
    serializer_class = RefusedClockEventSerializer
    permission_classes = (IsAdmin,)
    ordering = ("-at",)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="dismiss")
    def dismiss_refused_clock_event(self, request: Request, pk: str) -> Response:
        """Take the event off the list. It stays stored."""
        dismiss_refused_event(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)


class ActivityEventViewSet(IdempotentCreateMixin, CompanyScopedViewSet[ActivityEvent]):
    queryset = ActivityEvent.objects.all()
    serializer_class = ActivityEventSerializer


class LocationSampleViewSet(GenericViewSet[LocationSample]):
    serializer_class = LocationSampleBatchSerializer

    @extend_schema(
        operation_id="createLocationSamples",
        responses={200: LocationSampleBatchSerializer, 201: LocationSampleBatchSerializer},
    )
    def create(self, request: Request) -> Response:
        serializer = self.get_serializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        readings = [SubmittedReading(**sample) for sample in serializer.validated_data["samples"]]
        new_count = record_location_samples(user=get_request_user(request), readings=readings)
        return Response(
            {"ids": [reading.id for reading in readings]},
            status=status.HTTP_201_CREATED if new_count else status.HTTP_200_OK,
        )
