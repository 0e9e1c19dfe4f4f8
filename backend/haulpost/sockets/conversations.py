from haulpost.models.accounts import User
from haulpost.schemas.messages import (
    ConversationEvent,
    MessageEvent,
    MessageResponse,
    ReadReceiptEvent,
)
from haulpost.services import messages
from haulpost.sockets.dispatch import define_event


@define_event("message.send", MessageEvent)
def send_message(user: User, event: MessageEvent) -> MessageResponse:
    return messages.send_message(user, event.conversation_id, event)


@define_event("read.receipt", ReadReceiptEvent)
def mark_read(user: User, event: ReadReceiptEvent) -> None:
    messages.mark_read(user, event.conversation_id, event.sequence)


@define_event("typing", ConversationEvent)
def announce_typing(user: User, event: ConversationEvent) -> None:
    messages.announce_typing(user, event.conversation_id)
