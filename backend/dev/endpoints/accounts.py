import uuid
from typing import Any

from flask import Blueprint, request

from dev.seeds.accounts import create_driver
from haulpost.middleware.authentication import allow_anonymous
from haulpost.services.auth import start_session

blueprint = Blueprint("dev_accounts", __name__)


@blueprint.post("/drivers")
@allow_anonymous
def create_signed_in_driver() -> dict[str, Any]:
    """Create an onboarded, verified driver. The body overrides columns of User."""
    user = create_driver(
        **{"email": f"{uuid.uuid4().hex[:12]}@haulpost.test", **request.get_json()}
    )
    return start_session(user).model_dump(mode="json", by_alias=True)
