from django.urls import path

from config import urls as production_urls
from dev.views import create_test_company, list_messages

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/messages", list_messages),
    path("dev/companies", create_test_company),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
