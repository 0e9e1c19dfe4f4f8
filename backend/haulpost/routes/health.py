from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import allow_anonymous
from haulpost.middleware.rate_limits import limiter
from haulpost.schemas.health import HealthResponse
from haulpost.services import health

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    return health.check_health()


@blueprint.get("/ping")
@allow_anonymous
@limiter.exempt
@blueprint.output(EmptySchema, status_code=204)
def answer_ping() -> None:
    """Does no work. The app calls it to learn whether it is online."""
