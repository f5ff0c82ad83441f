from shiftpin.core.routers import build_router
from shiftpin.leave.views import LeaveRequestViewSet

router = build_router()
router.register("leave-requests", LeaveRequestViewSet)

urlpatterns = router.urls
