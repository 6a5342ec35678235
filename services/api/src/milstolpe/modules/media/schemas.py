from milstolpe.core.schemas import ApiModel


class UploadRead(ApiModel):
    path: str
