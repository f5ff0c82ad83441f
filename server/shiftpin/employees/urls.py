from shiftpin.core.routers import build_router
from shiftpin.employees.views import EmployeeViewSet, LicenceViewSet

router = build_router()
router.register("employees", EmployeeViewSet, basename="employee")
router.register("licences", LicenceViewSet)

urlpatterns = router.urls
