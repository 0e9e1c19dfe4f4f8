from importlib import import_module
from types import ModuleType

from werkzeug.utils import find_modules


def import_submodules(package_name: str) -> list[ModuleType]:
    """Import each direct submodule and subpackage of `package_name`, in name order."""
    return [import_module(name) for name in find_modules(package_name, include_packages=True)]
