from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shiftpin.accounts.contact_changes import (
    confirm_email_change,
    confirm_mobile_change,
    request_email_change,
    request_mobile_change,
)
from shiftpin.accounts.credential_serializers import (
    CodeSerializer,
    EmailChangeSerializer,
    MobileChangeSerializer,
    PasswordChangeSerializer,
    PasswordResetConfirmationSerializer,
    PasswordResetSerializer,
    TokenSerializer,
)
from shiftpin.accounts.passwords import (
    confirm_password_reset,
    replace_password,
    request_password_reset,
)
from shiftpin.accounts.serializers import ProfileSerializer
from shiftpin.accounts.throttles import (
    ContactChangeThrottle,
    PasswordChangeThrottle,
    PasswordResetAccountThrottle,
    PasswordResetAddressThrottle,
    SignInAccountThrottle,
)
from shiftpin.accounts.tokens import issue_token
from shiftpin.companies.users import get_request_user
from shiftpin.core.request_input import validate_input


class PasswordResetView(APIView):
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (PasswordResetAddressThrottle, PasswordResetAccountThrottle)

    @extend_schema(
        operation_id="requestPasswordReset", request=PasswordResetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Email a code. The response is the same whether or not the address has an account."""
        request_password_reset(**validate_input(request, PasswordResetSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetConfirmationView(APIView):
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (PasswordResetAddressThrottle,)

    @extend_schema(
        operation_id="confirmPasswordReset",
        request=PasswordResetConfirmationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        confirm_password_reset(**validate_input(request, PasswordResetConfirmationSerializer))
        # The failed sign-ins that led to the reset must not block the new password.
        SignInAccountThrottle().reset_count(request)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordChangeView(APIView):
    throttle_classes = (PasswordChangeThrottle,)

    @extend_schema(
        operation_id="changePassword", request=PasswordChangeSerializer, responses=TokenSerializer
    )
    def post(self, request: Request) -> Response:
        """Change the caller's password. The returned token replaces the revoked one."""
        user = get_request_user(request)
        body = validate_input(request, PasswordChangeSerializer)
        replace_password(user=user, password=body["new_password"])
        return Response(TokenSerializer({"token": issue_token(user)}).data)


class EmailChangeView(APIView):
    throttle_classes = (ContactChangeThrottle,)

    @extend_schema(
        operation_id="requestEmailChange", request=EmailChangeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = validate_input(request, EmailChangeSerializer)
        request_email_change(user=get_request_user(request), email=body["email"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class EmailChangeConfirmationView(APIView):
    @extend_schema(
        operation_id="confirmEmailChange", request=CodeSerializer, responses=ProfileSerializer
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        confirm_email_change(user=user, **validate_input(request, CodeSerializer))
        return Response(ProfileSerializer(user).data)


class MobileChangeView(APIView):
    throttle_classes = (ContactChangeThrottle,)

    @extend_schema(
        operation_id="requestMobileChange", request=MobileChangeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = validate_input(request, MobileChangeSerializer)
        request_mobile_change(user=get_request_user(request), mobile=body["mobile"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class MobileChangeConfirmationView(APIView):
    @extend_schema(
        operation_id="confirmMobileChange", request=CodeSerializer, responses=ProfileSerializer
    )
    def post(self, request: Request) -> Response:
        user = get_request_user(request)
        confirm_mobile_change(user=user, **validate_input(request, CodeSerializer))
        return Response(ProfileSerializer(user).data)
