from django.urls import path

from shiftpin.attendance.views import DashboardView

urlpatterns = [path("dashboard", DashboardView.as_view())]
