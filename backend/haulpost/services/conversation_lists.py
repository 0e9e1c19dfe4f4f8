"""A driver's conversations, with the last message and the unread count of each."""

from typing import Any

from sqlalchemy import Select, and_, case, func, or_, select, true
from sqlalchemy.orm import Bundle

from haulpost.extensions import db
from haulpost.models.accounts import User
from haulpost.models.conversations import Conversation, ConversationMember, Message
from haulpost.schemas.common import PageQuery
from haulpost.schemas.conversations import ConversationPage
from haulpost.schemas.notifications import UnreadCountResponse
from haulpost.services.keyset_query import KeysetQuery
from haulpost.services.visibility import (
    VIEWER_ID,
    build_visibility_condition,
    bundle_driver_columns,
)

MAX_UNREAD_COUNT = 100
PREVIEW_LENGTH = 120


def _select_visible_messages(
    thread: Any, first_sequence: Any, *columns: Any
) -> Select[*tuple[Any, ...]]:
    """The messages of the row `thread` after `first_sequence`, newest first."""
    return (
        select(*columns)
        .select_from(Message)
        .join(User, User.id == Message.sender_id)
        .where(Message.conversation_id == thread.c.id, Message.sequence > first_sequence)
        .where(build_visibility_condition(VIEWER_ID))
        .order_by(Message.sequence.desc())
        .correlate(thread)
    )


def _count_unread_messages(thread: Any) -> Any:
    unread = _select_visible_messages(thread, thread.c.last_read_sequence, Message.sequence)
    count = select(func.count()).select_from(unread.limit(MAX_UNREAD_COUNT).subquery())
    return case(
        (thread.c.last_sequence > thread.c.last_read_sequence, count.scalar_subquery()), else_=0
    )


def _select_threads() -> Select[*tuple[Any, ...]]:
    """A direct conversation is listed from its first message on."""
    has_visible_peer = and_(Conversation.last_sequence > 0, build_visibility_condition(VIEWER_ID))
    return (
        select(
            *Conversation.__table__.columns,
            ConversationMember.peer_id,
            ConversationMember.is_muted,
            ConversationMember.joined_sequence,
            ConversationMember.last_read_sequence,
        )
        .join(ConversationMember)
        .outerjoin(User, User.id == ConversationMember.peer_id)
        .where(ConversationMember.user_id == VIEWER_ID)
        .where(or_(ConversationMember.peer_id.is_(None), has_visible_peer))
    )


def _build_page_query() -> KeysetQuery:
    # Cut to one page first, so that only its conversations have their messages read.
    threads = KeysetQuery(_select_threads(), Conversation.last_activity_at, Conversation.id)
    thread = threads.statement.subquery()
    preview_columns = (
        Message.type,
        func.left(Message.body, PREVIEW_LENGTH).label("body"),
        Message.sender_id,
        User.display_name.label("sender_name"),
        Message.sent_at,
    )
    last_message = (
        _select_visible_messages(thread, thread.c.joined_sequence, *preview_columns)
        .limit(1)
        .lateral()
    )
    statement = (
        select(
            *thread.c,
            _count_unread_messages(thread).label("unread_count"),
            Bundle("last_message", *last_message.c),
            bundle_driver_columns("peer"),
        )
        .select_from(thread)
        .outerjoin(last_message, true())
        .outerjoin(User, User.id == thread.c.peer_id)
    )
    return KeysetQuery(statement, thread.c.last_activity_at, thread.c.id)


def _build_unread_statement() -> Select[*tuple[Any, ...]]:
    thread = (
        _select_threads()
        .where(~ConversationMember.is_muted)
        .where(Conversation.last_sequence > ConversationMember.last_read_sequence)
        .subquery()
    )
    return select(func.coalesce(func.sum(_count_unread_messages(thread)), 0)).select_from(thread)


CONVERSATION_PAGE = _build_page_query()
TOTAL_UNREAD_COUNT = _build_unread_statement()


def list_conversations(viewer: User, query: PageQuery) -> ConversationPage:
    page = CONVERSATION_PAGE.load_page(query, viewer_id=viewer.id)
    for item in page["items"]:
        item["peer"] = item["peer"] if item["peer_id"] else None
        item["last_message"] = item["last_message"] if item["last_message"].sent_at else None
    return ConversationPage.model_validate(page)


def count_unread_messages(viewer: User) -> UnreadCountResponse:
    count = db.session.scalars(TOTAL_UNREAD_COUNT, {"viewer_id": viewer.id}).one()
    return UnreadCountResponse(unread_count=count)
