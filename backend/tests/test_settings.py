import os
import subprocess
import sys
from pathlib import Path

import pytest

from haulpost.settings import BOOT_ERROR_EXIT_CODE, load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/example")
    monkeypatch.setenv("MEDIA_STORAGE_URL", str(tmp_path))
    monkeypatch.delenv("REDIS_URL", raising=False)


@pytest.fixture
def read_refusal(capsys):
    def read():
        with pytest.raises(SystemExit):
            load_settings()
        return capsys.readouterr().err

    return read


def run_gunicorn(*arguments):
    return subprocess.run(
        [sys.executable, "-m", "gunicorn", *arguments, "wsgi:app"],
        cwd=Path(__file__).parents[1],
        env={**os.environ, "PORT": "0"},
        capture_output=True,
        text=True,
        timeout=120,
    )


def test_source_urls_are_read_from_json(monkeypatch):
    monkeypatch.setenv("LOCATION_SOURCE_URLS", '["https://example.com/a.csv"]')

    assert load_settings().location_source_urls == ["https://example.com/a.csv"]


@pytest.mark.parametrize("name", ["DATABASE_URL", "MEDIA_STORAGE_URL"])
def test_missing_required_setting_is_named(monkeypatch, read_refusal, name):
    monkeypatch.delenv(name)

    assert f"{name}: Field required" in read_refusal()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("BCRYPT_ROUNDS", "4"),
        ("FLASK_DEBUG", "1"),
        ("LOCATION_SOURCE_URLS", "https://example.com/a.csv"),
        ("MEDIA_STORAGE_URL", "."),
        ("MEDIA_STORAGE_URL", "/missing/directory"),
        ("MEDIA_STORAGE_URL", "memory://photos"),
        ("MEDIA_STORAGE_URL", "s3://without-its-driver"),
        ("MEDIA_STORAGE_URL", "unknown://photos"),
        ("RATE_LIMITS_ENABLED", "false"),
        ("SMTP_URL", "smtp://without-a-from-address"),
        ("WEB_CONCURRENCY", "2"),
    ],
)
def test_invalid_or_unsafe_setting_is_named(monkeypatch, read_refusal, name, value):
    monkeypatch.setenv(name, value)

    assert name in read_refusal()


def test_refusal_omits_the_password_of_a_url(monkeypatch, read_refusal):
    monkeypatch.setenv("DATABASE_URL", "mysql://haulpost:secret@localhost/example")

    assert "secret" not in read_refusal()


def test_gunicorn_halts_when_several_workers_lack_redis():
    result = run_gunicorn("--workers", "2")

    assert (result.returncode, "REDIS_URL" in result.stderr) == (BOOT_ERROR_EXIT_CODE, True)


def test_gunicorn_refuses_to_preload():
    assert "--preload: must not be set" in run_gunicorn("--preload").stderr
