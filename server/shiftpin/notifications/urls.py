from django.urls import path

from shiftpin.notifications.views import DeviceView

urlpatterns = [path("devices", DeviceView.as_view())]
