"""Listings of invented employers."""

from datetime import timedelta

from dev.settings import get_samples_url
from haulpost.importers.jobs import import_jobs
from haulpost.schemas.jobs import JobRequest
from haulpost.utils.clock import get_current_time

DESCRIPTION = (
    "Late-model automatics with an APU and a fridge. Mostly drop and hook, with detention paid "
    "after one hour. Health cover starts on day 30, and riders and pets are welcome.\n\n"
    "This is a sample listing from an invented employer."
)
# Title, employer, region, job type, years, endorsements, pay.
LISTINGS = [
    ("Dry van, no-touch freight", "Heartline Freight", "48 states", "otr", 1, "", "68–74¢ a mile"),
    ("Food-grade tanker", "Clearwell Bulk", "Midwest, South", "otr", 2, "N", "$1,900 a week"),
    ("Reefer, home every 2 weeks", "Frostgate Lines", "48 states", "otr", 1, "", "66¢ a mile"),
    ("Fuel hauler, nights", "Emberly Fuels", "St. Louis, MO", "local", 2, "X", "$36 an hour"),
    ("Regional van, home weekly", "Heartline Freight", "Midwest", "regional", 1, "", "70¢ a mile"),
    ("Hazmat team driver", "Ironvale Transport", "48 states", "otr", 1, "H", "92¢ a mile, split"),
    ("Paid finishing program", "Northpine Carriers", "48 states", "otr", 0, "", "$1,100 a week"),
    ("Flatbed, tarp pay", "Quarry Ridge Hauling", "Plains, Rockies", "otr", 2, "", "72–80¢ a mile"),
    ("Linehaul doubles", "Twin Pup Express", "Ohio Valley", "dedicated", 3, "T", "$98,000 a year"),
    ("Grocery account", "Larkfield Logistics", "Illinois", "dedicated", 1, "", "$1,650 a week"),
    ("Day cab, home daily", "Copperleaf Cartage", "Chicago, IL", "local", 0, "", "$29 an hour"),
    ("Power only", "Openlane Co-op", "Southeast", "owner_operator", 2, "", "82% of load"),
    ("Heavy haul, RGN", "Quarry Ridge Hauling", "48 states", "otr", 5, "", "$2,400 a week"),
    ("Chemical tanker", "Clearwell Bulk", "Gulf Coast", "regional", 3, "HN", "$2,100 a week"),
]


def seed_once() -> None:
    refresh()


def refresh() -> None:
    """Keeps the listings open, however old the database is."""
    import_jobs([_build_request(index, *listing) for index, listing in enumerate(LISTINGS)])


def _build_request(
    index: int,
    title: str,
    employer: str,
    region: str,
    job_type: str,
    years: int,
    endorsements: str,
    pay_text: str,
) -> JobRequest:
    return JobRequest(
        title=title,
        employer=employer,
        region=region,
        job_type=job_type,
        min_experience_years=years,
        required_endorsements=list(endorsements),
        pay_text=pay_text,
        description=DESCRIPTION,
        apply_url=f"{get_samples_url()}/pages/job-{index}",
        posted_at=get_current_time() - timedelta(hours=3 + 11 * index),
        expires_at=get_current_time() + timedelta(days=30),
    )
