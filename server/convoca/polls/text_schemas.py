from typing import Annotated

from pydantic import Field

from convoca.core.schemas import MultiLine, RequestModel, ResponseModel, SingleLine
from convoca.core.text import build_comparison_key
from convoca.polls.options import MAX_OPTION_COUNT, OptionContent, PollOption
from convoca.texts.schemas import TranslationRequest, TranslationResponse

Question = Annotated[SingleLine, Field(min_length=1, max_length=200)]
Description = Annotated[str, Field(max_length=5000)]


class OptionTranslationRequest(RequestModel):
    label: SingleLine = Field(default="", max_length=120)
    description: MultiLine = Field(default="", max_length=1000)


class PollTranslationRequest(TranslationRequest):
    """Readers get the original of an empty description or label."""

    question: Question
    description: Description = ""
    options: list[OptionTranslationRequest] = Field(
        default_factory=list,
        max_length=MAX_OPTION_COUNT,
        description="Empty, or one for each of the poll's options, in their order.",
    )

    def check_options(self, originals: list[OptionContent]) -> None:
        if not any(option.label or option.description for option in self.options):
            self.options = []
            return
        if len(self.options) != len(originals) or any(option.is_slot for option in originals):
            raise ValueError("a translation needs one label per option, and none for a slot")
        keys = {
            build_comparison_key(option.label or original.label)
            for option, original in zip(self.options, originals, strict=True)
        }
        if len(keys) < len(originals):
            raise ValueError("translated options must be distinct")


class OptionTranslation(ResponseModel):
    label: str
    description: str


class PollTranslation(TranslationResponse):
    question: str
    description: str
    options: list[OptionTranslation]


class PollTextResponse(ResponseModel):
    question: str
    description: str
    options: list[PollOption]
