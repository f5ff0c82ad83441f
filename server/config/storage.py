"""Builds the settings that depend on DATA_DIRECTORY."""

from pathlib import Path
from typing import Any

from config.base_settings import env

SQLITE_FILE_NAME = "shiftpin.sqlite3"
SQLITE_OPTIONS = {
    # synchronous=FULL keeps an acknowledged clock event through a power failure.
    "init_command": "PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL",
    # A deferred transaction that later writes fails at once instead of waiting for `timeout`.
    "transaction_mode": "IMMEDIATE",
    "timeout": 20,
}


def build_database_settings(data_directory: Path) -> dict[str, Any]:
    if env.str("DATABASE_URL", default=""):
        database = env.db_url("DATABASE_URL")
    else:
        database = {
            "ENGINE": "django.db.backends.sqlite3",
            "NAME": data_directory / SQLITE_FILE_NAME,
        }
    if database["ENGINE"] == "django.db.backends.sqlite3":
        database["OPTIONS"] = SQLITE_OPTIONS
    return {"default": {**database, "CONN_MAX_AGE": None, "CONN_HEALTH_CHECKS": True}}


def build_storage_settings() -> dict[str, Any]:
    bucket_name = env.str("AWS_STORAGE_BUCKET_NAME", default="")
    if not bucket_name:
        return {"default": {"BACKEND": "shiftpin.media.storage.DurableFileSystemStorage"}}
    return {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": bucket_name,
                "endpoint_url": env.str("AWS_S3_ENDPOINT_URL"),
                "access_key": env.str("AWS_ACCESS_KEY_ID"),
                "secret_key": env.str("AWS_SECRET_ACCESS_KEY"),
                "region_name": env.str("AWS_S3_REGION_NAME", default="us-east-1"),
            },
        }
    }
