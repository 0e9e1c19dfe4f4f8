from haulpost.services import password_resets
from haulpost.tasks import define_task


@define_task
def send_reset_code(email: str) -> None:
    password_resets.send_reset_code(email)
