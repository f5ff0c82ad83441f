from shiftpin.core.routers import build_router
from shiftpin.media.views import MediaViewSet

router = build_router()
router.register("media", MediaViewSet, basename="media")

urlpatterns = router.urls
