import bcrypt
import factory

from haulpost.models.accounts import JobType, User, VerificationState
from tests.factories.base import ModelFactory

PASSWORD = "correct-password"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda number: f"driver{number}@example.com")
    password_hash = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(4)).decode()
    display_name = factory.Sequence(lambda number: f"Driver {number}")
    home_state = "IL"
    job_type = JobType.OTR
    verification = VerificationState.VERIFIED
    is_onboarded = True
