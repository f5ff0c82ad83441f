from shiftpin.core.routers import build_router
from shiftpin.timekeeping.views.alerts import AlertViewSet
from shiftpin.timekeeping.views.events import (
    ActivityEventViewSet,
    ClockEventViewSet,
    LocationSampleViewSet,
    RefusedClockEventViewSet,
)
from shiftpin.timekeeping.views.time_entries import TimeEntryViewSet

router = build_router()
router.register("clock-events", ClockEventViewSet)
router.register("refused-clock-events", RefusedClockEventViewSet, basename="refused-clock-event")
router.register("activity-events", ActivityEventViewSet)
router.register("location-samples", LocationSampleViewSet, basename="location-sample")
router.register("time-entries", TimeEntryViewSet)
router.register("alerts", AlertViewSet)

urlpatterns = router.urls
