from shiftpin.core.routers import build_router
from shiftpin.posts.views import AcknowledgementViewSet, PostViewSet

router = build_router()
router.register("posts", PostViewSet)
router.register("acknowledgements", AcknowledgementViewSet)

urlpatterns = router.urls
