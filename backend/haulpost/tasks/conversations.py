from haulpost.services import conversations
from haulpost.tasks import define_periodic_task


@define_periodic_task("50 9 * * *")
def delete_abandoned_conversations() -> None:
    conversations.delete_abandoned_conversations()
