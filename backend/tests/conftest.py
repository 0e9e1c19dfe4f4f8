"""Each pytest worker has its own database, which is emptied after every test."""

import os

import flask_migrate
import pytest
from sqlalchemy import text

from dev.database import drop_database, get_database_url, recreate_database
from dev.fakes.email import FakeEmailSender
from dev.fakes.push import FakePushSender
from haulpost import create_app
from haulpost.extensions import db
from haulpost.middleware.rate_limits import limiter
from haulpost.providers import Providers
from haulpost.settings import Settings
from tests.factories.accounts import UserFactory
from tests.support.clients import ApiClient, create_client

# Filled by module-scoped fixtures, each of which replaces their whole content.
REFERENCE_TABLES = {"localities", "road_networks", "road_restrictions", "road_restriction_vertices"}


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    database_url = get_database_url(f"_test_{os.environ.get('PYTEST_XDIST_WORKER', 'main')}")
    recreate_database(database_url)
    yield Settings(
        database_url=database_url,
        media_storage_url=str(tmp_path_factory.mktemp("media")),
        redis_url=None,
        bcrypt_rounds=4,
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings, Providers())
    app.test_client_class = ApiClient
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def providers(app, tmp_path):
    """Tests set the other providers that they need on this object."""
    app.extensions["providers"] = Providers(
        email=FakeEmailSender(tmp_path), push=FakePushSender(tmp_path)
    )
    return app.extensions["providers"]


@pytest.fixture
def app_context(app, providers):
    with app.app_context():
        yield
        db.session.rollback()
        table_names = [table.name for table in reversed(db.metadata.sorted_tables)]
        for table_name in [*table_names, "procrastinate_jobs"]:
            if table_name not in REFERENCE_TABLES:
                db.session.execute(text(f"DELETE FROM {table_name}"))
        db.session.commit()
    limiter.reset()


@pytest.fixture
def anonymous_client(app, app_context):
    return app.test_client()


@pytest.fixture
def driver(app_context):
    return UserFactory()


@pytest.fixture
def client(driver):
    """A client signed in as `driver`, who is verified."""
    return create_client(driver)
