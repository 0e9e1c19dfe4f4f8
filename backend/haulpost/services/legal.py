"""Legal providers, and the contact requests that drivers send them by email."""

import uuid
from datetime import timedelta

import structlog
from sqlalchemy import select

from haulpost.errors import ConflictError, NotFoundError, UnavailableError
from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.legal import DeliveryStatus, LegalInquiry, LegalTopic
from haulpost.models.locations import Location, LocationType
from haulpost.providers import get_providers
from haulpost.schemas.common import PageQuery
from haulpost.schemas.legal import (
    LegalInquiryPage,
    LegalInquiryRequest,
    LegalProviderPage,
    LegalProviderQuery,
    LegalProviderResponse,
)
from haulpost.schemas.locations import LocationSearchQuery
from haulpost.services.locations.search import search_locations
from haulpost.services.pagination import load_page_by_time
from haulpost.services.task_queue import enqueue_task
from haulpost.utils.clock import get_current_time

logger = structlog.get_logger()

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 30)]
TOPIC_LABELS = {
    LegalTopic.TICKET: "Traffic ticket",
    LegalTopic.LICENSE: "CDL or medical card",
    LegalTopic.ACCIDENT: "Accident or claim",
    LegalTopic.INSPECTION: "Inspection violation",
    LegalTopic.PAY: "Pay or contract",
    LegalTopic.OTHER: "Something else",
}


def list_providers(query: LegalProviderQuery) -> LegalProviderPage:
    page = search_locations(LocationSearchQuery(type=[LocationType.LEGAL], **query.model_dump()))
    statement = select(Location.id).where(
        Location.id.in_([item.id for item in page.items]), Location.email.is_not(None)
    )
    ids_with_email = set(db.session.scalars(statement)) if get_providers().email else set()
    items = [
        LegalProviderResponse(**dict(item), accepts_requests=item.id in ids_with_email)
        for item in page.items
    ]
    return LegalProviderPage(items=items, next_cursor=page.next_cursor)


def list_inquiries(user: User, query: PageQuery) -> LegalInquiryPage:
    statement = select(LegalInquiry).where(LegalInquiry.user_id == user.id)
    return LegalInquiryPage.model_validate(load_page_by_time(statement, LegalInquiry, query))


def create_inquiry(user: User, request: LegalInquiryRequest) -> LegalInquiry:
    provider = db.session.get(Location, request.location_id)
    if provider is None or provider.is_hidden or provider.type != LocationType.LEGAL:
        raise NotFoundError("legal provider", request.location_id)
    if provider.email is None:
        raise ConflictError("provider_has_no_email", f"legal provider {provider.id} has no email")
    if get_providers().email is None:
        raise UnavailableError("legal_requests_unavailable", "SMTP_URL is not set")
    inquiry = LegalInquiry(user_id=user.id, provider_name=provider.name, **request.model_dump())
    db.session.add(inquiry)
    db.session.flush()
    enqueue_task("send_legal_inquiry", inquiry_id=str(inquiry.id))
    return inquiry


def send_inquiry(inquiry_id: uuid.UUID) -> None:
    """Schedules its own retries, so that the driver sees when the last one has failed."""
    inquiry = db.session.get(LegalInquiry, inquiry_id, with_for_update=True)
    if inquiry is None or inquiry.status != DeliveryStatus.QUEUED:
        return
    recipient = db.session.scalar(select(Location.email).where(Location.id == inquiry.location_id))
    sender = get_providers().email
    if recipient is None or sender is None:
        inquiry.status = DeliveryStatus.FAILED
        return
    subject = f"Contact request from a Haulpost driver: {TOPIC_LABELS[inquiry.topic]}"
    try:
        sender.send(recipient, subject, _build_email_body(inquiry))
    except OSError as error:
        logger.warning("legal_email_failed", inquiry_id=str(inquiry_id), error=type(error).__name__)
        _schedule_retry(inquiry)
    else:
        inquiry.status = DeliveryStatus.SENT


def _schedule_retry(inquiry: LegalInquiry) -> None:
    inquiry.failed_attempt_count += 1
    if inquiry.failed_attempt_count > len(RETRY_DELAYS):
        inquiry.status = DeliveryStatus.FAILED
        return
    run_at = get_current_time() + RETRY_DELAYS[inquiry.failed_attempt_count - 1]
    enqueue_task("send_legal_inquiry", run_at=run_at, inquiry_id=str(inquiry.id))


def _build_email_body(inquiry: LegalInquiry) -> str:
    driver = db.session.get_one(User, inquiry.user_id)
    details = {
        "Driver": driver.display_name,
        "Phone": inquiry.contact_phone,
        "Email": inquiry.contact_email,
        "Topic": TOPIC_LABELS[inquiry.topic],
    }
    lines = "\n".join(f"{label}: {value}" for label, value in details.items() if value)
    return (
        f"A driver asks {inquiry.provider_name} to get in touch. Please use the details below: "
        f"a reply to this email does not reach the driver.\n\n{lines}\n\n{inquiry.message}\n"
    )
