import os
from pathlib import Path

import pytest

REAL_DATA_DIRECTORY = Path(os.environ.get("REAL_DATA_DIRECTORY", "")).resolve()

requires_real_data = pytest.mark.skipif(
    not os.environ.get("REAL_DATA_DIRECTORY"), reason="REAL_DATA_DIRECTORY is not set"
)
