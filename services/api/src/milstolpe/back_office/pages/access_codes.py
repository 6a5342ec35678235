from datetime import date, datetime
from itertools import pairwise

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import Request
from starlette.responses import Response
from starlette_admin import route

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.pages.base import Page
from milstolpe.core.clock import STOCKHOLM, combine_local_time, get_now, get_today
from milstolpe.core.search import match_search_terms
from milstolpe.modules.grants.models import AccessGrant
from milstolpe.modules.schools.models import School


def list_month_boundaries(year: int) -> list[datetime]:
    """Return the 13 instants that delimit the months of `year` in Swedish time."""
    first_days = [*(date(year, month, 1) for month in range(1, 13)), date(year + 1, 1, 1)]
    return [combine_local_time(day) for day in first_days]


async def count_codes(
    db_session: AsyncSession, *, year: int, search: str
) -> dict[School, list[int]]:
    """Return each school's codes per month, followed by the year's issued, redeemed and revoked."""
    boundaries = list_month_boundaries(year)
    month_counts = [
        func.count().filter(AccessGrant.created_at >= start, AccessGrant.created_at < end)
        for start, end in pairwise(boundaries)
    ]
    year_counts = [
        func.count(),
        func.count(AccessGrant.redeemed_at),
        func.count(AccessGrant.revoked_at),
    ]
    rows = await db_session.execute(
        select(School, *month_counts, *year_counts)
        .join(AccessGrant, AccessGrant.issued_by_school_id == School.id)
        .where(
            AccessGrant.created_at >= boundaries[0],
            AccessGrant.created_at < boundaries[-1],
            match_search_terms(School.search_text, search),
        )
        .group_by(School.id)
        .order_by(School.sort_key)
    )
    return {school: counts for school, *counts in rows}


async def list_years(db_session: AsyncSession) -> list[int]:
    """Return the years from the current one back to that of the first code."""
    first_instant = await db_session.scalar(select(func.min(AccessGrant.created_at))) or get_now()
    return list(range(get_today().year, first_instant.astimezone(STOCKHOLM).year - 1, -1))


class AccessCodePage(Page):
    menu_label = "Access codes"
    icon = "fa-solid fa-ticket"
    path = "/access-codes"
    route_name = "access-codes"

    @route("")
    async def index(self, request: Request) -> Response:
        db_session = get_db_session(request)
        years = await list_years(db_session)
        year_by_text = {str(year): year for year in years}
        year = year_by_text.get(request.query_params.get("year", ""), get_today().year)
        search = request.query_params.get("q", "")
        counts_by_school = await count_codes(db_session, year=year, search=search)
        return self.render_template(
            request,
            "pages/access_codes.html",
            years=years,
            year=year,
            search=search,
            counts_by_school=counts_by_school,
            totals=[sum(column) for column in zip(*counts_by_school.values(), strict=True)],
        )
