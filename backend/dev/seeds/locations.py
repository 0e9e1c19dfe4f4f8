"""The sample directory, with the sample drivers' reviews and reports."""

from sqlalchemy import text

from dev.sample_locations import generate_sample_locations
from dev.seeds.accounts import list_sample_drivers
from haulpost.extensions import db
from haulpost.importers.locations import insert_locations

DEPENDENCIES = ["accounts", "localities"]
STOP_REVIEWS = [
    "Rows are tight and the lot was full by dinner. Had to move on.",
    "Fine for a quick stop. Watch the potholes by the entrance.",
    "Easy in and out with a 53. Quiet in the back row.",
    "Wide rows, clean restrooms, well lit. Slept like a rock.",
]
SERVICE_REVIEWS = [
    "Waited three hours longer than they told me.",
    "Got the job done. Call ahead.",
    "Fair price, and they kept me posted.",
    "Had me rolling again in no time. Good people.",
]

# A number from 0 to 99 that stays the same for a location and a salt.
DRAW = "abs(hashtext(l.id || '{}' || {})) % 100"
DRIVER = "(CAST(:driver_ids AS uuid[]))[1 + (abs(hashtext(l.id::text)) % 24 + n) % 24]"
INSERT_REVIEWS = f"""
    INSERT INTO reviews (id, location_id, user_id, rating, text, created_at)
    SELECT gen_random_uuid(), l.id, {DRIVER}, rating,
        (CASE WHEN l.parking_spaces IS NULL THEN CAST(:service_texts AS text[])
            ELSE CAST(:stop_texts AS text[]) END)[rating - 1],
        now()
    FROM locations AS l, generate_series(1, 3) AS n,
        LATERAL (SELECT least(5, 2 + {DRAW.format("rating", "n")} / 18) AS rating) AS draws
    WHERE l.is_sample AND l.type NOT IN ('weigh_station', 'scale')
        AND {DRAW.format("review", "n")} < CASE WHEN l.type = 'truck_stop' THEN 55 ELSE 12 END
"""
REFRESH_REVIEWS = """
    UPDATE reviews SET created_at = now() - abs(hashtext(id::text)) % 900 * interval '1 hour'
    WHERE user_id = ANY(:driver_ids)
"""
INSERT_REPORTS = f"""
    INSERT INTO location_reports
        (id, location_id, user_id, kind, {{column}}, observed_at, created_at)
    SELECT gen_random_uuid(), l.id, {DRIVER}, '{{kind}}', {{value}}, moment, moment
    FROM locations AS l, generate_series(1, {{count}}) AS n,
        LATERAL (SELECT now() - ({{age_minutes}}) * interval '1 minute' AS moment) AS moments
    WHERE l.is_sample AND {{condition}}
"""
# Lots are emptiest around noon and fullest around midnight; some fill sooner than others.
PARKING_LEVEL = f"""
    (ARRAY['many', 'some', 'few', 'full'])[greatest(1, least(4, round(
        2.1 + 1.5 * cos(extract(hour FROM moment AT TIME ZONE l.time_zone) * pi() / 12 + 0.2)
        + {DRAW.format("busy", 0)} / 70.0 - 0.7 + {DRAW.format("noise", "n")} / 100.0 - 0.5
    )))]
"""
REPORT_SETS = [
    {
        "kind": "parking",
        "column": "level",
        "value": PARKING_LEVEL,
        "count": 1,
        "age_minutes": f"1 + {DRAW.format('age', 1)} / 2",
        "condition": f"l.parking_spaces IS NOT NULL AND {DRAW.format('live', 0)} < 60",
    },
    {
        "kind": "parking",
        "column": "level",
        "value": PARKING_LEVEL,
        "count": 24,
        "age_minutes": "n * 25 * 60",
        "condition": f"l.type = 'truck_stop' AND {DRAW.format('history', 0)} < 70",
    },
    {
        "kind": "fuel",
        "column": "diesel_per_gal",
        "value": f"3.499 + {DRAW.format('price', 0)} * 7 / 10 * 0.01",
        "count": 1,
        "age_minutes": f"5 + power({DRAW.format('age', 2)}, 3) / 200",
        "condition": f"'diesel' = ANY(l.amenities) AND {DRAW.format('fuel', 0)} < 90",
    },
    {
        "kind": "scale",
        "column": "status",
        "value": f"CASE WHEN {DRAW.format('status', 0)} < 70 THEN 'open' ELSE 'closed' END",
        "count": 1,
        "age_minutes": f"{DRAW.format('age', 3)} / 4",
        "condition": "(l.type IN ('scale', 'weigh_station', 'truck_wash') "
        f"OR 'scale' = ANY(l.amenities)) AND {DRAW.format('scale', 0)} < 70",
    },
]


def seed_once() -> None:
    insert_locations(generate_sample_locations(), ["is_sample"])
    texts = {"stop_texts": STOP_REVIEWS, "service_texts": SERVICE_REVIEWS}
    db.session.execute(text(INSERT_REVIEWS), {**_get_driver_parameters(), **texts})


def refresh() -> None:
    parameters = _get_driver_parameters()
    db.session.execute(text(REFRESH_REVIEWS), parameters)
    db.session.execute(
        text("DELETE FROM location_reports WHERE user_id = ANY(:driver_ids)"), parameters
    )
    for report_set in REPORT_SETS:
        db.session.execute(text(INSERT_REPORTS.format(**report_set)), parameters)
    db.session.execute(text("ANALYZE location_reports"))


def _get_driver_parameters() -> dict[str, object]:
    return {"driver_ids": [driver.id for driver in list_sample_drivers()]}
