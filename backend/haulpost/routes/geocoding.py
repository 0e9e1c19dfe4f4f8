from apiflask import APIBlueprint

from haulpost.models.geocoding import Locality
from haulpost.schemas.common import PositionRequest
from haulpost.schemas.geocoding import PlacePage, PlaceResponse, PlaceSearchQuery
from haulpost.services import geocoding

blueprint = APIBlueprint("geocoding", __name__, url_prefix="/geocoding")


@blueprint.get("/search")
@blueprint.input(PlaceSearchQuery, location="query")
@blueprint.output(PlacePage)
def search_places(query_data: PlaceSearchQuery) -> PlacePage:
    return geocoding.search_places(query_data.q)


@blueprint.get("/reverse")
@blueprint.input(PositionRequest, location="query")
@blueprint.output(PlaceResponse)
def get_nearest_city(query_data: PositionRequest) -> Locality:
    return geocoding.get_nearest_city(query_data.position)
