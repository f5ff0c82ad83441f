from django.urls import path

from shiftpin.reminders.views import DeviceUnregistrationView, ReminderListView

urlpatterns = [
    path("reminders", ReminderListView.as_view()),
    path("devices/unregister", DeviceUnregistrationView.as_view()),
]
