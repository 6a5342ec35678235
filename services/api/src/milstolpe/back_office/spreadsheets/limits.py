from milstolpe.back_office.spreadsheets.tables import InvalidFileError, Problem

MAX_ROW_COUNT = 30_000
MAX_FILE_MEGABYTES = 40
MAX_UNCOMPRESSED_MEGABYTES = 100


class FileTooLargeError(InvalidFileError):
    def __init__(self, limit: str) -> None:
        super().__init__(Problem(f"The file exceeds {limit}. Split it into smaller files."))
