from shiftpin.core.routers import build_router
from shiftpin.sites.views import FormViewSet, JobTaskViewSet, JobViewSet, SiteViewSet

router = build_router()
router.register("sites", SiteViewSet)
router.register("jobs", JobViewSet)
router.register("job-tasks", JobTaskViewSet)
router.register("forms", FormViewSet)

urlpatterns = router.urls
