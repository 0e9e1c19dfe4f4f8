import uuid
from datetime import datetime

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.accounts import JobType
from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        Index(None, "posted_at", "id"),
        Index(None, "job_type", "posted_at", "id"),
        Index(None, "search_terms", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    employer: Mapped[str]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    job_type: Mapped[JobType]
    min_experience_years: Mapped[int]
    required_endorsements: Mapped[list[str]] = mapped_column(ARRAY(Text))
    pay_text: Mapped[str]
    region: Mapped[str]
    apply_url: Mapped[str]
    posted_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # See services/job_search.py.
    search_terms: Mapped[list[str]] = mapped_column(ARRAY(Text), deferred=True)


class SavedJob(Base):
    __tablename__ = "saved_jobs"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    job_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("jobs.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]
