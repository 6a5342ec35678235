from typing import Annotated

from pydantic import AfterValidator, Field

from milstolpe.core.enums import Locale
from milstolpe.core.schemas import ApiModel, EmailAddress, Text, TextLine

DisplayName = Annotated[TextLine, Field(max_length=80)]

Username = Annotated[
    Text,
    Field(min_length=3, max_length=30, pattern=r"^[A-Za-zÅÄÖåäö0-9._-]+$"),
    AfterValidator(str.lower),
]


class UserCreate(ApiModel):
    email: EmailAddress
    display_name: DisplayName
    username: Username
    locale: Locale = Locale.SV
