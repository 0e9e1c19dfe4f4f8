from apiflask import APIBlueprint, EmptySchema

from haulpost.middleware.authentication import get_current_user
from haulpost.schemas.points import BadgePage, LeaderboardResponse, OwnStanding
from haulpost.services import badges, leaderboard

blueprint = APIBlueprint("points", __name__)


@blueprint.get("/leaderboard")
@blueprint.output(LeaderboardResponse)
def get_leaderboard() -> LeaderboardResponse:
    return leaderboard.get_leaderboard(get_current_user())


@blueprint.get("/leaderboard/me")
@blueprint.output(OwnStanding)
def get_own_standing() -> OwnStanding:
    return leaderboard.get_standing(get_current_user())


@blueprint.get("/badges")
@blueprint.output(BadgePage)
def list_badges() -> BadgePage:
    return badges.list_badges(get_current_user().id)


@blueprint.put("/badges/<badge_id>/celebration")
@blueprint.output(EmptySchema, status_code=204)
def mark_badge_celebrated(badge_id: str) -> None:
    badges.mark_badge_celebrated(get_current_user(), badge_id)
