"""Production settings. docs/deployment.md describes each environment variable."""

from pathlib import Path

from django.core.exceptions import ImproperlyConfigured

from config.base_settings import *
from config.base_settings import env
from config.storage import build_database_settings, build_storage_settings

SECRET_KEY = env.str("SECRET_KEY")
if not SECRET_KEY:
    raise ImproperlyConfigured("The SECRET_KEY environment variable must not be empty")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY"))
DATA_DIRECTORY.mkdir(mode=0o700, parents=True, exist_ok=True)
MEDIA_ROOT = DATA_DIRECTORY / "media"
DATABASES = build_database_settings(DATA_DIRECTORY)
STORAGES = build_storage_settings()

# uvicorn takes the scheme from the X-Forwarded-Proto header of a trusted proxy.
SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
