from datetime import timedelta

import pytest

from haulpost.services import job_search, jobs
from haulpost.utils.clock import get_current_time
from tests.factories.accounts import UserFactory
from tests.factories.jobs import JobFactory
from tests.support.clients import create_client


def list_titles(client, path="/jobs", **parameters):
    return [job["title"] for job in client.get(path, query_string=parameters).json["items"]]


def test_job_that_needs_more_experience_is_not_listed(app_context):
    JobFactory(title="One year", min_experience_years=1)
    JobFactory(title="Two years", min_experience_years=2)

    assert list_titles(create_client(UserFactory(experience_years=1))) == ["One year"]


@pytest.mark.parametrize(
    ("held", "required", "is_match"),
    [
        ("X", "H", True),
        ("X", "N", True),
        ("HN", "X", True),
        ("H", "X", False),
        ("", "H", False),
        ("X", "HT", False),
    ],
)
def test_endorsement_matching(app_context, held, required, is_match):
    JobFactory(required_endorsements=list(required))

    assert bool(list_titles(create_client(UserFactory(endorsements=list(held))))) == is_match


@pytest.mark.parametrize(
    ("job_type", "expected_titles"),
    [(None, ["OTR"]), ("local", ["Local"]), ("any", ["Local", "OTR"])],
)
def test_job_type_defaults_to_the_drivers_own(client, job_type, expected_titles):
    JobFactory(title="OTR", job_type="otr")
    JobFactory(title="Local", job_type="local")

    assert list_titles(client, jobType=job_type) == expected_titles


def test_any_type_still_requires_the_qualifications(client):
    JobFactory(required_endorsements=["H"])

    assert list_titles(client, jobType="any") == []


def test_expired_job_is_hidden_everywhere(client, time_machine):
    job = JobFactory()
    client.put(f"/saved-jobs/{job.id}")

    time_machine.move_to(job.expires_at)

    assert list_titles(client) == list_titles(client, "/saved-jobs") == []
    assert client.get(f"/jobs/{job.id}").status_code == 404


def test_job_posted_in_the_future_is_not_listed(client):
    JobFactory(posted_at=get_current_time() + timedelta(days=1))

    assert list_titles(client) == []


@pytest.mark.parametrize("text", ["REEF", "o’neil reefer", "texas", "transportation"])
def test_search_finds_word_prefixes_of_title_employer_and_region(client, text):
    JobFactory(title="Reefer", employer="O'Neil Transportation", region="Texas")
    JobFactory(title="Flatbed")

    assert list_titles(client, q=text) == ["Reefer"]


@pytest.mark.parametrize("max_candidate_count", [0, 200])
def test_search_with_many_or_few_matches_applies_the_requirements(
    app_context, monkeypatch, max_candidate_count
):
    monkeypatch.setattr(job_search, "MAX_CANDIDATE_COUNT", max_candidate_count)
    JobFactory(title="Fuel tanker", required_endorsements=["H", "N"], min_experience_years=2)
    JobFactory(title="Tanker doubles", required_endorsements=["N", "T"])
    JobFactory(title="Tanker trainer", min_experience_years=4)
    JobFactory(title="Local tanker", job_type="local")
    JobFactory(title="Flatbed")
    client = create_client(UserFactory(endorsements=["X"], experience_years=3))

    assert list_titles(client, q="tank") == ["Fuel tanker"]


def test_search_pages_through_recent_and_older_listings(client, monkeypatch):
    monkeypatch.setattr(job_search, "RECENT_LISTING_COUNT", 3)
    titles = ["Van 1", "Van 2", "Flatbed", "Flatbed", "Flatbed", "Flatbed", "Van 3"]
    for age_days, title in enumerate(titles):
        JobFactory(title=title, posted_at=get_current_time() - timedelta(days=age_days))
    found_titles, cursor = [], None

    for _ in range(3):
        page = client.get("/jobs", query_string={"q": "van", "limit": 1, "cursor": cursor}).json
        found_titles += [job["title"] for job in page["items"]]
        cursor = page["nextCursor"]

    assert (found_titles, cursor) == (["Van 1", "Van 2", "Van 3"], None)


def test_search_treats_wildcards_as_text(client):
    JobFactory(title="Reefer")

    assert list_titles(client, q="r%_z") == []


def test_pages_hold_each_job_once(client):
    titles = {job.title for job in JobFactory.create_batch(3, posted_at=get_current_time())}

    cursor = client.get("/jobs?limit=2").json["nextCursor"]

    pages = list_titles(client, limit=2) + list_titles(client, limit=2, cursor=cursor)
    assert sorted(pages) == sorted(titles)


def test_detail_names_the_missing_endorsements(app_context):
    job = JobFactory(required_endorsements=["H", "T"])

    response = create_client(UserFactory(endorsements=["X"])).get(f"/jobs/{job.id}")

    assert response.json["missingEndorsements"] == ["T"]


def test_summary_has_the_count_and_the_newest_match(client):
    JobFactory()
    JobFactory(title="Newest")
    JobFactory(min_experience_years=9)

    summary = client.get("/jobs/summary").json

    assert (summary["matchCount"], summary["newestMatch"]["title"]) == (2, "Newest")


def test_saving_twice_saves_once(client):
    job = JobFactory()

    client.put(f"/saved-jobs/{job.id}")
    client.put(f"/saved-jobs/{job.id}")

    assert list_titles(client, "/saved-jobs") == [job.title]


def test_unsaved_job_leaves_the_list(client):
    job = JobFactory()
    client.put(f"/saved-jobs/{job.id}")

    client.delete(f"/saved-jobs/{job.id}")

    assert list_titles(client, "/saved-jobs") == []


def test_saved_jobs_belong_to_one_driver(client):
    client.put(f"/saved-jobs/{JobFactory().id}")

    assert list_titles(create_client(UserFactory()), "/saved-jobs") == []


def test_saving_beyond_the_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(jobs, "MAX_SAVED_JOB_COUNT", 1)
    client.put(f"/saved-jobs/{JobFactory().id}")

    assert client.put(f"/saved-jobs/{JobFactory().id}").json["code"] == "too_many_saved_jobs"
