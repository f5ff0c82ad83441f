from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shiftpin.companies.users import get_request_user
from shiftpin.core.request_input import validate_input
from shiftpin.notifications.push_gateway import get_push_gateway
from shiftpin.notifications.serializers import DeviceSerializer


class DeviceView(APIView):
    @extend_schema(
        operation_id="registerDevice", request=DeviceSerializer, responses=DeviceSerializer
    )
    def post(self, request: Request) -> Response:
        """Replace the registration of the installation that `token` identifies."""
        registration = validate_input(request, DeviceSerializer)
        device = get_push_gateway().register_device(user=get_request_user(request), **registration)
        return Response(DeviceSerializer(device).data)
