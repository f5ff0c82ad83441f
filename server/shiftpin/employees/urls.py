from django.urls import path

from shiftpin.core.routers import build_router
from shiftpin.employees.csv_import.views import EmployeeImportView
from shiftpin.employees.views import EmployeeViewSet, LicenceViewSet

router = build_router()
router.register("employees", EmployeeViewSet, basename="employee")
router.register("licences", LicenceViewSet)

urlpatterns = [path("employees/import", EmployeeImportView.as_view()), *router.urls]
