from django.urls import path

from shiftpin.reminders.views import ReminderListView

urlpatterns = [path("reminders", ReminderListView.as_view())]
