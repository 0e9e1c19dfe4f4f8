from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_bearer_token
from haulpost.schemas.push import PushTokenRequest
from haulpost.services import auth

blueprint = APIBlueprint("push", __name__)


@blueprint.put("/me/push-token")
@blueprint.input(PushTokenRequest)
@blueprint.output(EmptySchema, status_code=204)
def register_push_token(json_data: PushTokenRequest) -> None:
    """Store the device's APNs or FCM token for as long as the bearer token is valid."""
    auth.register_push_token(get_bearer_token(), json_data)
