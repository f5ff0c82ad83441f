from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.companies.views import CompanyScopedViewSet
from shiftpin.core.transactions import write_transaction
from shiftpin.timekeeping.alerts import annotate_resolved, publish_alert_change
from shiftpin.timekeeping.filters import AlertFilterSet
from shiftpin.timekeeping.models import Alert
from shiftpin.timekeeping.serializers.alerts import AlertSerializer, UnreadAlertCountSerializer


class AlertViewSet(mixins.ListModelMixin, CompanyScopedViewSet[Alert]):
    queryset = annotate_resolved(Alert.objects.select_related("user", "site", "clock_event"))
    serializer_class = AlertSerializer
    permission_classes = (IsAdmin,)
    filterset_class = AlertFilterSet
    ordering = ("-at",)

    @extend_schema(responses=UnreadAlertCountSerializer)
    @action(detail=False, url_path="unread-count")
    def get_unread_alert_count(self, request: Request) -> Response:
        return Response({"unread_count": self.get_unread_alerts().count()})

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_alert_read(self, request: Request, pk: str) -> Response:
        return self.mark_read(self.get_unread_alerts().filter(id=self.get_object().id))

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="read-all")
    def mark_all_alerts_read(self, request: Request) -> Response:
        return self.mark_read(self.get_unread_alerts())

    def get_unread_alerts(self) -> QuerySet[Alert]:
        return Alert.objects.filter(company=get_request_user(self.request).company, read=False)

    def mark_read(self, alerts: QuerySet[Alert]) -> Response:
        with write_transaction():
            alerts.update(read=True)
            publish_alert_change(get_request_user(self.request).company_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
