import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.ports import find_free_port
from haulpost.providers.email import SmtpEmailSender


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def sender(smtp_server):
    return SmtpEmailSender(f"smtp://127.0.0.1:{smtp_server.port}", "noreply@example.com")


def test_email_reaches_the_smtp_server(sender, smtp_server):
    sender.send("driver@example.com", "Your code", "It’s 123456.")

    [message] = smtp_server.handler.messages
    assert message["To"] == "driver@example.com"
    assert message.get_payload(decode=True).decode().strip() == "It’s 123456."


def test_line_break_cannot_add_a_header(sender):
    with pytest.raises(ValueError, match="linefeed"):
        sender.send("driver@example.com", "Hello\nBcc: other@example.com", "Body")
