from django.urls import include, path

urlpatterns = [
    path("", include("shiftpin.timekeeping.urls")),
    path("", include("shiftpin.media.urls")),
    path("", include("shiftpin.core.urls")),
    path("", include("shiftpin.notifications.urls")),
    path("", include("shiftpin.accounts.urls")),
    path("", include("shiftpin.sites.urls")),
    path("", include("shiftpin.leave.urls")),
    path("", include("shiftpin.scheduling.urls")),
    path("", include("shiftpin.incidents.urls")),
    path("", include("shiftpin.reports.urls")),
    path("", include("shiftpin.documents.urls")),
    path("", include("shiftpin.checklists.urls")),
    path("", include("shiftpin.employees.urls")),
    path("", include("shiftpin.attendance.urls")),
    path("", include("shiftpin.reminders.urls")),
    path("", include("shiftpin.posts.urls")),
    path("", include("shiftpin.operations.urls")),
]

handler400 = "shiftpin.core.error_handlers.handle_bad_request"
handler404 = "shiftpin.core.error_handlers.handle_not_found"
handler500 = "shiftpin.core.error_handlers.handle_server_error"
