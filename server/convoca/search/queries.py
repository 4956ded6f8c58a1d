"""One statement per result type. All select the columns of `Match`."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    case,
    cast,
    func,
    literal,
    null,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR, distinct_on

from convoca.announcements.queries import IS_PUBLISHED
from convoca.authorization.filters import match_ids
from convoca.core.clock import get_current_time
from convoca.core.formatted_text import TextFormat, convert_to_plain_text
from convoca.discussions.mentions import render_mentions
from convoca.discussions.read_state import IS_VISIBLE_POST
from convoca.models.announcements import Announcement
from convoca.models.discussions import Post, SubjectType, Thread
from convoca.models.events import Event, EventStatus
from convoca.models.files import Directory, File
from convoca.models.meetings import Meeting, MeetingStatus
from convoca.models.polls import Poll
from convoca.models.translations import Translatable
from convoca.models.users import Language
from convoca.search.schemas import SearchResultType
from convoca.search.words import SearchTerms, match_vector


class Match(NamedTuple):
    type: str
    id: UUID
    community_id: UUID
    title: str
    created_at: datetime
    location: str
    body: str
    text_format: str
    details: str | None
    post_id: UUID | None

    @property
    def text(self) -> str:
        """The plain texts other than `title`, from which the excerpt is taken."""
        body = convert_to_plain_text(self.body, TextFormat(self.text_format))
        return " · ".join(filter(None, [self.location, body, self.details]))


MatchSelect = Select[str, UUID, UUID, str, datetime | None, str, str, str, str, UUID]

NO_TEXT = literal("")
NO_POST_ID = cast(null(), Uuid())


def select_matches(
    result_type: SearchResultType,
    model: type[Announcement | Directory | Event | File | Meeting | Poll | Thread],
    *,
    title: SQLColumnExpression[str],
    created_at: SQLColumnExpression[datetime | None],
    location: SQLColumnExpression[str] = NO_TEXT,
    body: SQLColumnExpression[str] = NO_TEXT,
    details: SQLColumnExpression[str] = NO_TEXT,
    post_id: SQLColumnExpression[UUID] = NO_POST_ID,
) -> MatchSelect:
    text_format = model.text_format if issubclass(model, Translatable) else TextFormat.PLAIN
    return select(
        literal(result_type.value).label("type"),
        model.id,
        model.community_id,
        title.label("title"),
        created_at.label("created_at"),
        location.label("location"),
        body.label("body"),
        cast(text_format, Text).label("text_format"),
        details.label("details"),
        post_id.label("post_id"),
    )


def select_announcement_matches(terms: SearchTerms, language: Language | None) -> MatchSelect:
    attachment_names = select(File.name).where(
        File.announcement_id == Announcement.id,
        ~File.is_hidden,
        match_vector(File.search_vector, terms.every_word),
    )
    return select_matches(
        SearchResultType.ANNOUNCEMENT,
        Announcement,
        title=Announcement.translate_column(Announcement.title, language),
        created_at=Announcement.published_at,
        body=Announcement.translate_column(Announcement.body, language),
        details=attachment_names.limit(1).scalar_subquery(),
    ).where(
        IS_PUBLISHED,
        match_vector(Announcement.search_vector, terms.every_word) | attachment_names.exists(),
    )


def select_poll_matches(terms: SearchTerms, language: Language | None) -> MatchSelect:
    translated_options = func.jsonb_extract_path(Poll.translations, cast(language, Text), "options")
    options = func.coalesce(
        translated_options.op("||", return_type=JSONB)(Poll.options), Poll.options
    )
    option = func.jsonb_array_elements(options).column_valued()
    labels = select(func.string_agg(func.nullif(option.op("->>")("label"), ""), " · ", type_=Text))
    return select_matches(
        SearchResultType.POLL,
        Poll,
        title=Poll.translate_column(Poll.question, language),
        created_at=Poll.created_at,
        body=Poll.translate_column(Poll.description, language),
        details=labels.scalar_subquery(),
    ).where(match_vector(Poll.search_vector, terms.every_word))


def select_matching_event_ids(terms: SearchTerms, community_ids: list[UUID]) -> Select[UUID]:
    """Of a series, select only the next matching occurrence, or else the closest one."""
    now = get_current_time()
    series_key = func.coalesce(Event.series_id, Event.id)
    return (
        select(Event.id)
        .where(
            match_ids(Event.community_id, community_ids),
            match_vector(Event.search_vector, terms.every_word),
        )
        .ext(distinct_on(series_key))
        .order_by(
            series_key,
            Event.status == EventStatus.CANCELLED,
            Event.ends_at <= now,
            func.greatest(Event.starts_at - now, now - Event.starts_at),
        )
        .correlate(None)
    )


def select_event_matches(
    terms: SearchTerms, language: Language | None, community_ids: list[UUID]
) -> MatchSelect:
    return select_matches(
        SearchResultType.EVENT,
        Event,
        title=Event.translate_column(Event.title, language),
        created_at=Event.created_at,
        location=Event.translate_column(Event.location, language),
        body=Event.translate_column(Event.description, language),
    ).where(Event.id.in_(select_matching_event_ids(terms, community_ids)))


def select_minutes_matches(terms: SearchTerms) -> MatchSelect:
    return select_matches(
        SearchResultType.MINUTES,
        Meeting,
        title=Meeting.title,
        created_at=Meeting.finalized_at,
        body=Meeting.minutes_text,
    ).where(
        Meeting.status == MeetingStatus.FINAL, match_vector(Meeting.search_vector, terms.every_word)
    )


def select_file_matches(terms: SearchTerms) -> MatchSelect:
    return select_matches(
        SearchResultType.FILE, File, title=File.name, created_at=File.created_at
    ).where(
        File.directory_path.is_not(None),
        ~File.is_hidden,
        match_vector(File.search_vector, terms.every_word),
    )


def select_directory_matches(terms: SearchTerms) -> MatchSelect:
    return select_matches(
        SearchResultType.DIRECTORY,
        Directory,
        title=func.split_part(Directory.path, "/", -1),
        created_at=Directory.created_at,
    ).where(match_vector(Directory.search_vector, terms.every_word))


def select_thread_matches(
    terms: SearchTerms, language: Language | None, candidate_ids: set[UUID] | None
) -> MatchSelect:
    """Select the threads whose title and one post together contain every word.

    `candidate_ids`, if known, holds every thread that can match.
    """
    # The title of a poll's, event's or announcement's thread already matches through its subject.
    has_own_title = (Thread.subject_type == SubjectType.GENERAL) & ~Thread.is_title_hidden
    title_vector = case((has_own_title, Thread.search_vector), else_=cast("", TSVECTOR))
    title_and_post_vector = func.tsvector_concat(title_vector, Post.search_vector)
    first_match = (
        select(Post.id, Post.body)
        .where(IS_VISIBLE_POST, match_vector(title_and_post_vector, terms.every_word))
        .order_by(Post.sort_path)
        .limit(1)
        .lateral()
    )
    threads = select_matches(
        SearchResultType.THREAD,
        Thread,
        title=Thread.select_visible_title(language),
        created_at=Thread.created_at,
        body=render_mentions(first_match.c.body, language),
        post_id=first_match.c.id,
    ).join_from(Thread, first_match, true())
    if candidate_ids is None:
        return threads
    return threads.where(match_ids(Thread.id, candidate_ids))
