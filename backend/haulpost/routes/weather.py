from apiflask import APIBlueprint

from haulpost.schemas.common import PositionRequest
from haulpost.schemas.weather import WeatherResponse
from haulpost.services import weather

blueprint = APIBlueprint("weather", __name__)


@blueprint.get("/weather")
@blueprint.input(PositionRequest, location="query")
@blueprint.output(WeatherResponse)
def get_weather(query_data: PositionRequest) -> WeatherResponse:
    return weather.get_weather(query_data.position)
