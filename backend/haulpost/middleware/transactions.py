from flask import Response

from haulpost.extensions import db


def finish_transaction(response: Response) -> Response:
    """Commit the request's one transaction before a success is sent; otherwise roll it back."""
    if response.status_code < 400:
        db.session.commit()
    else:
        db.session.rollback()
    return response
