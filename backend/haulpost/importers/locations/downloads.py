"""Downloads the files that LOCATION_SOURCE_URLS names."""

from pathlib import Path, PurePosixPath
from typing import Any

import httpx
import orjson

from haulpost.errors import InvalidInputError

TIMEOUT_SECONDS = 60
MAX_PAGE_COUNT = 100


def expand_source_url(url: str) -> list[str]:
    """All The Places moves every week: ".../latest.json#a,b" names two spiders of its last run."""
    address, _, spiders = url.partition("#")
    if not spiders:
        return [url]
    output_url = _fetch_json(httpx.URL(address)).get("output_url")
    if not isinstance(output_url, str):
        raise InvalidInputError("invalid_file", f"{address} has no output_url")
    run_url = httpx.URL(output_url)
    return [str(run_url.join(f"output/{spider}.geojson")) for spider in spiders.split(",")]


def download_source(url: str, output_directory: Path) -> Path:
    source_url = httpx.URL(url)
    if source_url.params.get("f") == "geojson":
        path = output_directory / "layer.geojson"
        path.write_bytes(orjson.dumps({"features": _fetch_arcgis_features(source_url)}))
        return path
    path = output_directory / (PurePosixPath(source_url.path).name or "download")
    try:
        with (
            httpx.stream("GET", url, timeout=TIMEOUT_SECONDS, follow_redirects=True) as response,
            path.open("wb") as file,
        ):
            file.writelines(response.raise_for_status().iter_bytes())
    except httpx.HTTPError as error:
        raise _describe_failure(error) from error
    return path


def _fetch_arcgis_features(url: httpx.URL) -> list[Any]:
    features: list[Any] = []
    for _ in range(MAX_PAGE_COUNT):
        page = _fetch_json(url.copy_set_param("resultOffset", len(features)))
        if not isinstance(page.get("features"), list):
            raise InvalidInputError("invalid_file", f"no features: {page.get('error')}")
        features += page["features"]
        if not (page.get("properties") or page).get("exceededTransferLimit"):
            return features
    raise InvalidInputError("invalid_file", f"the layer has more than {MAX_PAGE_COUNT} pages")


def _fetch_json(url: httpx.URL) -> dict[str, Any]:
    try:
        response = httpx.get(url, timeout=TIMEOUT_SECONDS, follow_redirects=True)
        document = orjson.loads(response.raise_for_status().content)
    except (httpx.HTTPError, orjson.JSONDecodeError) as error:
        raise _describe_failure(error) from error
    if not isinstance(document, dict):
        raise InvalidInputError("invalid_file", "the response is not a JSON object")
    return document


def _describe_failure(error: Exception) -> InvalidInputError:
    return InvalidInputError("download_failed", f"download failed: {error!r}")
