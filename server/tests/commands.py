import os
import subprocess
import sys

from config.base_settings import SERVER_DIRECTORY

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": "test-only-0123456789-abcdefghijklmnopqrstuvwxyz-0123456789",
    "ALLOWED_HOSTS": "127.0.0.1",
}


def run_manage_command(*arguments, data_directory, **environment):
    """Run manage.py in a new process, with production settings and its own SQLite database."""
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env={
            **os.environ,
            **PRODUCTION_ENVIRONMENT,
            "DATA_DIRECTORY": str(data_directory),
            "DATABASE_URL": "",
            "REDIS_URL": "",
            **environment,
        },
        capture_output=True,
        text=True,
    )
