from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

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
