from django.db.models import Prefetch, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.checklists.assignments import (
    apply_assignment_edit,
    distribute_assignment,
    stop_assignment,
)
from shiftpin.checklists.models import TaskAssignment, TaskItem, TaskTemplate
from shiftpin.checklists.serializers.assignments import (
    AssignmentReminderSerializer,
    ReminderResultSerializer,
    TaskAssignmentSerializer,
    TaskTemplateSerializer,
)
from shiftpin.checklists.task_notifications import send_manual_reminders
from shiftpin.companies.models import User
from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyModelViewSet
from shiftpin.core.idempotency import IdempotentCreateMixin
from shiftpin.core.request_input import validate_input
from shiftpin.notifications.live_updates import PublishChangesMixin


class TaskTemplateViewSet(PublishChangesMixin, CompanyModelViewSet[TaskTemplate]):
    queryset = TaskTemplate.objects.all()
    serializer_class = TaskTemplateSerializer
    permission_classes = [IsAdmin]
    ordering = ("title",)


class TaskAssignmentViewSet(
    PublishChangesMixin, IdempotentCreateMixin, CompanyModelViewSet[TaskAssignment]
):
    queryset = TaskAssignment.objects.select_related("company", "site").prefetch_related(
        Prefetch("assignees", User.objects.only("name", "active").order_by("name"))
    )
    serializer_class = TaskAssignmentSerializer
    permission_classes = [IsAdmin]
    http_method_names = ["get", "head", "post", "patch"]
    creator_field = "created_by"

    def get_queryset(self) -> QuerySet[TaskAssignment]:
        queryset = super().get_queryset()
        if self.action == "partial_update":
            return queryset.select_for_update(of=["self"])
        return queryset

    def perform_create(self, serializer: BaseSerializer[TaskAssignment]) -> None:
        user = get_request_user(self.request)
        distribute_assignment(assignment=serializer.save(company=user.company, created_by=user))

    def perform_update(self, serializer: BaseSerializer[TaskAssignment]) -> None:
        previous = self.get_object()
        apply_assignment_edit(assignment=serializer.save(), previous=previous)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="stop")
    def stop_task_assignment(self, request: Request, pk: str) -> Response:
        assignment = self.get_object()
        stop_assignment(assignment=assignment)
        return Response(self.get_serializer(assignment).data)

    @extend_schema(request=AssignmentReminderSerializer, responses=ReminderResultSerializer)
    @action(detail=True, methods=["post"], url_path="remind")
    def remind_task_assignees(self, request: Request, pk: str) -> Response:
        """Remind everyone who has not finished the task item of `due_on`."""
        assignment = self.get_object()
        body = validate_input(request, AssignmentReminderSerializer)
        reminded_count = send_manual_reminders(
            company=assignment.company,
            task_items=TaskItem.objects.filter(assignment=assignment, **body),
        )
        return Response({"reminded_count": reminded_count})
