from typing import Generic, TypeVar

from pydantic import Field

from convoca.core.formatted_text import TextFormat
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.models.translations import Translatable
from convoca.models.users import Language


class TranslationRequest(RequestModel):
    matches_original: bool | None = Field(
        default=None,
        exclude=True,
        description="Whether it translates the original of this request. If omitted, a changed "
        "translation does, and an unchanged one becomes outdated when the original changes.",
    )


class TranslationResponse(ResponseModel):
    is_outdated: bool = Field(description="If true, its readers get the original.")


TranslationRequestT = TypeVar("TranslationRequestT", bound=TranslationRequest)
TranslationResponseT = TypeVar("TranslationResponseT", bound=TranslationResponse)
TextT = TypeVar("TextT", bound=ResponseModel)


class TranslatableRequest(RequestModel, Generic[TranslationRequestT]):
    text_format: TextFormat | None = Field(
        default=None, description="If omitted, a new item is Markdown and an edit keeps the format."
    )
    translations: dict[Language, TranslationRequestT | None] | None = Field(
        default=None, description="An edit keeps a language that is omitted. Null removes it."
    )

    def changes_text_format(self, item: Translatable) -> bool:
        return self.text_format not in (None, item.text_format)


class TranslatableDetail(ResponseModel, Generic[TextT, TranslationResponseT]):
    text_format: TextFormat
    translation_language: Language | None = Field(
        description="The viewer's language, if the item's text fields hold a translation."
    )
    original: TextT | None = Field(description="Null if the item's text fields hold the original.")
    translations: dict[Language, TranslationResponseT]


class LanguageUsage(ResponseModel):
    language: Language
    member_count: int


def build_translation_responses(
    item: Translatable, model: type[TranslationResponseT]
) -> dict[Language, TranslationResponseT]:
    return {
        Language(language): model.model_validate(
            {**text, "is_outdated": language in item.outdated_translations}
        )
        for language, text in (item.translations | item.outdated_translations).items()
    }
