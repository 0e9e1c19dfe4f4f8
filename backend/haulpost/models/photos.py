from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from haulpost.models.base import Base, CreatedAt, PrimaryKey, UserId


class PhotoPurpose(StrEnum):
    POST = "post"
    AVATAR = "avatar"
    MESSAGE = "message"
    LICENSE = "license"


class Photo(Base):
    """Its files are in media storage, in a directory named after the owner's id."""

    __tablename__ = "photos"
    __table_args__ = (
        Index("ix_photos_unattached", "created_at", postgresql_where=text("NOT is_attached")),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    purpose: Mapped[PhotoPurpose]
    width: Mapped[int]
    height: Mapped[int]
    # An upload that nothing uses is deleted after a while.
    is_attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
