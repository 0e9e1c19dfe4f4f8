from flask import Response


def forbid_caching_by_default(response: Response) -> Response:
    """iOS otherwise keeps responses in a disk cache that outlives sign-out and account deletion."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response
