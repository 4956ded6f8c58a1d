from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.core.text import normalize_code, normalize_email
from convoca.models.users import Language
from convoca.users.schemas import Profile


def reject_encoded_word(email: str) -> str:
    # The To header decodes RFC 2047 encoded words, which would select another recipient.
    if "=?" in email:
        raise ValueError('must not contain "=?"')
    return email


EmailAddress = Annotated[
    EmailStr,
    BeforeValidator(lambda value: normalize_email(value) if isinstance(value, str) else value),
    AfterValidator(reject_encoded_word),
]


class CodeRequest(RequestModel):
    email: EmailAddress
    locale: Language | None = Field(
        default=None, description="Language of the e-mail. Defaults to the account's language."
    )


class CodeRequestResponse(ResponseModel):
    expires_in_seconds: int


class CodeVerification(RequestModel):
    email: EmailAddress
    code: Annotated[str, Field(max_length=40), AfterValidator(normalize_code)]


class SignInResponse(ResponseModel):
    token: str
    user: Profile
