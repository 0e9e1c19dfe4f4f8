import contextvars
from concurrent.futures import ThreadPoolExecutor

from flask import current_app
from flask.testing import FlaskClient

from haulpost.extensions import db
from haulpost.services.auth import start_session


class ApiClient(FlaskClient):
    """Runs each request outside the test's application context, with its own database session."""

    def open(self, *args, **kwargs):
        return contextvars.Context().run(super().open, *args, **kwargs)


def create_client_with_token(token):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def create_client(user):
    token = start_session(user).token
    db.session.commit()
    return create_client_with_token(token)


def run_concurrently(functions):
    with ThreadPoolExecutor(max_workers=len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


def list_error_fields(response):
    return [field_error["field"] for field_error in response.json["fieldErrors"]]
