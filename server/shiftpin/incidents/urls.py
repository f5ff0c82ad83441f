from shiftpin.core.routers import build_router
from shiftpin.incidents.views import IncidentViewSet

router = build_router()
router.register("incidents", IncidentViewSet)

urlpatterns = router.urls
