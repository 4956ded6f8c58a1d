from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.polls import Poll
from convoca.models.users import Language
from convoca.polls.options import OPTIONS_ADAPTER, OptionContent
from convoca.polls.schemas import PollUpdate
from convoca.texts.editing import apply_translations, restore_original_fields


def restore_original_wording(poll: Poll, request: PollUpdate, language: Language | None) -> None:
    """Extend `restore_original_fields` to the labels of the options."""
    restore_original_fields(poll, request, language)
    if request.translations is not None:
        return
    original_options = OPTIONS_ADAPTER.validate_python(poll.options)
    translated_options = OPTIONS_ADAPTER.validate_python(poll.get_text(language).options)
    original_labels = {
        translated.label: original.label
        for translated, original in zip(translated_options, original_options, strict=True)
    }
    for option in request.options:
        option.label = original_labels.get(option.label, option.label)


def list_option_texts(options: list[OptionContent]) -> list[tuple[str, str]]:
    texts = [(option.label, option.description) for option in options]
    return [text for text in texts if any(text)]


def has_new_wording(poll: Poll, request: PollUpdate) -> bool:
    # Normalized like those of the request, because a stored label can predate that rule.
    stored_options = [OptionContent.model_validate(option) for option in poll.options]
    return (
        (request.question, request.description) != (poll.question, poll.description)
        or list_option_texts(request.options) != list_option_texts(stored_options)
        or request.changes_text_format(poll)
    )


def update_translations(poll: Poll, request: PollUpdate, *, is_original_changed: bool) -> None:
    """An outdated translation is not locked, because no voter has been shown it."""
    previous_translations = poll.translations
    apply_translations(poll, request, is_original_changed=is_original_changed)

    if any(poll.translations.get(key) != text for key, text in previous_translations.items()):
        if poll.has_ballots:
            raise ConflictError(
                ErrorCode.POLL_LOCKED, "after the first ballot, translations can only be added"
            )
        poll.revision += 1
    if poll.has_ballots:
        added_languages = poll.translations.keys() - previous_translations.keys()
        poll.late_translation_times = {
            **poll.late_translation_times,
            **dict.fromkeys(added_languages, get_current_time().isoformat()),
        }
