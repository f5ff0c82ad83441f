import logging
import re

# PostgreSQL quotes the failing row in these lines, which can hold a token or coordinates.
DATABASE_ERROR_DETAIL = re.compile(r"^(DETAIL|CONTEXT|LINE \d+):.*$", re.MULTILINE)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return DATABASE_ERROR_DETAIL.sub(r"\1: [redacted]", super().format(record))
