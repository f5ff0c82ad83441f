from django.urls import path

from shiftpin.operations.views import SystemStatusView

urlpatterns = [path("system-status", SystemStatusView.as_view())]
