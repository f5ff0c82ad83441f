from shiftpin.checklists.views.assignments import TaskAssignmentViewSet, TaskTemplateViewSet
from shiftpin.checklists.views.task_items import (
    ChecklistEventViewSet,
    TaskItemSummaryViewSet,
    TaskItemViewSet,
)
from shiftpin.core.routers import build_router

router = build_router()
router.register("task-assignments", TaskAssignmentViewSet)
router.register("task-templates", TaskTemplateViewSet)
router.register("task-items", TaskItemViewSet)
router.register("task-item-summaries", TaskItemSummaryViewSet, basename="task-item-summary")
router.register("checklist-events", ChecklistEventViewSet)

urlpatterns = router.urls
