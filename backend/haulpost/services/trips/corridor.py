"""The locations and posts within 5 miles of a route.

The database finds what lies in a chain of boxes along the route, and the outline then measures
those few exactly. That is far cheaper than a distance test against the whole line.
"""

import uuid
from datetime import timedelta

from sqlalchemy import select, text

from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.posts import Post, Topic
from haulpost.models.trips import Route
from haulpost.schemas.itineraries import CorridorLocation, CorridorPost, CorridorResponse
from haulpost.services.locations import status
from haulpost.services.locations.offerings import list_services
from haulpost.services.visibility import build_visibility_condition
from haulpost.utils.clock import get_current_time
from haulpost.utils.outline import Outline, Passage, build_outline

CORRIDOR_WIDTH_MI = 5
POST_LIFETIME = timedelta(hours=12)
MAX_POST_COUNT = 20
MAX_CANDIDATE_POST_COUNT = 2000

LOCATIONS_IN_BOXES = text("""
    SELECT DISTINCT l.id, l.lat, l.lng
    FROM unnest(
        CAST(:souths AS float[]), CAST(:norths AS float[]),
        CAST(:wests AS float[]), CAST(:easts AS float[])
    ) AS bounds (south, north, west, east)
    JOIN locations AS l ON point(l.lng, l.lat) <@ box(point(west, south), point(east, north))
    WHERE NOT l.is_hidden AND l.type <> 'legal'
""")


def get_corridor(viewer: User, route: Route) -> CorridorResponse:
    outline = build_outline(route.geometry, route.distance_mi)
    return CorridorResponse(locations=list_locations(outline), posts=_list_posts(viewer, outline))


def find_location_passages(outline: Outline) -> list[tuple[uuid.UUID, Passage]]:
    """The corridor query: each location's id and where the route passes it, in driving order."""
    rows = db.session.execute(LOCATIONS_IN_BOXES, outline.list_boxes(CORRIDOR_WIDTH_MI)).all()
    passages = outline.find_passages([(lat, lng) for _, lat, lng in rows], CORRIDOR_WIDTH_MI)
    return [(rows[passage.position_index].id, passage) for passage in passages]


def list_locations(outline: Outline) -> list[CorridorLocation]:
    """In driving order, with live status."""
    passages = find_location_passages(outline)
    location_ids = [location_id for location_id, _ in passages]
    fields_by_id = {fields["id"]: fields for fields in status.load_locations(location_ids)}
    return [
        CorridorLocation.model_validate(
            {
                **fields,
                "distance_from_origin_mi": passage.distance_from_origin_mi,
                "off_route_mi": passage.off_route_mi,
                "services": list_services(fields["type"], *fields["amenities"]),
            }
        )
        for location_id, passage in passages
        if (fields := fields_by_id.get(location_id))
    ]


def _list_posts(viewer: User, outline: Outline) -> list[CorridorPost]:
    """The newest ones, in driving order."""
    boxes = outline.list_boxes(CORRIDOR_WIDTH_MI)
    rows = db.session.execute(
        select(Post.id, Post.text, Post.town, Post.lat, Post.lng, Post.created_at)
        .add_columns(User.display_name.label("author_name"))
        .join_from(Post, User, User.id == Post.author_id)
        .where(
            Post.topic == Topic.ROAD_CONDITIONS,
            Post.created_at >= get_current_time() - POST_LIFETIME,
            Post.lat.between(min(boxes["souths"]), max(boxes["norths"])),
            Post.lng.between(min(boxes["wests"]), max(boxes["easts"])),
            ~Post.hidden,
            build_visibility_condition(viewer.id),
        )
        .order_by(Post.created_at.desc())
        .limit(MAX_CANDIDATE_POST_COUNT)
    ).all()
    miles_by_index: dict[int, float] = {}
    for passage in outline.find_passages([(row.lat, row.lng) for row in rows], CORRIDOR_WIDTH_MI):
        miles_by_index.setdefault(passage.position_index, passage.distance_from_origin_mi)
    newest_indexes = sorted(miles_by_index)[:MAX_POST_COUNT]
    return [
        CorridorPost(**rows[index]._asdict(), distance_from_origin_mi=int(round(mile, -1)))
        for index, mile in miles_by_index.items()
        if index in newest_indexes
    ]
