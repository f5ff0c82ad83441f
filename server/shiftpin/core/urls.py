from django.urls import path

from shiftpin.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
