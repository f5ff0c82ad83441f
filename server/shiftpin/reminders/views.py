from datetime import timedelta

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shiftpin.companies.users import get_request_user
from shiftpin.core.request_input import validate_input
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.models import Device
from shiftpin.reminders.reminder import ReminderWindow
from shiftpin.reminders.schedule import build_reminders
from shiftpin.reminders.serializers import (
    DeviceTokenSerializer,
    ReminderListSerializer,
    ReminderQuerySerializer,
)

LOOKAHEAD = timedelta(days=7)


class ReminderListView(APIView):
    @extend_schema(
        operation_id="listReminders",
        parameters=[ReminderQuerySerializer],
        responses=ReminderListSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the caller's reminders of the next 7 days, earliest first.

        Every shift has a `clock_out` reminder, so that a phone can schedule it after an offline
        clock-in. The phone must schedule it only while the user is clocked in.
        """
        query = validate_input(request, ReminderQuerySerializer)
        user = get_request_user(request)
        now = timezone.now()
        window = ReminderWindow(company=user.company, user=user, start=now, end=now + LOOKAHEAD)
        reminders = build_reminders(window)
        if kind := query.get("kind"):
            reminders = [reminder for reminder in reminders if reminder.kind == kind]
        return Response(ReminderListSerializer({"results": reminders, "next": None}).data)


class DeviceUnregistrationView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="unregisterDevice", request=DeviceTokenSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Delete the registration of `token`, if any, so that the server sends its reminders.

        A phone that signed out offline has no session, so its random `token` is the credential.
        """
        body = validate_input(request, DeviceTokenSerializer)
        devices = Device.objects.filter(token=body["token"])
        # An unknown token must not take the write lock.
        if devices.exists():
            with write_transaction():
                devices.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
