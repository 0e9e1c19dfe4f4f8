import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote, urlsplit

TIMEOUT_SECONDS = 15


class EmailSender(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Deliver a plain-text email, or raise."""


class SmtpEmailSender:
    """smtps:// uses TLS from the start. smtp:// requires STARTTLS when the URL has credentials."""

    def __init__(self, smtp_url: str, from_address: str) -> None:
        self._url = urlsplit(smtp_url)
        self._from_address = from_address

    def send(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._from_address
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._url.hostname)
        message.set_content(body, cte="quoted-printable")
        with self._connect() as connection:
            if self._url.username:
                if self._url.scheme == "smtp":
                    connection.starttls(context=ssl.create_default_context())
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message)

    def _connect(self) -> smtplib.SMTP:
        host = self._url.hostname or ""
        if self._url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                host, self._url.port or 465, timeout=TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(host, self._url.port or 587, timeout=TIMEOUT_SECONDS)
