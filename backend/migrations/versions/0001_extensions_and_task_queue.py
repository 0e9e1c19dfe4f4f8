"""Create the extensions and the task queue."""

from importlib.resources import files

from alembic import op

revision = "0001"
down_revision = None

# Procrastinate's own migrations up to this file prefix. A later version needs a new revision.
LAST_PROCRASTINATE_MIGRATION = "03.12.00_99"


def upgrade() -> None:
    for extension in ("postgis", "pg_trgm", "btree_gist", "btree_gin"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    connection = op.get_bind().connection.driver_connection
    scripts = sorted(files("procrastinate.sql.migrations").iterdir(), key=lambda file: file.name)
    # A script may use an enum value that the one before it added, so each commits by itself.
    with op.get_context().autocommit_block():
        for script in scripts:
            if script.name.endswith(".sql") and script.name <= LAST_PROCRASTINATE_MIGRATION:
                connection.execute(script.read_text())


def downgrade() -> None:
    raise NotImplementedError("revision 0001 is the base: drop the database instead")
