from shiftpin.core.routers import build_router
from shiftpin.scheduling.views import ShiftViewSet

router = build_router()
router.register("shifts", ShiftViewSet)

urlpatterns = router.urls
