from datetime import date

from django.db.models import Prefetch, Q, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from shiftpin.checklists.board import build_board, build_completion_days
from shiftpin.checklists.checklist_events import apply_checklist_event
from shiftpin.checklists.filters import ChecklistEventFilterSet, TaskItemFilterSet
from shiftpin.checklists.models import ChecklistEvent, ChecklistItem, TaskItem, TaskItemQuerySet
from shiftpin.checklists.serializers.assignments import ReminderResultSerializer
from shiftpin.checklists.serializers.board import (
    TaskBoardQuerySerializer,
    TaskBoardSerializer,
    TaskCompletionQuerySerializer,
    TaskCompletionSerializer,
)
from shiftpin.checklists.serializers.task_items import (
    ChecklistEventSerializer,
    TaskItemSerializer,
    TaskItemSummarySerializer,
)
from shiftpin.checklists.task_notifications import send_manual_reminders
from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.idempotency import IdempotentCreateMixin
from shiftpin.core.request_input import validate_input
from shiftpin.core.time import get_local_today


class TaskItemListViewSet(mixins.ListModelMixin, CompanyScopedViewSet[TaskItem]):
    queryset = TaskItem.objects.select_related("assignee", "site")
    filterset_class = TaskItemFilterSet
    owner_field = "assignee"


class TaskItemSummaryViewSet(TaskItemListViewSet):
    """Task items without their checklists; within a day, unfinished ones come first."""

    serializer_class = TaskItemSummarySerializer
    ordering = ("-due_on", "-status", "assignee__name")

    def get_queryset(self) -> QuerySet[TaskItem]:
        # The ticks, notes and photos of a cancelled task item stay reachable.
        return super().get_queryset().filter(Q(is_cancelled=False) | Q(has_events=True))


class TaskItemViewSet(mixins.RetrieveModelMixin, TaskItemListViewSet):
    serializer_class = TaskItemSerializer
    ordering = ("due_on", "title")

    def get_queryset(self) -> QuerySet[TaskItem]:
        queryset = super().get_queryset()
        if self.action == "list":
            queryset = queryset.filter(is_cancelled=False)
        return queryset.prefetch_related(
            "assignment__created_by",
            Prefetch("checklist_items", ChecklistItem.objects.select_related("latest_event")),
        )

    def get_company_items(self) -> TaskItemQuerySet:
        return TaskItem.objects.active().filter(company=get_request_user(self.request).company)

    def get_today(self) -> date:
        return get_local_today(get_request_user(self.request).company.zone_info)

    @extend_schema(parameters=[TaskBoardQuerySerializer], responses=TaskBoardSerializer)
    @action(detail=False, url_path="board", permission_classes=[IsAdmin])
    def get_task_board(self, request: Request) -> Response:
        query = validate_input(request, TaskBoardQuerySerializer)
        today = self.get_today()
        board_date = query.pop("date", today)
        task_items = self.get_company_items().filter(**query)
        board = build_board(
            task_items=task_items.select_related("assignee", "site"),
            board_date=board_date,
            today=today,
        )
        return Response(TaskBoardSerializer(board).data)

    @extend_schema(parameters=[TaskCompletionQuerySerializer], responses=TaskCompletionSerializer)
    @action(detail=False, url_path="completion", permission_classes=[IsAdmin])
    def get_task_completion(self, request: Request) -> Response:
        """Count an assignment's finished task items on each of the 14 days up to `end_date`."""
        query = validate_input(request, TaskCompletionQuerySerializer)
        end_date = query.pop("end_date", self.get_today())
        days = build_completion_days(
            task_items=self.get_company_items().filter(**query), end_date=end_date
        )
        return Response(TaskCompletionSerializer({"days": days}).data)

    @extend_schema(request=None, responses=ReminderResultSerializer)
    @action(detail=True, methods=["post"], url_path="remind", permission_classes=[IsAdmin])
    def remind_task_assignee(self, request: Request, pk: str) -> Response:
        reminded_count = send_manual_reminders(
            company=get_request_user(request).company,
            task_items=TaskItem.objects.filter(id=self.get_object().id),
        )
        return Response({"reminded_count": reminded_count})


class ChecklistEventViewSet(
    IdempotentCreateMixin, mixins.ListModelMixin, CompanyScopedViewSet[ChecklistEvent]
):
    queryset = ChecklistEvent.objects.all()
    serializer_class = ChecklistEventSerializer
    filterset_class = ChecklistEventFilterSet
    owner_field = "user"
    ordering = ("-at",)

    def perform_create(self, serializer: BaseSerializer[ChecklistEvent]) -> None:
        user = get_request_user(self.request)
        apply_checklist_event(event=serializer.save(company=user.company, user=user))
