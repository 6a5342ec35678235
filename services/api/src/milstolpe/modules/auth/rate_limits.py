"""Limits per account are strict. Limits per address are high, because a classroom shares one."""

from datetime import timedelta
from uuid import UUID

from milstolpe.core.throttle import RateLimit

SHORT_WINDOW = timedelta(minutes=15)
LONG_WINDOW = timedelta(hours=1)


def build_sign_up_limits(client_address: str) -> list[RateLimit]:
    return [RateLimit(f"sign-up:{client_address}", max_count=500, window=LONG_WINDOW)]


def build_sign_in_limits(email: str, client_address: str) -> list[RateLimit]:
    """Failures from one address cannot reach the account's limit and lock its owner out."""
    return [
        RateLimit(f"sign-in:{email}:{client_address}", max_count=10, window=SHORT_WINDOW),
        RateLimit(f"sign-in:{email}", max_count=50, window=SHORT_WINDOW),
        RateLimit(f"sign-in:{client_address}", max_count=500, window=SHORT_WINDOW),
    ]


def build_password_confirmation_limits(user_id: UUID) -> list[RateLimit]:
    return [RateLimit(f"confirm-password:{user_id}", max_count=10, window=SHORT_WINDOW)]


def build_reset_request_limits(email: str, client_address: str) -> list[RateLimit]:
    return [
        RateLimit(f"request-reset:{email}", max_count=5, window=LONG_WINDOW),
        RateLimit(f"request-reset:{client_address}", max_count=200, window=LONG_WINDOW),
    ]


def build_reset_code_limits(email: str, client_address: str) -> list[RateLimit]:
    return [
        RateLimit(f"reset-code:{email}", max_count=5, window=SHORT_WINDOW),
        RateLimit(f"reset-code-daily:{email}", max_count=15, window=timedelta(days=1)),
        RateLimit(f"reset-code:{client_address}", max_count=200, window=LONG_WINDOW),
    ]
