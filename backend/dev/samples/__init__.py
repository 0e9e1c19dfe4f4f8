"""Invented outside content that the dev API serves under /samples: news, job pages and radar."""

from html import escape

from apiflask import APIFlask
from flask import Blueprint, Response, request

from dev.samples import feeds, pictures
from dev.settings import get_samples_url
from haulpost.errors import NotFoundError
from haulpost.middleware.authentication import allow_anonymous

blueprint = Blueprint("samples", __name__, url_prefix="/samples")


def register_sample_content(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
    app.after_request(_localize_sample_urls)


@blueprint.get("/feeds/<slug>.xml")
@allow_anonymous
def get_feed(slug: str) -> Response:
    if slug not in feeds.PUBLISHERS:
        raise NotFoundError("sample feed", slug)
    return Response(feeds.build_feed(slug), mimetype="application/rss+xml")


@blueprint.get("/pages/<slug>")
@allow_anonymous
def get_page(slug: str) -> str:
    return (
        '<meta name="viewport" content="width=device-width"><title>Sample page</title>'
        f"<h1>Sample page</h1><p>This stands in for the web page of {escape(slug)}.</p>"
    )


@blueprint.get("/pictures/<int:number>.jpg")
@allow_anonymous
def get_picture(number: int) -> Response:
    return Response(pictures.draw_landscape(number), mimetype="image/jpeg")


@blueprint.get("/radar/<int(max=22):z>/<int:x>/<int:y>.png")
@allow_anonymous
def get_radar_tile(z: int, x: int, y: int) -> Response:
    return Response(pictures.draw_radar_tile(z, x, y), mimetype="image/png")


def _localize_sample_urls(response: Response) -> Response:
    """A phone reaches this machine by its network address, not by 127.0.0.1."""
    if request.blueprint in ("news", "jobs", "weather") and response.is_json:
        local_url = f"{request.host_url}samples"
        response.data = response.data.replace(get_samples_url().encode(), local_url.encode())
    return response
