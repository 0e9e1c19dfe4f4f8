import pytest

from dev.samples.feeds import resolve_loopback_address
from haulpost.extensions import db
from haulpost.providers.feeds import FeedClient
from tests.factories.jobs import JobFactory
from tests.factories.locations import LocationFactory
from tests.factories.news import NewsSourceFactory
from tests.support.clients import list_error_fields
from tests.support.loopback_server import Reply, run_loopback_server
from tests.support.moderation import create_moderator_client
from tests.support.tasks import run_due_tasks

LOCATION = {"name": "Summit Tire", "type": "maintenance", "lat": 41.14, "lng": -104.82}
JOB = {
    "employer": "Example Freight",
    "title": "Reefer",
    "jobType": "otr",
    "minExperienceYears": 0,
    "requiredEndorsements": [],
    "payText": "70¢ a mile",
    "region": "Midwest",
    "applyUrl": "https://example.com/apply",
    "expiresAt": "2099-01-01T00:00:00Z",
}
OFFICE_DAY = [{"opens": "08:00", "closes": "17:00"}]
WHOLE_DAY = [{"opens": "00:00", "closes": "00:00"}]


@pytest.fixture
def moderator(app_context):
    return create_moderator_client()


def create_location(moderator, **fields):
    return moderator.post("/moderation/locations", json={**LOCATION, **fields}).json


def test_every_field_of_a_location_is_stored(moderator):
    fields = {
        **LOCATION,
        "brand": "Summit",
        "address": "1 Main St",
        "phone": "307-555-0100",
        "email": "shop@example.com",
        "parkingSpaces": 12,
        "amenities": ["repair", "tires"],
        "truckMakes": ["mack"],
        "weeklyHours": [OFFICE_DAY] * 5 + [WHOLE_DAY, []],
    }
    path = f"/moderation/locations/{LocationFactory().id}"

    moderator.put(path, json=fields)

    assert fields.items() <= moderator.get(path).json.items()


def test_edit_is_marked_so_that_imports_keep_it(moderator):
    location = LocationFactory()

    moderator.put(f"/moderation/locations/{location.id}", json=LOCATION)

    db.session.refresh(location)
    assert location.edited_at is not None


@pytest.mark.parametrize(
    ("week", "expected_hours"),
    [
        ([WHOLE_DAY] * 7, "24/7"),
        ([OFFICE_DAY] * 5 + [[], []], "Mo-Fr 08:00-17:00; Sa-Su off"),
        (None, None),
    ],
)
def test_week_is_written_as_opening_hours(moderator, client, week, expected_hours):
    location = create_location(moderator, weeklyHours=week)

    assert client.get(f"/locations/{location['id']}").json["hours"] == expected_hours


def test_overnight_period_is_open_after_midnight(moderator, client, time_machine):
    week = [OFFICE_DAY] * 6 + [[{"opens": "18:00", "closes": "02:00"}]]
    location = create_location(moderator, weeklyHours=week)

    time_machine.move_to("2026-03-02T01:00-07:00")

    assert client.get(f"/locations/{location['id']}").json["openState"] == "open"


def test_omitted_hours_keep_rules_that_the_editor_cannot_show(moderator, client):
    location = LocationFactory(hours="Mo-Su 06:00-22:00; PH off")

    moderator.put(f"/moderation/locations/{location.id}", json=LOCATION)

    assert client.get(f"/locations/{location.id}").json["hours"] == location.hours


def test_hidden_location_is_listed_for_moderators_only(moderator, client):
    create_location(moderator, isHidden=True)

    assert len(moderator.get("/moderation/locations/hidden").json["items"]) == 1
    assert client.get("/locations").json["items"] == []


def test_saved_source_is_fetched_and_shows_the_result(moderator, providers):
    providers.feeds = FeedClient(resolve_loopback_address)
    with run_loopback_server() as server:
        server.replies["/feed"] = Reply(b"<html></html>")
        moderator.post(
            "/moderation/news-sources", json={"name": "A", "feedUrl": f"{server.url}/feed"}
        )

        run_due_tasks()

    source = moderator.get("/moderation/news-sources").json["items"][0]
    assert (source["name"], source["lastFetchResult"]) == ("A", "not_a_feed")


def test_feed_url_of_another_source_is_refused(moderator):
    body = {"name": "Copy", "feedUrl": NewsSourceFactory().feed_url}

    assert (
        moderator.post("/moderation/news-sources", json=body).json["code"] == "duplicate_feed_url"
    )


def test_deleted_source_leaves_the_filter(moderator, client):
    source = NewsSourceFactory()

    moderator.delete(f"/moderation/news-sources/{source.id}")

    assert str(source.id) not in client.get("/news-sources").text


def test_created_job_is_found_by_drivers(moderator, client):
    moderator.post("/moderation/jobs", json=JOB)

    assert len(client.get("/jobs?q=reefer").json["items"]) == 1


def test_expired_job_is_listed_for_moderators(moderator):
    moderator.put(
        f"/moderation/jobs/{JobFactory().id}", json={**JOB, "expiresAt": "2020-01-01T00:00Z"}
    )

    assert len(moderator.get("/moderation/jobs?q=reefer").json["items"]) == 1


def test_deleted_job_leaves_saved_lists(moderator, client):
    job = JobFactory()
    client.put(f"/saved-jobs/{job.id}")

    moderator.delete(f"/moderation/jobs/{job.id}")

    assert client.get("/saved-jobs").json["items"] == []


@pytest.mark.parametrize("url", ["javascript:alert(1)", "example.com", "https://a@example.com"])
def test_job_needs_a_web_link(moderator, url):
    response = moderator.post("/moderation/jobs", json={**JOB, "applyUrl": url})

    assert list_error_fields(response) == ["applyUrl"]


def test_edit_is_recorded(moderator):
    create_location(moderator)

    [entry] = moderator.get("/moderation/actions").json["items"]

    assert (entry["kind"], entry["targetName"]) == ("create", "Summit Tire")
