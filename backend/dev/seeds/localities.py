from dev.sample_roads import add_depot_locality
from haulpost.importers.localities import import_localities


def seed_once() -> None:
    import_localities()
    add_depot_locality()
