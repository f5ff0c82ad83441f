from rest_framework.routers import SimpleRouter


def build_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False)
