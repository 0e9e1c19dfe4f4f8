import uuid

from apiflask import APIBlueprint

from haulpost.schemas.locations import (
    BrandPage,
    LocationDetailResponse,
    LocationMapQuery,
    LocationMapResponse,
    LocationPage,
    LocationSearchQuery,
)
from haulpost.services.locations import clusters, detail, search

blueprint = APIBlueprint("locations", __name__, url_prefix="/locations")


@blueprint.get("")
@blueprint.input(LocationSearchQuery, location="query")
@blueprint.output(LocationPage)
def search_locations(query_data: LocationSearchQuery) -> LocationPage:
    return search.search_locations(query_data)


@blueprint.get("/map")
@blueprint.input(LocationMapQuery, location="query")
@blueprint.output(LocationMapResponse)
def list_location_markers(query_data: LocationMapQuery) -> LocationMapResponse:
    """The matches inside the bounds, as at most 64 locations and clusters."""
    return clusters.load_markers(query_data)


@blueprint.get("/brands")
@blueprint.output(BrandPage)
def list_brands() -> BrandPage:
    return search.list_brands()


@blueprint.get("/<uuid:location_id>")
@blueprint.output(LocationDetailResponse)
def get_location(location_id: uuid.UUID) -> LocationDetailResponse:
    return detail.get_location_detail(location_id)
