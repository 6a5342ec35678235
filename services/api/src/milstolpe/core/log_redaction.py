"""Keeps the WebSocket's `?token=` out of uvicorn's logs."""

import logging
import re

TOKEN_PARAMETER_PATTERN = re.compile(r"(?<=[?&]token=)[^&\s]+")


def redact_token(value: object) -> object:
    return TOKEN_PARAMETER_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value


def redact_log_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(redact_token(argument) for argument in record.args)
    return True


def install_log_redaction() -> None:
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_log_record)
