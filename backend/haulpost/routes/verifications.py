import uuid

from apiflask import APIBlueprint
from flask import Response

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.middleware.photo_transfer import JPEG_OUTPUT, send_photo
from haulpost.middleware.rate_limits import limiter
from haulpost.middleware.request_bodies import accept_upload
from haulpost.models.verifications import Verification
from haulpost.schemas.common import PageQuery
from haulpost.schemas.photos import FileUploadRequest
from haulpost.schemas.verifications import (
    PendingVerificationPage,
    VerificationPage,
    VerificationRejectionRequest,
    VerificationResponse,
)
from haulpost.services import verifications

blueprint = APIBlueprint("verifications", __name__)


@blueprint.post("/verifications")
@limiter.limit("20 per hour")
@accept_upload
@accept_idempotency_key
@blueprint.input(FileUploadRequest, location="files", arg_name="upload")
@blueprint.output(VerificationResponse, status_code=201)
def submit_verification(upload: FileUploadRequest) -> Verification:
    return verifications.submit_verification(get_current_user(), upload.file.read())


@blueprint.get("/verifications")
@blueprint.output(VerificationPage)
def list_own_verifications() -> VerificationPage:
    """The driver's latest submissions, newest first."""
    return verifications.list_own_verifications(get_current_user())


@blueprint.get("/moderation/verifications")
@blueprint.input(PageQuery, location="query")
@blueprint.output(PendingVerificationPage)
def list_pending_verifications(query_data: PageQuery) -> PendingVerificationPage:
    """Oldest first."""
    return verifications.list_pending_verifications(query_data)


@blueprint.get("/moderation/verifications/<uuid:verification_id>/photo")
@blueprint.output(**JPEG_OUTPUT)
def get_license_photo(verification_id: uuid.UUID) -> Response:
    return send_photo(verifications.get_license_photo(verification_id))


@blueprint.post("/moderation/verifications/<uuid:verification_id>/approve")
@blueprint.output(VerificationResponse)
def approve_verification(verification_id: uuid.UUID) -> Verification:
    return verifications.approve_verification(get_current_user(), verification_id)


@blueprint.post("/moderation/verifications/<uuid:verification_id>/reject")
@blueprint.input(VerificationRejectionRequest)
@blueprint.output(VerificationResponse)
def reject_verification(
    verification_id: uuid.UUID, json_data: VerificationRejectionRequest
) -> Verification:
    return verifications.reject_verification(get_current_user(), verification_id, json_data.reason)
