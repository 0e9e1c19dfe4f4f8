from collections.abc import Callable
from typing import TypeVar

import gevent
from gevent import monkey

Result = TypeVar("Result")


def run_cpu_bound(function: Callable[[], Result]) -> Result:
    """Call `function` without blocking the other greenlets of a gevent worker."""
    if not monkey.is_module_patched("socket"):
        return function()
    result: Result = gevent.get_hub().threadpool.apply(function)
    return result
