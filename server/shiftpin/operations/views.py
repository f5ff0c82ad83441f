from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.operations.serializers import SystemStatusSerializer
from shiftpin.operations.system_status import get_system_status


class SystemStatusView(APIView):
    permission_classes = (IsAdmin,)

    @extend_schema(responses=SystemStatusSerializer)
    def get(self, request: Request) -> Response:
        system_status = get_system_status(get_request_user(request).company)
        return Response(SystemStatusSerializer(system_status).data)
