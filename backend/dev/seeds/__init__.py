"""Sample data. Every person and business in it is invented.

A module defines `seed_once()`, which runs on a database that it has not yet filled, and optionally
`refresh()`, which runs at every start. `DEPENDENCIES` names the modules that must run before it.
"""

from graphlib import TopologicalSorter

from sqlalchemy import text

from haulpost.extensions import db
from haulpost.utils.modules import import_submodules


def run_seeds() -> None:
    modules = {module.__name__.split(".")[-1]: module for module in import_submodules(__name__)}
    dependencies = {name: getattr(module, "DEPENDENCIES", []) for name, module in modules.items()}
    db.session.execute(text("CREATE SCHEMA IF NOT EXISTS dev"))
    db.session.execute(text("CREATE TABLE IF NOT EXISTS dev.seeds (name text PRIMARY KEY)"))
    seeded_names = set(db.session.scalars(text("SELECT name FROM dev.seeds")))
    for name in TopologicalSorter(dependencies).static_order():
        if name not in seeded_names:
            print(f"Seeding sample {name}")
            modules[name].seed_once()
            db.session.execute(text("INSERT INTO dev.seeds VALUES (:name)"), {"name": name})
        if hasattr(modules[name], "refresh"):
            modules[name].refresh()
        db.session.commit()
