from typing import Any

from django.db.models import Prefetch, QuerySet
from django.http import StreamingHttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.request_input import validate_input
from shiftpin.timekeeping import entry_edits, entry_reviews
from shiftpin.timekeeping.export import export_entries
from shiftpin.timekeeping.filters import TimeEntryFilterSet
from shiftpin.timekeeping.models import (
    ActivityEvent,
    TaskAllocation,
    TimeEntry,
    TimeEntryStatus,
)
from shiftpin.timekeeping.serializers.entry_changes import (
    BulkApprovalResultSerializer,
    BulkApprovalSerializer,
    EntryRejectionSerializer,
    EntryReopeningSerializer,
    ExpectedVersionSerializer,
    NewTimeEntrySerializer,
    TimeEntryEditSerializer,
)
from shiftpin.timekeeping.serializers.summary import (
    ExportQuerySerializer,
    TimeEntrySummarySerializer,
)
from shiftpin.timekeeping.serializers.time_entries import (
    TimeEntryDetailSerializer,
    TimeEntryRevisionSerializer,
    TimeEntrySerializer,
)
from shiftpin.timekeeping.summary import summarize_entries


class TimeEntryViewSet(
    mixins.ListModelMixin, mixins.RetrieveModelMixin, CompanyScopedViewSet[TimeEntry]
):
    queryset = TimeEntry.objects.select_related("user", "site", "job", "task").prefetch_related(
        Prefetch("activity_events", ActivityEvent.objects.select_related("job", "task")),
        Prefetch("task_allocations", TaskAllocation.objects.select_related("job", "task")),
    )
    owner_field = "user"
    filterset_class = TimeEntryFilterSet
    ordering = ("-work_date", "-start")

    def get_serializer_class(self) -> type[TimeEntrySerializer]:
        return TimeEntrySerializer if self.action == "list" else TimeEntryDetailSerializer

    @extend_schema(request=NewTimeEntrySerializer)
    def create(self, request: Request) -> Response:
        editor = get_request_user(request)
        values = validate_input(request, NewTimeEntrySerializer)
        if values["user"] != editor and not editor.is_admin:
            raise PermissionDenied(_("You can only add your own hours."))
        edit_reason, in_event_id = values.pop("edit_reason"), values.pop("in_event_id", None)
        entry = TimeEntry(**values)
        entry_edits.add_time_entry(
            entry, editor=editor, edit_reason=edit_reason, in_event_id=in_event_id
        )
        return Response(self.get_serializer(entry).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=TimeEntryEditSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        entry = self.get_object()
        changes = validate_input(request, TimeEntryEditSerializer)
        entry_edits.edit_time_entry(
            entry,
            editor=get_request_user(request),
            edit_reason=changes.pop("edit_reason"),
            expected_updated_at=changes.pop("expected_updated_at", None),
            changes=changes,
        )
        return self.retrieve(request)

    @extend_schema(request=ExpectedVersionSerializer)
    @action(detail=True, methods=["post"], url_path="approve", permission_classes=[IsAdmin])
    def approve_time_entry(self, request: Request, pk: str) -> Response:
        entry_reviews.approve_time_entry(
            self.get_object(),
            reviewer=get_request_user(request),
            **validate_input(request, ExpectedVersionSerializer),
        )
        return self.retrieve(request)

    @extend_schema(request=EntryRejectionSerializer)
    @action(detail=True, methods=["post"], url_path="reject", permission_classes=[IsAdmin])
    def reject_time_entry(self, request: Request, pk: str) -> Response:
        entry_reviews.reject_time_entry(
            self.get_object(),
            reviewer=get_request_user(request),
            **validate_input(request, EntryRejectionSerializer),
        )
        return self.retrieve(request)

    @extend_schema(request=EntryReopeningSerializer)
    @action(detail=True, methods=["post"], url_path="reopen", permission_classes=[IsAdmin])
    def reopen_time_entry(self, request: Request, pk: str) -> Response:
        entry_reviews.reopen_time_entry(
            self.get_object(),
            reviewer=get_request_user(request),
            **validate_input(request, EntryReopeningSerializer),
        )
        return self.retrieve(request)

    @extend_schema(request=BulkApprovalSerializer, responses=BulkApprovalResultSerializer)
    @action(detail=False, methods=["post"], url_path="bulk-approve", permission_classes=[IsAdmin])
    def approve_time_entries(self, request: Request) -> Response:
        versions = validate_input(request, BulkApprovalSerializer)["entries"]
        result = entry_reviews.approve_time_entries(
            expected_updated_at_by_id={row["id"]: row["expected_updated_at"] for row in versions},
            reviewer=get_request_user(request),
        )
        return Response(BulkApprovalResultSerializer(result).data)

    @extend_schema(responses=TimeEntryRevisionSerializer(many=True), filters=False)
    @action(detail=True, url_path="revisions", ordering=("-created_at",))
    def list_time_entry_revisions(self, request: Request, pk: str) -> Response:
        revisions: QuerySet[Any] = self.get_object().revisions.select_related("author")
        page = self.paginate_queryset(revisions)
        return self.get_paginated_response(TimeEntryRevisionSerializer(page, many=True).data)

    @extend_schema(responses=TimeEntrySummarySerializer, filters=True)
    @action(detail=False, url_path="summary")
    def get_time_entry_summary(self, request: Request) -> Response:
        summary = summarize_entries(self.get_filtered_entries())
        return Response(TimeEntrySummarySerializer(summary).data)

    @extend_schema(
        parameters=[ExportQuerySerializer],
        responses={(200, "text/csv"): OpenApiTypes.STR},
        filters=True,
    )
    @action(detail=False, url_path="export", permission_classes=[IsAdmin])
    def export_time_entries(self, request: Request) -> StreamingHttpResponse:
        """Approved entries by default. Open and rejected entries are never exported."""
        query = validate_input(request, ExportQuerySerializer)
        statuses = [TimeEntryStatus.APPROVED]
        if query["include_submitted"] or request.query_params.get("status"):
            statuses.append(TimeEntryStatus.SUBMITTED)
        csv_chunks = export_entries(
            self.get_filtered_entries().filter(status__in=statuses),
            group_by=query["group_by"],
            zone=get_request_user(request).company.zone_info,
        )
        return StreamingHttpResponse(
            csv_chunks,
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="timesheet.csv"'},
        )

    def get_filtered_entries(self) -> QuerySet[TimeEntry]:
        return self.filter_queryset(self.get_queryset()).prefetch_related(None)
