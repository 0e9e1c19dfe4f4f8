from contextlib import suppress

from flask import Response
from sqlalchemy.exc import OperationalError

from haulpost.extensions import db
from haulpost.middleware.error_handling import build_error_response


def finish_transaction(response: Response) -> Response:
    """Commit the request's one transaction before a success is sent; otherwise roll it back."""
    if response.status_code < 400:
        try:
            db.session.commit()
            return response
        except Exception as error:
            # Flask applies no error handler to an exception of an after_request hook.
            response = build_error_response(error)
    roll_back_transaction()
    return response


def roll_back_transaction() -> None:
    # PostgreSQL has already rolled back the transaction of a lost connection.
    with suppress(OperationalError):
        db.session.rollback()
