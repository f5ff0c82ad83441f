from shiftpin.core.routers import build_router
from shiftpin.reports.views import CombinedReportViewSet, DailyReportViewSet

router = build_router()
router.register("daily-reports", DailyReportViewSet)
router.register("combined-reports", CombinedReportViewSet)

urlpatterns = router.urls
