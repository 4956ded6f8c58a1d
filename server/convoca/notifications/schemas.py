from datetime import datetime, time
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from convoca.core.schemas import RequestModel, ResponseModel, TimeZoneName
from convoca.models.notifications import (
    DevicePlatform,
    NotificationCategory,
    NotificationChannel,
    NotificationKind,
)
from convoca.notifications.kinds import RefType

MAX_UNREAD_COUNT = 100


class NotificationResponse(ResponseModel):
    id: UUID
    kind: NotificationKind
    category: NotificationCategory | None = Field(description="Null if no preference applies.")
    ref_type: RefType
    ref_id: UUID
    post_id: UUID | None
    item_count: int = Field(description="Above 1 for a batch, whose refId is its latest item's.")
    community_id: UUID
    community_name: str
    title: str = Field(description="Title of the target. Empty if the target has none.")
    author_name: str | None = Field(description="Author of the post that postId names.")
    task_titles: list[str] = Field(description="The recipient's tasks, in an event reminder.")
    created_at: datetime
    read_at: datetime | None


class UnreadCount(ResponseModel):
    count: int = Field(le=MAX_UNREAD_COUNT)


class PreferenceResponse(ResponseModel):
    category: NotificationCategory
    channel: NotificationChannel


class PreferenceUpdate(RequestModel):
    channel: NotificationChannel


class QuietWindow(RequestModel):
    quiet_start: time
    quiet_end: time
    time_zone: TimeZoneName

    @model_validator(mode="after")
    def require_distinct_local_times(self) -> Self:
        if self.quiet_start.tzinfo or self.quiet_end.tzinfo:
            raise ValueError("quietStart and quietEnd must not have a UTC offset")
        if self.quiet_start == self.quiet_end:
            raise ValueError("quietStart and quietEnd must differ")
        return self


class QuietHoursSetting(RequestModel):
    window: QuietWindow | None


class EmailAlertsSetting(RequestModel):
    is_enabled: bool


class DeviceTokenUpdate(RequestModel):
    token: str = Field(pattern=r"^[!-~]{1,1000}$")
    platform: DevicePlatform


class ReminderReach(ResponseModel):
    opted_out_count: int = Field(description="The reminder's recipients whose channel is off.")
