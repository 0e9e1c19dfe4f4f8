from apiflask import APIBlueprint

from haulpost.middleware.authentication import get_current_user
from haulpost.middleware.idempotency import accept_idempotency_key
from haulpost.middleware.rate_limits import limiter
from haulpost.models.legal import LegalInquiry
from haulpost.schemas.common import PageQuery
from haulpost.schemas.legal import (
    LegalInquiryPage,
    LegalInquiryRequest,
    LegalInquiryResponse,
    LegalProviderPage,
    LegalProviderQuery,
)
from haulpost.services import legal

blueprint = APIBlueprint("legal", __name__)


@blueprint.get("/legal-providers")
@blueprint.input(LegalProviderQuery, location="query")
@blueprint.output(LegalProviderPage)
def list_legal_providers(query_data: LegalProviderQuery) -> LegalProviderPage:
    """Nearest first with lat and lng; by name without them."""
    return legal.list_providers(query_data)


@blueprint.get("/legal-requests")
@blueprint.input(PageQuery, location="query")
@blueprint.output(LegalInquiryPage)
def list_legal_inquiries(query_data: PageQuery) -> LegalInquiryPage:
    return legal.list_inquiries(get_current_user(), query_data)


@blueprint.post("/legal-requests")
@accept_idempotency_key
@limiter.limit("10 per hour", deduct_when=lambda response: response.status_code == 201)
@blueprint.input(LegalInquiryRequest)
@blueprint.output(LegalInquiryResponse, status_code=201)
def create_legal_inquiry(json_data: LegalInquiryRequest) -> LegalInquiry:
    return legal.create_inquiry(get_current_user(), json_data)
