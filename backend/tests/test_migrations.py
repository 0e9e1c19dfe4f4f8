from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import text

from haulpost import MIGRATIONS_DIRECTORY
from haulpost.extensions import db


def test_migrations_produce_the_schema_of_the_models(app_context):
    def is_model_table(name, kind, parent_names):
        return kind != "table" or name in db.metadata.tables

    context = MigrationContext.configure(
        db.session.connection(), opts={"include_name": is_model_table}
    )

    assert compare_metadata(context, db.metadata) == []


def test_migrations_have_one_head():
    assert len(ScriptDirectory(MIGRATIONS_DIRECTORY).get_heads()) == 1


def test_every_foreign_key_is_the_first_column_of_an_index(app_context):
    """Otherwise each deletion of a referenced row reads the whole referencing table."""
    unindexed_keys = text("""
        SELECT conname FROM pg_constraint
        WHERE contype = 'f' AND conname LIKE 'fk_%' AND NOT EXISTS (
            SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1]
        )
    """)

    assert db.session.scalars(unindexed_keys).all() == []
