from django.utils.translation import gettext_lazy as _
from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from shiftpin.companies.users import get_request_user


class IsAdmin(BasePermission):
    message = _("Only an admin can do this.")

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_request_user(request).is_admin


class IsAdminOrReadOnly(IsAdmin):
    def has_permission(self, request: Request, view: APIView) -> bool:
        user = get_request_user(request)
        return user.is_admin or request.method in SAFE_METHODS
