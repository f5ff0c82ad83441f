"""Each release keeps a dump of its database in fixtures/, which later migrations must upgrade.

To add one: DATA_DIRECTORY=$(mktemp -d) python manage.py dump_release_fixture \\
    --settings dev.settings tests/fixtures/release-<version>.sql.gz
"""

import gzip
import sqlite3
from contextlib import closing
from pathlib import Path

from config.storage import SQLITE_FILE_NAME

DUMP_PATHS = sorted((Path(__file__).parent / "fixtures").glob("release-*.sql.gz"))


def open_database(data_directory):
    return closing(sqlite3.connect(data_directory / SQLITE_FILE_NAME, isolation_level=None))


def load_dump(dump_path, *, data_directory):
    data_directory.mkdir(exist_ok=True)
    with open_database(data_directory) as database:
        database.executescript(gzip.decompress(dump_path.read_bytes()).decode())
