"""HTTP views. Each module of this package defines one `blueprint`."""

from apiflask import APIFlask

from haulpost.utils.modules import import_submodules


def register_routes(app: APIFlask) -> None:
    for module in import_submodules(__name__):
        app.register_blueprint(module.blueprint)
