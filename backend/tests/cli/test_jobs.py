from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.models.jobs import Job

ROW = {
    "Employer": "Example Freight",
    "Title": "Tanker",
    "Job Type": "Over the road",
    "Experience": "2+ years",
    "Endorsements": "Hazmat and N",
    "Pay": "70¢ a mile",
    "Region": "Midwest",
    "Apply URL": "https://example.com/apply",
    "Expires": "2031-03-04",
}


@pytest.fixture
def import_rows(app, app_context, tmp_path):
    def run_import(*rows, options=()):
        path = tmp_path / "jobs.csv"
        lines = [rows[0].keys(), *(row.values() for row in rows)]
        path.write_text("\n".join(";".join(cells) for cells in lines))
        return app.test_cli_runner().invoke(args=["jobs", "import", str(path), *options])

    return run_import


def list_jobs():
    return db.session.scalars(select(Job).order_by(Job.title)).all()


def test_requirements_are_read_as_people_type_them(import_rows):
    import_rows(ROW)

    [job] = list_jobs()
    assert (job.job_type, job.min_experience_years) == ("otr", 2)
    assert job.required_endorsements == ["H", "N"]


def test_second_import_updates_the_listing(import_rows):
    import_rows(ROW)

    import_rows({**ROW, "Pay": "75¢ a mile"})

    assert [job.pay_text for job in list_jobs()] == ["75¢ a mile"]


@pytest.mark.parametrize("cell", ["2031-03-24", "3/24/31", "24.03.2031", "Mar 24, 2031", "47931"])
def test_listing_stays_open_through_its_last_day(import_rows, cell):
    import_rows({**ROW, "Expires": cell})

    assert list_jobs()[0].expires_at == datetime(2031, 3, 25, 5, tzinfo=UTC)


def test_ambiguous_date_names_the_option(import_rows):
    assert "--date-order" in import_rows({**ROW, "Expires": "3/4/2031"}).output


def test_date_order_option_settles_an_ambiguous_date(import_rows):
    import_rows({**ROW, "Expires": "3/4/2031"}, options=["--date-order", "mdy"])

    assert list_jobs()[0].expires_at.month == 3


@pytest.mark.parametrize(
    ("header", "value"),
    [
        ("Apply URL", "javascript:alert(1)"),
        ("Job Type", "pilot"),
        ("Experience", "6 months"),
        ("Experience", "61"),
        ("Endorsements", "H or N"),
        ("Expires", "soon"),
    ],
)
def test_invalid_row_is_named_and_nothing_is_imported(import_rows, header, value):
    result = import_rows(ROW, {**ROW, "Title": "Other", header: value})

    assert "line 3" in result.output
    assert repr(value) in result.output
    assert (result.exit_code, list_jobs()) == (1, [])


def test_file_without_a_requirement_column_is_refused(import_rows):
    row = {name: value for name, value in ROW.items() if name != "Endorsements"}

    assert "required_endorsements" in import_rows(row).output
