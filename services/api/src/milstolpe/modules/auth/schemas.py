from typing import Annotated

from pydantic import Field

from milstolpe.core.codes import EnteredCode
from milstolpe.core.schemas import WITHOUT_NUL_PATTERN, ApiModel, EmailAddress
from milstolpe.modules.users.schemas import UserCreate

# Unlike `Text`, a password keeps its surrounding spaces.
Password = Annotated[str, Field(min_length=1, max_length=256, pattern=WITHOUT_NUL_PATTERN)]
NewPassword = Annotated[Password, Field(min_length=8)]


class SignUpRequest(UserCreate):
    password: NewPassword


class SignInRequest(ApiModel):
    email: EmailAddress
    password: Password


class PasswordResetRequest(ApiModel):
    email: EmailAddress


class PasswordResetConfirmation(ApiModel):
    email: EmailAddress
    code: EnteredCode
    new_password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class TokenRead(ApiModel):
    token: str
