import uuid
from enum import StrEnum
from typing import Any

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from haulpost.models.accounts import User
from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId, define_point_column


class Topic(StrEnum):
    ROAD_CONDITIONS = "road_conditions"
    QUESTION = "question"
    TIP = "tip"


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "topic", "created_at", "id"),
        Index(None, "text", postgresql_using="gin", postgresql_ops={"text": "gin_trgm_ops"}),
        Index(
            None,
            "point",
            "created_at",
            postgresql_using="gist",
            postgresql_where=text("point IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    author_id: Mapped[UserId]
    text: Mapped[str]
    topic: Mapped[Topic | None]
    # {id, width, height} of each Photo, so that a feed page needs no second query.
    photos: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    # The center of a grid cell, never an exact position. Other drivers see only `town`.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    point: Mapped[Any | None] = define_point_column()
    town: Mapped[str | None]
    like_count: Mapped[int] = mapped_column(default=0)
    comment_count: Mapped[int] = mapped_column(default=0)
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    post_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    author_id: Mapped[UserId] = mapped_column(index=True)
    text: Mapped[str]
    created_at: Mapped[CreatedAt]

    author: Mapped[User] = relationship(lazy="raise")


class Like(Base):
    __tablename__ = "likes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    post_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreatedAt]
