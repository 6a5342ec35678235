"""Plain Starlette routes that render no page: files, searches and small actions."""

from starlette.routing import Route

from milstolpe.back_office.routes import blocks, files, invitations, lookups

ROUTES = (
    Route("/blocks/{block_id:uuid}/move-up", blocks.move_block_up, methods=["POST"]),
    Route("/blocks/{block_id:uuid}/move-down", blocks.move_block_down, methods=["POST"]),
    Route("/blocks/{block_id:uuid}/delete", blocks.delete_block, methods=["POST"]),
    Route("/files/media/{collection}/{file_name}", files.get_media_file),
    Route("/fonts/{font_name}.ttf", files.get_font),
    Route("/lookups/{source}", lookups.search_options),
    Route("/schools/{school_id:uuid}/invitations", invitations.invite_admin, methods=["POST"]),
    Route(
        "/schools/{school_id:uuid}/invitations/{invitation_id:uuid}/revoke",
        invitations.revoke_invitation,
        methods=["POST"],
    ),
)
