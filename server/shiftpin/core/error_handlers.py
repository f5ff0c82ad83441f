"""Gives every failure the API's error shape, inside and outside REST framework views."""

import math

from django.conf import settings
from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.http import Http404, HttpRequest, JsonResponse
from django.utils.translation import gettext as _
from drf_standardized_errors.handler import ExceptionHandler
from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, NotFound, ParseError, Throttled

from shiftpin.core.errors import PayloadTooLargeError


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return PayloadTooLargeError(limit_bytes=settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
        if isinstance(exc, SuspiciousOperation):
            return ParseError()
        if isinstance(exc, Http404):
            # Django's message names the model class, and `detail` is shown to users.
            return NotFound()
        if isinstance(exc, Throttled) and (wait_seconds := getattr(exc, "wait", None)):
            message = _("Too many attempts. Try again in %(minutes)d min.")
            exc.detail = ErrorDetail(
                message % {"minutes": math.ceil(wait_seconds / 60)}, code=exc.default_code
            )
        return super().convert_known_exceptions(exc)


def build_error_response(error: APIException) -> JsonResponse:
    error_type = "server_error" if status.is_server_error(error.status_code) else "client_error"
    errors = [{"code": error.default_code, "detail": error.detail, "attr": None}]
    return JsonResponse({"type": error_type, "errors": errors}, status=error.status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ParseError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(APIException())
