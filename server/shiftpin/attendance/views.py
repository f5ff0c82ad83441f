from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from shiftpin.attendance.contacts import load_contacts
from shiftpin.attendance.dashboard import build_dashboard
from shiftpin.attendance.serializers import DashboardQuerySerializer, DashboardSerializer
from shiftpin.companies.permissions import IsAdmin
from shiftpin.companies.users import get_request_user
from shiftpin.core.request_input import validate_input
from shiftpin.core.time import get_local_today
from shiftpin.sites.models import Site


class DashboardView(APIView):
    permission_classes = (IsAdmin,)

    @extend_schema(parameters=[DashboardQuerySerializer], responses=DashboardSerializer)
    def get(self, request: Request) -> Response:
        """Return attendance for the published shifts that overlap a day.

        A person with two shifts can have two rows in one list.
        """
        query = validate_input(request, DashboardQuerySerializer)
        company = get_request_user(request).company
        dashboard = build_dashboard(
            company=company,
            day=query.get("date") or get_local_today(company.zone_info),
            site=query.get("site"),
        )
        context = {
            "contact_by_user_id": load_contacts(company),
            "site_name_by_id": dict(Site.objects.filter(company=company).values_list("id", "name")),
        }
        return Response(DashboardSerializer(dashboard, context=context).data)
