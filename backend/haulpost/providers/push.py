import hashlib
import uuid
from typing import Any, Protocol

import httpx
from sqlalchemy import select

from haulpost.extensions import db
from haulpost.models.auth import AuthToken, PushPlatform
from haulpost.settings import Settings

TIMEOUT_SECONDS = 15
GORUSH_PLATFORM_CODES = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# The app's bundle identifier and its Android channel: see app.config.js and adapters/push.js.
APNS_TOPIC = "com.haulpost.app"
ANDROID_CHANNEL_ID = "default"
# How APNs and FCM word the error for a token that will never work again, in lower case.
INVALID_TOKEN_ERRORS = (
    "baddevicetoken",
    "unregistered",
    "expiredtoken",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
)


class PushSender(Protocol):
    def send(self, user_id: uuid.UUID, title: str, body: str, data: dict[str, str]) -> None:
        """Deliver to each of the user's devices, or raise so that the task is retried."""


class PushDeliveryError(Exception):
    pass


class GorushPushSender:
    """Sends through a Gorush gateway, which reports failures when it runs with core.sync: true."""

    def __init__(self, gateway_url: str) -> None:
        self._client = httpx.Client(base_url=gateway_url, timeout=TIMEOUT_SECONDS)

    def send(self, user_id: uuid.UUID, title: str, body: str, data: dict[str, str]) -> None:
        devices = db.session.scalars(
            select(AuthToken).where(AuthToken.user_id == user_id, AuthToken.push_token.is_not(None))
        ).all()
        content = _build_content(title, body, data)
        retryable_errors = []
        # One request per device, because Gorush masks the tokens in its failure log.
        for device in devices:
            for error in self._post_notification(device, content):
                if any(phrase in error.lower() for phrase in INVALID_TOKEN_ERRORS):
                    device.push_token = device.push_platform = None
                else:
                    retryable_errors.append(error)
        if retryable_errors:
            raise PushDeliveryError(f"push to user {user_id} failed: {retryable_errors}")

    def _post_notification(self, device: AuthToken, content: dict[str, Any]) -> list[str]:
        """Return the errors that the gateway reports."""
        notification = {
            **content,
            "tokens": [device.push_token],
            "platform": GORUSH_PLATFORM_CODES[PushPlatform(str(device.push_platform))],
        }
        # For FCM, a topic would address every subscriber of that name.
        if device.push_platform == PushPlatform.IOS:
            notification["topic"] = APNS_TOPIC
        response = self._client.post("/api/push", json={"notifications": [notification]})
        logs = response.raise_for_status().json().get("logs") or []
        return [log["error"] for log in logs if log["type"] == "failed-push"]


def _build_content(title: str, body: str, data: dict[str, str]) -> dict[str, Any]:
    # A retry replaces the notification on a device that the first attempt reached.
    collapse_id = hashlib.sha256(repr((title, body, sorted(data.items()))).encode()).hexdigest()
    return {
        "title": title,
        "message": body,
        "sound": "default",
        "priority": "high",
        # expo-notifications hands the app what stands under "body".
        "data": {"body": data},
        "collapse_id": collapse_id,
        "android": {"notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": collapse_id}},
    }


def create_push_sender(settings: Settings) -> PushSender | None:
    return GorushPushSender(settings.push_gateway_url) if settings.push_gateway_url else None
