from pydantic import BaseModel

from milstolpe.core.enums import Locale
from milstolpe.core.schemas import EmailAddress, TextLine
from milstolpe.modules.schools.schemas import OpeningHours, PhoneNumber


class SchoolInput(BaseModel):
    name: TextLine
    town: TextLine
    address: TextLine
    phone: PhoneNumber
    email: EmailAddress
    opening_hours: OpeningHours = ""


class AdminInvitationInput(BaseModel):
    email: EmailAddress
    locale: Locale = Locale.SV
