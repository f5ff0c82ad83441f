from datetime import date

import factory

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.leave.models import LeaveRequest


class LeaveRequestFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LeaveRequest

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    type = LeaveRequest.Type.ANNUAL
    start_date = date(2026, 12, 7)
    end_date = factory.SelfAttribute("start_date")


class ApprovedLeaveFactory(LeaveRequestFactory):
    status = LeaveRequest.Status.APPROVED
