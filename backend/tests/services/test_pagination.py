import uuid

import pytest

from haulpost.services.pagination import encode_cursor
from tests.support.moderation import create_moderator_client


@pytest.mark.parametrize("path", ["/friends", "/locations", "/moderation/locations/hidden"])
def test_name_cursor_with_a_nul_character_is_refused(app_context, path):
    cursor = encode_cursor("\x00", uuid.uuid4())

    assert create_moderator_client().get(f"{path}?cursor={cursor}").status_code == 422
