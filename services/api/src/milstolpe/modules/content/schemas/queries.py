from pydantic import Field

from milstolpe.core.enums import Category, Locale
from milstolpe.core.schemas import ApiModel


class ContentQuery(ApiModel):
    category: Category | None = Field(default=None, description="Default: the caller's, or `car`.")
    locale: Locale | None = Field(default=None, description="Default: the caller's, or `sv`.")
