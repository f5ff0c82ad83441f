"""Development settings: no variable is required, and the production ones are honoured."""

from pathlib import Path

from config import base_settings
from config.base_settings import *
from config.base_settings import SERVER_DIRECTORY, env
from config.storage import build_database_settings, build_storage_settings

SECRET_KEY = env.str("SECRET_KEY", default="development-only-secret-key")
ALLOWED_HOSTS = env.list(
    "ALLOWED_HOSTS",
    default=["localhost", "127.0.0.1", "[::1]", env.str("DEV_HOST", default="localhost")],
)

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(SERVER_DIRECTORY / ".data")))
DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
MEDIA_ROOT = DATA_DIRECTORY / "media"
DATABASES = build_database_settings(DATA_DIRECTORY)
STORAGES = build_storage_settings()

INSTALLED_APPS = [*base_settings.INSTALLED_APPS, "corsheaders", "dev"]

# The browser preview runs on another port. Phones send no Origin header.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]

ROOT_URLCONF = "dev.urls"
MESSAGE_LOG_PATH = DATA_DIRECTORY / "messages.jsonl"
PUSH_GATEWAY = "dev.gateways.FakePushGateway"
SMS_SENDER = base_settings.SMS_SENDER or "dev.gateways.FakeSmsSender"
EMAIL_BACKEND = base_settings.EMAIL_BACKEND or "dev.gateways.FakeEmailBackend"
