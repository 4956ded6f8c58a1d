from enum import StrEnum, auto

from convoca.models.notifications import NotificationCategory, NotificationChannel, NotificationKind


class RefType(StrEnum):
    """What a notification's refId identifies, and therefore which screen it opens."""

    ANNOUNCEMENT = auto()
    POLL = auto()
    EVENT = auto()
    THREAD = auto()
    FILE = auto()
    MODERATION_ACTION = auto()
    COMMUNITY = auto()
    # The recipient's request to join the community that refId names.
    OWN_JOIN_REQUEST = auto()
    # A community's lists. Their refId is the id of the community.
    JOIN_REQUESTS = auto()
    REPORTS = auto()
    APPEALS = auto()


KINDS_BY_REF_TYPE = {
    RefType.ANNOUNCEMENT: [
        NotificationKind.ANNOUNCEMENT_PUBLISHED,
        NotificationKind.ANNOUNCEMENT_CHANGED,
        NotificationKind.ANNOUNCEMENT_REMINDER,
    ],
    RefType.POLL: [
        NotificationKind.POLL_OPENED,
        NotificationKind.POLL_REMINDER,
        NotificationKind.POLL_ADDENDUM_PUBLISHED,
        NotificationKind.POLL_COUNT_REQUESTED,
        NotificationKind.POLL_CLOSED,
        NotificationKind.POLL_CANCELLED,
        NotificationKind.POLL_OUTCOME_PUBLISHED,
    ],
    RefType.EVENT: [
        NotificationKind.EVENT_CREATED,
        NotificationKind.EVENT_CHANGED,
        NotificationKind.EVENT_CANCELLED,
        NotificationKind.EVENT_REMINDER,
        NotificationKind.SERIES_CHANGED,
        NotificationKind.SERIES_CANCELLED,
        NotificationKind.WAITLIST_PROMOTED,
        NotificationKind.RSVP_REQUESTED,
        NotificationKind.PROXY_REQUESTED,
        NotificationKind.PROXY_CONFIRMED,
        NotificationKind.PROXY_ENDED,
        NotificationKind.MINUTES_PUBLISHED,
    ],
    RefType.THREAD: [
        NotificationKind.THREAD_CREATED,
        NotificationKind.REPLY_POSTED,
        NotificationKind.MEMBER_MENTIONED,
    ],
    RefType.FILE: [NotificationKind.FILE_UPLOADED],
    RefType.COMMUNITY: [
        NotificationKind.JOIN_APPROVED,
        NotificationKind.ADDED_TO_SUB_COMMUNITY,
        NotificationKind.PROMOTED_TO_MODERATOR,
        NotificationKind.PROMOTED_TO_ORGANIZER,
        NotificationKind.APPOINTED_SUCCESSOR,
    ],
    RefType.OWN_JOIN_REQUEST: [NotificationKind.JOIN_DECLINED],
    RefType.JOIN_REQUESTS: [NotificationKind.JOIN_REQUESTED],
    RefType.REPORTS: [NotificationKind.REPORT_FILED, NotificationKind.CONTENT_AUTO_HIDDEN],
    RefType.APPEALS: [NotificationKind.APPEAL_FILED],
    RefType.MODERATION_ACTION: [
        NotificationKind.CONTENT_HIDDEN,
        NotificationKind.CONTENT_RESTORED,
        NotificationKind.MEMBER_MUTED,
        NotificationKind.MEMBER_UNMUTED,
        NotificationKind.APPEAL_UPHELD,
        NotificationKind.APPEAL_REVERSED,
    ],
}
REF_TYPES_BY_KIND = {
    kind: ref_type for ref_type, kinds in KINDS_BY_REF_TYPE.items() for kind in kinds
}
CATEGORIES_BY_REF_TYPE = {
    RefType.ANNOUNCEMENT: NotificationCategory.ANNOUNCEMENTS,
    RefType.POLL: NotificationCategory.POLLS,
    RefType.EVENT: NotificationCategory.EVENTS,
    RefType.THREAD: NotificationCategory.DISCUSSIONS,
    RefType.FILE: NotificationCategory.FILES,
    RefType.REPORTS: NotificationCategory.MODERATION,
    RefType.APPEALS: NotificationCategory.MODERATION,
    RefType.MODERATION_ACTION: NotificationCategory.MODERATION,
    # No preference applies to notifications about membership.
    RefType.COMMUNITY: None,
    RefType.OWN_JOIN_REQUEST: None,
    RefType.JOIN_REQUESTS: None,
}
# These arrive in bursts. A new item is added to the recipient's recent unread notification.
BATCHED_KINDS = {NotificationKind.FILE_UPLOADED, NotificationKind.JOIN_REQUESTED}
# These replace the recipient's unread notification about the same thread.
COLLAPSING_KINDS = {NotificationKind.REPLY_POSTED, NotificationKind.MEMBER_MENTIONED}
# Any member can cause these. A block does not stop what organizers publish.
BLOCKABLE_KINDS = {*KINDS_BY_REF_TYPE[RefType.THREAD], NotificationKind.FILE_UPLOADED}
IN_APP_ONLY_KINDS = {NotificationKind.THREAD_CREATED}


def get_category(kind: NotificationKind) -> NotificationCategory | None:
    return CATEGORIES_BY_REF_TYPE[REF_TYPES_BY_KIND[kind]]


def get_default_channel(category: NotificationCategory | None) -> NotificationChannel:
    if category is NotificationCategory.FILES:
        return NotificationChannel.INAPP
    return NotificationChannel.PUSH


def is_decision_about_recipient(kind: NotificationKind) -> bool:
    return REF_TYPES_BY_KIND[kind] is RefType.MODERATION_ACTION
