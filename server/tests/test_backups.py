import pytest

from tests.commands import run_manage_command
from tests.released_databases import DUMP_PATHS, load_dump, open_database


@pytest.fixture
def data_directory(tmp_path):
    directory = tmp_path / "data"
    load_dump(DUMP_PATHS[-1], data_directory=directory)
    with open_database(directory) as database:
        database.execute("PRAGMA journal_mode=WAL")
        for (name,) in database.execute("SELECT file FROM media_mediafile"):
            (directory / "media" / name).parent.mkdir(parents=True, exist_ok=True)
            (directory / "media" / name).write_text(name)
    return directory


def run_backup(data_directory):
    output_directory = data_directory.parent / "backups"
    result = run_manage_command("create_backup", output_directory, data_directory=data_directory)
    return result, max(output_directory.glob("*.sqlite3"))


def read_state(data_directory):
    with open_database(data_directory) as database:
        statements = sorted(database.iterdump())
    paths = (data_directory / "media").glob("*/*/*")
    return statements, {path.relative_to(data_directory): path.read_text() for path in paths}


def test_restore_gives_the_committed_state_of_a_database_in_use(data_directory, tmp_path):
    with open_database(data_directory) as database:
        database.execute("UPDATE companies_company SET name = 'Only in the write-ahead log'")
        database.execute("BEGIN IMMEDIATE")
        database.execute("UPDATE companies_company SET name = 'Not committed'")
        _, snapshot_path = run_backup(data_directory)

    run_manage_command("restore_backup", snapshot_path, data_directory=tmp_path / "restored")

    assert read_state(tmp_path / "restored") == read_state(data_directory)


def test_restore_does_not_overwrite_a_database(data_directory):
    _, snapshot_path = run_backup(data_directory)

    result = run_manage_command("restore_backup", snapshot_path, data_directory=data_directory)

    assert "restore into an empty DATA_DIRECTORY" in result.stderr


def test_truncated_snapshot_restores_nothing(data_directory, tmp_path):
    _, snapshot_path = run_backup(data_directory)
    snapshot_path.write_bytes(snapshot_path.read_bytes()[:50_000])

    result = run_manage_command("restore_backup", snapshot_path, data_directory=tmp_path / "new")

    assert result.stderr.startswith("CommandError: Cannot copy")
    assert list((tmp_path / "new").glob("*.sqlite3")) == []


def test_backup_names_a_missing_media_file(data_directory):
    missing_path = next((data_directory / "media").glob("*/*/*"))
    missing_path.unlink()

    result, _ = run_backup(data_directory)

    assert result.returncode == 1
    assert missing_path.name in result.stderr
