from starlette.requests import Request
from starlette.responses import Response

from milstolpe.back_office.context import get_db_session
from milstolpe.back_office.inputs.schools import AdminInvitationInput
from milstolpe.back_office.inputs.validation import InvalidInputError, normalize_input, parse_input
from milstolpe.back_office.pages.base import redirect_with_message
from milstolpe.core.errors import ConflictError
from milstolpe.modules.membership import invitation_service
from milstolpe.modules.users.models import Role


def get_school_path(request: Request) -> str:
    return f"/schools/detail?pk={request.path_params['school_id']}"


async def invite_admin(request: Request) -> Response:
    path = get_school_path(request)
    try:
        invitee = parse_input(AdminInvitationInput, normalize_input(dict(await request.form())))
        await invitation_service.send_invitation(
            get_db_session(request),
            school_id=request.path_params["school_id"],
            email=invitee.email,
            role=Role.SCHOOL_ADMIN,
            locale=invitee.locale,
        )
    except InvalidInputError as error:
        message = " ".join(["No invitation was sent.", *error.message_by_field.values()])
        return redirect_with_message(request, path, message, category="error")
    except ConflictError:
        message = "That address already belongs to the school’s staff."
        return redirect_with_message(request, path, message, category="error")
    return redirect_with_message(request, path, f"An invitation is on its way to {invitee.email}.")


async def revoke_invitation(request: Request) -> Response:
    db_session = get_db_session(request)
    invitation = await invitation_service.lock_invitation(
        db_session,
        school_id=request.path_params["school_id"],
        invitation_id=request.path_params["invitation_id"],
    )
    await db_session.delete(invitation)
    return redirect_with_message(request, get_school_path(request), "The invitation was revoked.")
