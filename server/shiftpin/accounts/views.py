from typing import Any

from django.contrib.auth import authenticate
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.generics import RetrieveUpdateAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from shiftpin.accounts.contact_changes import publish_profile_change
from shiftpin.accounts.serializers import (
    CompanySerializer,
    ProfileSerializer,
    SessionSerializer,
    SignInSerializer,
    TimezoneListSerializer,
)
from shiftpin.accounts.throttles import SignInAccountThrottle, SignInAddressThrottle
from shiftpin.accounts.timezones import get_country_code_by_timezone
from shiftpin.accounts.tokens import issue_token, revoke_token
from shiftpin.companies.models import Company, User
from shiftpin.companies.permissions import IsAdminOrReadOnly
from shiftpin.companies.users import get_request_user
from shiftpin.core.request_input import validate_input
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.live_updates import PublishChangesMixin


class SignInView(APIView):
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (SignInAddressThrottle, SignInAccountThrottle)

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header REST framework turns a 401 into a 403.
        return "Bearer"

    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        credentials = validate_input(request, SignInSerializer)
        user = authenticate(**credentials)
        if user is None:
            raise AuthenticationFailed(_("Ask your administrator for an account"))
        SignInAccountThrottle().reset_count(request)
        return Response(SessionSerializer({"token": issue_token(user), "user": user}).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_token(get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(RetrieveUpdateAPIView[User]):
    serializer_class = ProfileSerializer
    http_method_names = ["get", "patch"]

    def get_object(self) -> User:
        return get_request_user(self.request)

    @write_transaction()
    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        # Saving the instance from authentication could undo a concurrent deactivation.
        serializer.instance = User.objects.select_for_update().get(id=self.get_object().id)
        user = serializer.save()
        publish_profile_change(user)


class CompanyView(PublishChangesMixin, RetrieveUpdateAPIView[Company]):
    serializer_class = CompanySerializer
    permission_classes = (IsAdminOrReadOnly,)
    http_method_names = ["get", "patch"]

    def get_object(self) -> Company:
        return get_request_user(self.request).company

    @write_transaction()
    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        serializer.instance = Company.objects.select_for_update().get(id=self.get_object().id)
        serializer.save()


class TimezoneListView(APIView):
    @extend_schema(operation_id="listTimezones", responses=TimezoneListSerializer)
    def get(self, request: Request) -> Response:
        """List the IANA time zones to offer; Hermes has no Intl.supportedValuesOf."""
        names = sorted(["UTC", *get_country_code_by_timezone()])
        return Response(TimezoneListSerializer({"names": names}).data)
