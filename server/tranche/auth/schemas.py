import re
from typing import Annotated, Any

from pydantic import BeforeValidator, Field, SecretStr, StringConstraints

from tranche.core.schemas import Email, RequestModel, ResponseModel
from tranche.workspaces.schemas import MAX_PASSWORD_LENGTH, Profile


def remove_code_separators(value: Any) -> Any:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


class CodeRequest(RequestModel):
    email: Email


class CodeSent(ResponseModel):
    expires_in_seconds: int
    resend_in_seconds: int


class CodeVerification(RequestModel):
    email: Email
    code: Annotated[
        str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)
    ]


class PasswordSignIn(RequestModel):
    email: Email
    password: SecretStr = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class SignOutRequest(RequestModel):
    refresh_token: str = Field(max_length=1000)


class RefreshRequest(SignOutRequest):
    is_background: bool = Field(
        default=False, description="A background refresh does not restart the 30 idle days."
    )


class Session(Profile):
    access_token: str
    refresh_token: str
