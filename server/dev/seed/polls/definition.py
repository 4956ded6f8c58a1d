from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime

from convoca.models.polls import PollKind
from convoca.models.users import Language
from convoca.polls.options import OptionContent
from convoca.polls.schemas import PollCreate
from convoca.polls.text_schemas import PollTranslationRequest
from dev.seed.clock import get_local_time
from dev.seed.communities import ELM_STREET, CommunitySeed
from dev.seed.ids import derive_id

# A single value, a tuple of option indexes, or a tuple with one value per option.
Vote = str | int | tuple[str | int, ...]


@dataclass(frozen=True)
class PollSeed:
    kind: PollKind
    question: str
    age_days: float
    closes_at: datetime
    vote_counts: Mapping[Vote, int]
    options: Sequence[OptionContent] = ()
    config: Mapping[str, object] = field(default_factory=dict)
    description: str = ""
    anonymous: bool = False
    quorum_percent: int | None = None
    opens_at: datetime | None = None
    community: CommunitySeed = ELM_STREET
    have_test_logins_voted: bool = True
    outcome: str | None = None
    translations: Mapping[Language, PollTranslationRequest] | None = None

    def build_request(self) -> PollCreate:
        return PollCreate.model_validate(
            {
                "id": derive_id(self.question),
                "kind": self.kind,
                "question": self.question,
                "description": self.description,
                "options": self.options,
                "config": self.config,
                "anonymous": self.anonymous,
                "quorum_percent": self.quorum_percent,
                "opens_at": self.opens_at,
                "closes_at": self.closes_at,
                "translations": self.translations,
            }
        )


def build_options(*labels: str) -> list[OptionContent]:
    return [OptionContent(label=label) for label in labels]


def build_slots(*day_offsets: int, start_hour: int, end_hour: int) -> list[OptionContent]:
    return [
        OptionContent(
            starts_at=get_local_time(offset, start_hour), ends_at=get_local_time(offset, end_hour)
        )
        for offset in day_offsets
    ]


def parse_feedback(text: str) -> dict[str, str]:
    """Parse "up", "down" or "up: comment"."""
    vote, _, comment = text.partition(": ")
    return {"vote": vote, "comment": comment}


def build_answer_fields(kind: PollKind, option_ids: list[str], vote: Vote) -> dict[str, object]:
    match kind, vote:
        case PollKind.YES_NO | PollKind.YES_NO_ABSTAIN, str(choice):
            return {"choice": choice}
        case PollKind.OPEN_TEXT, str(text):
            return {"text": text}
        case PollKind.LIKERT | PollKind.NUMERIC_ESTIMATE, int(value):
            return {"value": value}
        case PollKind.SINGLE_CHOICE, int(index):
            return {"option_id": option_ids[index]}
        case PollKind.MULTIPLE_CHOICE | PollKind.APPROVAL | PollKind.RANKED, tuple(indexes):
            return {"option_ids": [option_ids[int(index)] for index in indexes]}
        case PollKind.SCORING, tuple(values):
            return {"scores": dict(zip(option_ids, values, strict=True))}
        case PollKind.DATE, tuple(values):
            return {"availability": dict(zip(option_ids, values, strict=True))}
        case PollKind.BUDGET, tuple(values):
            return {"points": dict(zip(option_ids, values, strict=True))}
        case PollKind.FEATURE_FEEDBACK, tuple(values):
            feedback = [parse_feedback(str(value)) for value in values]
            return {"feedback": dict(zip(option_ids, feedback, strict=True))}
    raise ValueError(f"vote={vote!r} does not fit kind={kind}")
