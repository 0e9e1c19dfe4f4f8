from datetime import timedelta

import factory

from haulpost.models.accounts import JobType
from haulpost.models.jobs import Job
from haulpost.services.job_search import build_search_terms
from haulpost.utils.clock import get_current_time
from tests.factories.base import ModelFactory


class JobFactory(ModelFactory):
    class Meta:
        model = Job

    employer = "Example Freight"
    title = factory.Sequence(lambda number: f"Job {number}")
    job_type = JobType.OTR
    min_experience_years = 0
    required_endorsements = ()
    pay_text = "70¢ a mile"
    region = "Midwest"
    apply_url = "https://example.com/apply"
    posted_at = factory.LazyFunction(get_current_time)
    expires_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=30))
    search_terms = factory.LazyAttribute(
        lambda job: build_search_terms(
            f"{job.title} {job.employer} {job.region}",
            job.job_type,
            job.min_experience_years,
            job.required_endorsements,
        )
    )
