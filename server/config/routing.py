from typing import Any

from a2wsgi import WSGIMiddleware
from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from django.urls import path, re_path

from shiftpin.core.request_body import RequestBodyMiddleware
from shiftpin.notifications.consumers import LiveConsumer
from shiftpin.notifications.lifespan import handle_lifespan

# Django's ASGI handler gives each request a new thread and a new database connection, without a
# bound. The views are synchronous, so a fixed thread pool that keeps its connections is faster.
wsgi_application: Any = get_wsgi_application()
http_application = WSGIMiddleware(wsgi_application, workers=settings.WEB_THREAD_COUNT)

# django-stubs types path() for HTTP views only.
live_consumer: Any = LiveConsumer.as_asgi()
denier: Any = WebsocketDenier.as_asgi()

application = ProtocolTypeRouter(
    {
        "http": RequestBodyMiddleware(http_application),
        "websocket": URLRouter([path("ws", live_consumer), re_path("", denier)]),
        "lifespan": handle_lifespan,
    }
)
