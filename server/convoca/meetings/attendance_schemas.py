from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.models.meetings import ProxyStatus
from convoca.polls.paper.schemas import VoterName


class CheckInRequest(RequestModel):
    code: str = Field(min_length=1, max_length=40)


class ProxyRequest(RequestModel):
    holder_id: UUID | None = Field(
        default=None, description="A voter id. From an organizer, it records a signed form."
    )
    holder_user_id: UUID | None = Field(
        default=None, description="The holder's account, which is asked to accept."
    )

    @model_validator(mode="after")
    def require_one_holder(self) -> Self:
        if (self.holder_id is None) == (self.holder_user_id is None):
            raise ValueError("exactly one of holderId and holderUserId must be set")
        return self


class AttendanceCounts(ResponseModel):
    """The current counts. After the end, they cover every voter who took part at some time."""

    present_count: int = Field(description="Excludes proxyCount.")
    proxy_count: int
    eligible_count: int
    quorum_reached: bool | None = Field(description="Null if the meeting has no quorum.")
    without_account_count: int = Field(description="The counted votes that no account can cast.")


class ProxySummary(ResponseModel):
    holder: VoterName
    status: ProxyStatus


class ParticipantResponse(VoterName):
    voter_id: UUID = Field(description="A user id with electorate=members, else a roster entry id.")
    sub_community_name: str | None = None
    has_account: bool
    is_voter: bool
    can_become_voter: bool = Field(description="They can take over their household's vote.")
    is_present: bool
    presence_changed_at: datetime | None
    proxy: ProxySummary | None
    is_represented: bool


class HeldProxy(VoterName):
    voter_id: UUID
    status: ProxyStatus
    is_represented: bool = Field(description="Whether the proxy counts at this moment.")


class OwnAttendance(ResponseModel):
    participation: ParticipantResponse | None = Field(
        description="The viewer's. Null after the end, or if the roster does not list them."
    )
    held_proxies: list[HeldProxy]
