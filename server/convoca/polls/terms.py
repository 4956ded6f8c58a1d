"""Compares a request's terms and schedule with those of a poll, and applies them."""

from collections.abc import Iterable
from secrets import token_urlsafe

from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, InvalidInputError
from convoca.models.polls import Poll, PollStatus
from convoca.polls.kinds.registry import CONFIG_ADAPTER
from convoca.polls.options import OptionContent, require_distinct_options
from convoca.polls.reminders import choose_reminder_time
from convoca.polls.schemas import PollContent, PollTerms

# Every ballot repeats the option ids, so their length sets the cost of a recount.
OPTION_ID_BYTES = 6


def list_option_wordings(options: Iterable[OptionContent]) -> list[dict[str, object]]:
    return [option.model_dump(exclude={"translation_key"}) for option in options]


def has_same_terms(poll: Poll, terms: PollTerms) -> bool:
    stored_options = map(OptionContent.model_validate, poll.options)
    other_names = PollTerms.model_fields.keys() - {"options", "config"}
    return (
        list_option_wordings(terms.options) == list_option_wordings(stored_options)
        and terms.config == CONFIG_ADAPTER.validate_python(poll.config)
        and all(getattr(terms, name) == getattr(poll, name) for name in other_names)
    )


def require_same_voting_rights(poll: Poll, terms: PollTerms) -> None:
    is_changed = (poll.electorate, poll.paper_ballots) != (terms.electorate, terms.paper_ballots)
    if is_changed and poll.status is not PollStatus.DRAFT:
        raise ConflictError(
            ErrorCode.ELECTORATE_FROZEN,
            "electorate and paperBallots cannot change after the opening",
        )


def apply_terms(poll: Poll, terms: PollTerms) -> None:
    # Not a validator of the request, which also repeats the options that a ballot has locked.
    require_distinct_options(terms.options)
    poll.kind = terms.kind
    poll.question = terms.question
    poll.options = [
        {"id": token_urlsafe(OPTION_ID_BYTES), **option.model_dump(mode="json", exclude_none=True)}
        for option in terms.options
    ]
    poll.config = terms.config.model_dump(mode="json")
    poll.electorate = terms.electorate
    poll.quorum_percent = terms.quorum_percent
    poll.quorum_count = terms.quorum_count
    poll.paper_ballots = terms.paper_ballots
    poll.anonymous = terms.anonymous
    poll.live_results = terms.live_results


def apply_description_and_schedule(poll: Poll, content: PollContent) -> None:
    now = get_current_time()
    is_draft = poll.status is PollStatus.DRAFT
    if is_draft:
        poll.opens_at = max(now, content.opens_at or now)
    elif content.opens_at and content.opens_at > now:
        raise InvalidInputError(
            ErrorCode.INVALID_SCHEDULE, "opensAt cannot be postponed after the poll has opened"
        )
    if content.closes_at <= max(now, poll.opens_at):
        raise InvalidInputError(
            ErrorCode.INVALID_SCHEDULE, "closesAt must be in the future and after opensAt"
        )
    # An earlier closesAt would be an early close that does not record who made it.
    if not is_draft and poll.has_ballots and content.closes_at < poll.closes_at:
        raise InvalidInputError(
            ErrorCode.INVALID_SCHEDULE, "after the first ballot, closesAt can only move later"
        )

    poll.closes_at = content.closes_at
    if is_draft or poll.remind_at is not None:
        poll.remind_at = choose_reminder_time(poll.opens_at, poll.closes_at)
    poll.description = content.description
