import uuid

from apiflask import APIBlueprint
from flask import Response

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.middleware.photo_transfer import JPEG_OUTPUT, send_photo
from haulpost.middleware.rate_limits import limiter
from haulpost.middleware.request_bodies import accept_upload
from haulpost.models.photos import Photo, PhotoPurpose
from haulpost.schemas.photos import PhotoResponse, PhotoUploadRequest
from haulpost.services import photos

blueprint = APIBlueprint("photos", __name__, url_prefix="/photos")


@blueprint.post("")
@limiter.limit("200 per hour")
@accept_upload
@accept_idempotency_key
@blueprint.input(PhotoUploadRequest, location="files", arg_name="upload")
@blueprint.output(PhotoResponse, status_code=201)
def upload_photo(upload: PhotoUploadRequest) -> Photo:
    """Upload a JPEG, PNG or WebP image of up to 10 MB and 50 megapixels."""
    return photos.store_photo(get_current_user(), upload.file.read(), PhotoPurpose(upload.purpose))


@blueprint.get("/<uuid:photo_id>")
@blueprint.output(**JPEG_OUTPUT)
def get_photo(photo_id: uuid.UUID) -> Response:
    return send_photo(photos.get_public_photo(get_current_user(), photo_id))


@blueprint.get("/<uuid:photo_id>/thumbnail")
@blueprint.output(**JPEG_OUTPUT)
def get_photo_thumbnail(photo_id: uuid.UUID) -> Response:
    return send_photo(photos.get_public_photo(get_current_user(), photo_id), is_thumbnail=True)
