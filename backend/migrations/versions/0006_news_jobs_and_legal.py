"""Create news, jobs and legal requests, with the first news sources."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

NEWS_SOURCES = {
    "FreightWaves": "https://www.freightwaves.com/feed",
    "Transport Topics": "https://www.ttnews.com/rss.xml",
    "Land Line": "https://landline.media/feed/",
    "CDLLife": "https://cdllife.com/feed/",
    "The Trucker": "https://www.thetrucker.com/feed/",
    "Heavy Duty Trucking": "https://www.truckinginfo.com/rss",
    "Trucking Dive": "https://www.truckingdive.com/feeds/news/",
}


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("employer", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "job_type",
            sa.Enum(
                "otr",
                "regional",
                "local",
                "dedicated",
                "owner_operator",
                name="jobtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("min_experience_years", sa.Integer(), nullable=False),
        sa.Column("required_endorsements", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("pay_text", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("apply_url", sa.Text(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_terms", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_job_type_posted_at_id"), "jobs", ["job_type", "posted_at", "id"], unique=False
    )
    op.create_index(op.f("ix_jobs_posted_at_id"), "jobs", ["posted_at", "id"], unique=False)
    op.create_index(
        op.f("ix_jobs_search_terms"), "jobs", ["search_terms"], unique=False, postgresql_using="gin"
    )
    op.create_table(
        "news_sources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("feed_url", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("last_fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_fetch_result",
            sa.Enum(
                "ok",
                "timeout",
                "unreachable",
                "http_error",
                "too_large",
                "not_a_feed",
                "private_address",
                name="fetchresult",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_sources")),
        sa.UniqueConstraint("feed_url", name=op.f("uq_news_sources_feed_url")),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("url_hash", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["news_sources.id"],
            name=op.f("fk_articles_source_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
        sa.UniqueConstraint("url_hash", name=op.f("uq_articles_url_hash")),
    )
    op.create_index(
        op.f("ix_articles_published_at_id"), "articles", ["published_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_articles_source_id_published_at_id"),
        "articles",
        ["source_id", "published_at", "id"],
        unique=False,
    )
    op.create_table(
        "legal_inquiries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("provider_name", sa.Text(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "ticket",
                "license",
                "accident",
                "inspection",
                "pay",
                "other",
                name="legaltopic",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "sent", "failed", name="deliverystatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"],
            ["locations.id"],
            name=op.f("fk_legal_inquiries_location_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_legal_inquiries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_legal_inquiries")),
    )
    op.create_index(
        op.f("ix_legal_inquiries_location_id"), "legal_inquiries", ["location_id"], unique=False
    )
    op.create_index(
        op.f("ix_legal_inquiries_user_id_created_at_id"),
        "legal_inquiries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "saved_jobs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_saved_jobs_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "job_id", name=op.f("pk_saved_jobs")),
    )
    op.create_index(op.f("ix_saved_jobs_job_id"), "saved_jobs", ["job_id"], unique=False)
    insert_source = sa.text(
        "INSERT INTO news_sources (id, name, feed_url, active) "
        "VALUES (gen_random_uuid(), :name, :feed_url, true)"
    )
    for name, feed_url in NEWS_SOURCES.items():
        op.execute(insert_source.bindparams(name=name, feed_url=feed_url))


def downgrade() -> None:
    op.drop_index(op.f("ix_saved_jobs_job_id"), table_name="saved_jobs")
    op.drop_table("saved_jobs")
    op.drop_index(op.f("ix_legal_inquiries_user_id_created_at_id"), table_name="legal_inquiries")
    op.drop_index(op.f("ix_legal_inquiries_location_id"), table_name="legal_inquiries")
    op.drop_table("legal_inquiries")
    op.drop_index(op.f("ix_articles_source_id_published_at_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_published_at_id"), table_name="articles")
    op.drop_table("articles")
    op.drop_table("news_sources")
    op.drop_index(op.f("ix_jobs_search_terms"), table_name="jobs", postgresql_using="gin")
    op.drop_index(op.f("ix_jobs_posted_at_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_job_type_posted_at_id"), table_name="jobs")
    op.drop_table("jobs")
