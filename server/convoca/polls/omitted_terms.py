"""A client of API version 1 omits the terms that it predates. Its edit must not reset them."""

from pydantic import ValidationError

from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.core.text import build_comparison_key
from convoca.models.polls import Poll
from convoca.polls.kinds.registry import CONFIG_ADAPTER
from convoca.polls.options import OPTIONS_ADAPTER
from convoca.polls.schemas import PollTerms

VERSION_2_CONFIG_FIELDS = {"seat_count", "threshold_base"}
VERSION_2_OPTION_FIELDS = {"description", "translation_key"}


def restore_omitted_config(poll: Poll, terms: PollTerms) -> None:
    omitted_names = type(terms.config).model_fields.keys() - terms.config.model_fields_set
    stored_values = CONFIG_ADAPTER.validate_python(poll.config).model_dump(
        include=omitted_names & VERSION_2_CONFIG_FIELDS
    )
    terms.config = terms.config.model_copy(update=stored_values)


def restore_omitted_option_fields(poll: Poll, terms: PollTerms) -> None:
    # An index would give a candidate another's statement after an option is removed or replaced.
    stored_options = {
        build_comparison_key(option.label): option
        for option in OPTIONS_ADAPTER.validate_python(poll.options)
        if option.label
    }
    for option in terms.options:
        if stored_option := stored_options.get(build_comparison_key(option.label)):
            for name in VERSION_2_OPTION_FIELDS - option.model_fields_set:
                setattr(option, name, getattr(stored_option, name))


def require_valid_terms(terms: PollTerms) -> None:
    try:
        PollTerms.model_validate(terms.model_dump())
    except ValidationError as error:
        raise InvalidInputError(ErrorCode.INVALID_INPUT, error.errors()[0]["msg"]) from error


def restore_omitted_terms(poll: Poll, terms: PollTerms) -> None:
    if "electorate" not in terms.model_fields_set:
        terms.electorate = poll.electorate
    if "quorum_count" not in terms.model_fields_set and terms.quorum_percent is None:
        terms.quorum_count = poll.quorum_count
    if "paper_ballots" not in terms.model_fields_set and poll.paper_ballots:
        terms.paper_ballots = terms.anonymous = True
        terms.live_results = False
    restore_omitted_config(poll, terms)
    restore_omitted_option_fields(poll, terms)
    require_valid_terms(terms)
