from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select

from convoca.models.meetings import (
    AgendaItem,
    AgendaNote,
    AttendanceRecord,
    Meeting,
    MinutesCorrection,
    MinutesName,
    Participant,
)
from convoca.models.roster import RosterEntry
from convoca.models.users import User
from convoca.privacy.records import Sections

CORRECTIONS = select(
    MinutesCorrection.meeting_id, MinutesCorrection.text, MinutesCorrection.created_at
)


def select_participation_records(condition: ColumnElement[bool]) -> Sections:
    names = (AttendanceRecord.display_name, RosterEntry.display_name, User.display_name)
    return {
        "meetingParticipants": select(
            Participant.id,
            Participant.meeting_id,
            func.coalesce(*names).label("display_name"),
            func.coalesce(AttendanceRecord.household, RosterEntry.household).label("household"),
            Participant.is_present,
            Participant.presence_changed_at,
            Participant.proxy_status,
            func.coalesce(AttendanceRecord.holder_id, Participant.holder_id).label("holder_id"),
            AttendanceRecord.role.label("recorded_role"),
        )
        .select_from(Participant)
        .outerjoin(AttendanceRecord, AttendanceRecord.participant_id == Participant.id)
        .outerjoin(RosterEntry, RosterEntry.id == Participant.roster_entry_id)
        .outerjoin(User, User.id == func.coalesce(Participant.user_id, AttendanceRecord.account_id))
        .where(condition)
    }


def select_meeting_records(community_ids: list[UUID]) -> Sections:
    is_in_community = Meeting.community_id.in_(community_ids)
    meeting_ids = select(Meeting.id).where(is_in_community)
    return {
        "meetings": select(
            Meeting.id,
            Meeting.event_id,
            Meeting.title,
            Meeting.location,
            Meeting.status,
            Meeting.electorate,
            Meeting.quorum_count,
            Meeting.max_proxies_per_holder,
            Meeting.notice_id,
            func.coalesce(MinutesName.display_name, User.display_name).label("chair_name"),
            Meeting.started_at,
            Meeting.ended_at,
            Meeting.finalized_at,
            Meeting.eligible_count,
            Meeting.present_count,
            Meeting.proxy_count,
            Meeting.peak_voter_count,
        )
        .outerjoin(User, User.id == Meeting.chair_id)
        .outerjoin(
            MinutesName, (MinutesName.meeting_id == Meeting.id) & (MinutesName.user_id == User.id)
        )
        .where(is_in_community),
        "agendaItems": select(
            AgendaItem.id, AgendaItem.meeting_id, AgendaItem.title, AgendaItem.body
        )
        .where(AgendaItem.meeting_id.in_(meeting_ids))
        .order_by(AgendaItem.meeting_id, AgendaItem.position),
        "agendaNotes": select(AgendaNote.item_id, AgendaNote.text, AgendaNote.created_at)
        .join(AgendaItem)
        .where(AgendaItem.meeting_id.in_(meeting_ids))
        .order_by(AgendaNote.created_at),
        "minutesCorrections": CORRECTIONS.where(MinutesCorrection.meeting_id.in_(meeting_ids)),
        **select_participation_records(Participant.meeting_id.in_(meeting_ids)),
    }


def select_personal_meeting_records(user_id: UUID) -> Sections:
    return {
        "chairedMeetings": select(Meeting.id, Meeting.started_at).filter_by(chair_id=user_id),
        "minutesCorrections": CORRECTIONS.filter_by(author_id=user_id),
        "minutesNames": select(MinutesName.meeting_id, MinutesName.display_name).filter_by(
            user_id=user_id
        ),
        **select_participation_records(or_(User.id == user_id, RosterEntry.user_id == user_id)),
    }
