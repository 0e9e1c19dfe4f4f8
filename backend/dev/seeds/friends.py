"""The test driver's friends and requests, nearby drivers, and licenses for the moderator."""

import io
from datetime import timedelta

from PIL import Image, ImageDraw, ImageFont

from dev.seeds.accounts import create_driver, get_test_driver, list_sample_drivers
from haulpost.extensions import db
from haulpost.models.accounts import VerificationState
from haulpost.models.badges import BadgeCounter
from haulpost.models.friends import Friendship, FriendshipStatus
from haulpost.models.nearby import NearbyPosition
from haulpost.services.badges import record_progress
from haulpost.services.verifications import submit_verification
from haulpost.utils.clock import get_current_time
from haulpost.utils.geography import Position
from haulpost.utils.grid import snap_to_grid

DEPENDENCIES = ["accounts"]
# Indexes into SAMPLE_DRIVERS.
FRIEND_INDEXES = [0, 1, 2, 3, 4, 8]
REQUESTER_INDEX = 5
ADDRESSEE_INDEX = 20
# Around Effingham, IL, where the browser preview is. The last value is the age in minutes.
NEARBY_POSITIONS = {
    0: (39.23, -88.44, 4),
    4: (39.03, -88.75, 20),
    6: (38.97, -88.31, 11),
    7: (39.36, -88.78, 35),
}
APPLICANTS = [("Jordan B.", "KS"), ("Renee S.", "KY")]


def seed_once() -> None:
    driver, samples = get_test_driver(), list_sample_drivers()
    requests = [
        *((driver, samples[index], FriendshipStatus.ACCEPTED) for index in FRIEND_INDEXES),
        (samples[0], samples[4], FriendshipStatus.ACCEPTED),
        (samples[REQUESTER_INDEX], driver, FriendshipStatus.PENDING),
        (driver, samples[ADDRESSEE_INDEX], FriendshipStatus.PENDING),
    ]
    for requester, addressee, status in requests:
        db.session.add(
            Friendship(requester_id=requester.id, addressee_id=addressee.id, status=status)
        )
    record_progress(driver.id, BadgeCounter.FRIENDS, len(FRIEND_INDEXES))
    for index, (name, state) in enumerate(APPLICANTS):
        applicant = create_driver(
            f"applicant{index}@haulpost.test",
            display_name=name,
            home_state=state,
            verification=VerificationState.NONE,
        )
        submit_verification(applicant, _draw_license(name, state))


def refresh() -> None:
    """Positions expire after two hours, so each start renews them."""
    samples = list_sample_drivers()
    for index, (lat, lng, age_minutes) in NEARBY_POSITIONS.items():
        samples[index].nearby_visible = True
        cell = snap_to_grid(Position(lat, lng))
        seen_at = get_current_time() - timedelta(minutes=age_minutes)
        db.session.merge(
            NearbyPosition(user_id=samples[index].id, seen_at=seen_at, **cell._asdict())
        )


def _draw_license(name: str, state: str) -> bytes:
    image = Image.new("RGB", (960, 600), "#4B4238")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((50, 45, 910, 555), 32, "#F4F6F9")
    draw.rounded_rectangle((50, 45, 910, 150), 32, "#23407A", corners=(True, True, False, False))
    draw.text((90, 72), "SAMPLE - NOT A LICENSE", "white", ImageFont.load_default(46))
    draw.rectangle((90, 195, 330, 505), "#C9D6E8")
    draw.ellipse((155, 250, 265, 360), "#7D90AE")
    draw.pieslice((105, 385, 315, 625), 180, 360, "#7D90AE")
    lines = f"{name}\nClass A, {state}\nNo. 000-000-000"
    draw.multiline_text((375, 215), lines, "#1B2433", ImageFont.load_default(52), spacing=36)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
