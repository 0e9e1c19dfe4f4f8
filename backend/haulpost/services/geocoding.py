"""The place search."""

import re
from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, func, literal_column, select

from haulpost.errors import UnavailableError
from haulpost.extensions import db, release_connection
from haulpost.models.geocoding import Locality
from haulpost.providers import get_providers
from haulpost.schemas.geocoding import PlacePage, PlaceResponse
from haulpost.utils.coordinates import parse_coordinates
from haulpost.utils.geography import Position
from haulpost.utils.states import STATE_NAMES_BY_CODE
from haulpost.utils.text import normalize_search_text

RESULT_COUNT = 8
ABBREVIATIONS = {"st": "saint", "ste": "sainte", "ft": "fort", "mt": "mount"}
ZIP_CODE_AT_END = re.compile(r"(?:^(\d{2,4})|\b(\d{5})(?: ?\d{4})?)$")
HOUSE_NUMBER = re.compile(r"\d\w* +[^\d\s]|\d+ +\d+[a-z]")
MAX_CITY_WORD_COUNT = 3
COUNTRY_AT_END = re.compile(r" (usa?|united states)$")
# A literal, because a prepared statement cannot use a partial index through a parameter.
IS_CITY: ColumnElement[bool] = Locality.kind == literal_column("'city'")


def build_city_key(name: str) -> str:
    """The same key for "St. Louis" and "Saint Louis"."""
    return " ".join(ABBREVIATIONS.get(word, word) for word in normalize_search_text(name).split())


def search_places(query: str) -> PlacePage:
    """Coordinates, or else street addresses followed by cities and ZIP codes."""
    if position := parse_coordinates(query):
        label = f"{position.lat:.5f}, {position.lng:.5f}"
        return PlacePage(
            items=[PlaceResponse(kind="coordinates", label=label, **position._asdict())]
        )
    localities = [PlaceResponse.model_validate(item) for item in search_localities(query)]
    provider = get_providers().geocoding
    is_address = HOUSE_NUMBER.match(query) or len(query.split()) > MAX_CITY_WORD_COUNT
    if provider is None or (localities and not is_address):
        return PlacePage(items=localities)
    release_connection()
    try:
        return PlacePage(items=[*provider.search_addresses(query), *localities][:RESULT_COUNT])
    except UnavailableError:
        if not localities:
            raise
        return PlacePage(items=localities)


def search_localities(query: str) -> Sequence[Locality]:
    text = COUNTRY_AT_END.sub("", normalize_search_text(query))
    if not text:
        return []
    if zip_match := ZIP_CODE_AT_END.search(text):
        return _load_by_prefix(zip_match.group(1) or zip_match.group(2))
    name, state_codes = _split_state(text)
    if state_codes and (in_state := _load_by_prefix(build_city_key(name), state_codes)):
        # "new york" and "port washington" are names as well as a name and a state.
        return list(dict.fromkeys([*_load_by_prefix(build_city_key(text)), *in_state]))[
            :RESULT_COUNT
        ]
    return (
        _load_by_prefix(build_city_key(text))
        or _load_by_prefix(text)
        or (_load_by_similarity(build_city_key(name), state_codes) if state_codes else [])
        or _load_by_similarity(build_city_key(text))
    )


def get_nearest_city(position: Position) -> Locality:
    city = db.session.scalar(
        select(Locality)
        .where(IS_CITY)
        .order_by(Locality.point.distance_centroid(func.ST_GeogFromText(position.ewkt)))
        .limit(1)
    )
    if city is None:
        raise UnavailableError("geocoding_unavailable", "run `flask geocoding import` first")
    return city


def _split_state(text: str) -> tuple[str, list[str]]:
    """Split "dallas tx", "dallas texas" or "dallas te" into the name and the possible states."""
    words = text.split()
    for state_word_count in (3, 2, 1):
        name, suffix = " ".join(words[:-state_word_count]), " ".join(words[-state_word_count:])
        if not name:
            continue
        if suffix.upper() in STATE_NAMES_BY_CODE:
            return name, [suffix.upper()]
        state_codes = [
            code
            for code, state_name in STATE_NAMES_BY_CODE.items()
            if state_name.lower().startswith(suffix)
        ]
        if state_codes:
            return name, state_codes
    return text, []


def _select_localities(state_codes: Sequence[str]) -> Select[Locality]:
    statement = select(Locality).limit(RESULT_COUNT)
    return statement.where(Locality.state.in_(state_codes)) if state_codes else statement


def _load_by_prefix(prefix: str, state_codes: Sequence[str] = ()) -> Sequence[Locality]:
    return db.session.scalars(
        _select_localities(state_codes)
        .where(Locality.search_key >= prefix, Locality.search_key < prefix + "\uffff")
        .order_by(Locality.population.desc(), Locality.search_key)
    ).all()


def _load_by_similarity(key: str, state_codes: Sequence[str] = ()) -> Sequence[Locality]:
    """Rank by trigram similarity, with a bonus for large cities, which drivers mean more often."""
    score = func.similarity(Locality.search_key, key) + func.log(Locality.population + 1) / 15
    return db.session.scalars(
        _select_localities(state_codes)
        .where(IS_CITY, Locality.search_key.bool_op("%")(key))
        .order_by(score.desc())
    ).all()
