from shiftpin.core.routers import build_router
from shiftpin.documents.views import SiteDocumentViewSet

router = build_router()
router.register("site-documents", SiteDocumentViewSet)

urlpatterns = router.urls
