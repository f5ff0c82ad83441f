import logging

from config.log_formatter import RedactingFormatter
from tests.commands import run_manage_command


def test_deployment_check_is_clean(tmp_path):
    result = run_manage_command("check", "--deploy", data_directory=tmp_path)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


def test_empty_secret_key_is_refused(tmp_path):
    result = run_manage_command("check", data_directory=tmp_path, SECRET_KEY="")

    assert "SECRET_KEY environment variable must not be empty" in result.stderr


def test_demo_data_cannot_be_loaded(tmp_path):
    result = run_manage_command("load_demo_data", data_directory=tmp_path)

    assert "Unknown command: 'load_demo_data'" in result.stderr


def test_no_development_module_is_loaded(tmp_path):
    script = "import sys, config.asgi, config.urls; print('dev' in sys.modules)"

    result = run_manage_command("shell", "--no-imports", "-c", script, data_directory=tmp_path)

    assert result.stdout == "False\n"


def test_log_omits_the_row_that_a_database_error_quotes():
    message = "new row violates a constraint\nDETAIL:  Failing row contains (51.48, -0.01)."

    line = RedactingFormatter().format(logging.makeLogRecord({"msg": message}))

    assert line == "new row violates a constraint\nDETAIL: [redacted]"
