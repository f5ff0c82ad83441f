"""Settings that production (`config.settings`) and development (`dev.settings`) share."""

import zoneinfo
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

# Lets classes that are generic only in the type stubs take type arguments at run time.
django_stubs_ext.monkeypatch()

# Time zone rules come from the locked tzdata package, since the host's can be years old.
zoneinfo.reset_tzpath([])

env = environ.Env()

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MEGABYTE = 1024 * 1024

DEBUG = False
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
WEB_THREAD_COUNT = env.int("WEB_THREAD_COUNT", default=8)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "rest_framework.authtoken",
    "django_filters",
    "drf_spectacular",
    "drf_standardized_errors",
    "phonenumber_field",
    "shiftpin.core",
    "shiftpin.companies",
    "shiftpin.media",
    "shiftpin.notifications",
    "shiftpin.accounts",
    "shiftpin.sites",
    "shiftpin.leave",
    "shiftpin.scheduling",
    "shiftpin.incidents",
    "shiftpin.reports",
    "shiftpin.documents",
    "shiftpin.timekeeping",
    "shiftpin.checklists",
    "shiftpin.employees",
    "shiftpin.attendance",
    "shiftpin.reminders",
    "shiftpin.posts",
    "shiftpin.operations",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

USE_TZ = True
TIME_ZONE = "UTC"
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español")]
LOCALE_PATHS = [SERVER_DIRECTORY / "locale"]

AUTH_USER_MODEL = "companies.User"
PASSWORD_HASHERS = ["shiftpin.companies.hashers.LowMemoryArgon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

DATA_UPLOAD_MAX_MEMORY_SIZE = 1 * MEGABYTE
DATA_UPLOAD_MAX_NUMBER_FILES = 1
FILE_UPLOAD_PERMISSIONS = 0o600
# The largest file that each multipart route accepts; other routes take a JSON body.
UPLOAD_SIZE_LIMITS = {"/media": 25 * MEGABYTE, "/employees/import": 2 * MEGABYTE}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "shiftpin.companies.authentication.BearerTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["shiftpin.core.parsers.StrictJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "shiftpin.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "shiftpin.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "shiftpin.core.openapi.ResourceAutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "URL_FORMAT_OVERRIDE": None,
    # uvicorn resolves X-Forwarded-For from trusted proxies, so throttles use REMOTE_ADDR.
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "shiftpin.core.error_handlers.ApiExceptionHandler"
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Shiftpin API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "SCHEMA_PATH_PREFIX": "/",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "GET_LIB_DOC_EXCLUDES": "config.openapi.get_undocumented_classes",
    # Enums stay inline, so two fields named `status` cannot compete for a component name.
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "shiftpin.core.openapi.require_response_fields",
        "shiftpin.core.openapi.remove_access_markers",
        "shiftpin.core.openapi.describe_local_times",
        "shiftpin.core.openapi.add_error_responses",
    ],
}

REDIS_URL = env.str("REDIS_URL", default="")
CHANNEL_LAYERS: dict[str, Any] = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
if REDIS_URL:
    CHANNEL_LAYERS["default"] = {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # The timeout must exceed the 5 s for which channels-redis blocks on a read.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 10}]},
    }

CELERY_BROKER_URL = REDIS_URL or "memory://localhost/"
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_TRANSPORT_OPTIONS = {} if REDIS_URL else {"polling_interval": 0.2}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

PUSH_GATEWAY = "shiftpin.notifications.push_gateway.WebSocketPushGateway"
SMS_WEBHOOK_URL = env.str("SMS_WEBHOOK_URL", default="")
SMS_SENDER = "shiftpin.notifications.sms_sender.WebhookSmsSender" if SMS_WEBHOOK_URL else ""

EMAIL_URL = env.str("EMAIL_URL", default="")
EMAIL_BACKEND = ""
if EMAIL_URL:
    vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Shiftpin <shiftpin@localhost>")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "config.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}, "shiftpin": {"level": "INFO"}},
}
