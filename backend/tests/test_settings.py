import pytest

from haulpost.settings import load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://localhost/example")
    monkeypatch.setenv("MEDIA_STORAGE_URL", "/var/lib/haulpost")
    monkeypatch.delenv("REDIS_URL", raising=False)


@pytest.mark.parametrize("name", ["DATABASE_URL", "MEDIA_STORAGE_URL"])
def test_missing_required_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_several_workers_require_redis(monkeypatch):
    monkeypatch.setenv("WEB_CONCURRENCY", "2")

    with pytest.raises(SystemExit, match="REDIS_URL"):
        load_settings()
