"""Conditional requests and content encoding for the precompressed bundle."""

import gzip

from fastapi import Request, Response

from milstolpe.modules.content.bundle_service import EncodedBundle


def build_bundle_response(request: Request, bundle: EncodedBundle) -> Response:
    headers = {
        "ETag": bundle.etag,
        "Cache-Control": "private, no-cache",
        "Vary": "Authorization, Accept-Encoding",
    }
    if bundle.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        body = bundle.gzipped_json
    else:
        body = gzip.decompress(bundle.gzipped_json)
    return Response(body, media_type="application/json", headers=headers)
