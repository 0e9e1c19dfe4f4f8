"""Commands of the flask program. Each module of this package defines one `command`."""

from apiflask import APIFlask

from haulpost.utils.modules import import_submodules


def register_commands(app: APIFlask) -> None:
    for module in import_submodules(__name__):
        app.cli.add_command(module.command)
